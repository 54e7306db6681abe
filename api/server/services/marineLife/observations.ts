import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import {
  getObservationDate,
  type Observation,
  type ObservationInput,
} from '@sumbi/core/marineLife/observation';
import type { Species } from '@sumbi/core/marineLife/species';
import { isFutureDate } from '@sumbi/core/time/calendar';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import { acquireNamedLock } from '../../lib/concurrency';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { fetchPage, orderByTime } from '../../lib/paging';
import { attachMedia, detachMedia } from '../media/attachments';

function selectObservations(
  db: Database,
  ownerId: string,
): SelectQueryBuilder<Schema, 'observations', Observation> {
  return db
    .selectFrom('observations')
    .selectAll()
    .select([
      sql<string>`photo ->> 'key'`.as('photoKey'),
      sql<Species | null>`(
        SELECT json_build_object(
          'id', id, 'scientificName', scientific_name, 'commonNames', common_names,
          'regions', regions, 'credit', credit)
        FROM species WHERE species.id = observations.species_id)`.as('species'),
    ])
    .where('ownerId', '=', ownerId);
}

export function listObservations(
  db: Database,
  ownerId: string,
  { diveLogId, ...pageQuery }: PageQuery & { diveLogId?: string },
): Promise<Page<Observation>> {
  let query = selectObservations(db, ownerId);
  if (diveLogId) query = query.where('diveLogId', '=', diveLogId);
  const order = orderByTime('observedAt', 'id');
  return fetchPage(query, order, pageQuery, (row) => [row.observedAt, row.id]);
}

export async function getObservation(
  db: Database,
  ownerId: string,
  id: string,
): Promise<Observation> {
  return selectObservations(db, ownerId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

async function assertSpeciesExists(db: Database, speciesId: string): Promise<void> {
  await db
    .selectFrom('species')
    .select('id')
    .where('id', '=', speciesId)
    .executeTakeFirstOrThrow(
      () => new ApiError('invalid_input', { fields: { speciesId: 'not_found' } }),
    );
}

function lockObservation(transaction: Database, id: string): Promise<void> {
  return acquireNamedLock(transaction, `observation:${id}`);
}

export async function putObservation(
  { db, clock }: ServerContext,
  ownerId: string,
  id: string,
  { photoKey, ...fields }: ObservationInput,
): Promise<Observation> {
  if (isFutureDate(getObservationDate(fields), clock.now())) {
    throw new ApiError('invalid_input', { fields: { observedAt: 'date_in_future' } });
  }
  if (fields.speciesId) await assertSpeciesExists(db, fields.speciesId);
  return db.transaction().execute(async (transaction) => {
    await lockObservation(transaction, id);
    const [photo] = await attachMedia(transaction, {
      ownerId,
      keys: [photoKey],
      target: { type: 'observation', id },
    });
    const values = { ...fields, photo: JSON.stringify(photo) };
    await transaction
      .insertInto('observations')
      .values({ ...values, id, ownerId })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(values).where('observations.ownerId', '=', ownerId),
      )
      .execute();
    // Throws not_found, and so rolls back, when the id belongs to another member.
    return getObservation(transaction, ownerId, id);
  });
}

export async function deleteObservation(db: Database, ownerId: string, id: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockObservation(transaction, id);
    await getObservation(transaction, ownerId, id);
    await transaction.deleteFrom('observations').where('id', '=', id).execute();
    await detachMedia(transaction, { type: 'observation', id });
  });
}
