import type { Purchase } from '@sumbi/core/payments/payment';
import type { PlanPrice } from '@sumbi/core/payments/prices';

export interface PurchaseRequest extends Purchase {
  /** The store records it in the receipt, which then counts for this member only. */
  buyerId: string;
}

/** `cancelled` means that the member closed the store's sheet. */
export type PurchaseResult =
  { state: 'paid' | 'pending'; receipt: string } | { state: 'failed' } | { state: 'cancelled' };

/** An app store's billing. Its results grant nothing until the server has verified the receipt. */
export interface Billing {
  listPlans(): Promise<PlanPrice[]>;
  purchase(request: PurchaseRequest): Promise<PurchaseResult>;
  /** Returns the receipts of the store account's earlier purchases. */
  restore(): Promise<string[]>;
}
