import { moderationEndpoints } from '@sumbi/core/moderation/endpoints';
import type { Scene } from '../scene';

function createTabScene(tab: string): Scene {
  return {
    name: tab,
    viewer: 'moderator',
    path: '/moderation',
    prepare: (page, t) => page.getByRole('tab', { name: t(`moderation:tabs.${tab}`) }).click(),
  };
}

export default [
  ...['reports', 'sites', 'resorts', 'history'].map(createTabScene),
  {
    name: 'reports-empty',
    viewer: 'moderator',
    path: '/moderation',
    async prepare(page) {
      // All moderators share one queue, which the sample content fills.
      await page.route(
        (url) => url.pathname.endsWith(moderationEndpoints.listReportCases.path),
        (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
      );
      await page.reload();
    },
  },
  { name: 'not-moderator', viewer: 'newcomer', path: '/moderation' },
  {
    name: 'report-sheet',
    viewer: 'diver',
    path: '/members/haoran',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('members:profile.options') }).click();
      await page.getByRole('button', { name: t('moderation:report.titles.member') }).click();
      await page.getByRole('radio', { name: t('moderation:reasons.spam') }).click();
    },
  },
] satisfies Scene[];
