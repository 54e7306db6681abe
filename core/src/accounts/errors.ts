import type { ErrorCatalog } from '../contract/errorCatalog';

export const accountErrors = {
  handle_taken: { status: 409, message: 'The handle belongs to another member.' },
} satisfies ErrorCatalog;
