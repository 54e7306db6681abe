import type { Request, Response } from 'express';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

// An ordinary list page stays below this length. Catalogues and sync batches exceed it.
const MIN_COMPRESSED_LENGTH = 24_000;

const compress = promisify(gzip);

/** Sends an uncacheable JSON response, compressed off the event loop if it is large. */
export async function sendJson(request: Request, response: Response, body: unknown): Promise<void> {
  const text = JSON.stringify(body);
  response.set({ 'Cache-Control': 'no-store', 'Content-Type': 'application/json; charset=utf-8' });
  if (text.length < MIN_COMPRESSED_LENGTH || !request.acceptsEncodings('gzip')) {
    response.end(text);
    return;
  }
  const compressed = await compress(text, { level: constants.Z_BEST_SPEED });
  response.vary('Accept-Encoding').set('Content-Encoding', 'gzip').end(compressed);
}
