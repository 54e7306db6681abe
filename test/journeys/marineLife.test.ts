import { getStarterSiteId } from '@sumbi/api/server/services/places/starterSites';
import { putTestDive } from '../support/diveFixtures';
import { fillPhotoField } from '../support/filePicker';
import { expect, test } from '../support/journey';

test('an observation is added to a dive, relabelled and deleted', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const dive = await putTestDive(member, { siteId: getStarterSiteId('munseom') });
  const page = await openDevice(`/dives/${dive.id}`, { member });
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Add an observation' }).click();
  await fillPhotoField(page);
  await page.getByRole('button', { name: 'Species:' }).click();
  await dialog.getByRole('searchbox').fill('lionfish');
  const getRowTop = async (name) => (await dialog.getByRole('button', { name }).boundingBox()).y;
  await expect
    .poll(async () => (await getRowTop('Luna lionfish')) < (await getRowTop('Red lionfish')))
    .toBe(true);
  await dialog.getByRole('button', { name: 'Luna lionfish' }).click();
  await page.getByRole('textbox', { name: 'Count' }).fill('3');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: /Luna lionfish.*×3/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Species:' }).click();
  await dialog.getByRole('searchbox').fill('Striped mystery');
  await dialog.getByRole('button', { name: 'as my own label' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Striped mystery' })).toBeVisible();

  await page.goto('/marine-life');
  await page.getByRole('button', { name: 'Striped mystery' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'What did you see?' })).toBeVisible();
});
