import type { ErrorCatalog } from '../contract/errorCatalog';

export const memberErrors = {} satisfies ErrorCatalog;
