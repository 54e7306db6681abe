import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { EnrollmentState } from '@sumbi/core/training/enrollment';
import type { Generated } from 'kysely';
import type { DefaultTimestamp, Json, Timestamp } from '../columns';

export interface TrainingTables {
  licenses: {
    id: string;
    ownerId: string;
    agency: string;
    level: string;
    number: string;
    issuedOn: string;
    photo: Json<MediaRef> | null;
    revision: Generated<number>;
    verifiedResortId: string | null;
    verifiedAt: Timestamp | null;
  };
  enrollments: {
    id: Generated<string>;
    userId: string;
    courseId: string;
    resortId: string;
    bookingId: string;
    state: Generated<EnrollmentState>;
    createdAt: DefaultTimestamp;
  };
}
