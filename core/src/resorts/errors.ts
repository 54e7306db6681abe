import type { ErrorCatalog } from '../contract/errorCatalog';

export const resortErrors = {
  last_operator: { status: 409, message: 'A resort must keep at least one operator.' },
  resort_already_operated: { status: 409, message: 'The resort already has an operator.' },
  application_pending: {
    status: 409,
    message: 'The member already has an open application for this resort.',
  },
  application_decided: { status: 409, message: 'The application was already decided.' },
  too_many_courses: { status: 422, message: 'A resort can offer at most 50 courses.' },
  too_many_staff: { status: 422, message: 'A resort can have at most 50 operators.' },
} satisfies ErrorCatalog;
