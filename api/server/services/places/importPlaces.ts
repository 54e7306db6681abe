import type { ImportedPlace } from '@sumbi/core/places/osmFeatures';
import { PLACE_KINDS, type PlaceKind } from '@sumbi/core/places/place';
import { matchPlaces } from '@sumbi/core/places/placeMatching';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { estimateGeography } from './geography';

export interface ImportCounts {
  added: number;
  merged: number;
  updated: number;
  unchanged: number;
}

interface ImportTarget {
  table: 'sites' | 'resorts';
  /** The columns that the source provides. */
  columns: string[];
  /** Fills what the existing row `place` lacks from the row `source`. */
  mergeAssignments: RawBuilder<unknown>;
  /** Holds for the rows that anyone can see. */
  isPublic: RawBuilder<boolean>;
  /** Holds while nobody has taken responsibility for the row `place`. */
  isUnclaimed: RawBuilder<boolean>;
}

const SHARED_COLUMNS = ['source_id', 'credit', 'name', 'names', 'lat', 'lng', 'time_zone'];

const IMPORT_TARGETS: Record<PlaceKind, ImportTarget> = {
  site: {
    table: 'sites',
    columns: [...SHARED_COLUMNS, 'region', 'max_depth_m', 'difficulty', 'description'],
    mergeAssignments: sql`
      names = source.names || place.names,
      max_depth_m = coalesce(place.max_depth_m, source.max_depth_m),
      difficulty = coalesce(place.difficulty, source.difficulty),
      description = coalesce(place.description, source.description)`,
    isPublic: sql`owner_id IS NULL`,
    isUnclaimed: sql`place.verified_at IS NULL`,
  },
  resort: {
    table: 'resorts',
    columns: [...SHARED_COLUMNS, 'services'],
    mergeAssignments: sql`services = coalesce(nullif(place.services, '{}'), source.services)`,
    isPublic: sql`true`,
    isUnclaimed: sql`NOT EXISTS (SELECT FROM resort_operators WHERE resort_id = place.id)`,
  },
};

/** Returns the existing row that each not yet imported place duplicates. */
async function findDuplicateRows(
  transaction: Database,
  { table, isPublic }: ImportTarget,
  places: ImportedPlace[],
): Promise<Map<ImportedPlace, { id: string }>> {
  const rows = await transaction
    .selectFrom(table)
    .select(['id', 'sourceId', 'name', 'names', 'lat', 'lng'])
    .where(isPublic)
    .execute();
  const importedIds = new Set(rows.map((row) => row.sourceId));
  return matchPlaces(
    places.filter((place) => !importedIds.has(place.sourceId)),
    rows.filter((row) => row.sourceId === null),
  );
}

async function importKind(
  transaction: Database,
  target: ImportTarget,
  places: ImportedPlace[],
  credit: string,
): Promise<ImportCounts> {
  const duplicates = await findDuplicateRows(transaction, target, places);
  const records = places.map((place) => {
    const { region, timeZone } = estimateGeography(place);
    const id = duplicates.get(place)?.id;
    return {
      ...place,
      id,
      credit,
      region,
      time_zone: timeZone,
      source_id: place.sourceId,
      max_depth_m: place.maxDepthM,
    };
  });
  const table = sql.table(target.table);
  const source = sql`jsonb_populate_recordset(NULL::${table}, ${JSON.stringify(records)}) AS source`;
  const listColumns = (prefix = ''): RawBuilder<unknown> =>
    sql.join(target.columns.map((column) => sql.ref(prefix + column)));
  const executeWrite = async (statement: RawBuilder<unknown>): Promise<number> =>
    Number((await statement.execute(transaction)).numAffectedRows);

  const merged = await executeWrite(sql`
    UPDATE ${table} AS place
    SET source_id = source.source_id, credit = source.credit, ${target.mergeAssignments}
    FROM ${source} WHERE place.id = source.id`);
  const updated = await executeWrite(sql`
    UPDATE ${table} AS place SET (${listColumns()}) = (${listColumns('source.')})
    FROM ${source}
    WHERE place.source_id = source.source_id AND place.follows_source AND ${target.isUnclaimed}
      AND (${listColumns('place.')}) IS DISTINCT FROM (${listColumns('source.')})`);
  const added = await executeWrite(sql`
    INSERT INTO ${table} (${listColumns()}, follows_source)
    SELECT ${listColumns()}, true FROM ${source}
    ON CONFLICT (source_id) DO NOTHING`);
  return { added, merged, updated, unchanged: places.length - added - merged - updated };
}

/**
 * Adds `places` to the catalogue in one transaction. A repeated import refreshes only the rows that
 * an import created and that nobody has corrected, confirmed or claimed since.
 */
export function importPlaces(
  db: Database,
  places: ImportedPlace[],
  credit: string,
): Promise<Map<PlaceKind, ImportCounts>> {
  return db.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('import_places'))`.execute(transaction);
    const countsByKind = new Map<PlaceKind, ImportCounts>();
    for (const kind of PLACE_KINDS) {
      const placesOfKind = places.filter((place) => place.kind === kind);
      if (placesOfKind.length === 0) continue;
      countsByKind.set(
        kind,
        await importKind(transaction, IMPORT_TARGETS[kind], placesOfKind, credit),
      );
    }
    return countsByKind;
  });
}
