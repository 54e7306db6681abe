import { ApiError } from '@sumbi/core/contract/errors';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Streams `body` to `outputPath` and returns its length in bytes. */
export async function receiveBody(
  body: Readable,
  outputPath: string,
  maxBytes: number,
): Promise<number> {
  let byteCount = 0;
  async function* readChunks(): AsyncGenerator<Buffer> {
    try {
      // Destroying the request would close the socket before a refusal is sent.
      for await (const chunk of body.iterator({ destroyOnReturn: false })) {
        byteCount += chunk.length;
        if (byteCount > maxBytes) break;
        yield chunk;
      }
    } catch {
      throw new ApiError('upload_incomplete');
    }
  }
  await pipeline(readChunks, createWriteStream(outputPath));
  if (byteCount > maxBytes) throw new ApiError('payload_too_large');
  return byteCount;
}
