import type { ErrorCatalog } from '../contract/errorCatalog';

export const trainingErrors = {} satisfies ErrorCatalog;
