import type { ErrorCatalog } from '../contract/errorCatalog';

export const marineLifeErrors = {} satisfies ErrorCatalog;
