export const diveOfferEndpoints = {};
