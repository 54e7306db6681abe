import { DAY_MS } from '@sumbi/core/time/calendar';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

function deleteDirectory(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true });
}

// A killed process leaves its directories behind, on a disk that a separate worker cannot reach.
async function deleteStaleDirectories(parentDirectory: string): Promise<void> {
  for (const name of await readdir(parentDirectory)) {
    const createdAtMs = Number.parseInt(name, 10);
    if (createdAtMs < Date.now() - DAY_MS) await deleteDirectory(join(parentDirectory, name));
  }
}

/** Runs `action` with a new directory in `parentDirectory`, and deletes it afterwards. */
export async function withScratchDirectory<Result>(
  parentDirectory: string,
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parentDirectory, { recursive: true });
  await deleteStaleDirectories(parentDirectory);
  const directory = await mkdtemp(join(parentDirectory, `${Date.now()}-`));
  try {
    return await action(directory);
  } finally {
    await deleteDirectory(directory);
  }
}
