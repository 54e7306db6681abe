import type { NotificationKind } from '@sumbi/core/notifications/kinds';
import type { Generated } from 'kysely';
import type { DefaultTimestamp } from '../columns';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    actorId: string | null;
    kind: NotificationKind;
    refId: string;
    subjectName: string | null;
    read: Generated<boolean>;
    createdAt: DefaultTimestamp;
  };
}
