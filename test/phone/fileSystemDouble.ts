// The part of expo-file-system's API that the media services use, in memory.
import { posix } from 'node:path';

/** The size in bytes of each existing file, by URI. */
export const fileSizes = new Map();

/** Answers every upload task. It receives the file, the URL and the options. */
export const answerUpload = jest.fn();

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

  create() {
    fileSizes.set(this.uri, 0);
  }

  write(text) {
    fileSizes.set(this.uri, this.size + Buffer.byteLength(text));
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

  delete() {
    this.list().forEach((file) => file.delete());
  }

  toString() {
    return this.uri;
  }

  list() {
    return [...fileSizes.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};

export class UploadTask {
  constructor(file, url, options) {
    this.uploadAsync = () => answerUpload(file, url, options);
  }
}
