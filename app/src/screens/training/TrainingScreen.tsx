import type { User } from '@sumbi/core/accounts/user';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TabBarRow } from '../../components/layout/TabBarRow';
import { MemberOnly } from '../../components/MemberOnly';
import { PillGroup } from '../../components/PillGroup';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { usePlaces } from '../../features/places/placeStore';
import { CourseList, StudentList } from '../../features/training/EnrollmentList';
import { LicenseList } from '../../features/training/LicenseList';
import { useLocale } from '../../hooks/useLocale';

type TrainingTab = 'licenses' | 'courses' | 'students';

function Students({ resortIds }: { resortIds: string[] }): ReactElement {
  const { t } = useTranslation('training');
  const locale = useLocale();
  const [resortId, setResortId] = useState(resortIds[0] ?? '');
  const options = usePlaces()
    .filter((place) => resortIds.includes(place.id))
    .map((resort) => ({ value: resort.id, label: getPlaceName(resort, locale) }));
  return (
    <StudentList
      resortId={resortId}
      header={
        options.length > 1 && (
          <PillGroup
            label={t('students.resort')}
            options={options}
            value={resortId}
            onChange={setResortId}
          />
        )
      }
    />
  );
}

function TrainingTabs({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('training');
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState<TrainingTab>(params.tab === 'courses' ? 'courses' : 'licenses');
  const tabs: TrainingTab[] = user.roles.includes('operator')
    ? ['licenses', 'courses', 'students']
    : ['licenses', 'courses'];
  return (
    <>
      <TabBarRow>
        <SegmentedTabs
          options={tabs.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={tab}
          onChange={setTab}
        />
      </TabBarRow>
      {tab === 'licenses' && <LicenseList />}
      {tab === 'courses' && <CourseList />}
      {tab === 'students' && <Students resortIds={user.operatedResortIds} />}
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
