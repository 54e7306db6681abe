import type { ErrorCatalog } from '../contract/errorCatalog';

export const bookingErrors = {} satisfies ErrorCatalog;
