import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import type { Payment, Purchase } from '@sumbi/core/payments/payment';
import { createSerialQueue } from '../../lib/serialQueue';
import { callApi } from '../../services/api/api';
import { isPermanentRefusal } from '../../services/api/isPermanentRefusal';
import { queryClient } from '../../services/queryClient';
import { createAccountValue, type StoredValue } from '../../services/storage/storedValue';
import { refreshCurrentUser } from '../accounts/useAccountSync';

export const PAYMENTS_KEY = ['payments'];

/** A store result that the server has not acknowledged. Sending it again is safe. */
export type PaymentReport = { receipt: string } | (Purchase & { id: string });

const runInOrder = createSerialQueue();

function getOutbox(userId: string): StoredValue<PaymentReport[]> {
  return createAccountValue(userId, 'paymentOutbox');
}

/** A server that lacks the route has not judged the receipt, so `not_found` keeps it. */
export function isReportRefused(error: unknown): boolean {
  return isPermanentRefusal(error) && error.code !== 'not_found';
}

export function sendReport(userId: string, body: PaymentReport): Promise<Payment> {
  const options = { asUserId: userId };
  return 'receipt' in body
    ? callApi(paymentEndpoints.submitReceipt, { body }, options)
    : callApi(paymentEndpoints.recordFailedPayment, { body }, options);
}

export function refreshPaymentData(): void {
  void refreshCurrentUser();
  void queryClient.invalidateQueries({ queryKey: PAYMENTS_KEY });
}

function updateOutbox(
  userId: string,
  update: (reports: PaymentReport[]) => PaymentReport[],
): Promise<void> {
  const outbox = getOutbox(userId);
  // Full storage must not keep a paid receipt from being sent.
  return runInOrder(async () => outbox.write(update((await outbox.read()) ?? []))).catch(
    (error: unknown) => console.warn('The payment outbox could not be written', error),
  );
}

/** Returns null if the server could not answer. The report then stays in the outbox. */
async function sendStoredReport(userId: string, report: PaymentReport): Promise<Payment | null> {
  const removeReport = (): Promise<void> =>
    updateOutbox(userId, (reports) =>
      reports.filter((stored) => JSON.stringify(stored) !== JSON.stringify(report)),
    );
  try {
    const payment = await sendReport(userId, report);
    refreshPaymentData();
    await removeReport();
    return payment;
  } catch (error) {
    if (!isReportRefused(error)) return null;
    await removeReport();
    throw error;
  }
}

/** Stores `report` before sending it, so that a lost connection or a restart loses no purchase. */
export async function reportPayment(
  userId: string,
  report: PaymentReport,
): Promise<Payment | null> {
  await updateOutbox(userId, (reports) => [...reports, report]);
  return sendStoredReport(userId, report);
}

export async function flushPaymentOutbox(userId: string): Promise<void> {
  for (const report of (await getOutbox(userId).read()) ?? [])
    await sendStoredReport(userId, report);
}
