import type { Scene } from '../scene';

export default [
  { name: 'empty', viewer: 'newcomer', path: '/marine-life' },
  { name: 'list', viewer: 'diver', path: '/marine-life' },
  {
    name: 'detail',
    viewer: 'diver',
    path: '/marine-life',
    prepare: (page) => page.getByRole('button', { name: 'Chelonia' }).click(),
  },
  { name: 'form', viewer: 'diver', path: '/observations/new' },
  {
    name: 'species-picker',
    viewer: 'diver',
    path: async ({ context }) =>
      `/observations/${(await context.db.selectFrom('observations').select('id').executeTakeFirstOrThrow()).id}/edit`,
    prepare: (page, t) =>
      page.getByRole('button', { name: `${t('marineLife:form.species')}:` }).click(),
  },
] satisfies Scene[];
