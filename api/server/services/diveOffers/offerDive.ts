import { sharedFactsSchema, type SharedFacts } from '@sumbi/core/diveOffers/diveOffer';
import type { DiveFields } from '@sumbi/core/dives/dive';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { buildBlockCondition } from '../members/blockRule';
import { createNotification } from '../notifications/createNotification';
import { findCatalogueSiteId } from '../places/siteQueries';

export interface NewDiveOffer {
  recipientId: string;
  /** Null for an offer from a resort, which `facts.resortName` names. */
  senderId: string | null;
  sourceId: string;
  /** `date` is required. Only the fields of `sharedFactsSchema` are stored. */
  facts: Partial<DiveFields>;
}

/** A private site is offered by name only, because the recipient cannot open it. */
async function extractSharedFacts(db: Database, fields: Partial<DiveFields>): Promise<SharedFacts> {
  const facts = sharedFactsSchema.parse(fields);
  return { ...facts, siteId: await findCatalogueSiteId(db, facts.siteId) };
}

/** Replaces the facts of an offer and reopens it if it was withdrawn. A dismissed one is unchanged. */
export async function updateOffer(db: Database, offer: NewDiveOffer): Promise<void> {
  await db
    .updateTable('diveOffers')
    .set({ facts: JSON.stringify(await extractSharedFacts(db, offer.facts)), state: 'open' })
    .where('sourceId', '=', offer.sourceId)
    .where('recipientId', '=', offer.recipientId)
    .where('senderId', 'is not distinct from', offer.senderId)
    .where('state', '!=', 'dismissed')
    .execute();
}

/**
 * Offers a prefilled dive, once per `sourceId` and `recipientId`, and returns whether the offer is
 * new. A repeat updates the facts. Nothing is offered across a block.
 */
export async function offerDive(
  db: Database,
  offer: NewDiveOffer,
  { notifies } = { notifies: true },
): Promise<boolean> {
  const { recipientId, senderId, sourceId } = offer;
  const facts = await extractSharedFacts(db, offer.facts);
  const factsJson = JSON.stringify(facts);
  // The comparison of facts recognizes a dive that was imported again under a new id.
  const { rows } = await sql<{ id: string }>`
    INSERT INTO dive_offers (recipient_id, sender_id, source_id, facts)
    SELECT id, ${senderId}, ${sourceId}, ${factsJson} FROM users
    WHERE id = ${recipientId}
      AND id IS DISTINCT FROM ${senderId}
      AND deleted_requested_at IS NULL
      AND NOT (${buildBlockCondition(senderId, recipientId)})
      AND NOT EXISTS (
        SELECT FROM dive_offers
        WHERE sender_id = ${senderId} AND recipient_id = ${recipientId}
          AND facts = ${factsJson} AND state <> 'withdrawn')
    ON CONFLICT DO NOTHING
    RETURNING id`.execute(db);
  const [created] = rows;
  if (!created) {
    await updateOffer(db, offer);
    return false;
  }
  if (notifies) {
    await createNotification(db, {
      userId: recipientId,
      actorId: senderId,
      kind: 'dive_offer',
      refId: created.id,
      subjectName: (senderId ? facts.placeName : facts.resortName) ?? undefined,
    });
  }
  return true;
}
