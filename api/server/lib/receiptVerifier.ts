export interface VerifiedReceipt {
  providerOrderId: string;
  state: 'pending' | 'paid' | 'failed' | 'refunded';
  amountMinor: number;
  currency: string;
}

/** The server side of an app store's billing. */
export interface ReceiptVerifier {
  /** Returns null for a receipt that the store did not issue. */
  verifyReceipt(receipt: string): Promise<VerifiedReceipt | null>;
}
