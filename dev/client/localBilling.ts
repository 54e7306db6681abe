export const localBilling = undefined;
