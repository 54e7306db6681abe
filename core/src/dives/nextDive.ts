import { addDays } from '../time/calendar';
import type { DiveFields } from './dive';

/** After a longer break, the previous dive's trip and resort are not carried over. */
const MAX_TRIP_BREAK_DAYS = 7;

/** Returns what a dive on `date` takes from `previous`: site, buddies, gear and gas, but no reading. */
export function buildNextDive(
  previous: DiveFields,
  date: string,
): Partial<DiveFields> & Pick<DiveFields, 'date'> {
  const { siteId, placeName, lat, lng, buddyUserId, buddyName, otherBuddies } = previous;
  const { equipment, suit, weightKg, tripName, resortId, resortName } = previous;
  const continuesTrip = date <= addDays(previous.date, MAX_TRIP_BREAK_DAYS);
  return {
    date,
    siteId,
    placeName,
    lat,
    lng,
    buddyUserId,
    buddyName,
    otherBuddies,
    equipment,
    suit,
    weightKg,
    tanks: previous.tanks.map((tank) => ({ ...tank, startBar: null, endBar: null })),
    ...(continuesTrip && { tripName, resortId, resortName }),
  };
}

/** Returns a `sequenceNo` that orders a new dive after every dive with the same date and time. */
export function getNextSequenceNo(dives: readonly { fields: DiveFields }[]): number {
  return dives.reduce((max, { fields }) => Math.max(max, fields.sequenceNo), 0) + 1;
}
