import type { Payment, PaymentState } from '@sumbi/core/payments/payment';
import type { PlanId } from '@sumbi/core/payments/prices';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../columns';

export interface PaymentTables {
  payments: {
    id: Generated<string>;
    userId: string | null;
    planId: PlanId | null;
    kind: GeneratedAlways<Payment['kind']>;
    amountMinor: number;
    currency: string;
    providerOrderId: string | null;
    receipt: string | null;
    state: PaymentState;
    paidAt: Timestamp | null;
    createdAt: Timestamp;
  };
}
