import type { ErrorCatalog } from '../contract/errorCatalog';

export const placeErrors = {} satisfies ErrorCatalog;
