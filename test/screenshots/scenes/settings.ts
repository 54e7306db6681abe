import type { Scene } from '../scene';

export default [
  { name: 'settings', viewer: 'diver', path: '/settings' },
  {
    name: 'settings-end',
    viewer: 'diver',
    path: '/settings',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('accounts:signOut.action') }).scrollIntoViewIfNeeded(),
  },
  { name: 'settings-guest', viewer: 'guest', path: '/settings' },
  { name: 'menu-editor', viewer: 'diver', path: '/settings/menu' },
  {
    name: 'earlier-dives',
    viewer: 'diver',
    path: '/settings',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('logbook:earlierDives.title') }).click(),
  },
  { name: 'credits', viewer: 'guest', path: '/settings/credits' },
  { name: 'membership', viewer: 'newcomer', path: '/membership' },
  {
    name: 'membership-history',
    viewer: 'haneul',
    path: '/membership',
    prepare: (page) => page.getByTestId('payment-row').last().scrollIntoViewIfNeeded(),
  },
  { name: 'delete-account', viewer: 'diver', path: '/settings/delete-account' },
  {
    name: 'delete-account-operator',
    viewer: 'operator',
    path: '/settings/delete-account',
    prepare: (page, t) =>
      page
        .getByRole('button', { name: t('privacy:deletion.actionWithoutHandover') })
        .scrollIntoViewIfNeeded(),
  },
] satisfies Scene[];
