import { Directory, File, Paths } from 'expo-file-system';

export type FileCollection = 'uploads' | 'privateImages';

// The document directory's path changes with an iOS update, so callers keep only file names.
function locateFile(collection: FileCollection, name: string): File {
  return new File(Paths.document, collection, name);
}

/** Moves a temporary file into durable storage and returns its size in bytes. */
export async function storeFile(
  collection: FileCollection,
  name: string,
  sourceUri: string,
): Promise<number> {
  new Directory(Paths.document, collection).create({ idempotent: true });
  await new File(sourceUri).move(locateFile(collection, name), { overwrite: true });
  return locateFile(collection, name).size;
}

/** Deletes a picker's copy of a file. A URI outside the app's cache is the user's own file. */
export async function deleteTemporaryFile(uri: string): Promise<void> {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function downloadFile(
  collection: FileCollection,
  name: string,
  url: string,
): Promise<void> {
  // A failed download leaves a partial file on Android, so it starts in the cache.
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
  await storeFile(collection, name, file.uri);
}

export async function findFileUri(
  collection: FileCollection,
  name: string,
): Promise<string | null> {
  const file = locateFile(collection, name);
  return file.exists ? file.uri : null;
}

export async function deleteFile(collection: FileCollection, name: string): Promise<void> {
  const file = locateFile(collection, name);
  if (file.exists) file.delete();
}

export async function listFileNames(collection: FileCollection): Promise<string[]> {
  const directory = new Directory(Paths.document, collection);
  return directory.exists ? directory.list().map((file) => file.name) : [];
}
