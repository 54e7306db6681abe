import { submitLocalReceipt } from '../../server/localPurchases';
import type { SampleContext } from '../loadSampleContent';

export default async function loadPayments({ members }: SampleContext): Promise<void> {
  await submitLocalReceipt(members.haneul, { planId: 'yearly', amountMinor: 39_000 });
  await submitLocalReceipt(members.haneul, { planId: null, amountMinor: 5000 });
  await submitLocalReceipt(members.umi, { planId: 'yearly', amountMinor: 4500, currency: 'JPY' });
}
