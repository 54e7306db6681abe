export const marineLifeEndpoints = {};
