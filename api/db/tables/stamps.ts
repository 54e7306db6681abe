import type { StampKind } from '@sumbi/core/stamps/stamp';
import type { Generated } from 'kysely';
import type { DefaultTimestamp } from '../columns';

export interface StampTables {
  stamps: {
    id: Generated<string>;
    userId: string;
    kind: StampKind;
    refId: string;
    earnedAt: DefaultTimestamp;
  };
}
