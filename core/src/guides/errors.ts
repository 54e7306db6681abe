import type { ErrorCatalog } from '../contract/errorCatalog';

export const guideErrors = {} satisfies ErrorCatalog;
