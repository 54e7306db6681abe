import type { ErrorCatalog } from '../contract/errorCatalog';

export const diveOfferErrors = {} satisfies ErrorCatalog;
