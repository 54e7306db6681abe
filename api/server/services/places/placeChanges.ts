import type { PlaceChanges } from '@sumbi/core/places/endpoints';
import { placeSummarySchema, type PlaceSummary } from '@sumbi/core/places/place';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../lib/database';
import { decodeCursor, encodeCursor } from '../../lib/paging';
import { convertResortRow, selectResorts } from './resortQueries';
import { loadCatalogueSites } from './siteQueries';

export const CHANGES_PER_PAGE = 1000;

const cursorSchema = z.tuple([z.int().describe('generation'), z.int().min(0).describe('changeNo')]);

async function loadPlaceSummaries(db: Database, placeIds: string[]): Promise<PlaceSummary[]> {
  if (placeIds.length === 0) return [];
  const [sites, resortRows] = await Promise.all([
    loadCatalogueSites(db, placeIds),
    selectResorts(db)
      .where(sql<boolean>`id = ANY(${placeIds})`)
      .execute(),
  ]);
  return [...sites, ...resortRows.map(convertResortRow)].map((place) =>
    placeSummarySchema.parse(place),
  );
}

export async function pullPlaceChanges(db: Database, cursor?: string): Promise<PlaceChanges> {
  const [clientGeneration, clientChangeNo] = decodeCursor(cursor, cursorSchema) ?? [null, 0];
  // Restoring a dump gives the table a new OID, which invalidates the cursors of the old database.
  const { generation, lastChangeNo } = await db
    .selectFrom('placeChanges')
    .select([
      sql<number>`'place_changes'::regclass::oid`.as('generation'),
      sql<number>`coalesce(max(change_no), 0)`.as('lastChangeNo'),
    ])
    .executeTakeFirstOrThrow();
  const isReset = clientGeneration !== generation || clientChangeNo > lastChangeNo;
  const afterChangeNo = isReset ? 0 : clientChangeNo;

  const changes = await db
    .selectFrom('placeChanges')
    .selectAll()
    .where('changeNo', '>', afterChangeNo)
    .orderBy('changeNo')
    .limit(CHANGES_PER_PAGE)
    .execute();
  const changedIds = changes.map((change) => change.placeId);
  const items = await loadPlaceSummaries(db, changedIds);
  const presentIds = new Set(items.map((place) => place.id));
  const nextChangeNo = changes.at(-1)?.changeNo ?? afterChangeNo;
  return {
    items,
    removedIds: changedIds.filter((id) => !presentIds.has(id)),
    isReset,
    nextCursor: encodeCursor([generation, nextChangeNo]),
    hasMore: nextChangeNo < lastChangeNo,
  };
}
