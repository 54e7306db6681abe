import type { Page } from 'playwright-core';
import type { Scene, Translate } from '../scene';

async function requestBlock(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('members:profile.options') }).click();
  await page.getByRole('button', { name: t('members:block.block') }).click();
}

async function blockMember(page: Page, t: Translate): Promise<void> {
  await requestBlock(page, t);
  await page.getByText(t('members:block.confirmMessage')).waitFor();
  await page.getByRole('button', { name: t('members:block.block') }).click();
  await page.getByText(t('members:block.profileHint')).waitFor();
}

export default [
  { name: 'own-profile', viewer: 'diver', path: '/profile' },
  { name: 'new-profile', viewer: 'newcomer', path: '/profile' },
  { name: 'guest-profile', viewer: 'guest', path: '/profile' },
  { name: 'member', viewer: 'diver', path: '/members/freya' },
  {
    name: 'member-posts',
    viewer: 'guest',
    path: '/members/umi',
    prepare: (page, t) =>
      page
        .getByRole('main')
        .getByRole('tab', { name: t('members:profile.posts') })
        .click(),
  },
  { name: 'followers', viewer: 'diver', path: '/members/freya/follows' },
  {
    name: 'followers-empty',
    viewer: 'newcomer',
    path: '/profile',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('members:followLists.followers.title') }).click();
      await page.getByText(t('members:followLists.followers.emptyTitle')).waitFor();
    },
  },
  { name: 'edit-profile', viewer: 'diver', path: '/settings/profile' },
  { name: 'blocked-members-empty', viewer: 'diver', path: '/settings/blocked' },
  {
    name: 'blocked-members',
    viewer: 'newcomer',
    path: '/members/haoran',
    async prepare(page, t) {
      await blockMember(page, t);
      await page.goto('/settings/blocked', { waitUntil: 'networkidle' });
    },
  },
  { name: 'blocked-profile', viewer: 'newcomer', path: '/members/haoran', prepare: blockMember },
  {
    name: 'block-confirmation',
    viewer: 'diver',
    path: '/members/haoran',
    prepare: requestBlock,
  },
] satisfies Scene[];
