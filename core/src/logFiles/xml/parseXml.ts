/// <reference path="./saxen.d.ts" />
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import { MAX_XML_DEPTH } from '../limits';
import type { ByteSource, ProgressListener } from '../logFile';
import { LogFileError } from '../logFileError';
import { ProfileBuilder } from '../profileBuilder';
import { getExcerpt } from '../values/text';
import { createElement, type XmlAttributes, type XmlElement } from './xmlElement';

const CHUNK_BYTES = 64 * 1024;
const MAX_TOKEN_LENGTH = 20_000_000;
const MAX_TREE_ELEMENTS = 3_000_000;

/** Reads the sample elements of one format. They are nearly all of a file, so they skip the tree. */
export interface SampleReader {
  elementName: string;
  startSample(getAttributes: () => XmlAttributes, profile: ProfileBuilder): void;
  /** Returns true if `readChildText` needs the text of this child. */
  startChild?(name: string, getAttributes: () => XmlAttributes, container: XmlElement): boolean;
  readChildText?(text: string): void;
  endSample?(profile: ProfileBuilder): void;
}

/** Adds the listeners that build the tree, and returns the element that will hold the root. */
function attachTreeBuilder(
  parser: Parser,
  createSampleReader: (rootName: string) => SampleReader,
): XmlElement {
  const document = createElement('', {});
  const ancestors: XmlElement[] = [];
  let current = document;
  let sampleReader: SampleReader | undefined;
  let hasPrefixes = false;
  let elementCount = 0;
  let depthInSample = 0;
  let needsSampleText = false;

  parser.on('openTag', (qualifiedName, getAttributes) => {
    if (!sampleReader) hasPrefixes = qualifiedName.includes(':');
    const name = hasPrefixes ? qualifiedName.slice(qualifiedName.indexOf(':') + 1) : qualifiedName;
    sampleReader ??= createSampleReader(name);
    if (ancestors.length + depthInSample >= MAX_XML_DEPTH) {
      throw new LogFileError('too_deep', String(MAX_XML_DEPTH));
    }
    if (depthInSample > 0) {
      needsSampleText =
        depthInSample === 1 && !!sampleReader.startChild?.(name, getAttributes, current);
      depthInSample += 1;
    } else if (name === sampleReader.elementName) {
      current.samples ??= new ProfileBuilder();
      sampleReader.startSample(getAttributes, current.samples);
      depthInSample = 1;
    } else {
      elementCount += 1;
      if (elementCount > MAX_TREE_ELEMENTS) throw new LogFileError('too_large', 'XML');
      const element = createElement(name, getAttributes());
      current.children.push(element);
      ancestors.push(current);
      current = element;
    }
  });
  parser.on('closeTag', () => {
    if (depthInSample === 0) {
      current = ancestors.pop()!;
      return;
    }
    needsSampleText = false;
    depthInSample -= 1;
    if (depthInSample === 0) sampleReader?.endSample?.(current.samples!);
  });
  parser.on('text', (text) => {
    if (needsSampleText) sampleReader?.readChildText?.(text);
    else if (!current.samples && current.children.length === 0) current.text += decodeXML(text);
  });
  parser.on('cdata', (text) => {
    if (needsSampleText) sampleReader?.readChildText?.(text);
    else current.text += text;
  });
  return document;
}

async function writeChunks(
  parser: Parser,
  source: ByteSource,
  onProgress: ProgressListener,
): Promise<void> {
  const head = await source.readBytes(0, CHUNK_BYTES);
  const decoder = new TextDecoder(getEncoding(head, { defaultEncoding: 'utf-8' }));
  let remainder = '';
  for (let start = 0; start < source.byteCount; start += CHUNK_BYTES) {
    const end = Math.min(start + CHUNK_BYTES, source.byteCount);
    const text = decoder.decode(await source.readBytes(start, end), { stream: true });
    // saxen misreads a chunk that ends inside an attribute value holding ">", so none ends in a tag.
    const lastTagIndex = text.lastIndexOf('<');
    if (lastTagIndex === -1) {
      remainder += text;
    } else {
      parser.write(remainder + text.slice(0, lastTagIndex));
      remainder = text.slice(lastTagIndex);
    }
    if (remainder.length > MAX_TOKEN_LENGTH) throw new LogFileError('too_large', 'XML');
    await onProgress(end / source.byteCount);
  }
  parser.write(remainder + decoder.decode());
}

/** Streams an XML file and returns its root elements. Concatenated exports have several. */
export async function parseXml(
  source: ByteSource,
  createSampleReader: (rootName: string) => SampleReader,
  onProgress: ProgressListener,
): Promise<XmlElement[]> {
  const parser = new Parser();
  const document = attachTreeBuilder(parser, createSampleReader);
  let hasReachedEnd = false;
  for (const eventName of ['error', 'warn'] as const) {
    parser.on(eventName, (_error, getContext) => {
      if (hasReachedEnd && eventName === 'error') throw new LogFileError('truncated');
      throw new LogFileError('malformed', `XML: ${getExcerpt(getContext().data)}`);
    });
  }
  parser.on('attention', (declaration) => {
    if (declaration.includes('<!ENTITY')) throw new LogFileError('xml_entities');
  });
  await writeChunks(parser, source, onProgress);
  hasReachedEnd = true;
  parser.end();
  return document.children;
}
