import { accounts } from './accounts';
import { bookings } from './bookings';
import { common } from './common';
import { compose } from './compose';
import { desk } from './desk';
import { diveOffers } from './diveOffers';
import { feed } from './feed';
import { guides } from './guides';
import { logFiles } from './logFiles';
import { logbook } from './logbook';
import { map } from './map';
import { marineLife } from './marineLife';
import { media } from './media';
import { members } from './members';
import { messages } from './messages';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { payments } from './payments';
import { places } from './places';
import { privacy } from './privacy';
import { reels } from './reels';
import { resorts } from './resorts';
import { saved } from './saved';
import { settings } from './settings';
import { stamps } from './stamps';
import { statistics } from './statistics';
import { training } from './training';

export const resources = {
  accounts,
  bookings,
  common,
  compose,
  desk,
  diveOffers,
  feed,
  guides,
  logFiles,
  logbook,
  map,
  marineLife,
  media,
  members,
  messages,
  moderation,
  notifications,
  payments,
  places,
  privacy,
  reels,
  resorts,
  saved,
  settings,
  stamps,
  statistics,
  training,
};
