import type { ServerContext } from '@sumbi/api/server/lib/context';
import { performAction, requestChange } from '@sumbi/api/server/services/bookings/bookingActions';
import { createBooking, createWalkIn } from '@sumbi/api/server/services/bookings/createBooking';
import { settleDueBookings } from '@sumbi/api/server/services/bookings/settleDueBookings';
import { selectResorts } from '@sumbi/api/server/services/places/resortQueries';
import { createApplication } from '@sumbi/api/server/services/resorts/applications';
import { addClosedDay } from '@sumbi/api/server/services/resorts/resortSettings';
import { listLicenses } from '@sumbi/api/server/services/training/licenses';
import { bookingInputSchema, getStay } from '@sumbi/core/bookings/booking';
import { walkInSchema } from '@sumbi/core/bookings/desk';
import { addDays, DAY_MS } from '@sumbi/core/time/calendar';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import { randomUUID } from 'node:crypto';
import { createMember, type MemberCaller } from '../../server/apiCaller';
import { SAMPLE_BOOKINGS, type SampleBooking } from '../bookings';
import type { SampleContext } from '../loadSampleContent';
import { SAMPLE_RESORT_IDS } from '../places';

const REQUEST_LEAD_DAYS = 6;
const CLOSED_DAY_OFFSETS = [12, 13];

function shiftClock(context: ServerContext, dayOffset: number): ServerContext {
  const now = new Date(context.clock.now().getTime() + dayOffset * DAY_MS);
  return { ...context, clock: { now: () => now } };
}

async function resolveGuest(
  { context, members }: SampleContext,
  guest: SampleBooking['guest'],
): Promise<MemberCaller> {
  if (typeof guest === 'string') return members[guest];
  const [handle, displayName, certLevel] = guest;
  return createMember(context, context.settings.PUBLIC_URL, { handle, displayName, certLevel });
}

/** Replays the booking's history through the real services, each step on its own day. */
async function replayBooking(sample: SampleContext, sampleBooking: SampleBooking): Promise<void> {
  const { context } = sample;
  const {
    guest,
    resort: resortName = 'jeju',
    dayOffsets,
    outcome,
    takesCourse,
    ...values
  } = sampleBooking;
  const [startOffset, endOffset] = dayOffsets;
  const { id: guestId } = await resolveGuest(sample, guest);
  const resort = await selectResorts(context.db)
    .where('id', '=', SAMPLE_RESORT_IDS[resortName])
    .executeTakeFirstOrThrow();
  const [operatorId = ''] = resort.operatorIds;
  const today = getDateInZone(context.clock.now(), resort.timeZone);
  const requestOffset = outcome === 'requested' ? 0 : Math.min(startOffset, 0) - REQUEST_LEAD_DAYS;
  const licenses = await listLicenses(context.db, guestId);

  const input = bookingInputSchema.parse({
    resortId: resort.id,
    startDate: addDays(today, startOffset),
    endDate: addDays(today, endOffset),
    divers: 1,
    courseId: takesCourse ? resort.courses[0]?.id : null,
    licenseIds: licenses.slice(0, 1).map((license) => license.id),
    sharesExperience: licenses.length > 0,
    ...values,
  });
  const booking = await createBooking(shiftClock(context, requestOffset), guestId, input);
  const { id } = booking;
  if (outcome === 'requested') return;

  await performAction(shiftClock(context, requestOffset + 1), operatorId, {
    id,
    action: 'confirm',
    input: {},
  });
  const startContext = shiftClock(context, startOffset);
  if (outcome === 'checked_in' || outcome === 'completed') {
    await performAction(startContext, operatorId, { id, action: 'check_in', input: {} });
  }
  if (outcome === 'completed') await settleDueBookings(shiftClock(context, endOffset + 1));
  if (outcome === 'no_show') {
    await performAction(startContext, operatorId, { id, action: 'no_show', input: {} });
  }
  if (outcome === 'cancelled') {
    const weather = { reason: 'weather', note: 'The harbour is closed by a swell warning.' };
    await performAction(startContext, operatorId, { id, action: 'cancel', input: weather });
  }
  if (outcome === 'change_requested') {
    const change = {
      ...getStay(booking),
      id: randomUUID(),
      divers: booking.divers + 1,
      party: [],
      note: 'My sister would like to join us.',
    };
    await requestChange(context, guestId, { id, change });
  }
}

export default async function loadSampleBookings(sample: SampleContext): Promise<void> {
  const { context, members } = sample;
  await Promise.all(SAMPLE_BOOKINGS.map((booking) => replayBooking(sample, booking)));

  const scope = { resortId: SAMPLE_RESORT_IDS.jeju, operatorId: members.operator.id };
  const walkIn = walkInSchema.parse({ id: randomUUID(), name: 'Luca Moretti', divers: 1 });
  const { today } = await createWalkIn(context, scope, walkIn);
  for (const dayOffset of CLOSED_DAY_OFFSETS) {
    await addClosedDay(context.db, scope, addDays(today, dayOffset));
  }
  await createApplication(context, members.haneul.id, {
    id: randomUUID(),
    resortId: SAMPLE_RESORT_IDS.bomok,
    evidence: '가족이 운영하는 숍이에요. 064-000-0177로 전화 주시면 확인해 드릴게요.',
  });
}
