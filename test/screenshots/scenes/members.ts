import type { Scene } from '../scene';

export default [
  { name: 'own-profile', viewer: 'diver', path: '/profile' },
  { name: 'new-profile', viewer: 'newcomer', path: '/profile' },
  { name: 'guest-profile', viewer: 'guest', path: '/profile' },
  { name: 'member', viewer: 'diver', path: '/members/freya' },
  {
    name: 'member-posts',
    viewer: 'guest',
    path: '/members/umi',
    prepare: (page, t) => page.getByRole('tab', { name: t('members:profile.posts') }).click(),
  },
  { name: 'followers', viewer: 'diver', path: '/members/freya/follows' },
  { name: 'edit-profile', viewer: 'diver', path: '/settings/profile' },
  { name: 'blocked-members', viewer: 'diver', path: '/settings/blocked' },
  {
    name: 'block-confirmation',
    viewer: 'diver',
    path: '/members/haoran',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('members:profile.options') }).click();
      await page.getByRole('button', { name: t('members:block.block') }).click();
    },
  },
] satisfies Scene[];
