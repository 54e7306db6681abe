export interface StorePlan {
  id: string;
  amountMinor: number;
  currency: string;
}

export type PurchaseRequest = { planId: string } | { amountMinor: number; currency: string };

export interface PurchaseResult {
  state: 'paid' | 'failed';
  receipt: string;
}

/** An app store's billing. */
export interface Billing {
  listPlans(): Promise<StorePlan[]>;
  purchase(request: PurchaseRequest): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult[]>;
}
