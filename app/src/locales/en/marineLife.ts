export const marineLife = {};
