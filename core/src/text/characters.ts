import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts grapheme clusters. Hermes has no `Intl.Segmenter`, so phone and server share this one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first `maxCharacters` grapheme clusters of `text`. */
export function truncateText(text: string, maxCharacters: number): string {
  let result = '';
  let characterCount = 0;
  for (const character of splitGraphemes(text)) {
    if (characterCount === maxCharacters) break;
    result += character;
    characterCount += 1;
  }
  return result;
}
