import { CURRENTS, type DiveFieldsInput } from '@sumbi/core/dives/dive';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import type { Site } from '@sumbi/core/places/site';
import { addDays, getDateAtOffset } from '@sumbi/core/time/calendar';
import { getUtcOffsetMin } from '@sumbi/core/time/timeZone';
import { pushNewDives } from '../../server/pushDives';
import { createSampleProfile } from '../diveProfiles';
import { SAMPLE_TRIPS, type SampleTrip } from '../diveTrips';
import type { SampleContext } from '../loadSampleContent';
import type { SampleHandle } from '../members';
import { uploadSamplePicture } from '../pictures';
import { getSampleSite } from '../places';
import { createSeededRandom } from '../seededRandom';

const ENTRY_HOURS = ['08', '11', '14'];
const PHOTO_SUBJECTS = ['coral', 'octopus', 'school'] as const;
const DRY_SUIT_BELOW_C = 19;
/** Older dives were logged by hand and have no profile. */
const COMPUTER_AGE_DAYS = 800;

function createSampleDive(
  { context, members }: SampleContext,
  trip: SampleTrip,
  site: Site,
  index: number,
): { fields: DiveFieldsInput; profile?: DiveProfile } {
  const random = createSeededRandom(`${trip.startDaysAgo}:${index}`);
  const dayIndex = Math.floor(index / ENTRY_HOURS.length);
  const indexInDay = index % ENTRY_HOURS.length;
  const date = addDays(getDateAtOffset(context.clock.now(), 0), dayIndex - trip.startDaysAgo);
  const entryTime = `${ENTRY_HOURS[indexInDay]}:${random.nextInteger(10, 55)}`;
  // Each dive of a day is shallower and longer than the one before.
  const readings = {
    maxDepthM: (random.nextInteger(230, 320) - 45 * indexInDay) / 10,
    bottomMin: random.nextInteger(36, 46) + 5 * indexInDay,
    waterTempC: trip.waterTempC + random.nextInteger(-1, 1),
  };
  const pressures = { startBar: random.nextInteger(195, 210), endBar: random.nextInteger(50, 75) };
  const isCold = trip.waterTempC < DRY_SUIT_BELOW_C;
  const hasComputer = trip.startDaysAgo < COMPUTER_AGE_DAYS;
  const fields: DiveFieldsInput = {
    ...readings,
    date,
    entryTime,
    utcOffsetMin: site.timeZone ? getUtcOffsetMin(site.timeZone, date, entryTime) : null,
    visibilityM: isCold ? random.nextInteger(8, 18) : random.nextInteger(15, 35),
    siteId: site.id,
    placeName: site.name,
    buddyUserId: trip.taggedMember && members[trip.taggedMember].id,
    buddyName: trip.buddyName,
    tripName: trip.name,
    tanks: [{ sizeL: 11.1, o2Percent: hasComputer ? 32 : 21, ...pressures }],
    suit: isCold ? 'Dry suit' : '5 mm wetsuit',
    weightKg: isCold ? 8 : 4,
    equipment: ['Wing BCD', 'Jet fins', 'SMB', ...(hasComputer ? ['Compact camera'] : [])],
    diveType: random.pickItem(['boat', 'boat', 'drift'] as const),
    current: random.pickItem(CURRENTS),
    tags: [random.pickItem(['macro', 'wall', 'reef', 'wide angle'])],
    rating: random.nextInteger(3, 5),
    notes: trip.notes[trip.diveCount - 1 - index] ?? '',
  };
  return {
    fields,
    profile: hasComputer ? createSampleProfile({ ...readings, ...pressures }, random) : undefined,
  };
}

export default async function loadSampleDives(sample: SampleContext): Promise<void> {
  for (const [handle, trips] of Object.entries(SAMPLE_TRIPS)) {
    const dives = [];
    for (const trip of trips) {
      const sites = await Promise.all(
        trip.siteSlugs.map((slug) => getSampleSite(sample.context.db, slug)),
      );
      for (let index = 0; index < trip.diveCount; index += 1) {
        dives.push(createSampleDive(sample, trip, sites[index % sites.length]!, index));
      }
    }
    const member = sample.members[handle as SampleHandle];
    if (handle === 'diver') {
      dives.at(-1)!.fields.media = await Promise.all(
        PHOTO_SUBJECTS.map((subject) =>
          uploadSamplePicture(member, `dive:${subject}`, { subject }),
        ),
      );
    }
    await pushNewDives(member, dives);
  }
}
