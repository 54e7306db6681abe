import { ApiError } from '@sumbi/core/contract/errors';
import { getDistanceKm } from '@sumbi/core/places/distance';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { applySiteChanges } from '@sumbi/core/places/proposal';
import type { Site } from '@sumbi/core/places/site';
import { sql, type Selectable } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { lockLogbook } from '../dives/logbookLock';
import { recordModerationAction } from '../moderation/moderationActions';
import { createNotification } from '../notifications/createNotification';
import { awardStamps } from '../stamps/awardStamps';
import { estimateGeography } from './geography';
import { convertSiteRow, findCatalogueSiteId, SITE_COLUMNS } from './siteQueries';

type ProposalRow = Selectable<Schema['siteProposals']>;

// A smaller move keeps the stored region and time zone, which are more reliable than an estimate.
const RELOCATION_DISTANCE_KM = 50;

async function applyCorrection(
  transaction: Database,
  site: Site,
  proposal: ProposalRow,
): Promise<void> {
  const corrected = applySiteChanges(site, proposal.changes, proposal.locale);
  const isRelocated = getDistanceKm(site, corrected) > RELOCATION_DISTANCE_KM;
  await transaction
    .updateTable('sites')
    .set({
      ...proposal.changes,
      ...(isRelocated && estimateGeography(corrected)),
      name: corrected.name,
      names: JSON.stringify(corrected.names),
      description: corrected.description,
      descriptions: JSON.stringify(corrected.descriptions),
      followsSource: false,
    })
    .where('id', '=', site.id)
    .execute();
}

/** Awards the stamp that the owner's dives did not earn while the site was private. */
async function awardOwnerStamp(
  transaction: Database,
  { proposerId, siteId }: ProposalRow,
  now: Date,
): Promise<void> {
  // A concurrent dive write then either commits first, or sees the site in the catalogue.
  await lockLogbook(transaction, proposerId);
  const dive = await transaction
    .selectFrom('diveLogs')
    .select('id')
    .where('ownerId', '=', proposerId)
    .where('deletedAt', 'is', null)
    .where(sql`fields ->> 'siteId'`, '=', siteId)
    .limit(1)
    .executeTakeFirst();
  if (dive)
    await awardStamps(transaction, proposerId, [{ kind: 'site_visit', refId: siteId }], now);
}

async function publishPrivateSite(
  transaction: Database,
  site: Site,
  proposal: ProposalRow,
  verification: { verifiedBy: string; verifiedAt: Date },
): Promise<void> {
  await transaction
    .updateTable('sites')
    .set({
      ...proposal.changes,
      ...estimateGeography({ ...site, ...proposal.changes }),
      ...verification,
      ownerId: null,
    })
    .where('id', '=', site.id)
    .execute();
  await awardOwnerStamp(transaction, proposal, verification.verifiedAt);
}

/** Locks the site before its proposal, in the order that deleting a private site does. */
async function lockProposal(
  transaction: Database,
  proposalId: string,
): Promise<{ site: Site; proposal: ProposalRow }> {
  const proposalQuery = transaction.selectFrom('siteProposals').where('id', '=', proposalId);
  const siteRow = await transaction
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('id', '=', proposalQuery.select('siteId'))
    .forNoKeyUpdate()
    .executeTakeFirst();
  const proposal = await proposalQuery.selectAll().forUpdate().executeTakeFirst();
  if (!siteRow || !proposal) throw new ApiError('not_found');
  return { site: convertSiteRow(siteRow), proposal };
}

/** Repeating a decision changes nothing. */
export async function decideSiteProposal(
  { db, clock }: ServerContext,
  moderatorId: string,
  proposalId: string,
  decision: 'approved' | 'rejected',
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { site, proposal } = await lockProposal(transaction, proposalId);
    if (proposal.state === decision) return;
    if (proposal.state !== 'open') throw new ApiError('site_proposal_decided');

    const now = clock.now();
    await transaction
      .updateTable('siteProposals')
      .set({ state: decision })
      .where('id', '=', proposalId)
      .execute();
    if (decision === 'approved' && proposal.kind === 'correction') {
      await applyCorrection(transaction, site, proposal);
    }
    if (decision === 'approved' && proposal.kind === 'new_site') {
      await publishPrivateSite(transaction, site, proposal, {
        verifiedBy: moderatorId,
        verifiedAt: now,
      });
    }
    const subjectName = getPlaceName(site, proposal.locale);
    await recordModerationAction(transaction, {
      moderatorId,
      targetType: 'site_proposal',
      targetId: proposalId,
      action: decision === 'approved' ? 'approve' : 'reject',
      // The present name of a private site may differ from the one that its owner disclosed.
      subjectName: proposal.changes.name ?? subjectName,
      createdAt: now,
    });
    await createNotification(transaction, {
      userId: proposal.proposerId,
      actorId: null,
      kind: `site_proposal_${decision}`,
      refId: site.id,
      subjectName,
    });
  });
}

/** Records the first confirmation of a catalogue site. */
export async function verifySite(
  { db, clock }: ServerContext,
  moderatorId: string,
  siteId: string,
): Promise<void> {
  if (!(await findCatalogueSiteId(db, siteId))) throw new ApiError('not_found');
  await db
    .updateTable('sites')
    .set({ verifiedBy: moderatorId, verifiedAt: clock.now(), followsSource: false })
    .where('id', '=', siteId)
    .where('verifiedAt', 'is', null)
    .execute();
}
