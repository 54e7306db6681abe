import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import { reloadWithEmptyLists } from '../reloadWithEmptyLists';
import type { Scene } from '../scene';

export default [
  { name: 'empty', viewer: 'newcomer', path: '/training' },
  { name: 'licenses', viewer: 'diver', path: '/training' },
  {
    name: 'license',
    viewer: 'diver',
    path: '/training',
    prepare: (page) => page.getByRole('button', { name: 'Rescue Diver' }).click(),
  },
  { name: 'license-form', viewer: 'diver', path: '/licenses/new' },
  {
    name: 'license-edit',
    viewer: 'diver',
    async path({ members }) {
      const { items } = await members.diver.call(trainingEndpoints.listLicenses, {});
      return `/licenses/${items[0]?.id}/edit`;
    },
  },
  { name: 'courses-empty', viewer: 'newcomer', path: '/training?tab=courses' },
  { name: 'courses', viewer: 'diver', path: '/training?tab=courses' },
  {
    name: 'students',
    viewer: 'operator',
    path: '/training',
    prepare: (page, t) => page.getByRole('tab', { name: t('training:students.title') }).click(),
  },
  {
    name: 'students-empty',
    viewer: 'operator',
    path: '/training',
    async prepare(page, t) {
      await reloadWithEmptyLists(page, [trainingEndpoints.listEnrollments]);
      await page.getByRole('tab', { name: t('training:students.title') }).click();
    },
  },
  { name: 'stamps-empty', viewer: 'newcomer', path: '/stamps' },
  { name: 'stamps', viewer: 'diver', path: '/stamps' },
] satisfies Scene[];
