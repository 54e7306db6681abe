import type { ErrorCatalog } from '../contract/errorCatalog';

export const privacyErrors = {} satisfies ErrorCatalog;
