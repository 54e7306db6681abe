import { goOffline } from '../support/browser';
import { expect, test } from '../support/journey';
import { createTestPost } from '../support/postFixtures';
import { waitForPersistedQuery } from '../support/queryCache';

test('acceptance 9: an English-only article opens in English with the fallback badge', async ({
  openDevice,
}) => {
  const page = await openDevice('/guides', { locale: 'ja' });
  await page.getByRole('tab', { name: 'スキル' }).click();
  await page.getByRole('button', { name: 'Keeping a log that you will use' }).click();
  await expect(page.getByText('Depth and time prove that you dived.')).toBeVisible();
  await expect(page.getByText('英語のみ').filter({ visible: true })).toBeVisible();
});

test('an article reads offline after a restart', async ({ openDevice }) => {
  const page = await openDevice('/guides/equalizing', { serviceWorkers: 'allow' });
  await waitForPersistedQuery(page, 'equalizing');
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Or pinch your nose and swallow.')).toBeVisible();
});

test('Saved lists a saved post and a bookmarked guide', async ({ server, openDevice }) => {
  const post = await createTestPost(await server.createMember(), {
    text: 'Soft coral worth saving',
  });
  const page = await openDevice(`/posts/${post.id}`, { member: await server.createMember() });
  await Promise.all([
    page.waitForResponse(/\/save$/),
    page.getByRole('button', { name: 'Save', exact: true }).click(),
  ]);
  await page.goto('/guides/buoyancy');
  await Promise.all([
    page.waitForResponse(/\/bookmark$/),
    page.getByRole('button', { name: 'Bookmark' }).click(),
  ]);

  await page.goto('/saved');
  await expect(page.getByText('Soft coral worth saving')).toBeVisible();
  await page.getByRole('tab', { name: 'Guides' }).click();
  await expect(page.getByRole('button', { name: 'Buoyancy and trim' })).toBeVisible();
});
