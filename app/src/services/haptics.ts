import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects, and the action itself has already succeeded.
function ignoreRejection(): void {}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}
