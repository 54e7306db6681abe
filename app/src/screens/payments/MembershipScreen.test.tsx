import { ApiError } from '@sumbi/core/contract/errors';
import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import { getListPrices } from '@sumbi/core/payments/prices';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPaymentOutbox } from '../../features/payments/paymentOutbox';
import MembershipScreen from './MembershipScreen';

async function renderWithBilling(user = buildUser()) {
  stubEndpoint(paymentEndpoints.listPayments, () => ({ items: [], nextCursor: null }));
  const billing = {
    listPlans: async () => getListPrices('KRW'),
    purchase: jest.fn(async () => ({ state: 'paid', receipt: 'new-receipt' })),
    restore: async () => ['foreign-receipt', 'own-receipt'],
  };
  await renderApp(<MembershipScreen />, { user, services: { billing } });
  await screen.findByText('₩39,000');
  return billing;
}

const getButton = (name) => screen.getByRole('button', { name });

test('without billing it shows the plans and says that purchases are unavailable', async () => {
  await renderApp(<MembershipScreen />);
  expect(screen.getByText('$29.99')).toBeOnTheScreen();
  expect(screen.getByText(/^Purchases aren’t available/)).toBeOnTheScreen();
  expect(getButton('Join membership')).toBeDisabled();
});

test('paying is disabled offline', async () => {
  await renderWithBilling();
  act(() => onlineManager.setOnline(false));
  expect(getButton('Join membership')).toBeDisabled();
});

test('a donation below the minimum cannot be sent', async () => {
  await renderWithBilling();
  fireEvent.changeText(screen.getByLabelText('Amount'), '999');
  expect(screen.getByRole('alert')).toHaveTextContent('The minimum is ₩1,000.');
  expect(getButton('Donate')).toBeDisabled();
});

test('a double tap makes one purchase', async () => {
  stubEndpoint(paymentEndpoints.submitReceipt, () => ({ state: 'paid' }));
  const billing = await renderWithBilling();
  fireEvent.changeText(screen.getByLabelText('Amount'), '1,000');
  fireEvent.press(getButton('Donate ₩1,000'));
  fireEvent.press(getButton('Donate ₩1,000'));
  await screen.findByText('Thank you for your donation!');
  expect(billing.purchase.mock.calls).toMatchObject([[{ planId: null, amountMinor: 1000 }]]);
});

test('a receipt whose response was lost is resent until the server acknowledges it', async () => {
  const user = buildUser();
  await renderWithBilling(user);
  fireEvent.press(getButton('Join membership'));
  await screen.findByText(/You don’t need to pay again/);
  const submitHandler = stubEndpoint(paymentEndpoints.submitReceipt, () => ({ state: 'paid' }));
  await act(() => flushPaymentOutbox(user.id));
  await act(() => flushPaymentOutbox(user.id));
  expect(submitHandler.mock.calls).toEqual([[{ body: { receipt: 'new-receipt' } }]]);
});

test('restoring skips the receipts of other members', async () => {
  stubEndpoint(paymentEndpoints.submitReceipt, ({ body }) => {
    if (body.receipt === 'foreign-receipt') throw new ApiError('receipt_taken');
    return { state: 'paid' };
  });
  await renderWithBilling();
  fireEvent.press(getButton('Restore purchases'));
  expect(await screen.findByText('Your purchases are restored.')).toBeOnTheScreen();
});
