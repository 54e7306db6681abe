import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import { findDiveAreaId } from '@sumbi/core/places/diveAreas';
import { estimateMarineRegion } from '@sumbi/core/places/regionEstimate';
import type { Course, Resort } from '@sumbi/core/places/resort';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { fetchPage, ID_ORDER, mapPage } from '../../lib/paging';

const RESORT_COLUMNS = [
  'id',
  'name',
  'names',
  'lat',
  'lng',
  'timeZone',
  'description',
  'services',
  'languages',
  'phone',
  'contactEmail',
  'website',
  'photos',
  'dailyCapacity',
  'credit',
] as const;

type ResortRow = Pick<Resort, (typeof RESORT_COLUMNS)[number] | 'operatorIds' | 'courses'>;

export function selectResorts(db: Database): SelectQueryBuilder<Schema, 'resorts', ResortRow> {
  return db.selectFrom('resorts').select([
    ...RESORT_COLUMNS,
    sql<string[]>`array(
      SELECT user_id FROM resort_operators JOIN users ON users.id = user_id
      WHERE resort_id = resorts.id AND deleted_requested_at IS NULL)`.as('operatorIds'),
    sql<Course[]>`array(
      SELECT json_build_object(
        'id', id, 'name', name, 'agency', agency, 'priceMinor', price_minor, 'currency', currency)
      FROM courses WHERE resort_id = resorts.id AND NOT archived
      ORDER BY price_minor, id)`.as('courses'),
  ]);
}

export function convertResortRow<Row extends ResortRow>(row: Row): Row & Resort {
  return {
    ...row,
    kind: 'resort',
    region: estimateMarineRegion(row),
    areaId: findDiveAreaId(row),
    difficulty: null,
    maxDepthM: null,
    isPrivate: false,
    isBookable: row.operatorIds.length > 0,
  };
}

export async function listResorts(db: Database, pageQuery: PageQuery): Promise<Page<Resort>> {
  const page = await fetchPage(selectResorts(db), ID_ORDER, pageQuery, (row) => [row.id]);
  return mapPage(page, convertResortRow);
}
