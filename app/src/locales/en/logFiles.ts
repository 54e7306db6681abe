export const logFiles = {};
