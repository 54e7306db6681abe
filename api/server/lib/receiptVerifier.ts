import type { PaymentState, Purchase } from '@sumbi/core/payments/payment';

/** The store's current record of an order. */
export interface VerifiedReceipt extends Purchase {
  providerOrderId: string;
  /** The member id that the app passed to the store, or null if the store does not return it. */
  buyerId: string | null;
  state: PaymentState;
}

/** The server side of an app store's billing. */
export interface ReceiptVerifier {
  /** Returns null for a receipt that the store did not issue. Rejects if the store is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedReceipt | null>;
}
