/** The encodings that spreadsheets save, as WHATWG labels. */
export const ENCODINGS = [
  'utf-8',
  'euc-kr',
  'shift_jis',
  'gb18030',
  'big5',
  'windows-1252',
  'windows-1250',
  'windows-1251',
] as const;
export type Encoding = (typeof ENCODINGS)[number];

export interface EncodingChoice {
  encoding: Encoding;
  /** The file's first non-ASCII words, decoded with `encoding`. */
  words: string[];
}

const EXAMPLE_LENGTH = 20;
const CONTROL_CHARACTERS = /[\x7f-\x9f]/g;

/** Returns the start of the words that only `choice` decodes that way. */
export function getDistinctExample(choice: EncodingChoice, choices: EncodingChoice[]): string {
  const otherWords = new Set(choices.flatMap((other) => (other === choice ? [] : other.words)));
  const distinctWords = choice.words.filter((word) => !otherWords.has(word));
  return [...distinctWords.join(' ').replace(CONTROL_CHARACTERS, '')]
    .slice(0, EXAMPLE_LENGTH)
    .join('')
    .trim();
}

/** The message of a command that takes `--encoding`. */
export function describeEncodingChoices(choices: EncodingChoice[]): string {
  const options = choices.map(
    (choice) => `${choice.encoding} (${getDistinctExample(choice, choices)})`,
  );
  return `The file is not Unicode and its encoding is ambiguous. Pass --encoding ${options.join(' or ')}.`;
}
