import type { Page } from 'playwright-core';
import type { Translations } from '../translations';

const RAW_VALUE_PATTERNS = {
  'raw id': /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/,
  'raw placeholder': /\{\{|\$t\(/,
  'raw value': /\b(undefined|null|NaN|Invalid Date)\b|\[object /,
};
const KEY_PATTERN = /\b[a-z]\w*(?:[.:_]\w+)+/g;
const FIGURE_PATTERN = /^\P{L}*\d[^\p{L}]*\p{L}{0,3}$/u;

interface TextNode {
  text: string;
  isClipped: boolean;
  isEllipsized: boolean;
  /** Latin words that wrap in the middle. */
  brokenWords: string[];
}

/** Runs in the page. */
function measureTextNodes(): TextNode[] {
  const textNodes: TextNode[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    const parent = node.parentElement;
    if (!text.trim() || !parent?.checkVisibility({ visibilityProperty: true })) continue;
    if (parent.closest('[inert], [aria-hidden=true], .leaflet-pane, textarea')) continue;

    range.selectNodeContents(node);
    range.setEnd(node, text.trimEnd().length);
    const bounds = range.getBoundingClientRect();
    // A glyph box exceeds a tight line box, and a space may hang at the end of a line.
    const tolerance = parseFloat(getComputedStyle(parent).fontSize) / 3;
    let [isClipped, isEllipsized, scrollsX, scrollsY] = [false, false, false, false];
    for (let box: Element | null = parent; box && !isClipped; box = box.parentElement) {
      const style = getComputedStyle(box);
      // Text that leaves its button covers the neighbours, so it counts as clipped too.
      if (style.overflow === 'visible' && !box.matches('button, [role=tab], [role=radio]'))
        continue;
      scrollsX ||= /auto|scroll/.test(style.overflowX);
      scrollsY ||= /auto|scroll/.test(style.overflowY);
      const { left, right, top, bottom } = box.getBoundingClientRect();
      isClipped =
        (!scrollsX && Math.max(left - bounds.left, bounds.right - right) > tolerance) ||
        (!scrollsY && Math.max(top - bounds.top, bounds.bottom - bottom) > tolerance) ||
        (style.textOverflow === 'ellipsis' && box.scrollWidth > box.clientWidth);
      isEllipsized = isClipped && style.textOverflow === 'ellipsis';
    }

    const brokenWords = [...text.matchAll(/[A-Za-z]{2,20}|\d[\d.,:]*\d/g)]
      .filter(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map((line) => line.top)).size > 1;
      })
      .map(([word]) => word);
    textNodes.push({ text: text.trim(), isClipped, isEllipsized, brokenWords });
  }
  return textNodes;
}

function listLayoutProblems(node: TextNode, { texts }: Translations): string[] {
  const isUserText = !texts.has(node.text) && !FIGURE_PATTERN.test(node.text);
  if (node.isEllipsized && isUserText) return [];
  const problems = node.brokenWords.map((word) => `line break inside a word: "${word}"`);
  return node.isClipped ? [...problems, `clipped text: "${node.text.slice(0, 50)}"`] : problems;
}

function listRawValues(text: string, { keys }: Translations): string[] {
  const rawKeys = (text.match(KEY_PATTERN) ?? []).filter((token) =>
    keys.has(token.split(/[.:]/)[0]!),
  );
  return [
    ...rawKeys.map((key) => `raw key or error code: "${key}"`),
    ...Object.entries(RAW_VALUE_PATTERNS)
      .filter(([, pattern]) => pattern.test(text))
      .map(([kind]) => `${kind}: "${text.slice(0, 50)}"`),
  ];
}

/** Finds clipped text, and internal values in text or accessible names. */
export async function findTextProblems(page: Page, translations: Translations): Promise<string[]> {
  const nodes = await page.evaluate(measureTextNodes);
  const labels = await page
    .locator('[aria-label]')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? ''));
  const texts = [...nodes.map((node) => node.text), ...labels];
  return [
    ...nodes.flatMap((node) => listLayoutProblems(node, translations)),
    ...texts.flatMap((text) => listRawValues(text, translations)),
  ];
}
