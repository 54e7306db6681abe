import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardShortcuts } from './useKeyboardShortcuts';

const TEXT_INPUT_SELECTOR = 'input, textarea, select';
const CONTROL_SELECTOR = `${TEXT_INPUT_SELECTOR}, button, [role="button"], [role="tab"]`;

function isHandledByTarget({ key, target, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const selector = key === ' ' ? CONTROL_SELECTOR : TEXT_INPUT_SELECTOR;
  return altKey || ctrlKey || metaKey || (target instanceof Element && target.matches(selector));
}

/** Runs `shortcuts` while the element of `scopeRef` is not covered by a dialog. */
export function useKeyboardShortcuts(
  scopeRef: RefObject<View | null>,
  shortcuts: KeyboardShortcuts,
): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const scope = scopeRef.current as unknown as HTMLElement | null;
    const action = shortcuts[event.key];
    if (!action || !scope || scope.closest('[inert]') || isHandledByTarget(event)) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}
