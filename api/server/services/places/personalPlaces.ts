import type { EndpointInput } from '@sumbi/core/contract/endpoint';
import { ApiError } from '@sumbi/core/contract/errors';
import type { PersonalPlaces, placeEndpoints } from '@sumbi/core/places/endpoints';
import { MAX_PRIVATE_SITES, type Site } from '@sumbi/core/places/site';
import { acquireNamedLock } from '../../lib/concurrency';
import type { Database } from '../../lib/database';
import { estimateGeography } from './geography';
import { convertSiteRow, findCatalogueSiteId, lockVisibleSite, SITE_COLUMNS } from './siteQueries';

type PrivateSiteInput = EndpointInput<typeof placeEndpoints.putPrivateSite>['body'];

export async function getPersonalPlaces(db: Database, userId: string): Promise<PersonalPlaces> {
  const [siteRows, wishListRows] = await Promise.all([
    db
      .selectFrom('sites')
      .select(SITE_COLUMNS)
      .where('ownerId', '=', userId)
      .orderBy('id')
      .execute(),
    db
      .selectFrom('wishListSites')
      .select('siteId')
      .where('userId', '=', userId)
      .orderBy('siteId')
      .execute(),
  ]);
  return {
    privateSites: siteRows.map(convertSiteRow),
    wishListIds: wishListRows.map((row) => row.siteId),
  };
}

async function assertNotInCatalogue(db: Database, siteId: string): Promise<void> {
  if (await findCatalogueSiteId(db, siteId)) throw new ApiError('site_is_public');
}

export async function putPrivateSite(
  db: Database,
  ownerId: string,
  siteId: string,
  input: PrivateSiteInput,
): Promise<Site> {
  return db.transaction().execute(async (transaction) => {
    await acquireNamedLock(transaction, `private_sites:${ownerId}`);
    const { otherSiteCount } = await transaction
      .selectFrom('sites')
      .select((builder) => builder.fn.countAll<number>().as('otherSiteCount'))
      .where('ownerId', '=', ownerId)
      .where('id', '!=', siteId)
      .executeTakeFirstOrThrow();
    if (otherSiteCount >= MAX_PRIVATE_SITES) throw new ApiError('private_site_limit');

    const values = {
      ...input,
      ...estimateGeography(input),
      maxDepthM: input.maxDepthM ?? null,
      difficulty: input.difficulty ?? null,
      description: input.description || null,
    };
    const row = await transaction
      .insertInto('sites')
      .values({ ...values, id: siteId, ownerId })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(values).where('sites.ownerId', '=', ownerId),
      )
      .returning(SITE_COLUMNS)
      .executeTakeFirst();
    if (row) return convertSiteRow(row);
    await assertNotInCatalogue(transaction, siteId);
    throw new ApiError('id_taken');
  });
}

export async function deletePrivateSite(
  db: Database,
  ownerId: string,
  siteId: string,
): Promise<void> {
  const deletedSite = await db
    .deleteFrom('sites')
    .where('id', '=', siteId)
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirst();
  if (deletedSite) return;
  await assertNotInCatalogue(db, siteId);
  throw new ApiError('not_found');
}

export async function addWishListSite(db: Database, userId: string, siteId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockVisibleSite(transaction, siteId, userId);
    await transaction
      .insertInto('wishListSites')
      .values({ userId, siteId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function removeWishListSite(
  db: Database,
  userId: string,
  siteId: string,
): Promise<void> {
  await db
    .deleteFrom('wishListSites')
    .where('userId', '=', userId)
    .where('siteId', '=', siteId)
    .execute();
}
