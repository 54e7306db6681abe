import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const openPanels: HTMLElement[] = [];

/** Leaves only the topmost panel reachable by keyboard and screen reader. */
function updateInertElements(): void {
  const layers = [document.getElementById('app-content'), ...openPanels];
  for (const layer of layers) {
    const isCovered = layer !== layers.at(-1);
    layer?.toggleAttribute('inert', isCovered);
    layer?.setAttribute('aria-hidden', String(isCovered));
  }
}

/** Moves focus into an overlay, keeps it there, and closes the overlay with Escape. */
export function useModalBehavior(panelRef: RefObject<View | null>, onClose: () => void): void {
  const closeOverlay = useEffectEvent(onClose);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const panel = panelRef.current as unknown as HTMLElement;
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !event.isComposing && panel === openPanels.at(-1))
        closeOverlay();
    };
    openPanels.push(panel);
    if (!panel.contains(document.activeElement)) panel.focus();
    updateInertElements();
    // Captured, because react-native-web's text inputs stop key events from bubbling.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => {
      document.removeEventListener('keydown', handleKeyDown, true);
      openPanels.splice(openPanels.indexOf(panel), 1);
      updateInertElements();
      opener?.focus({ preventScroll: true });
    };
  }, [panelRef, opener]);
}
