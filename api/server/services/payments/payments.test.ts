import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import { DAY_MS, SECOND_MS } from '@sumbi/core/time/calendar';
import { submitLocalReceipt } from '@sumbi/dev/server/localPurchases';
import { localReceiptVerifier } from '@sumbi/dev/server/localReceiptVerifier';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { submitReceipt } from './payments';

/** The orders whose state changed in the store after their receipt was issued. */
const storeStates = new Map();
const receiptVerifier = {
  async verifyReceipt(receipt) {
    const order = await localReceiptVerifier.verifyReceipt(receipt);
    return order && { ...order, state: storeStates.get(order.providerOrderId) ?? order.state };
  },
};
const server = await startSuiteServer({ services: { receiptVerifier } });

async function getMembership(member) {
  const { membership, membershipUntil } = await member.call(accountEndpoints.getMe, {});
  const remainingMs = Date.parse(membershipUntil) - server.clock.now().getTime();
  return { membership, remainingDays: membershipUntil && Math.round(remainingMs / DAY_MS) };
}

async function listPaymentStates(member) {
  const { items } = await member.call(paymentEndpoints.listPayments, { query: {} });
  return items.map((payment) => payment.state);
}

describe('membership', () => {
  test('becomes active when the receipt is confirmed', async () => {
    const member = await server.createMember();
    await submitLocalReceipt(member);
    expect(await getMembership(member)).toEqual({ membership: 'active', remainingDays: 30 });
  });

  test('adds up concurrent purchases', async () => {
    const member = await server.createMember();
    await Promise.all(
      ['monthly', 'yearly', 'monthly'].map((planId) => submitLocalReceipt(member, { planId })),
    );
    expect((await getMembership(member)).remainingDays).toBe(425);
  });

  test('waits for a pending payment to settle', async () => {
    const member = await server.createMember();
    const { providerOrderId } = await submitLocalReceipt(member, { state: 'pending' });
    expect((await getMembership(member)).membership).toBe('none');
    storeStates.set(providerOrderId, 'paid');
    await server.runScheduledJob('reconcile_pending_payments');
    expect((await getMembership(member)).membership).toBe('active');
  });

  test('lapses when it expires', async () => {
    const member = await server.createMember();
    await submitLocalReceipt(member);
    server.clock.advanceBy(31 * DAY_MS);
    await server.runScheduledJob('lapse_expired_memberships');
    expect(await getMembership(member)).toEqual({ membership: 'lapsed', remainingDays: -1 });
  });

  test('starts from the purchase date after a gap', async () => {
    const member = await server.createMember();
    await submitLocalReceipt(member);
    server.clock.advanceBy(100 * DAY_MS);
    await submitLocalReceipt(member);
    expect((await getMembership(member)).remainingDays).toBe(30);
  });

  test('lapses when the store reports a refund', async () => {
    const member = await server.createMember();
    storeStates.set((await submitLocalReceipt(member)).providerOrderId, 'refunded');
    await server.runScheduledJob('reconcile_paid_payments');
    expect((await getMembership(member)).membership).toBe('lapsed');
  });

  test('is not revived by the receipt of a refunded order', async () => {
    const member = await server.createMember();
    const providerOrderId = randomUUID();
    for (const state of ['paid', 'refunded', 'paid'])
      await submitLocalReceipt(member, { providerOrderId, state });
    expect((await getMembership(member)).membership).toBe('lapsed');
  });
});

describe('a receipt', () => {
  test('counts once when it is retried and double-tapped', async () => {
    const member = await server.createMember();
    const order = { providerOrderId: randomUUID() };
    await Promise.all([submitLocalReceipt(member, order), submitLocalReceipt(member, order)]);
    await submitLocalReceipt(member, order);
    expect(await listPaymentStates(member)).toEqual(['paid']);
    expect((await getMembership(member)).remainingDays).toBe(30);
  });

  test('does not count for a second member', async () => {
    const { providerOrderId } = await submitLocalReceipt(await server.createMember());
    const submission = submitLocalReceipt(await server.createMember(), { providerOrderId });
    await expect(submission).rejects.toMatchObject({ code: 'receipt_taken' });
  });

  test('counts only for the buyer that it names', async () => {
    const submission = submitLocalReceipt(await server.createMember(), { buyerId: randomUUID() });
    await expect(submission).rejects.toMatchObject({ code: 'receipt_taken' });
  });

  test('is refused unless the store issued it', async () => {
    const member = await server.createMember();
    const submission = member.call(paymentEndpoints.submitReceipt, {
      body: { receipt: 'made up' },
    });
    await expect(submission).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  test('is refused by a server without a verifier', async () => {
    const context = { ...server.context, receiptVerifier: undefined };
    await expect(submitReceipt(context, randomUUID(), 'any')).rejects.toMatchObject({
      code: 'purchases_unavailable',
    });
  });
});

test('a failed payment is stored once and changes no benefits', async () => {
  const member = await server.createMember();
  const body = { id: randomUUID(), planId: 'yearly', amountMinor: 39_000, currency: 'KRW' };
  await member.call(paymentEndpoints.recordFailedPayment, { body });
  await member.call(paymentEndpoints.recordFailedPayment, { body });
  expect(await listPaymentStates(member)).toEqual(['failed']);
  expect((await getMembership(member)).membership).toBe('none');
});

describe('a donation', () => {
  test('of the minimum is stored and grants no membership', async () => {
    const member = await server.createMember();
    const payment = await submitLocalReceipt(member, { planId: null, amountMinor: 1000 });
    expect(payment).toMatchObject({ kind: 'donation', state: 'paid' });
    expect((await getMembership(member)).membership).toBe('none');
  });

  test.each([
    [999, 'KRW'],
    [74, 'USD'],
    [100_000, 'XXX'],
  ])('of %i minor units of %s is refused', async (amountMinor, currency) => {
    const submission = submitLocalReceipt(await server.createMember(), {
      planId: null,
      amountMinor,
      currency,
    });
    await expect(submission).rejects.toMatchObject({ code: 'donation_too_small' });
  });
});

test('the history pages newest first', async () => {
  const member = await server.createMember();
  for (const amountMinor of [1000, 2000, 3000]) {
    await submitLocalReceipt(member, { planId: null, amountMinor });
    server.clock.advanceBy(SECOND_MS);
  }
  const firstPage = await member.call(paymentEndpoints.listPayments, { query: { limit: 2 } });
  const lastPage = await member.call(paymentEndpoints.listPayments, {
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...lastPage.items].map((payment) => payment.amountMinor)).toEqual([
    3000, 2000, 1000,
  ]);
});
