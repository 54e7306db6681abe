import type { ErrorCatalog } from '../contract/errorCatalog';

export const postErrors = {} satisfies ErrorCatalog;
