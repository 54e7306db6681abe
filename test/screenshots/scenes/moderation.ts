import { moderationEndpoints } from '@sumbi/core/moderation/endpoints';
import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import { reloadWithEmptyLists } from '../reloadWithEmptyLists';
import type { Scene } from '../scene';

const TABS = ['reports', 'sites', 'resorts', 'history'];
const LIST_ENDPOINTS = [
  moderationEndpoints.listReportCases,
  moderationEndpoints.listModerationActions,
  placeEndpoints.listSiteProposals,
  placeEndpoints.listSites,
  resortEndpoints.listOpenResortApplications,
];

function createTabScene(tab: string, { isEmpty }: { isEmpty: boolean }): Scene {
  return {
    name: isEmpty ? `${tab}-empty` : tab,
    viewer: 'moderator',
    path: '/moderation',
    async prepare(page, t) {
      if (isEmpty) await reloadWithEmptyLists(page, LIST_ENDPOINTS);
      await page.getByRole('tab', { name: t(`moderation:tabs.${tab}`) }).click();
    },
  };
}

export default [
  ...TABS.map((tab) => createTabScene(tab, { isEmpty: false })),
  ...TABS.map((tab) => createTabScene(tab, { isEmpty: true })),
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
