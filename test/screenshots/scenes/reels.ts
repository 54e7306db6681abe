import { postEndpoints } from '@sumbi/core/posts/endpoints';
import type { SampleContext } from '@sumbi/dev/sample/loadSampleContent';
import { getSampleClipPath } from '@sumbi/dev/sample/reels';
import type { Page } from 'playwright-core';
import { getTestClipPath } from '../../support/mediaFixtures';
import { chooseLibraryFiles } from '../../support/mediaGestures';
import { reloadWithEmptyLists } from '../reloadWithEmptyLists';
import type { Scene, Translate } from '../scene';

async function findReelId({ members }: SampleContext, author: 'freya' | 'xiaoyu'): Promise<string> {
  const query = { authorId: members[author].id, hasVideo: true };
  return (await members.diver.call(postEndpoints.listPosts, { query })).items[0]!.id;
}

async function addClip(page: Page, t: Translate, path: string): Promise<void> {
  await page.getByRole('button', { name: t('compose:media.add') }).click();
  await chooseLibraryFiles(page, path, t('media:picker.library'));
}

export default [
  { name: 'reels', viewer: 'diver', path: '/reels' },
  {
    name: 'reels-empty',
    viewer: 'guest',
    path: '/reels',
    async prepare(page, t) {
      await reloadWithEmptyLists(page, [postEndpoints.listPosts]);
      await page.getByText(t('reels:empty.title')).waitFor();
    },
  },
  {
    name: 'reel-landscape-paused',
    viewer: 'guest',
    path: async (sample) => `/clips/${await findReelId(sample, 'xiaoyu')}`,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('media:player.pause') }).press('Enter');
      await page.getByRole('button', { name: t('media:player.play'), exact: true }).waitFor();
    },
  },
  {
    name: 'reel-comments',
    viewer: 'diver',
    path: '/reels',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('feed:comments.title'), exact: true }).click(),
  },
  {
    name: 'reel-failed',
    viewer: 'guest',
    path: '/no-such-page',
    async prepare(page, t) {
      await page.route(/rendition=light/, (route) => route.abort());
      await page.goto('/reels');
      await page.getByRole('button', { name: t('common:actions.retry') }).waitFor();
    },
  },
  {
    name: 'video-post',
    viewer: 'diver',
    path: async (sample) => `/posts/${await findReelId(sample, 'freya')}`,
  },
  {
    name: 'picker-refusal',
    viewer: 'diver',
    path: '/compose',
    async prepare(page, t) {
      await addClip(page, t, getTestClipPath('too-long.mp4'));
      await page.getByText(t('media:errors.video_too_long')).waitFor();
    },
  },
  {
    name: 'cover-sheet',
    viewer: 'diver',
    path: '/compose',
    async prepare(page, t) {
      await addClip(page, t, getSampleClipPath('turtle.mp4'));
      await page.getByRole('button', { name: t('compose:media.video', { position: 1 }) }).click();
      await page.getByRole('button', { name: t('compose:media.cover') }).click();
      await page.getByRole('slider').click();
    },
  },
  {
    name: 'photo-viewer',
    viewer: 'guest',
    path: '/feed',
    async prepare(page) {
      await page.getByTestId('post-media').first().click();
      await page.getByRole('dialog').locator('img[src*="/media/"]').waitFor();
    },
  },
] satisfies Scene[];
