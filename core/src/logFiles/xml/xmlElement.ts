import { decodeXML } from 'entities/decode';
import type { ProfileBuilder } from '../profileBuilder';

export type XmlAttributes = Record<string, string | undefined>;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  /** As written. `getAttribute` decodes character references. */
  attributes: XmlAttributes;
  text: string;
  children: XmlElement[];
  /** The sample elements that it contained. They are not among `children`. */
  samples: ProfileBuilder | null;
}

type MaybeElement = XmlElement | undefined;

export function createElement(name: string, attributes: XmlAttributes): XmlElement {
  return { name, attributes, text: '', children: [], samples: null };
}

export function getAttribute(element: MaybeElement, name: string): string | undefined {
  const value = element?.attributes[name];
  return value && decodeXML(value).trim();
}

/** Returns every element at `path` below `element`. */
export function findElements(element: MaybeElement, ...path: string[]): XmlElement[] {
  let elements = element ? [element] : [];
  for (const name of path) {
    const matches: XmlElement[] = [];
    for (const parent of elements) {
      for (const child of parent.children) if (child.name === name) matches.push(child);
    }
    elements = matches;
  }
  return elements;
}

export function findElement(element: MaybeElement, ...path: string[]): MaybeElement {
  return findElements(element, ...path)[0];
}

/** Returns the trimmed text of the first element at `path`, or undefined if it has none. */
export function findText(element: MaybeElement, ...path: string[]): string | undefined {
  return findElement(element, ...path)?.text.trim() || undefined;
}
