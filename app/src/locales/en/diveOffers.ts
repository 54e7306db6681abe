export const diveOffers = {};
