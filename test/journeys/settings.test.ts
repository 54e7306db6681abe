import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { createPasswordMember } from '../support/accountFixtures';
import { signInWithPassword } from '../support/accountSteps';
import { getButton } from '../support/controls';
import { expect, test } from '../support/journey';
import { insertResort } from '../support/placeFixtures';

test('acceptance 8: Map dragged to the first slot is first after a restart', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const page = await openDevice('/settings', { member });
  await getButton(page, /^Bottom menu/).click();
  await page.getByTestId('drag-handle-map').hover();
  await page.mouse.down();
  // The list raises the dragged row, which shows that the drag has started.
  await page.locator('[style*="z-index: 999;"]').getByTestId('drag-handle-map').waitFor();
  const firstSlot = (await page.getByTestId('drag-handle-feed').boundingBox())!;
  await page.mouse.move(firstSlot.x + firstSlot.width / 2, firstSlot.y + 10, { steps: 10 });
  await page.mouse.up();
  await expect
    .poll(async () => (await member.call(accountEndpoints.getMe, {})).menuOrder)
    .toEqual(['map', 'feed', 'log', 'guides']);

  await page.goto('/');
  await expect(page.getByTestId('bottom-menu').getByRole('tab').first()).toHaveAccessibleName(
    'Map',
  );
  await expect(page).toHaveURL('/map');
});

test('an operator downloads their data, hands over, deletes the account and returns', async ({
  server,
  openDevice,
}) => {
  const member = await createPasswordMember(server);
  const successor = await server.createMember();
  await insertResort(server.db, [member.id]);
  const getProfileStatus = async () => (await server.guest.fetch(`/users/${member.handle}`)).status;
  const page = await openDevice('/settings', { member });
  await getButton(page, 'Delete account').click();
  await page.getByRole('heading', { name: 'First, keep a copy' }).waitFor();

  const download = page.waitForEvent('download');
  await getButton(page, /^Download my data/).click();
  expect((await download).suggestedFilename()).toBe(`sumbi-${member.handle}.zip`);

  const dialog = page.getByRole('dialog');
  await getButton(page, 'Choose a new operator').click();
  await dialog.locator('input').fill(successor.handle);
  await dialog.getByText(`@${successor.handle}`).click();
  await getButton(dialog, 'Hand over').click();
  await getButton(page, 'Delete my account').click();
  await getButton(dialog, 'Delete').click();
  await expect(page).toHaveURL('/feed');
  expect(await getProfileStatus()).toBe(404);

  await page.goto('/auth/sign-in');
  await signInWithPassword(page, member.email);
  await expect(page.getByText('Your account will not be deleted.')).toBeVisible();
  expect(await getProfileStatus()).toBe(200);
});
