import type { DiveFields } from './dive';

export interface Trip<Dive> {
  name: string;
  firstDate: string;
  lastDate: string;
  /** Oldest first. */
  dives: Dive[];
}

/** Groups `dives`, which are oldest first, by trip name. The latest trip comes first. */
export function listTrips<Dive extends { fields: DiveFields }>(
  dives: readonly Dive[],
): Trip<Dive>[] {
  const tripsByName = new Map<string, Trip<Dive>>();
  for (const dive of dives) {
    const { tripName: name, date } = dive.fields;
    if (!name) continue;
    const trip = tripsByName.get(name) ?? { name, firstDate: date, lastDate: date, dives: [] };
    trip.dives.push(dive);
    if (date < trip.firstDate) trip.firstDate = date;
    if (date > trip.lastDate) trip.lastDate = date;
    tripsByName.set(name, trip);
  }
  return [...tripsByName.values()].reverse();
}

type TripDates = Pick<Trip<unknown>, 'firstDate' | 'lastDate'>;

export function isWithinTrip(date: string, { firstDate, lastDate }: TripDates): boolean {
  return date >= firstDate && date <= lastDate;
}

/** Returns the dives within `dates` that are in no trip, or in the one named `tripName`. */
export function listTripCandidates<Dive extends { fields: DiveFields }>(
  dives: readonly Dive[],
  dates: TripDates,
  tripName: string | undefined,
): Dive[] {
  return dives.filter(
    ({ fields }) =>
      isWithinTrip(fields.date, dates) && (!fields.tripName || fields.tripName === tripName),
  );
}
