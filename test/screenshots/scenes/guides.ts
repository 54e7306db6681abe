import type { Scene } from '../scene';

export default [
  { name: 'list', viewer: 'guest', path: '/guides' },
  { name: 'reader', viewer: 'diver', path: '/guides?selected=buoyancy' },
  { name: 'fallback', viewer: 'guest', path: '/guides/useful-logbook' },
  { name: 'not-found', viewer: 'guest', path: '/guides/no-such-guide' },
  { name: 'saved-empty', viewer: 'newcomer', path: '/saved' },
  {
    name: 'saved',
    viewer: 'diver',
    path: '/saved',
    prepare: (page, t) =>
      page
        .getByRole('main')
        .getByRole('tab', { name: t('saved:guides.title') })
        .click(),
  },
] satisfies Scene[];
