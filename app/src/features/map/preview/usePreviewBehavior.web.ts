import { useEffectEvent, useLayoutEffect } from 'react';
import type { PreviewBehaviorOptions } from './usePreviewBehavior';

/** Moves focus into the preview without trapping it, and closes the preview with Escape. */
export function usePreviewBehavior({ panelRef, onClose }: PreviewBehaviorOptions): void {
  const closePreview = useEffectEvent(onClose);

  // A layout effect, because its cleanup runs while the panel still holds the focus.
  useLayoutEffect(() => {
    const panel = panelRef.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') closePreview();
    };
    panel.addEventListener('keydown', handleKeyDown);
    panel.focus({ preventScroll: true });
    return () => {
      panel.removeEventListener('keydown', handleKeyDown);
      if (panel.contains(document.activeElement)) opener?.focus({ preventScroll: true });
    };
  }, [panelRef]);
}
