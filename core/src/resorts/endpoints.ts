export const resortEndpoints = {};
