import type { ResortApplication } from '@sumbi/core/resorts/application';
import type { Generated } from 'kysely';
import type { DefaultTimestamp, Timestamp } from '../columns';

export interface ResortTables {
  resortClosedDays: { resortId: string; date: string };
  resortApplications: {
    id: string;
    kind: ResortApplication['kind'];
    applicantId: string;
    resortId: string | null;
    name: string;
    lat: number;
    lng: number;
    timeZone: string;
    evidence: string;
    state: Generated<ResortApplication['state']>;
    decisionNote: Generated<string>;
    decidedBy: string | null;
    decidedAt: Timestamp | null;
    createdAt: DefaultTimestamp;
  };
}
