import type { ErrorCatalog } from '../contract/errorCatalog';

export const messageErrors = {} satisfies ErrorCatalog;
