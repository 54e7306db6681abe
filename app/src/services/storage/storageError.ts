/** The device refused to read or write, usually because its storage is full. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError('Device storage operation failed', { cause });
}
