export const memberEndpoints = {};
