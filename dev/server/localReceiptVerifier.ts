import type { ReceiptVerifier } from '@sumbi/api/server/lib/receiptVerifier';
import { decodeLocalReceipt } from '../client/localReceipt';

/** Accepts the receipts of the local Billing. */
export const localReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => decodeLocalReceipt(receipt),
};
