// XML 1.0 or PostgreSQL refuses these: controls other than tab and line ends, and lone surrogates.
const UNSTORABLE_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]/gu;
const MAX_EXCERPT_LENGTH = 60;

export function removeControlCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns trimmed, composed text with LF line ends, or null if it is blank. */
export function cleanText(text: string | null | undefined): string | null {
  if (!text) return null;
  return removeControlCharacters(text).replace(/\r\n?/g, '\n').normalize('NFC').trim() || null;
}

/** Cleans each item, and removes blank and repeated ones. */
export function cleanList(items: (string | null | undefined)[]): string[] {
  return [...new Set(items.flatMap((item) => cleanText(item) ?? []))];
}

/** Splits a list of names or tags. MySSI separates names with runs of tabs. */
export function splitList(text: string | null | undefined): string[] {
  return text ? cleanList(text.split(/[,;、，；\t\n]/)) : [];
}

/** Shortens a value from the file for a message. */
export function getExcerpt(text: string): string {
  const line = text
    .trim()
    .slice(0, MAX_EXCERPT_LENGTH * 2)
    .replace(/\s+/g, ' ');
  const excerpt = removeControlCharacters(line.slice(0, MAX_EXCERPT_LENGTH));
  return line.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}
