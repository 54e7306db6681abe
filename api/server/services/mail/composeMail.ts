import type { Mail } from './mailQueue';

/** Each paragraph is a list of lines. A link or code on its own line can be tapped or copied whole. */
export function composeMail(to: string, subject: string, paragraphs: string[][]): Mail {
  return { to, subject, text: paragraphs.map((lines) => `${lines.join('\n')}\n`).join('\n') };
}
