import type { ErrorCatalog } from '../contract/errorCatalog';

export const paymentErrors = {} satisfies ErrorCatalog;
