import { confirmAction } from '@sumbi/app/src/components/ConfirmHost';
import { createFormatters } from '@sumbi/app/src/lib/formatters';
import type { Billing } from '@sumbi/app/src/services/billing';
import { createStoredValue } from '@sumbi/app/src/services/storage/storedValue';
import { usePreferenceStore } from '@sumbi/app/src/stores/preferenceStore';
import { getListPrices, LOCALE_CURRENCIES } from '@sumbi/core/payments/prices';
import { randomUUID } from 'expo-crypto';
import { encodeLocalReceipt } from './localReceipt';

const storedReceipts = createStoredValue<string[]>('localBilling.receipts');

async function readReceipts(): Promise<string[]> {
  return (await storedReceipts.read()) ?? [];
}

/** A sandbox store whose payment sheet pays or fails on demand. */
export const localBilling: Billing = {
  async listPlans() {
    return getListPrices(LOCALE_CURRENCIES[usePreferenceStore.getState().preferences.locale]);
  },
  async purchase(request) {
    const price = createFormatters('en', 'metric').formatMoney(
      request.amountMinor,
      request.currency,
    );
    const isPaid = await confirmAction({
      title: 'Sandbox store',
      message: `Choose the result of this ${price} payment. No money is charged.`,
      confirmLabel: 'Pay',
      cancelLabel: 'Fail',
    });
    if (!isPaid) return { state: 'failed' };
    const receipt = encodeLocalReceipt({
      ...request,
      providerOrderId: randomUUID(),
      state: 'paid',
    });
    await storedReceipts.write([...(await readReceipts()), receipt]);
    return { state: 'paid', receipt };
  },
  restore: readReceipts,
};
