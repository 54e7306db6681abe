export const stampEndpoints = {};
