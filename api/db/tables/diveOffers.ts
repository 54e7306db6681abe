import type { SharedFacts } from '@sumbi/core/diveOffers/diveOffer';
import type { Generated } from 'kysely';
import type { DefaultTimestamp, Json } from '../columns';

export interface DiveOfferTables {
  diveOffers: {
    id: Generated<string>;
    recipientId: string;
    senderId: string | null;
    sourceId: string;
    facts: Json<SharedFacts>;
    state: Generated<'open' | 'dismissed' | 'withdrawn'>;
    createdAt: DefaultTimestamp;
  };
}
