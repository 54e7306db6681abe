import { makeZip } from 'client-zip';
import { sql } from 'kysely';
import { extname } from 'node:path';
import { Readable } from 'node:stream';
import type { Schema } from '../../../db/schema';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { getUser } from '../accounts/users';
import { getObjectName, IMAGE_FILE, VIDEO_FILE } from '../media/objectNames';

type ArchiveEntry =
  { name: string; input: string } | { name: string; input: AsyncIterable<string | Uint8Array> };

/** The exported tables, each with the column that names the member who owns a row. */
const OWNER_COLUMNS = {
  diveLogs: 'ownerId',
  diveOffers: 'recipientId',
  stamps: 'userId',
  observations: 'ownerId',
  sites: 'ownerId',
  siteProposals: 'proposerId',
  wishListSites: 'userId',
  posts: 'authorId',
  comments: 'authorId',
  likes: 'userId',
  savedPosts: 'userId',
  guideBookmarks: 'userId',
  follows: 'followerId',
  blocks: 'blockerId',
  messages: 'senderId',
  notifications: 'userId',
  reports: 'reporterId',
  bookings: 'userId',
  resortApplications: 'applicantId',
  licenses: 'ownerId',
  enrollments: 'userId',
  payments: 'userId',
  media: 'ownerId',
} satisfies { [Table in keyof Schema]?: keyof Schema[Table] };

/** The column that is unique among a member's rows, for each table that has no `id`. */
const KEY_COLUMNS: Record<string, string> = {
  wishListSites: 'siteId',
  likes: 'postId',
  savedPosts: 'postId',
  guideBookmarks: 'slug',
  follows: 'followeeId',
  blocks: 'blockedId',
  media: 'key',
};

export const ROWS_PER_BATCH = 500;

/** Sync bookkeeping, store secrets and the identities of moderators. */
const OMITTED_COLUMNS = new Set(['editIds', 'changeNo', 'receipt', 'decidedBy', 'verifiedBy']);

function serializeRecord(record: object): string {
  return JSON.stringify(
    Object.fromEntries(Object.entries(record).filter(([column]) => !OMITTED_COLUMNS.has(column))),
  );
}

/** Yields a JSON array with a line for each row that `readRows` returns for a batch of `keys`. */
async function* generateJsonArray(
  keys: string[],
  readRows: (batchKeys: string[]) => Promise<{ rows: object[] }>,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for (let start = 0; start < keys.length; start += ROWS_PER_BATCH) {
    const { rows } = await readRows(keys.slice(start, start + ROWS_PER_BATCH));
    if (rows.length === 0) continue;
    yield separator + rows.map((row) => `\n${serializeRecord(row)}`).join(',');
    separator = ',';
  }
  yield '\n]\n';
}

async function* generateRecordEntries(db: Database, userId: string): AsyncGenerator<ArchiveEntry> {
  yield { name: 'account.json', input: JSON.stringify(await getUser(db, userId), null, 2) };
  for (const [table, ownerColumn] of Object.entries(OWNER_COLUMNS)) {
    const ownRows = sql`FROM ${sql.table(table)} WHERE ${sql.ref(ownerColumn)} = ${userId}`;
    const keyColumn = sql.ref(KEY_COLUMNS[table] ?? 'id');
    const { rows } = await sql<{
      key: string;
    }>`SELECT ${keyColumn} AS key ${ownRows} ORDER BY key`.execute(db);
    const keys = rows.map((row) => row.key);
    if (keys.length === 0) continue;
    const input = generateJsonArray(keys, (batchKeys) =>
      sql<object>`SELECT * ${ownRows}
        AND ${keyColumn} BETWEEN ${batchKeys[0]} AND ${batchKeys.at(-1)}`.execute(db),
    );
    yield { name: `${table}.json`, input };
  }
}

async function* generateProfileEntries(db: Database, userId: string): AsyncGenerator<ArchiveEntry> {
  const dives = await db
    .selectFrom('diveLogs')
    .select('id')
    .where('ownerId', '=', userId)
    .where('sampleCount', '>', 0)
    .execute();
  for (const { id } of dives) {
    const profile = await db
      .selectFrom('diveProfiles')
      .select('samples')
      .where('diveId', '=', id)
      .executeTakeFirst();
    if (profile) yield { name: `diveProfiles/${id}.json`, input: JSON.stringify(profile.samples) };
  }
}

async function* generateMediaEntries(
  { db, mediaStore }: ServerContext,
  userId: string,
): AsyncGenerator<ArchiveEntry> {
  const mediaRows = await db
    .selectFrom('media')
    .select(['key', 'kind'])
    .where('ownerId', '=', userId)
    .execute();
  for (const { key, kind } of mediaRows) {
    const objectName = getObjectName(key, kind === 'video' ? VIDEO_FILE : IMAGE_FILE);
    if ((await mediaStore.getObjectSize(objectName)) === null) continue;
    const input = await mediaStore.readObject(objectName);
    try {
      yield { name: `media/${key}${extname(objectName)}`, input };
    } finally {
      // Releases the file if the download is aborted.
      input.destroy();
    }
  }
}

async function* generateEntries(
  context: ServerContext,
  userId: string,
): AsyncGenerator<ArchiveEntry> {
  yield* generateRecordEntries(context.db, userId);
  yield* generateProfileEntries(context.db, userId);
  yield* generateMediaEntries(context, userId);
}

/** Returns a ZIP stream of the member's data. It holds one batch of rows in memory at a time. */
export function createDataArchive(context: ServerContext, userId: string): Readable {
  return Readable.from(makeZip(generateEntries(context, userId)));
}
