import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TabBarRow } from '../../components/layout/TabBarRow';
import { MemberOnly } from '../../components/MemberOnly';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState } from '../../components/states/EmptyState';
import { ModerationHistory } from '../../features/moderation/ModerationHistory';
import { markModerationStale } from '../../features/moderation/moderationQueries';
import { ReportQueue } from '../../features/moderation/ReportQueue';
import { SiteProposalQueue } from '../../features/places/moderation/SiteProposalQueue';
import { ResortApplicationQueue } from '../../features/resorts/ResortApplicationQueue';

const TAB_CONTENTS = {
  reports: ReportQueue,
  sites: SiteProposalQueue,
  resorts: ResortApplicationQueue,
  history: ModerationHistory,
};
type Tab = keyof typeof TAB_CONTENTS;
const TABS = Object.keys(TAB_CONTENTS) as Tab[];

function ModerationTabs(): ReactElement {
  const { t } = useTranslation('moderation');
  const [tab, setTab] = useState<Tab>('reports');
  const TabContent = TAB_CONTENTS[tab];
  return (
    <>
      <TabBarRow>
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(selectedTab) => {
            markModerationStale();
            setTab(selectedTab);
          }}
        />
      </TabBarRow>
      <TabContent />
    </>
  );
}

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  return (
    <Screen title={t('common:menu.moderation')}>
      <MemberOnly icon="shield-check-outline">
        {(user) =>
          user.roles.includes('moderator') ? (
            <ModerationTabs />
          ) : (
            <EmptyState
              icon="shield-lock-outline"
              title={t('moderatorsOnly')}
              hint={t('moderatorsOnlyHint')}
            />
          )
        }
      </MemberOnly>
    </Screen>
  );
}
