import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { createMediaStore, type MediaStore } from './mediaStore';

const TEST_S3_URL = process.env.TEST_S3_URL;
const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'sumbi-store-'));
afterAll(() => rm(MEDIA_DIR, { recursive: true }));

async function writeContent(
  store: MediaStore,
  content: string | Buffer,
  name = `ab/${randomUUID()}`,
) {
  await store.withScratchDirectory(async (directory) => {
    await writeFile(join(directory, 'source'), content);
    await store.writeObject(name, join(directory, 'source'));
  });
  return name;
}

function defineObjectTests(MEDIA_S3_URL: string | undefined) {
  const store = createMediaStore({ MEDIA_DIR, MEDIA_S3_URL });

  test('an object is read as it was written', async () => {
    const content = randomBytes(5_000_000);
    const stored = await buffer(await store.readObject(await writeContent(store, content)));
    expect(stored.equals(content)).toBe(true);
  });

  test('a range includes both offsets', async () => {
    const name = await writeContent(store, '0123456789');
    expect(await text(await store.readObject(name, { start: 2, end: 5 }))).toBe('2345');
  });

  test('a second write replaces the object', async () => {
    const name = await writeContent(store, 'first version');
    await writeContent(store, 'second', name);
    expect(await store.getObjectSize(name)).toBe(6);
  });

  test('a deleted object has no size', async () => {
    const name = await writeContent(store, 'content');
    await store.deleteObject(name);
    expect(await store.getObjectSize(name)).toBeNull();
  });

  test('deleting a missing object succeeds', async () => {
    await expect(store.deleteObject('zz/missing')).resolves.toBeUndefined();
  });

  test('reading a missing object fails', async () => {
    await expect(store.readObject('zz/missing')).rejects.toThrow(/ENOENT|404/);
  });
}

describe('directory store', () => defineObjectTests(undefined));

describe.skipIf(!TEST_S3_URL)('S3 store', () => {
  defineObjectTests(TEST_S3_URL);

  test('a write with a wrong secret fails', async () => {
    const url = Object.assign(new URL(TEST_S3_URL!), { password: 'wrong' });
    const store = createMediaStore({ MEDIA_DIR, MEDIA_S3_URL: url.href });
    await expect(writeContent(store, 'content')).rejects.toThrow('status 403');
  });
});

describe('scratch directories', () => {
  const store = createMediaStore({ MEDIA_DIR });

  test('the directory is deleted after the action', async () => {
    const directory = await store.withScratchDirectory(async (path) => path);
    expect(existsSync(directory)).toBe(false);
  });

  test('an old directory that a killed process left is deleted', async () => {
    const staleDirectory = join(MEDIA_DIR, 'scratch', '1000-abcdef');
    await mkdir(staleDirectory, { recursive: true });
    await store.withScratchDirectory(async () => undefined);
    expect(existsSync(staleDirectory)).toBe(false);
  });
});
