import type { PaymentState, Purchase } from '@sumbi/core/payments/payment';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../services/appServices';
import type { Billing } from '../../services/billing';
import { playSuccessHaptic } from '../../services/haptics';
import { queryClient } from '../../services/queryClient';
import { showErrorToast, showToast } from '../../services/toast';
import { useSessionStore } from '../../stores/sessionStore';
import { runAsMember } from '../../stores/signInIntentStore';
import { isReportRefused, refreshPaymentData, reportPayment, sendReport } from './paymentOutbox';

const BILLING_MUTATION_KEY = ['billing'];

interface BillingAction<Input> {
  start(input: Input): void;
  isPending: boolean;
}

/** Runs one store action at a time, for a member. A guest signs in first. */
function useBillingAction<Input>(
  runAction: (billing: Billing, userId: string, input: Input) => Promise<void>,
): BillingAction<Input> {
  const { billing } = useAppServices();
  const { mutate, isPending } = useMutation({
    mutationKey: BILLING_MUTATION_KEY,
    mutationFn: async (input: Input) => {
      const { user } = useSessionStore.getState();
      if (billing && user) await runAction(billing, user.id, input);
    },
  });
  function start(input: Input): void {
    if (queryClient.isMutating({ mutationKey: BILLING_MUTATION_KEY }) > 0) return;
    runAsMember(() => mutate(input));
  }
  return { start, isPending };
}

async function purchaseInStore(
  billing: Billing,
  userId: string,
  purchase: Purchase,
): Promise<PaymentState | 'cancelled'> {
  const result = await billing.purchase({ ...purchase, buyerId: userId });
  if (result.state === 'cancelled') return 'cancelled';
  if (result.state === 'failed') {
    await reportPayment(userId, { ...purchase, id: randomUUID() });
    return 'failed';
  }
  const payment = await reportPayment(userId, { receipt: result.receipt });
  return payment?.state ?? 'pending';
}

export function usePurchase(): BillingAction<Purchase> {
  const { t } = useTranslation('payments');
  return useBillingAction(async (billing, userId, purchase) => {
    const state = await purchaseInStore(billing, userId, purchase);
    if (state === 'paid') {
      playSuccessHaptic();
      showToast(t(purchase.planId ? 'results.joined' : 'results.donated'));
    } else if (state === 'pending') showToast(t('results.pending'));
    else if (state !== 'cancelled') showErrorToast(t('results.failed'));
  });
}

export function useRestorePurchases(): BillingAction<void> {
  const { t } = useTranslation('payments');
  return useBillingAction(async (billing, userId) => {
    let paidCount = 0;
    for (const receipt of await billing.restore()) {
      try {
        if ((await sendReport(userId, { receipt })).state === 'paid') paidCount += 1;
      } catch (error) {
        // The store account can also hold the purchases of other members.
        if (!isReportRefused(error)) throw error;
      }
    }
    refreshPaymentData();
    showToast(t(paidCount > 0 ? 'results.restored' : 'results.nothingToRestore'));
  });
}
