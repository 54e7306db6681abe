import type { ErrorCatalog } from '../contract/errorCatalog';

export const moderationErrors = {} satisfies ErrorCatalog;
