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
