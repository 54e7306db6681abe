import type { ErrorCatalog } from '../contract/errorCatalog';

export const notificationErrors = {} satisfies ErrorCatalog;
