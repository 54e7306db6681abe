/// <reference path="./saxen.d.ts" />
import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import { MAX_XML_DEPTH, MAX_XML_ELEMENTS } from '../limits';
import { LogFileError } from '../logFileError';
import { ProfileBuilder } from '../profileBuilder';
import { getExcerpt } from '../values/text';
import type { SampleReader } from './sampleReaders';
import { createElement, type XmlAttributes, type XmlElement } from './xmlElement';

/** Builds a tree of everything but the samples, which go straight into profile columns. */
export class XmlTreeBuilder {
  private readonly parser = new Parser();
  private readonly document = createElement('', {});
  private readonly ancestors: XmlElement[] = [];
  private current = this.document;
  private sampleReader: SampleReader | undefined;
  private elementCount = 0;
  private parsedSampleCount = 0;
  private depthInSample = 0;
  private needsSampleText = false;
  private hasReachedEnd = false;

  constructor(private readonly createSampleReader: (rootName: string) => SampleReader) {
    this.parser
      .on('openTag', (name, getAttributes) => this.openElement(name, getAttributes))
      .on('closeTag', () => this.closeElement())
      .on('text', (text) => this.addText(text.includes('&') ? decodeXML(text) : text))
      .on('cdata', (text) => this.addText(text))
      .on('attention', (declaration) => {
        if (declaration.includes('<!ENTITY')) throw new LogFileError('xml_entities');
      });
    for (const eventName of ['error', 'warn'] as const) {
      this.parser.on(eventName, (_error, getContext) => {
        if (this.hasReachedEnd && eventName === 'error') throw new LogFileError('truncated');
        throw new LogFileError('malformed', `XML: ${getExcerpt(getContext().data)}`);
      });
    }
  }

  /**
   * The parser reads up to and including the first sample of a run, which proves that the run is
   * element content and not inside a comment. `readPlainSamples` then takes the rest of it.
   */
  writeText(text: string): void {
    const { sampleReader } = this;
    let index = 0;
    while (sampleReader) {
      const startTag = `<${sampleReader.elementName}`;
      const firstIndex = text.indexOf(startTag, index);
      const secondIndex = firstIndex === -1 ? -1 : text.indexOf(startTag, firstIndex + 1);
      if (secondIndex === -1) break;
      const previousSampleCount = this.parsedSampleCount;
      this.parser.write(text.slice(index, secondIndex));
      index = secondIndex;
      if (this.parsedSampleCount === previousSampleCount) break;
      const isBetweenSamples =
        this.depthInSample === 0 && !/<[!?]/.test(text.slice(firstIndex, secondIndex));
      if (isBetweenSamples && this.current.samples) {
        index = sampleReader.readPlainSamples(text, index, this.current.samples, this.current);
      }
    }
    this.parser.write(text.slice(index));
  }

  /** Returns the root elements. Concatenated exports have several. */
  finishDocument(): XmlElement[] {
    this.hasReachedEnd = true;
    this.parser.end();
    return this.document.children;
  }

  private openElement(qualifiedName: string, getAttributes: () => XmlAttributes): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const sampleReader = (this.sampleReader ??= this.createSampleReader(name));
    if (this.ancestors.length + this.depthInSample >= MAX_XML_DEPTH) {
      throw new LogFileError('too_deep', String(MAX_XML_DEPTH));
    }
    if (this.depthInSample > 0) {
      this.needsSampleText =
        this.depthInSample === 1 && !!sampleReader.startChild?.(name, getAttributes, this.current);
      this.depthInSample += 1;
    } else if (name === sampleReader.elementName) {
      sampleReader.startSample((this.current.samples ??= new ProfileBuilder()), getAttributes);
      this.parsedSampleCount += 1;
      this.depthInSample = 1;
    } else {
      this.elementCount += 1;
      if (this.elementCount > MAX_XML_ELEMENTS) throw new LogFileError('too_large', 'XML');
      const element = createElement(name, getAttributes());
      this.current.children.push(element);
      this.ancestors.push(this.current);
      this.current = element;
    }
  }

  private closeElement(): void {
    if (this.depthInSample === 0) {
      this.current = this.ancestors.pop()!;
      return;
    }
    this.needsSampleText = false;
    this.depthInSample -= 1;
    if (this.depthInSample === 0) this.sampleReader?.endSample?.(this.current.samples!);
  }

  private addText(text: string): void {
    if (this.needsSampleText) this.sampleReader?.readChildText?.(text);
    else if (!this.current.samples) this.current.text += text;
  }
}
