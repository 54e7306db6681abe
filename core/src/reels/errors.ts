import type { ErrorCatalog } from '../contract/errorCatalog';

export const reelErrors = {} satisfies ErrorCatalog;
