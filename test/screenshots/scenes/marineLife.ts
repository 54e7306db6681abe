import type { Scene } from '../scene';

export default [
  { name: 'empty', viewer: 'newcomer', path: '/marine-life' },
  { name: 'list', viewer: 'diver', path: '/marine-life' },
  {
    name: 'detail',
    viewer: 'diver',
    path: '/marine-life',
    async prepare(page, t) {
      await page.getByRole('button', { name: 'Chelonia' }).click();
      await page
        .getByLabel(t('marineLife:form.photo'), { exact: true })
        .locator('img')
        .first()
        .waitFor();
    },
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
