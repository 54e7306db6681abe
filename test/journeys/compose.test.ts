import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { randomUUID } from 'node:crypto';
import { addComposePhotos } from '../support/composeActions';
import { getButton } from '../support/controls';
import { expect, test } from '../support/journey';
import { createTestImage } from '../support/mediaFixtures';
import { insertSite } from '../support/placeFixtures';
import { createTestPost } from '../support/postFixtures';

function getTextField(page) {
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

async function listOwnPosts(member) {
  return (await member.call(postEndpoints.listPosts, { query: { authorId: member.id } })).items;
}

test('acceptance 4: a review without a rating is blocked until it is rated', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const page = await openDevice('/feed', { member });
  await getButton(page, 'New post').click();
  await page.getByRole('tab', { name: 'Review' }).click();
  await getButton(page, 'Site or resort: Choose a place').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Thistlegorm');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Thistlegorm/ })
    .click();
  await getTextField(page).fill('Motorbikes in the hold');
  await getButton(page, 'Post').click();

  await expect(page.getByText('A rating is required for a review.')).toBeVisible();
  expect(await listOwnPosts(member)).toEqual([]);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await getButton(page, 'Post').click();
  const review = page.getByRole('article').filter({ hasText: 'Motorbikes in the hold' });
  await expect(review.getByRole('img', { name: 'Rated 4 out of 5' })).toBeInViewport();
});

test('a failed upload survives a restart, and only the missing photo is sent again', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const page = await openDevice('/compose', { member });
  const uploadedKeys = [];
  await page.route('**/api/media/*', (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    uploadedKeys.push(route.request().url().split('/').at(-1));
    return [2, 3].includes(uploadedKeys.length) ? route.abort() : route.continue();
  });
  await addComposePhotos(page, [
    await createTestImage({ width: 300 }),
    await createTestImage({ width: 400 }),
  ]);
  await getButton(page, 'Photo 2').click();
  await page.getByRole('textbox', { name: 'Alt text' }).fill('A turtle');
  await getButton(page, 'Move earlier').click();
  await getTextField(page).fill('Two from today');
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.reload();
  await expect(getTextField(page)).toHaveValue('Two from today');
  await getButton(page, 'Post').click();
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'A turtle')).toBeVisible();
  const posts = await listOwnPosts(member);
  expect(posts).toMatchObject([{ media: [{ width: 400, alt: 'A turtle' }, { width: 300 }] }]);
  const [firstKey, secondKey] = posts[0].media.map((item) => item.key);
  expect(uploadedKeys).toEqual([firstKey, secondKey, secondKey, secondKey]);
});

test('a lost response, a restart and a double tap make one post with the latest text', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const page = await openDevice('/compose?type=story', { member });
  await page.route('**/api/posts', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getTextField(page).fill('First wording');
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.reload();
  await expect(getTextField(page)).toHaveValue('First wording');
  await getTextField(page).fill('Second wording');
  await getButton(page, 'Post').dblclick();

  await expect(page.getByRole('article').filter({ hasText: 'Second wording' })).toBeVisible();
  expect(await listOwnPosts(member)).toMatchObject([{ text: 'Second wording' }]);
});

test('a shared dive carries only its site and the chosen facts', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const siteId = await insertSite(server.db, { name: 'Shared Ledge' });
  const dive = await member.call(diveEndpoints.putDiveLog, {
    params: { id: randomUUID() },
    body: {
      date: '2026-03-01',
      maxDepthM: 18,
      bottomMin: 45,
      waterTempC: 24,
      siteId,
      lat: 33.21987,
      lng: 126.5,
      notes: 'Lost a fin',
      profile: { timeSec: [0, 600, 2700], depthM: [0, 18, 0] },
    },
  });
  const page = await openDevice(`/compose?diveId=${dive.id}`, { member });
  await page.getByRole('checkbox', { name: 'Water temperature 24 °C' }).click();
  const request = page.waitForRequest('**/api/posts');
  await getButton(page, 'Post').click();

  expect((await request).postData()).not.toMatch(/Lost a fin|33\.21987/);
  const post = page.getByRole('article').filter({ hasText: 'Shared Ledge' });
  await expect(post.getByRole('img', { name: 'Depth profile' })).toBeVisible();
  expect(await listOwnPosts(member)).toMatchObject([
    { siteId, diveFacts: { maxDepthM: 18, bottomMin: 45, waterTempC: null } },
  ]);
});

test('an author edits and then deletes a post', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const { id } = await createTestPost(member, { text: 'A grey reef shark' });
  const page = await openDevice(`/posts/${id}`, { member });
  await getButton(page, 'Post options').click();
  await getButton(page, 'Edit').click();
  await getTextField(page).fill('A whitetip reef shark');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('article')).toContainText(/Edited.*A whitetip reef shark/s);

  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();
  await expect(page).toHaveURL('/feed');
  expect(await listOwnPosts(member)).toEqual([]);
});
