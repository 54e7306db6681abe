import type { ErrorCatalog } from '../contract/errorCatalog';

export const stampErrors = {} satisfies ErrorCatalog;
