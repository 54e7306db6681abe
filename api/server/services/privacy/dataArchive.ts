import { makeZip } from 'client-zip';
import { sql } from 'kysely';
import { extname } from 'node:path';
import { Readable } from 'node:stream';
import type { Schema } from '../../../db/schema';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { getUser } from '../accounts/users';
import { getObjectName, IMAGE_FILE, VIDEO_FILE } from '../media/objectNames';

type ArchiveEntry = { name: string; input: string } | { name: string; input: Readable };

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

/** Sync bookkeeping, store secrets and the identities of moderators. */
const OMITTED_COLUMNS = new Set(['editIds', 'changeNo', 'receipt', 'decidedBy', 'verifiedBy']);

function createJsonEntry(name: string, content: unknown): ArchiveEntry {
  const input = JSON.stringify(
    content,
    (key, value) => (OMITTED_COLUMNS.has(key) ? undefined : value),
    2,
  );
  return { name: `${name}.json`, input };
}

async function* generateRecordEntries(db: Database, userId: string): AsyncGenerator<ArchiveEntry> {
  yield createJsonEntry('account', await getUser(db, userId));
  for (const [table, ownerColumn] of Object.entries(OWNER_COLUMNS)) {
    const { rows } = await sql`
      SELECT * FROM ${sql.table(table)} WHERE ${sql.ref(ownerColumn)} = ${userId}`.execute(db);
    if (rows.length > 0) yield createJsonEntry(table, rows);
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

/** Returns a ZIP stream of the member's data. It holds one table or file in memory at a time. */
export function createDataArchive(context: ServerContext, userId: string): Readable {
  return Readable.from(makeZip(generateEntries(context, userId)));
}
