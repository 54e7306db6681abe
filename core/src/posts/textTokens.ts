import { truncateText } from '../text/characters';

export interface TextToken {
  kind: 'text' | 'mention' | 'tag';
  /** The source text, with the leading @ or #. */
  text: string;
}

const MAX_MENTIONS = 20;
const MAX_TAGS = 30;

// A marker may follow CJK text, which has no spaces, but not part of an e-mail address or a URL.
// A tag does not start with a digit, so that "dive #100" stays plain text.
const LINK_PATTERN = /(?<![\w/&])(?:([@＠]\w{3,20}(?!\w))|[#＃][\p{L}_][\p{L}\p{M}\p{N}_]{0,59})/gu;

/** Splits `text` into plain runs, @mentions and #tags. The tokens concatenate to `text`. */
export function tokenizeText(text: string): TextToken[] {
  const tokens: TextToken[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    if (match.index > offset) tokens.push({ kind: 'text', text: text.slice(offset, match.index) });
    tokens.push({ kind: match[1] ? 'mention' : 'tag', text: match[0] });
    offset = match.index + match[0].length;
  }
  if (offset < text.length) tokens.push({ kind: 'text', text: text.slice(offset) });
  return tokens;
}

/** Returns the handle of a mention or the label of a tag. */
export function getTokenValue(token: TextToken): string {
  return token.text.slice(1).toLowerCase();
}

function extractValues(text: string, kind: TextToken['kind']): string[] {
  const tokens = tokenizeText(text).filter((token) => token.kind === kind);
  return [...new Set(tokens.map(getTokenValue))];
}

export function extractMentions(text: string): string[] {
  return extractValues(text, 'mention').slice(0, MAX_MENTIONS);
}

export function extractTags(text: string): string[] {
  return extractValues(text, 'tag').slice(0, MAX_TAGS);
}

/** Returns the start of `text` within both limits. A mention or a tag is never cut in half. */
export function getExcerpt(text: string, maxCharacters: number, maxLines: number): string {
  const { length } = truncateText(text.split('\n', maxLines).join('\n'), maxCharacters);
  let excerpt = '';
  for (const token of tokenizeText(text)) {
    if (excerpt.length >= length) break;
    excerpt += token.kind === 'text' ? token.text.slice(0, length - excerpt.length) : token.text;
  }
  return excerpt;
}

/** Finds a mention that is still being typed at the end of `text`. `query` may be a display name. */
export function findPartialMention(text: string): { index: number; query: string } | null {
  const match = /(?<![\w/&])[@＠]([^\s@＠]{0,20})$/.exec(text);
  return match && { index: match.index, query: match[1]! };
}
