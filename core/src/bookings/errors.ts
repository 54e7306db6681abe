import type { ErrorCatalog } from '../contract/errorCatalog';

export const bookingErrors = {
  booking_state_changed: {
    status: 409,
    message: "The booking's current state does not allow this action.",
  },
  booking_expired: { status: 409, message: 'The request was not answered by its startDate.' },
  booking_ended: { status: 409, message: "endDate has passed in the resort's time zone." },
  booking_not_started: {
    status: 409,
    message: "startDate has not begun in the resort's time zone.",
  },
  booking_not_due: { status: 409, message: 'The booking is not due to expire or complete.' },
  cancel_too_late: { status: 409, message: 'A guest can cancel only before startDate.' },
  undo_too_late: { status: 409, message: 'A check-in can be undone only on the same day.' },
  change_not_pending: {
    status: 409,
    message: 'The change request was answered, withdrawn or replaced.',
  },
  resort_full: { status: 409, message: "divers exceeds the resort's remaining capacity on a day." },
  resort_closed: { status: 409, message: 'The resort is closed on a day of the stay.' },
  pass_not_found: { status: 404, message: 'No live booking at this resort has this code.' },
  pass_not_confirmed: { status: 409, message: 'The booking with this code is not confirmed.' },
  pass_already_used: { status: 409, message: 'The booking with this code is already checked in.' },
  pass_no_show: { status: 409, message: 'The booking with this code is marked as a no-show.' },
  resort_not_bookable: { status: 422, message: 'The resort has no operator.' },
  start_date_in_past: { status: 422, message: "startDate has passed in the resort's time zone." },
  course_unavailable: { status: 422, message: 'courseId is not a current course of the resort.' },
  license_unavailable: {
    status: 422,
    message: 'licenseIds names a license that the member lacks.',
  },
  no_checked_in_members: {
    status: 422,
    message: 'No selected member was checked in on the date of the dive.',
  },
} satisfies ErrorCatalog;
