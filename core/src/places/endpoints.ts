export const placeEndpoints = {};
