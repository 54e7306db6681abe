import type { CertLevel } from '@sumbi/core/accounts/user';
import type { BookingInput, PartyMember } from '@sumbi/core/bookings/booking';
import type { SampleHandle } from './members';
import type { SAMPLE_RESORT_IDS } from './places';

/** The bookings of `diver`, by state. */
export const SAMPLE_BOOKING_IDS = {
  confirmed: '5a3b1e00-0000-4000-8000-0000000b0001',
  requested: '5a3b1e00-0000-4000-8000-0000000b0002',
  completed: '5a3b1e00-0000-4000-8000-0000000b0003',
  cancelled: '5a3b1e00-0000-4000-8000-0000000b0004',
};

export interface SampleBooking extends Partial<BookingInput> {
  /** A sample member, or the handle, name and cert level of a member who exists only as a guest. */
  guest: SampleHandle | [handle: string, displayName: string, certLevel: CertLevel];
  /** The default is `jeju`. */
  resort?: keyof typeof SAMPLE_RESORT_IDS;
  /** The first and last day, counted from the resort's today. */
  dayOffsets: [number, number];
  outcome:
    | 'requested'
    | 'confirmed'
    | 'change_requested'
    | 'checked_in'
    | 'completed'
    | 'cancelled'
    | 'no_show';
  takesCourse?: boolean;
}

function buildRenter(name: string, certLevel: CertLevel, size: 'S' | 'M' | 'L'): PartyMember {
  return { name, certLevel, rentals: { wetsuit: size, bcd: size, fins: size } };
}

// prettier-ignore
export const SAMPLE_BOOKINGS: SampleBooking[] = [
  { guest: 'diver', id: SAMPLE_BOOKING_IDS.completed, resort: 'moalboal', dayOffsets: [-45, -41], outcome: 'completed' },
  { guest: 'diver', id: SAMPLE_BOOKING_IDS.cancelled, resort: 'goseong', dayOffsets: [-12, -11], outcome: 'cancelled' },
  { guest: 'diver', id: SAMPLE_BOOKING_IDS.requested, resort: 'kerama', dayOffsets: [38, 41], divers: 2, outcome: 'requested' },
  {
    guest: 'diver', id: SAMPLE_BOOKING_IDS.confirmed, dayOffsets: [0, 2], divers: 2, outcome: 'confirmed', takesCourse: true,
    party: [{ name: 'Mina Park', certLevel: 'rescue', rentals: {} }, buildRenter('Jisoo Han', 'open_water', 'S')],
    emergencyContact: { name: 'Daniel Park', phone: '+82 10 0000 0142' },
    note: 'We land at 7:10 and come straight from the airport.',
  },
  { guest: 'haneul', dayOffsets: [0, 1], divers: 2, outcome: 'confirmed', party: [buildRenter('박지우', 'open_water', 'M')] },
  { guest: 'seoyeon', dayOffsets: [0, 0], outcome: 'confirmed', note: '멀미가 있어서 배 뒤쪽 자리 부탁드려요.' },
  { guest: 'xiaoyu', dayOffsets: [0, 0], divers: 3, outcome: 'confirmed', party: [buildRenter('陈可', 'advanced', 'L')] },
  { guest: ['tomas_b', 'Tomás Brandt', 'divemaster'], dayOffsets: [0, 0], outcome: 'confirmed', note: 'Nitrox 32, please.' },
  { guest: ['minjun', '정민준', 'advanced'], dayOffsets: [0, 0], divers: 4, outcome: 'confirmed' },
  { guest: 'freya', dayOffsets: [0, 3], divers: 2, outcome: 'checked_in' },
  { guest: ['aoi_dives', '中村あおい', 'rescue'], dayOffsets: [0, 0], divers: 2, outcome: 'checked_in' },
  { guest: 'kenta', dayOffsets: [-2, 0], divers: 2, outcome: 'checked_in', note: '翌朝のフライトなので最終日は1本だけ。' },
  { guest: ['oskar_n', 'Oskar Nyberg', 'advanced'], dayOffsets: [0, 1], outcome: 'no_show' },
  { guest: 'haoran', dayOffsets: [3, 5], divers: 4, outcome: 'requested', note: '想安排一次夜潜。' },
  { guest: ['hannah_cole', 'Hannah Cole', 'open_water'], dayOffsets: [9, 10], divers: 2, outcome: 'change_requested' },
  { guest: 'doyun', dayOffsets: [7, 8], divers: 10, outcome: 'confirmed' },
  { guest: 'umi', dayOffsets: [6, 8], divers: 10, outcome: 'confirmed' },
  { guest: 'marco', dayOffsets: [7, 7], divers: 10, outcome: 'confirmed' },
  { guest: 'moderator', dayOffsets: [8, 8], divers: 7, outcome: 'confirmed' },
];
