import type { Page } from '@playwright/test';
import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { isProgramInstalled } from '@sumbi/dev/server/programs';
import { VIEWPORTS } from '../support/browser';
import { expect, test } from '../support/journey';
import { getTestClipPath, uploadTestClip } from '../support/mediaFixtures';
import { chooseLibraryFiles, swipeUp } from '../support/mediaGestures';
import { createTestPost } from '../support/postFixtures';
import type { TestServer } from '../support/testServer';

const REELS_MENU = ['feed', 'reels', 'log', 'guides'];

/** Returns the new reels in the order in which the tab shows them. */
async function postReels(server: TestServer, count: number) {
  const author = await server.createMember({ displayName: 'Reel Author' });
  const reels = [];
  for (let index = 0; index < count; index += 1) {
    const { key } = await uploadTestClip(author);
    const post = await createTestPost(author, { type: 'video', mediaKeys: [key] });
    reels.unshift({ key, postId: post.id });
  }
  return reels;
}

function listPlayingVideos(page: Page) {
  return page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos
        .filter((video) => !video.paused)
        .map(({ src, muted, currentTime }) => ({ src, muted, currentTime })),
    );
}

/** Asserts that only the clip of `key` plays, muted, and that its time advances. */
async function expectPlaying(page: Page, key: string) {
  await expect
    .poll(() => listPlayingVideos(page))
    .toMatchObject([{ src: expect.stringContaining(key), muted: true }]);
  const [{ currentTime }] = await listPlayingVideos(page);
  await expect
    .poll(async () => (await listPlayingVideos(page))[0]?.currentTime ?? currentTime)
    .not.toBe(currentTime);
}

function expectNothingPlaying(page: Page) {
  return expect.poll(() => listPlayingVideos(page)).toEqual([]);
}

test('a swipe, the wheel and the arrow keys each play one reel', async ({ server, openDevice }) => {
  const reels = await postReels(server, 4);
  const page = await openDevice('/reels', { hasTouch: true });
  await expectPlaying(page, reels[0].key);
  await swipeUp(page);
  await expectPlaying(page, reels[1].key);
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 120);
  await expectPlaying(page, reels[2].key);
  await expect(page.locator('video')).toHaveCount(3);
  await page.keyboard.press('ArrowUp');
  await expectPlaying(page, reels[1].key);
});

test('a reel stops on another tab and under a profile', async ({ server, openDevice }) => {
  const [reel] = await postReels(server, 1);
  const member = await server.createMember({ menuOrder: REELS_MENU });
  const page = await openDevice('/reels', { member });
  await expectPlaying(page, reel.key);
  await page.getByRole('button', { name: 'Reel Author', exact: true }).click();
  await expectNothingPlaying(page);
  await page.goBack();
  await expectPlaying(page, reel.key);
  await page.getByLabel('Main menu').getByText('Log').click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a member pauses, scrubs, likes and comments on a reel', async ({ server, openDevice }) => {
  const [reel] = await postReels(server, 1);
  const member = await server.createMember();
  const page = await openDevice(`/clips/${reel.postId}`, { member });
  await expectPlaying(page, reel.key);
  await page.getByRole('button', { name: 'Pause' }).click();
  await expectNothingPlaying(page);
  await page.getByRole('slider').click();
  const video = page.locator(`video[src*="${reel.key}"]`);
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeCloseTo(2, 1);

  await page.getByRole('button', { name: 'Play', exact: true }).dblclick();
  await page.getByRole('button', { name: 'Comments' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('What a clip!');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => member.call(postEndpoints.getPost, { params: { id: reel.postId } }))
    .toMatchObject({ isLiked: true, commentCount: 1 });

  await page.keyboard.press('Escape');
  await page.setViewportSize(VIEWPORTS.tablet);
  await expect(page.getByRole('complementary').getByText('What a clip!')).toBeVisible();
});

test('a clip that failed to load plays after Retry', async ({ server, openDevice }) => {
  const [reel] = await postReels(server, 1);
  const page = await openDevice('about:blank');
  await page.route('**/api/media/**', (route) => route.abort());
  await page.goto(`/clips/${reel.postId}`);
  await expect(page.getByRole('status').getByText('This clip didn’t load.')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expectPlaying(page, reel.key);
});

test('an HEVC clip plays once its rendition exists', async ({ server, openDevice }) => {
  test.skip(!isProgramInstalled('ffmpeg'), 'ffmpeg is not installed');
  const author = await server.createMember();
  const { key } = await uploadTestClip(author, 'rotated.mov');
  const post = await createTestPost(author, { type: 'video', mediaKeys: [key] });
  await expect
    .poll(() => author.call(mediaEndpoints.getMediaAccess, { params: { key } }))
    .toMatchObject({ hasLightRendition: true });
  await expectPlaying(await openDevice(`/clips/${post.id}`), key);
});

test('a clip from Compose plays in the feed and opens in Reels', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const page = await openDevice('/compose', { member });
  await page.getByRole('button', { name: 'Add photos or videos' }).click();
  await chooseLibraryFiles(page, getTestClipPath('too-long.mp4'));
  await expect(page.getByText('The video is over 60 seconds.')).toBeVisible();
  await chooseLibraryFiles(page, getTestClipPath('silent.mp4'));

  await page.getByRole('button', { name: 'Video 1' }).click();
  await page.getByRole('button', { name: 'Cover' }).click();
  await page.getByRole('slider').click();
  await page.getByRole('button', { name: 'Use this frame' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page).toHaveURL(/\/feed/);

  const { items } = await member.call(postEndpoints.listPosts, { query: { authorId: member.id } });
  const [media] = items[0].media;
  expect(media).toMatchObject({ kind: 'video', durationSec: 4, thumbhash: expect.any(String) });
  await expectPlaying(page, media.key);
  await page
    .getByRole('article')
    .filter({ hasText: member.handle })
    .getByLabel('Watch in Reels')
    .click();
  await expect(page.getByRole('slider')).toBeVisible();
  await expectPlaying(page, media.key);
});

test('with reduced motion, a clip in the feed plays only when opened', async ({
  server,
  openDevice,
}) => {
  const [{ key }] = await postReels(server, 1);
  const page = await openDevice('/feed', { reducedMotion: 'reduce' });
  const watchButton = page.getByLabel('Watch in Reels').first();
  await expect(watchButton).toBeVisible();
  // An ordinary device, opened later, shows that autoplay would have started by now.
  await expectPlaying(await openDevice('/feed'), key);
  await expectNothingPlaying(page);

  await watchButton.click();
  await expectPlaying(page, key);
});
