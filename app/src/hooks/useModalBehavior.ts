import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { BackHandler, TextInput, type View } from 'react-native';

/** Hides the keyboard of the covered screen, and closes an overlay with Android's back button. */
export function useModalBehavior(_panelRef: RefObject<View | null>, onClose: () => void): void {
  const closeOverlay = useEffectEvent(onClose);
  // Read before the overlay mounts, so that a field inside it can still take focus.
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => coveredInput?.blur(), [coveredInput]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
