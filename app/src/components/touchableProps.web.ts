import type { KeyboardEvent } from 'react';

const SPACE_ACTIVATED_SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';

function activateWithSpace(event: KeyboardEvent<HTMLElement>): void {
  const { key, repeat, target, currentTarget } = event;
  if (key !== ' ' || target !== currentTarget) return;
  if (!currentTarget.matches(SPACE_ACTIVATED_SELECTOR)) return;
  event.preventDefault();
  if (!repeat) currentTarget.click();
}

/** react-native-web activates only the button role with Space. */
export function getKeyboardProps(): { onKeyDown: typeof activateWithSpace } {
  return { onKeyDown: activateWithSpace };
}
