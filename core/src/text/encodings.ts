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
  /** Some non-ASCII words of the file, decoded with `encoding`. */
  example: string;
}

export function findEncoding(label: string | null | undefined): Encoding | undefined {
  return ENCODINGS.find((encoding) => encoding === label?.toLowerCase());
}

/** The message of a command that takes `--encoding`. */
export function describeEncodingChoices(choices: EncodingChoice[]): string {
  const options = choices.map(({ encoding, example }) => `${encoding} (${example})`);
  return `The file is not Unicode and its encoding is ambiguous. Pass --encoding ${options.join(' or ')}.`;
}
