import type { Readable } from 'node:stream';

/** Byte offsets, both inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredObject {
  name: string;
  size: number;
}

export interface ObjectStore {
  /** Stores the file at `sourcePath` as `name` atomically. It can consume the source file. */
  writeObject(name: string, sourcePath: string): Promise<void>;
  /** Returns null if the object does not exist. */
  getObjectSize(name: string): Promise<number | null>;
  readObject(name: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if the object does not exist. */
  deleteObject(name: string): Promise<void>;
}
