import { normalizeSearchText } from '../../text/normalize';

/** Reduces a header, a unit or a keyword to the form in which spellings are compared. */
export function normalizeTerm(text: string): string {
  return normalizeSearchText(text.replace(/[º˚]/g, '')).replace(/[\s_.,:;/\\*°·・'"-]/g, '');
}

/** Returns a look-up from any of the space-separated spellings to its key. */
export function createVocabulary<Key extends string>(
  spellingsByKey: Record<Key, string>,
): (text: string) => Key | undefined {
  const keysByTerm = new Map<string, Key>();
  for (const key of Object.keys(spellingsByKey) as Key[]) {
    for (const spelling of spellingsByKey[key].split(' ')) {
      keysByTerm.set(normalizeTerm(spelling), key);
    }
  }
  return (text) => keysByTerm.get(text) ?? keysByTerm.get(normalizeTerm(text));
}
