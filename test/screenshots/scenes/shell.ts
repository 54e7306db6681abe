import type { Scene } from '../scene';

export default [
  { name: 'not-found', viewer: 'guest', path: '/no-such-page' },
  {
    name: 'menu-sheet',
    viewer: 'moderator',
    path: '/log',
    prepare: (page, t) => page.getByRole('button', { name: t('common:menu.title') }).click(),
  },
] satisfies Scene[];
