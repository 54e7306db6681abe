import type {
  BookedCourse,
  BookingEvent,
  BookingReason,
  ChangeRequest,
  EmergencyContact,
  PartyMember,
  Stay,
} from '@sumbi/core/bookings/booking';
import type { BookingRole, BookingState } from '@sumbi/core/bookings/stateMachine';
import type { Generated, GeneratedAlways } from 'kysely';
import type { DefaultJson, DefaultTimestamp, Json, Timestamp } from '../columns';

export interface BookingTables {
  bookings: {
    id: Generated<string>;
    userId: string | null;
    walkInName: string | null;
    resortId: string;
    state: Generated<BookingState>;
    code: string;
    startDate: string;
    endDate: string;
    divers: number;
    note: Generated<string>;
    courseId: string | null;
    course: Json<BookedCourse> | null;
    party: DefaultJson<PartyMember[]>;
    emergencyContact: Json<EmergencyContact> | null;
    sharesExperience: Generated<boolean>;
    reason: BookingReason | null;
    reasonNote: Generated<string>;
    pendingChange: Json<ChangeRequest> | null;
    checkedInOn: string | null;
    stampId: string | null;
    createdAt: DefaultTimestamp;
    updatedAt: DefaultTimestamp;
  };
  bookingEvents: {
    id: GeneratedAlways<number>;
    bookingId: string;
    action: BookingEvent['action'];
    role: BookingRole;
    actorId: string | null;
    reason: BookingReason | null;
    note: Generated<string>;
    stay: Json<Stay> | null;
    createdAt: Timestamp;
  };
  bookingLicenses: { bookingId: string; licenseId: string };
  boatDives: {
    id: string;
    resortId: string;
    date: string;
    entryTime: string;
    siteId: string | null;
    placeName: string;
    recipientCount: number;
  };
}
