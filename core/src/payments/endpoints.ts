export const paymentEndpoints = {};
