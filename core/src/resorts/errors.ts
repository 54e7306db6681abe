import type { ErrorCatalog } from '../contract/errorCatalog';

export const resortErrors = {} satisfies ErrorCatalog;
