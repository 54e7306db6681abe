import type { MailPurpose } from '@sumbi/core/accounts/mailLinks';
import type { MenuFeature } from '@sumbi/core/accounts/menu';
import type {
  CertLevel,
  Membership,
  NotificationCategory,
  ThemeSetting,
} from '@sumbi/core/accounts/user';
import type { Locale } from '@sumbi/core/contract/fields';
import type { UnitSystem } from '@sumbi/core/dives/units';
import type { Generated } from 'kysely';
import type { DefaultTimestamp, Timestamp } from '../columns';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    emailConfirmedAt: Timestamp | null;
    passwordHash: string | null;
    handle: Generated<string>;
    displayName: Generated<string>;
    profileComplete: Generated<boolean>;
    avatarKey: string | null;
    bio: Generated<string>;
    certLevel: Generated<CertLevel>;
    isModerator: Generated<boolean>;
    locale: Generated<Locale>;
    theme: Generated<ThemeSetting>;
    units: Generated<UnitSystem>;
    menuOrder: Generated<MenuFeature[]>;
    mutedNotifications: Generated<NotificationCategory[]>;
    earlierDiveCount: Generated<number>;
    membership: Generated<Membership>;
    membershipUntil: Timestamp | null;
    deletedRequestedAt: Timestamp | null;
    createdAt: DefaultTimestamp;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    refreshTokenHash: string;
    previousTokenHash: string | null;
    refreshedAt: Timestamp;
  };
  mailChallenges: {
    email: string;
    purpose: MailPurpose;
    tokenHash: string;
    codeHash: string;
    wrongCodeCount: number;
    expiresAt: Timestamp;
  };
  rateLimits: { key: string; points: number; expire: number | null };
}
