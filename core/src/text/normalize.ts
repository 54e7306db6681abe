const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Folds the differences that a search must ignore: case, width, Latin accents, decomposed Hangul
 * and katakana against hiragana. Apply it to both the query and the searched text.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\u30a1-\u30f6]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/\s+/g, ' ')
    .trim();
}
