import { AwsV4Signer } from 'aws4fetch';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';
import type { ObjectStore } from './objectStore';

const DEFAULT_REGION = 'us-east-1';
const IDLE_TIMEOUT_MS = 60_000;

interface S3Request {
  method: 'PUT' | 'HEAD' | 'GET' | 'DELETE';
  headers?: Record<string, string>;
  bodyPath?: string;
  expectedStatuses: number[];
}

/** `storeUrl` has the form `https://KEY:SECRET@host/bucket`, with an optional `?region=`. */
export function createS3Store(storeUrl: string): ObjectStore {
  const { origin, pathname, protocol, username, password, searchParams } = new URL(storeUrl);
  const bucketUrl = origin + pathname.replace(/\/+$/, '');
  const transport = protocol === 'https:' ? https : http;
  const signerOptions = {
    service: 's3',
    region: searchParams.get('region') ?? DEFAULT_REGION,
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    cache: new Map<string, ArrayBuffer>(),
  };

  // Uses node:http, because fetch keeps a copy of a streamed request body in memory.
  async function sendRequest(name: string, options: S3Request): Promise<IncomingMessage> {
    const { method, headers, bodyPath, expectedStatuses } = options;
    const url = `${bucketUrl}/${name}`;
    const signed = await new AwsV4Signer({ ...signerOptions, url, method, headers }).sign();
    const request = transport.request(signed.url, {
      method,
      headers: Object.fromEntries(signed.headers),
      timeout: IDLE_TIMEOUT_MS,
    });
    request.on('timeout', () => request.destroy(new Error(`S3 ${method} timed out`)));
    const [[response]] = await Promise.all([
      once(request, 'response') as Promise<[IncomingMessage]>,
      bodyPath ? pipeline(createReadStream(bodyPath), request) : request.end(),
    ]);
    request.on('error', (error) => response.destroy(error));
    if (expectedStatuses.includes(response.statusCode ?? 0)) return response;
    response.resume();
    throw new Error(`S3 ${method} answered with status ${response.statusCode}`);
  }

  return {
    async writeObject(name, sourcePath) {
      const response = await sendRequest(name, {
        method: 'PUT',
        headers: { 'Content-Length': String((await stat(sourcePath)).size) },
        bodyPath: sourcePath,
        expectedStatuses: [200],
      });
      response.resume();
    },
    async getObjectSize(name) {
      const response = await sendRequest(name, { method: 'HEAD', expectedStatuses: [200, 404] });
      response.resume();
      return response.statusCode === 404 ? null : Number(response.headers['content-length']);
    },
    readObject: (name, range) =>
      sendRequest(name, {
        method: 'GET',
        headers: range && { Range: `bytes=${range.start}-${range.end}` },
        expectedStatuses: [range ? 206 : 200],
      }),
    async deleteObject(name) {
      const expectedStatuses = [200, 204, 404];
      (await sendRequest(name, { method: 'DELETE', expectedStatuses })).resume();
    },
  };
}
