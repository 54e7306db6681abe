import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 280;

interface TapHandlers {
  onSingleTap(): void;
  onDoubleTap(): void;
}

/** Returns a press handler. `onSingleTap` runs once a second press can no longer follow. */
export function useDoubleTap({ onSingleTap, onDoubleTap }: TapHandlers): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return () => {
    const isSecondTap = timer.current !== undefined;
    clearTimeout(timer.current);
    timer.current = undefined;
    if (isSecondTap) {
      onDoubleTap();
      return;
    }
    timer.current = setTimeout(() => {
      timer.current = undefined;
      onSingleTap();
    }, DOUBLE_TAP_INTERVAL_MS);
  };
}
