import { join, resolve } from 'node:path';
import type { Settings } from '../settings';
import { createDirectoryStore } from './directoryStore';
import type { ObjectStore } from './objectStore';
import { createS3Store } from './s3Store';
import { withScratchDirectory } from './scratchDirectory';

export interface MediaStore extends ObjectStore {
  /** Provides a temporary directory for the files that are passed to `writeObject`. */
  withScratchDirectory<Result>(action: (directory: string) => Promise<Result>): Promise<Result>;
}

/** With MEDIA_S3_URL set, MEDIA_DIR holds only the files that are being processed. */
export function createMediaStore(
  settings: Pick<Settings, 'MEDIA_DIR' | 'MEDIA_S3_URL'>,
): MediaStore {
  const rootDirectory = resolve(settings.MEDIA_DIR);
  const objectStore = settings.MEDIA_S3_URL
    ? createS3Store(settings.MEDIA_S3_URL)
    : createDirectoryStore(rootDirectory);
  return {
    ...objectStore,
    withScratchDirectory: (action) => withScratchDirectory(join(rootDirectory, 'scratch'), action),
  };
}
