import type { DiveFields } from '@sumbi/core/dives/dive';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, Timestamp } from '../columns';

export interface DiveTables {
  logbooks: { ownerId: string; lastChangeNo: Generated<number> };
  diveLogs: {
    id: string;
    ownerId: string;
    fields: Json<DiveFields> | null;
    sampleCount: number;
    ordinal: number | null;
    editIds: string[];
    changeNo: number;
    deletedAt: Timestamp | null;
    updatedAt: Timestamp;
    date: GeneratedAlways<string | null>;
    entryTime: GeneratedAlways<string | null>;
    utcOffsetMin: GeneratedAlways<number | null>;
    sequenceNo: GeneratedAlways<number | null>;
  };
  diveProfiles: { diveId: string; samples: Json<DiveProfile> };
}
