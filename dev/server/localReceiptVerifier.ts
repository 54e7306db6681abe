export const localReceiptVerifier = undefined;
