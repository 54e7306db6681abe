import { layout } from '@sumbi/app/src/config/tokens';
import type { Page } from 'playwright-core';

const CONTROL_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    (role) => `[role=${role}]`,
  ),
].join(', ');
const INACTIVE_SELECTOR = '[inert] *, [aria-hidden=true], [aria-hidden=true] *';

interface Control {
  name: string;
  width: number;
  height: number;
  isSizeExempt: boolean;
  isCalendarCell: boolean;
  isDisabled: boolean;
  isTabStop: boolean;
  hasFocusIndicator: boolean;
}

/** Runs in the page, and focuses each element in turn. */
function measureControls(elements: HTMLElement[]): Control[] {
  return elements.map((element) => {
    const { width, height } = element.getBoundingClientRect();
    element.focus({ preventScroll: true });
    const style = getComputedStyle(element);
    const hasOutline = style.outlineStyle !== 'none' && style.outlineColor !== 'rgba(0, 0, 0, 0)';
    const hasRing = getComputedStyle(element, '::after').boxShadow !== 'none';
    const hasCaret = element.matches(':read-write');
    return {
      name: (element.ariaLabel ?? element.innerText).replace(/\s+/g, ' ').slice(0, 50),
      width: Math.round(width),
      height: Math.round(height),
      isSizeExempt: style.display === 'inline' || element.closest('.leaflet-marker-pane') !== null,
      isCalendarCell: element.matches('[data-testid^=day-]'),
      isDisabled: element.matches(':disabled, [aria-disabled=true]'),
      isTabStop: element.tabIndex >= 0,
      hasFocusIndicator: style.opacity !== '0' && (hasOutline || hasRing || hasCaret),
    };
  });
}

function listControlProblems(control: Control): string[] {
  const { name, width, height } = control;
  // Seven columns of 48 dp do not fit a narrow window.
  const isNarrow = width < layout.touchTarget && !control.isCalendarCell;
  const problems: string[] = [];
  if (!control.isSizeExempt && (isNarrow || height < layout.touchTarget))
    problems.push(`touch target is ${width}x${height}: "${name}"`);
  if (control.isDisabled) return problems;
  if (!control.isTabStop) problems.push(`not reachable by keyboard: "${name}"`);
  else if (!control.hasFocusIndicator) problems.push(`no focus indicator: "${name}"`);
  return problems;
}

/** Checks touch target size and keyboard access. It moves the focus, so it runs last. */
export async function findControlProblems(page: Page): Promise<string[]> {
  // After a key press, focus that a script sets matches :focus-visible.
  await page.keyboard.press('F2');
  const controls = await page
    .locator(`:is(${CONTROL_SELECTOR}):not(${INACTIVE_SELECTOR})`)
    .filter({ visible: true })
    .evaluateAll(measureControls);
  return controls.flatMap(listControlProblems);
}
