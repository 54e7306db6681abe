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
  { name: 'courses', viewer: 'diver', path: '/training?tab=courses' },
  {
    name: 'students',
    viewer: 'operator',
    path: '/training',
    prepare: (page, t) => page.getByRole('tab', { name: t('training:students.title') }).click(),
  },
  { name: 'stamps-empty', viewer: 'newcomer', path: '/stamps' },
  { name: 'stamps', viewer: 'diver', path: '/stamps' },
] satisfies Scene[];
