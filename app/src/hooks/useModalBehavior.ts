import { useEffect, useState, type RefObject } from 'react';
import { TextInput, type View } from 'react-native';
import { registerOverlay } from '../stores/overlayStore';
import { useHardwareBack } from './useHardwareBack';

/**
 * Hides the covered screen from screen readers, dismisses its keyboard, and closes the overlay with
 * Android's back button.
 */
export function useModalBehavior(_panelRef: RefObject<View | null>, onClose: () => void): void {
  // Read before the overlay mounts, so that a field inside it can still take focus.
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());

  useEffect(() => coveredInput?.blur(), [coveredInput]);
  useEffect(() => registerOverlay(), []);
  useHardwareBack(onClose);
}
