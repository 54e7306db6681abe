import type { ErrorCatalog } from '../contract/errorCatalog';

export const diveErrors = {
  dive_conflict: { status: 409, message: 'updatedAt does not match the server copy of the dive.' },
} satisfies ErrorCatalog;
