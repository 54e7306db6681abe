import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ObjectStore } from './objectStore';

async function flushToDisk(path: string, flags: 'r' | 'r+'): Promise<void> {
  const file = await open(path, flags);
  try {
    await file.sync();
  } finally {
    await file.close();
  }
}

/** Source files must be on the file system of `rootDirectory`, because they are renamed into it. */
export function createDirectoryStore(rootDirectory: string): ObjectStore {
  return {
    async writeObject(name, sourcePath) {
      const path = join(rootDirectory, name);
      await mkdir(dirname(path), { recursive: true });
      await flushToDisk(sourcePath, 'r+');
      await rename(sourcePath, path);
      // The new name survives a power loss once its directory is flushed, which Windows cannot do.
      if (process.platform !== 'win32') await flushToDisk(dirname(path), 'r');
    },
    async getObjectSize(name) {
      try {
        return (await stat(join(rootDirectory, name))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async readObject(name, range) {
      return (await open(join(rootDirectory, name))).createReadStream(range);
    },
    deleteObject: (name) => rm(join(rootDirectory, name), { force: true }),
  };
}
