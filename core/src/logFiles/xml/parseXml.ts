import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { MAX_XML_TOKEN_LENGTH } from '../limits';
import type { ByteSource, ProgressListener } from '../logFile';
import { LogFileError } from '../logFileError';
import type { SampleReader } from './sampleReaders';
import type { XmlElement } from './xmlElement';
import { XmlTreeBuilder } from './xmlTreeBuilder';

const CHUNK_BYTES = 32 * 1024;

/** Streams an XML file, in the encoding that it declares, and returns its root elements. */
export async function parseXml(
  source: ByteSource,
  createSampleReader: (rootName: string) => SampleReader,
  onProgress: ProgressListener,
): Promise<XmlElement[]> {
  const builder = new XmlTreeBuilder(createSampleReader);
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
      builder.writeText(remainder + text.slice(0, lastTagIndex));
      remainder = text.slice(lastTagIndex);
    }
    if (remainder.length > MAX_XML_TOKEN_LENGTH) throw new LogFileError('too_large', 'XML');
    await onProgress(end / source.byteCount);
  }
  builder.writeText(remainder + decoder.decode());
  return builder.finishDocument();
}
