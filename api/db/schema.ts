import type { AccountTables } from './tables/accounts';
import type { DiveTables } from './tables/dives';
import type { DiveOfferTables } from './tables/diveOffers';
import type { MediaTables } from './tables/media';
import type { PlaceTables } from './tables/places';
import type { MemberTables } from './tables/members';
import type { PostTables } from './tables/posts';
import type { ModerationTables } from './tables/moderation';
import type { BookingTables } from './tables/bookings';
import type { ResortTables } from './tables/resorts';
import type { MessageTables } from './tables/messages';
import type { NotificationTables } from './tables/notifications';
import type { GuideTables } from './tables/guides';
import type { MarineLifeTables } from './tables/marineLife';
import type { TrainingTables } from './tables/training';
import type { StampTables } from './tables/stamps';
import type { PaymentTables } from './tables/payments';

/** The tables that db/migrations creates, with camelCase names. */
export interface Schema
  extends
    AccountTables,
    DiveTables,
    DiveOfferTables,
    MediaTables,
    PlaceTables,
    MemberTables,
    PostTables,
    ModerationTables,
    BookingTables,
    ResortTables,
    MessageTables,
    NotificationTables,
    GuideTables,
    MarineLifeTables,
    TrainingTables,
    StampTables,
    PaymentTables {}
