import { escapeUTF8 } from 'entities/escape';
import { removeControlCharacters } from '../values/text';

/** Escapes user text for XML or HTML. */
export function escapeText(text: string): string {
  return escapeUTF8(removeControlCharacters(text));
}

/** Returns an element around `children`, or nothing if they are all empty. `tag` can hold attributes. */
export function writeElement(tag: string, ...children: string[]): string {
  const content = children.join('');
  return content === '' ? '' : `<${tag}>${content}</${tag.split(' ', 1)[0]}>`;
}

/** Returns an element that holds `value` as text, or nothing if it is null. */
export function writeValue(tag: string, value: string | number | null | undefined): string {
  return writeElement(tag, escapeText(String(value ?? '')));
}
