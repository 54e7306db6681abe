import { accountEndpoints } from '../accounts/endpoints';
import { diveEndpoints } from '../dives/endpoints';
import { diveOfferEndpoints } from '../diveOffers/endpoints';
import { mediaEndpoints } from '../media/endpoints';
import { placeEndpoints } from '../places/endpoints';
import { memberEndpoints } from '../members/endpoints';
import { postEndpoints } from '../posts/endpoints';
import { moderationEndpoints } from '../moderation/endpoints';
import { bookingEndpoints } from '../bookings/endpoints';
import { resortEndpoints } from '../resorts/endpoints';
import { messageEndpoints } from '../messages/endpoints';
import { notificationEndpoints } from '../notifications/endpoints';
import { guideEndpoints } from '../guides/endpoints';
import { marineLifeEndpoints } from '../marineLife/endpoints';
import { trainingEndpoints } from '../training/endpoints';
import { stampEndpoints } from '../stamps/endpoints';
import { paymentEndpoints } from '../payments/endpoints';
import { privacyEndpoints } from '../privacy/endpoints';
import type { Endpoint } from './endpoint';
import { systemEndpoints } from './systemEndpoints';

/** Every endpoint by operation name. The app imports an area's endpoints instead. */
export const allEndpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...diveEndpoints,
  ...diveOfferEndpoints,
  ...mediaEndpoints,
  ...placeEndpoints,
  ...memberEndpoints,
  ...postEndpoints,
  ...moderationEndpoints,
  ...bookingEndpoints,
  ...resortEndpoints,
  ...messageEndpoints,
  ...notificationEndpoints,
  ...guideEndpoints,
  ...marineLifeEndpoints,
  ...trainingEndpoints,
  ...stampEndpoints,
  ...paymentEndpoints,
  ...privacyEndpoints,
} satisfies Record<string, Endpoint>;

export type OperationName = keyof typeof allEndpoints;
