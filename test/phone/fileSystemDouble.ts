// The part of expo-file-system's API that the media services use, in memory.
import { posix } from 'node:path';

/** The size in bytes of each existing file, by URI. */
export const fileSizes = new Map();

/** Answers every upload task. It receives the file, the URL and the options. */
export const answerUpload = jest.fn();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

export class File {
  static async downloadFileAsync(_url, destination) {
    fileSizes.set(destination.uri, 1000);
    return destination;
  }

  constructor(...segments) {
    this.uri = segments.join('/');
    this.name = posix.basename(this.uri);
  }

  get exists() {
    return fileSizes.has(this.uri);
  }

  get size() {
    return fileSizes.get(this.uri) ?? 0;
  }

  delete() {
    if (!fileSizes.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async move(destination) {
    const { size } = this;
    this.delete();
    fileSizes.set(destination.uri, size);
  }
}

export class Directory {
  exists = true;

  constructor(...segments) {
    this.uri = segments.join('/');
  }

  create() {}

  list() {
    return [...fileSizes.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

export class UploadTask {
  constructor(file, url, options) {
    this.uploadAsync = () => answerUpload(file, url, options);
  }
}
