import type { ServerContext } from '../lib/context';
import type { Route } from '../lib/route';
import { createSystemRoutes } from './system';
import { createAccountRoutes } from './accounts';
import { createDiveRoutes } from './dives';
import { createDiveOfferRoutes } from './diveOffers';
import { createMediaRoutes } from './media';
import { createPlaceRoutes } from './places';
import { createMemberRoutes } from './members';
import { createPostRoutes } from './posts';
import { createModerationRoutes } from './moderation';
import { createBookingRoutes } from './bookings';
import { createResortRoutes } from './resorts';
import { createMessageRoutes } from './messages';
import { createNotificationRoutes } from './notifications';
import { createGuideRoutes } from './guides';
import { createMarineLifeRoutes } from './marineLife';
import { createTrainingRoutes } from './training';
import { createStampRoutes } from './stamps';
import { createPaymentRoutes } from './payments';
import { createPrivacyRoutes } from './privacy';

export function createAllRoutes(context: ServerContext): Route[] {
  return [
    createSystemRoutes,
    createAccountRoutes,
    createDiveRoutes,
    createDiveOfferRoutes,
    createMediaRoutes,
    createPlaceRoutes,
    createMemberRoutes,
    createPostRoutes,
    createModerationRoutes,
    createBookingRoutes,
    createResortRoutes,
    createMessageRoutes,
    createNotificationRoutes,
    createGuideRoutes,
    createMarineLifeRoutes,
    createTrainingRoutes,
    createStampRoutes,
    createPaymentRoutes,
    createPrivacyRoutes,
  ].flatMap((createRoutes) => createRoutes(context));
}
