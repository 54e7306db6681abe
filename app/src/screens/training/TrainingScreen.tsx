import type { User } from '@sumbi/core/accounts/user';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TabBarRow } from '../../components/layout/TabBarRow';
import { MemberOnly } from '../../components/MemberOnly';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { CourseList } from '../../features/training/CourseList';
import { LicenseList } from '../../features/training/LicenseList';
import { StudentList } from '../../features/training/StudentList';

type TrainingTab = 'licenses' | 'courses' | 'students';

function TrainingTabs({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('training');
  const params = useLocalSearchParams<{ tab?: string }>();
  const [chosenTab, setChosenTab] = useState<TrainingTab>(
    params.tab === 'courses' ? 'courses' : 'licenses',
  );
  const tabs: TrainingTab[] =
    user.operatedResortIds.length > 0
      ? ['licenses', 'courses', 'students']
      : ['licenses', 'courses'];
  const tab = tabs.includes(chosenTab) ? chosenTab : 'licenses';
  return (
    <>
      <TabBarRow>
        <SegmentedTabs
          options={tabs.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={tab}
          onChange={setChosenTab}
        />
      </TabBarRow>
      {tab === 'licenses' && <LicenseList />}
      {tab === 'courses' && <CourseList />}
      {tab === 'students' && <StudentList />}
    </>
  );
}

export default function TrainingScreen(): ReactElement {
  const { t } = useTranslation(['training', 'common']);
  return (
    <Screen title={t('common:menu.training')}>
      <MemberOnly icon="card-account-details-outline" hint={t('licenses.emptyHint')}>
        {(user) => <TrainingTabs user={user} />}
      </MemberOnly>
    </Screen>
  );
}
