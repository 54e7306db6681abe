import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { QueryFallback } from '../../components/states/QueryContent';
import { SiteDetailView } from '../../features/places/detail/SiteDetailView';
import { WishListButton } from '../../features/places/detail/WishListButton';
import { useSite } from '../../features/places/placeQueries';
import { usePlace } from '../../features/places/placeStore';
import { usePlaceText } from '../../features/places/usePlaceText';

export default function SiteScreen(): ReactElement {
  const { t } = useTranslation('places');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { getName } = usePlaceText();
  const { site, query } = useSite(id);
  const summary = usePlace(id);
  const place = site ?? summary;
  return (
    <Screen
      title={place ? getName(place) : t('kinds.site')}
      actions={place && <WishListButton siteId={id} />}
    >
      {place ? <SiteDetailView place={place} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
