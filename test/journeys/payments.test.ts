import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import { getButton } from '../support/controls';
import { expect, test } from '../support/journey';

test.use({ webBuild: 'dev' });

test('acceptance 11: a failed payment is stored and membership stays none', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const page = await openDevice('/membership', { member });
  await getButton(page, 'Join membership').click();
  await getButton(page, 'Fail').click();

  await expect(page.getByTestId('payment-row')).toContainText('Failed');
  const { items } = await member.call(paymentEndpoints.listPayments, { query: {} });
  expect(items).toMatchObject([{ kind: 'membership', state: 'failed' }]);
  expect((await member.call(accountEndpoints.getMe, {})).membership).toBe('none');
});

test('a confirmed payment activates membership', async ({ server, openDevice }) => {
  const page = await openDevice('/membership', { member: await server.createMember() });
  await getButton(page, 'Join membership').click();
  await getButton(page, 'Pay').click();

  await expect(page.getByRole('heading', { name: 'You’re a supporter' })).toBeVisible();
  await expect(page.getByTestId('payment-row')).toContainText('Paid');
});
