import { postEndpoints } from '@sumbi/core/posts/endpoints';
import type { SampleContext } from '@sumbi/dev/sample/loadSampleContent';
import { createSamplePicture } from '@sumbi/dev/sample/pictures';
import type { Page } from 'playwright-core';
import { addComposePhotos } from '../../support/composeActions';
import { reloadWithEmptyLists } from '../reloadWithEmptyLists';
import type { Scene, Translate } from '../scene';

async function findPostId({ context }: SampleContext, tag: string): Promise<string> {
  const { postId } = await context.db
    .selectFrom('postTags')
    .select('postId')
    .where('tag', '=', tag)
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return postId;
}

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function fillDraft(page: Page, t: Translate): Promise<void> {
  const images = await Promise.all([1, 2, 3].map((seed) => createSamplePicture(seed)));
  await addComposePhotos(page, images, {
    add: t('compose:media.add'),
    library: t('media:picker.library'),
  });
  await page
    .getByRole('textbox', { name: t('compose:text'), exact: true })
    .fill('Three dives with @marco #moalboal');
}

function createSearchScene(tab: string, query: string): Scene {
  return {
    name: `search-${tab}`,
    viewer: 'diver',
    path: `/search?tab=${tab}&q=${encodeURIComponent(query)}`,
  };
}

export default [
  { name: 'all', viewer: 'diver', path: '/feed' },
  { name: 'guest', viewer: 'guest', path: '/feed' },
  {
    name: 'empty',
    viewer: 'guest',
    path: '/feed',
    async prepare(page, t) {
      await reloadWithEmptyLists(page, [postEndpoints.listPosts]);
      await page.getByText(t('feed:empty.allTitle')).waitFor();
    },
  },
  { name: 'saved', viewer: 'diver', path: '/saved' },
  {
    name: 'story',
    viewer: 'diver',
    path: async (sample) => `/posts/${await findPostId(sample, 'thresher')}`,
  },
  {
    name: 'comments',
    viewer: 'diver',
    path: async (sample) => `/feed?selected=${await findPostId(sample, 'moalboal')}`,
    prepare: async (page, t) => {
      await clickButton(page, t('feed:comments.reply'));
      await page.getByTestId('comment').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'menu',
    viewer: 'diver',
    path: '/feed',
    prepare: (page, t) => clickButton(page, t('feed:menu.title')),
  },
  { name: 'compose-empty', viewer: 'diver', path: '/compose' },
  {
    name: 'compose-photos',
    viewer: 'diver',
    path: '/compose',
    prepare: async (page, t) => {
      await fillDraft(page, t);
      await clickButton(page, t('compose:media.image', { position: 2 }));
    },
  },
  {
    name: 'compose-failed',
    viewer: 'diver',
    path: '/compose',
    prepare: async (page, t) => {
      await fillDraft(page, t);
      await page.route('**/api/media', (route) => route.abort());
      await clickButton(page, t('compose:submit.post'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'compose-review',
    viewer: 'diver',
    path: '/compose?type=review',
    prepare: (page, t) => clickButton(page, t('compose:submit.post')),
  },
  {
    name: 'compose-dive',
    viewer: 'diver',
    path: '/compose',
    prepare: async (page, t) => {
      await page.getByRole('button', { name: t('compose:dive.add') }).click();
      await page.getByTestId('dive-card').first().click();
      await page.getByRole('checkbox').first().click();
      await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'edit',
    viewer: 'diver',
    path: async (sample) => `/posts/${await findPostId(sample, 'thresher')}/edit`,
  },
  {
    name: 'following-empty',
    viewer: 'newcomer',
    path: '/feed',
    prepare: (page, t) => page.getByRole('tab', { name: t('feed:tabs.following') }).click(),
  },
  { name: 'search', viewer: 'guest', path: '/search' },
  createSearchScene('posts', '연산호'),
  { name: 'reviews', viewer: 'diver', path: '/search?q=%23wreck' },
  createSearchScene('members', 'ma'),
  createSearchScene('places', 'manta'),
  createSearchScene('tags', 't'),
  { name: 'search-empty', viewer: 'guest', path: '/search?q=coelacanth' },
  { name: 'missing', viewer: 'guest', path: '/posts/00000000-0000-4000-8000-000000000000' },
] satisfies Scene[];
