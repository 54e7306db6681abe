import { openDB, type IDBPDatabase } from 'idb';
import type { FileCollection } from './deviceFiles';

type FileDatabase = IDBPDatabase<Record<FileCollection, { key: string; value: Blob }>>;

const SCHEMA_VERSION = 1;

const objectUrls = new Map<string, string>();
let database: Promise<FileDatabase> | undefined;

function openDatabase(): Promise<FileDatabase> {
  database ??= openDB('media-files', SCHEMA_VERSION, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('uploads');
      newDatabase.createObjectStore('privateImages');
    },
  });
  return database;
}

export async function storeFile(
  collection: FileCollection,
  name: string,
  sourceUri: string,
): Promise<number> {
  const response = await fetch(sourceUri);
  if (!response.ok) throw new Error(`Reading sourceUri failed with status ${response.status}`);
  const blob = await response.blob();
  await (await openDatabase()).put(collection, blob, name);
  URL.revokeObjectURL(sourceUri);
  return blob.size;
}

export async function deleteTemporaryFile(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}

export async function downloadFile(
  collection: FileCollection,
  name: string,
  url: string,
): Promise<void> {
  await storeFile(collection, name, url);
}

export async function findFileUri(
  collection: FileCollection,
  name: string,
): Promise<string | null> {
  const blob = await (await openDatabase()).get(collection, name);
  if (!blob) return null;
  const objectUrl = objectUrls.get(name) ?? URL.createObjectURL(blob);
  objectUrls.set(name, objectUrl);
  return objectUrl;
}

export async function deleteFile(collection: FileCollection, name: string): Promise<void> {
  await (await openDatabase()).delete(collection, name);
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

export async function listFileNames(collection: FileCollection): Promise<string[]> {
  return (await openDatabase()).getAllKeys(collection);
}
