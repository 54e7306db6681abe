import { putTestDive } from '../support/diveFixtures';
import { expect, test } from '../support/journey';

test('the tenth dive shows a notice that leads to the earned milestone', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  for (let day = 1; day <= 9; day += 1) {
    await putTestDive(member, { date: `2026-03-0${day}` });
  }
  const page = await openDevice('/dives/new', { member });
  await page.getByRole('textbox', { name: 'Max depth' }).fill('18');
  await page.getByRole('textbox', { name: 'Bottom time' }).fill('45');
  await page.getByRole('button', { name: 'Save' }).click();
  await page
    .getByRole('status')
    .filter({ hasText: 'You earned a stamp!' })
    .getByRole('button')
    .click();

  await expect(page.getByRole('button', { name: '10 dives, earned on' })).toBeVisible();
  await expect(page.getByRole('button', { name: '25 dives, not earned yet' })).toBeVisible();
});
