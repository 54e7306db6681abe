import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { routes } from '../../config/routes';
import { ObservationDetail } from '../../features/marineLife/ObservationDetail';
import { goBack } from '../../lib/navigation';

export default function ObservationScreen(): ReactElement {
  const { t } = useTranslation('marineLife');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('title')}>
      <MemberOnly>
        {() => <ObservationDetail id={id} onDeleted={() => goBack(routes.marineLife)} />}
      </MemberOnly>
    </Screen>
  );
}
