import type { diveOffers as english } from '../en/diveOffers';
import type { Translation } from '../translation';

export const diveOffers: Translation<typeof english> = {};
