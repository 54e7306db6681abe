export const reelEndpoints = {};
