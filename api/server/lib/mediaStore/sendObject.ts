import type { Request, Response } from 'express';
import { basename, extname } from 'node:path';
import { streamResponse } from '../streamResponse';
import type { ByteRange, ObjectStore, StoredObject } from './objectStore';

const RANGE_UNSATISFIABLE = -1;

function parseRange(
  request: Request,
  size: number,
  etag: string,
): ByteRange | 'unsatisfiable' | undefined {
  if ((request.get('If-Range') ?? etag) !== etag) return undefined;
  const ranges = request.range(size, { combine: true });
  if (ranges === RANGE_UNSATISFIABLE) return 'unsatisfiable';
  // A malformed header or a request for several ranges gets the whole object.
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingleRange ? ranges[0] : undefined;
}

/** Streams an object as the response, honouring conditional, range and HEAD requests. */
export async function sendObject(
  store: ObjectStore,
  { name, size }: StoredObject,
  request: Request,
  response: Response,
): Promise<void> {
  const etag = `"${basename(name)}-${size}"`;
  response.set({ ETag: etag, 'Accept-Ranges': 'bytes' });
  if (request.get('If-None-Match')?.includes(etag)) {
    response.status(304).end();
    return;
  }
  const range = parseRange(request, size, etag);
  if (range === 'unsatisfiable') {
    response.set({ 'Content-Range': `bytes */${size}`, 'Cache-Control': 'no-store' });
    response.status(416).end();
    return;
  }
  const content = request.method === 'HEAD' ? null : await store.readObject(name, range);
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  response.type(extname(name));
  response.set('Content-Length', String(range ? range.end - range.start + 1 : size));
  if (content) await streamResponse(content, response);
  else response.end();
}
