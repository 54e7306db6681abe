export const trainingEndpoints = {};
