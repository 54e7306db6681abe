import { getReachedMilestones, type Stamp } from '@sumbi/core/stamps/stamp';
import type { Database } from '../../lib/database';
import { listCatalogueSiteIds } from '../places/siteQueries';
import { awardStamps, type StampSubject } from '../stamps/awardStamps';

/** Awards site and milestone stamps. A private site earns none. */
export async function awardDiveStamps(
  transaction: Database,
  ownerId: string,
  { siteIds, diveCount }: { siteIds: string[]; diveCount: number },
  now: Date,
): Promise<Stamp[]> {
  const siteStamps = (await listCatalogueSiteIds(transaction, siteIds)).map(
    (siteId): StampSubject => ({ kind: 'site_visit', refId: siteId }),
  );
  const milestoneStamps = getReachedMilestones(diveCount).map((milestone): StampSubject => ({
    kind: 'dive_milestone',
    refId: String(milestone),
  }));
  return awardStamps(transaction, ownerId, [...siteStamps, ...milestoneStamps], now);
}
