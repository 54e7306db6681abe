import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import {
  diffSiteFields,
  type SiteProposal,
  type SiteProposalInput,
} from '@sumbi/core/places/proposal';
import { getSiteFields } from '@sumbi/core/places/site';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { fetchPage, mapPage, orderByTime } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { loadCatalogueSites, lockVisibleSite } from './siteQueries';

/** Returns whether the member has already created this proposal, and throws if another one has. */
async function isRepeatedProposal(db: Database, id: string, proposerId: string): Promise<boolean> {
  const existing = await db
    .selectFrom('siteProposals')
    .select('proposerId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing && existing.proposerId !== proposerId) throw new ApiError('id_taken');
  return existing !== undefined;
}

export async function createSiteProposal(
  { db, clock }: ServerContext,
  proposerId: string,
  input: SiteProposalInput,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    if (await isRepeatedProposal(transaction, input.id, proposerId)) return;
    const site = await lockVisibleSite(transaction, input.siteId, proposerId);
    const fields = getSiteFields(site, input.locale);
    // A private site is copied, so that a later edit cannot be published unreviewed.
    const changes = site.isPrivate
      ? fields
      : diffSiteFields(fields, { ...fields, ...input.changes });
    if (Object.keys(changes).length === 0) throw new ApiError('site_proposal_empty');

    const created = await transaction
      .insertInto('siteProposals')
      .values({
        ...input,
        proposerId,
        kind: site.isPrivate ? 'new_site' : 'correction',
        changes: JSON.stringify(changes),
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created && !(await isRepeatedProposal(transaction, input.id, proposerId))) {
      throw new ApiError('site_proposal_open');
    }
  });
}

export async function listSiteProposals(
  db: Database,
  pageQuery: PageQuery,
): Promise<Page<SiteProposal>> {
  const query = db
    .selectFrom('siteProposals as proposal')
    .innerJoin('users', 'users.id', 'proposal.proposerId')
    .select([
      'proposal.id',
      'proposal.siteId',
      'proposal.kind',
      'proposal.locale',
      'proposal.changes',
      'proposal.note',
      'proposal.createdAt',
      selectMemberSummary('users').as('proposer'),
    ])
    .where('proposal.state', '=', 'open')
    .where('users.deletedRequestedAt', 'is', null);
  const order = orderByTime('proposal.createdAt', 'proposal.id', 'asc');
  const page = await fetchPage(query, order, pageQuery, (row) => [row.createdAt, row.id]);
  const siteIds = page.items.map((row) => row.siteId);
  const sites = await loadCatalogueSites(db, siteIds);
  return mapPage(page, ({ siteId, ...proposal }) => ({
    ...proposal,
    site: sites.find((site) => site.id === siteId) ?? null,
  }));
}
