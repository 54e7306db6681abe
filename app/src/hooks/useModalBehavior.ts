import { useEffect, useEffectEvent, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Closes an overlay with Android's back button. */
export function useModalBehavior(_panelRef: RefObject<View | null>, onClose: () => void): void {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
