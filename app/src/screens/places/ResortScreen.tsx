import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { QueryFallback } from '../../components/states/QueryContent';
import { ResortDetailView } from '../../features/places/detail/ResortDetailView';
import { useResortDetail } from '../../features/places/placeQueries';
import { usePlace } from '../../features/places/placeStore';
import { usePlaceText } from '../../features/places/usePlaceText';

export default function ResortScreen(): ReactElement {
  const { t } = useTranslation('places');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { getName } = usePlaceText();
  const query = useResortDetail(id);
  const summary = usePlace(id);
  const place = query.data ?? summary;
  return (
    <Screen title={place ? getName(place) : t('kinds.resort')}>
      {place ? <ResortDetailView place={place} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
