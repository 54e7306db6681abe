import { moderationEndpoints } from '@sumbi/core/moderation/endpoints';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { goOffline, VIEWPORTS } from '../support/browser';
import { getButton } from '../support/controls';
import { expect, test } from '../support/journey';
import { uploadTestImage } from '../support/mediaFixtures';
import { createTestComment, createTestPost } from '../support/postFixtures';
import { waitForPersistedQuery } from '../support/queryCache';

function getPost(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

test('acceptance 10: after its third report, other users no longer see a post in Feed', async ({
  server,
  openDevice,
}) => {
  const author = await server.createMember();
  const ordinaryPost = await createTestPost(author, { text: 'An ordinary dive' });
  const { id: targetId, text } = await createTestPost(author, { text: 'Buy cheap followers' });
  for (const reporter of [await server.createMember(), await server.createMember()]) {
    await reporter.call(moderationEndpoints.createReport, {
      body: { targetType: 'post', targetId, reason: 'spam' },
    });
  }
  const readerPage = await openDevice('/feed');
  await expect(getPost(readerPage, text)).toBeVisible();

  const reporterPage = await openDevice('/feed', { member: await server.createMember() });
  await getButton(getPost(reporterPage, text), 'Post options').click();
  await getButton(reporterPage, 'Report').click();
  await reporterPage.getByRole('radio', { name: 'Spam' }).click();
  await getButton(reporterPage, 'Send report').click();
  await expect(reporterPage.getByRole('dialog')).toBeHidden();

  await readerPage.reload();
  await expect(getPost(readerPage, ordinaryPost.text)).toBeVisible();
  await expect(getPost(readerPage, text)).toBeHidden();
});

test('offline, a restarted Feed shows cached posts with a banner and disables posting', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const { id, text } = await createTestPost(member, { text: 'Readable on the boat' });
  const page = await openDevice('/feed', { member, serviceWorkers: 'allow' });
  await waitForPersistedQuery(page, id);
  await goOffline(page);
  await page.reload();

  await expect(getPost(page, text)).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getButton(page, 'New post')).toBeDisabled();
});

test('Feed keeps its scroll position until the reader asks for new posts', async ({
  server,
  openDevice,
}) => {
  const author = await server.createMember();
  for (let index = 10; index < 22; index += 1)
    await createTestPost(author, { text: `Log entry ${index}` });
  const page = await openDevice('about:blank');
  await page.clock.install();
  await page.goto('/feed');
  await getPost(page, 'Log entry 21').hover();
  await page.mouse.wheel(0, 700);
  await getButton(getPost(page, 'Log entry 15'), 'Comments').click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  // A covered list that measures 0 loses its position whenever it renders meanwhile.
  await expect(page.getByTestId('post-list')).not.toHaveJSProperty('offsetHeight', 0);
  await getButton(page, 'Back').click();
  await expect(getPost(page, 'Log entry 15')).toBeInViewport();

  await createTestPost(author, { text: 'Just surfaced' });
  await page.clock.fastForward(MINUTE_MS);
  await expect(getButton(page, 'Show new posts')).toBeVisible();
  await expect(getPost(page, 'Log entry 15')).toBeInViewport();
  await getButton(page, 'Show new posts').click();
  await expect(getPost(page, 'Just surfaced')).toBeInViewport();
});

test('photos are paged with arrows, liked by a double tap and opened by a tap', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const mediaKeys = [(await uploadTestImage(member)).key, (await uploadTestImage(member)).key];
  const { id } = await createTestPost(member, {
    type: 'photo',
    mediaKeys,
    altTexts: ['A manta', 'A wreck'],
  });
  const page = await openDevice(`/posts/${id}`, { member });
  await expect(page.getByText('1 / 2')).toBeVisible();
  await getButton(page, 'A manta').dblclick();
  await expect(getButton(page, 'Unlike, 1 like')).toContainText('1');

  await getButton(page, 'Next picture').click();
  await expect(getButton(page, 'Previous picture')).toBeVisible();
  await getButton(page, 'A wreck').click();
  await expect(page.getByRole('dialog').getByText('2 / 2')).toBeVisible();
});

test('a recycled row starts at the first photo of its new post', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const albumNames = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'].map((letter) => `Album ${letter}`);
  for (const text of [...albumNames].reverse()) {
    const photos = await Promise.all([1, 2, 3].map(() => uploadTestImage(member)));
    const mediaKeys = photos.map((photo) => photo.key);
    await createTestPost(member, { type: 'photo', text, mediaKeys });
  }
  const page = await openDevice('/feed');

  for (const albumName of albumNames) {
    const post = getPost(page, albumName);
    await post.evaluate((row) => row.scrollIntoView());
    await expect(post).toContainText('1 / 3');
    // The rows of A to D are recycled both with and without a changed slide.
    if (['Album B', 'Album C', 'Album D'].includes(albumName)) continue;
    await getButton(post, 'Next picture').click();
    await expect(post).toContainText('2 / 3');
  }
});

test('an open post shows a comment that its author is notified of', async ({
  server,
  openDevice,
}) => {
  const member = await server.createMember();
  const { id } = await createTestPost(member);
  const page = await openDevice('/api/health', { member });
  const socketReady = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await page.goto(`/posts/${id}`);
  await socketReady;
  await expect(page.getByText('No comments yet')).toBeVisible();

  await createTestComment(await server.createMember(), id, { text: 'Which lens?' });

  await expect(page.getByTestId('comment')).toContainText('Which lens?');
});

test('a wide window shows the comments beside the feed and keeps an unsent reply', async ({
  server,
  openDevice,
}) => {
  const [author, member] = [
    await server.createMember({ displayName: 'Umi' }),
    await server.createMember(),
  ];
  const { id, text } = await createTestPost(author, { text: 'Mantas all morning' });
  await createTestComment(author, id, { text: 'Ask me anything' });
  const page = await openDevice('/feed', { member, viewport: VIEWPORTS.tablet });
  const commentButton = getButton(getPost(page.getByTestId('list-pane'), text), /^Comments/);
  const commentField = page.getByRole('textbox', { name: 'Add a comment' });
  await commentButton.click();
  await getButton(page, 'Reply').click();
  await commentField.fill('How deep were they?');

  await page.reload();
  await expect(commentField).toHaveValue('How deep were they?');
  await commentField.press('Enter');
  await expect(page.getByTestId('comment')).toContainText([
    'Ask me anything',
    'How deep were they?',
  ]);
  await expect(commentField).toBeEmpty();
  await expect(commentButton).toHaveAccessibleName('Comments, 2');
});

test('a guest follows a tag and searches for a two-character Korean word', async ({
  server,
  openDevice,
}) => {
  const author = await server.createMember();
  await createTestPost(author, { text: '문섬에서 문어를 봤다' });
  await createTestPost(author, { text: 'Pygmy seahorse #tinythings' });
  await createTestPost(author, { text: 'Skeleton shrimp #TinyThings' });
  const page = await openDevice('/feed');
  await page.getByRole('link', { name: '#TinyThings', exact: true }).click();
  await expect(getPost(page, 'Pygmy seahorse')).toBeVisible();

  await page.getByRole('searchbox').fill('문섬');
  await expect(getPost(page, '문섬에서 문어를 봤다')).toBeVisible();
});
