import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { ResortPageForm } from '../../features/resorts/ResortPageForm';
import { useResortSettings } from '../../features/resorts/resortQueries';
import { goBack } from '../../lib/navigation';

export default function EditResortScreen(): ReactElement {
  const { t } = useTranslation('resorts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const settingsQuery = useResortSettings(id);
  return (
    <Screen title={t('page.title')} onBack={() => goBack(routes.manageResort(id))}>
      <MemberOnly>
        {() => (
          <QueryContent query={settingsQuery}>
            {(resort) => <ResortPageForm resort={resort} />}
          </QueryContent>
        )}
      </MemberOnly>
    </Screen>
  );
}
