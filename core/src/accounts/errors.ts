import type { ErrorCatalog } from '../contract/errorCatalog';

export const accountErrors = {
  invalid_credentials: { status: 401, message: 'The e-mail address or the password is wrong.' },
  wrong_password: { status: 403, message: 'The password is wrong.' },
  handle_taken: { status: 409, message: 'The handle belongs to another member.' },
  email_taken: { status: 409, message: 'The e-mail address belongs to an account.' },
  address_unconfirmed: {
    status: 409,
    message: 'An unconfirmed account has the address. Repeat with password or takeAddress.',
  },
  address_mismatch: {
    status: 409,
    message: 'The mail was sent to the address of another account.',
  },
  mail_link_rejected: { status: 422, message: 'The token is unknown, used or expired.' },
  mail_code_rejected: {
    status: 422,
    message: 'The code is wrong, used, expired or past its attempt limit.',
  },
} satisfies ErrorCatalog;
