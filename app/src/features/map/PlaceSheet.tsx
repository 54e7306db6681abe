import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { PlaceSummary, RatingSummary } from '@sumbi/core/places/place';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { PlaceActionButton } from '../places/detail/PlaceActionButton';
import { PlaceIdentity } from '../places/detail/PlaceIdentity';
import { ServiceBadges } from '../places/detail/ServiceBadges';
import { SiteFactBadges, SiteStatusBadge } from '../places/detail/SiteBadges';
import { WishListButton } from '../places/detail/WishListButton';
import { useResortDetail, useSite } from '../places/placeQueries';
import { openPlace } from '../places/placeRoutes';
import { useUserPositionStore } from '../places/userPosition';

const MAX_PREVIEW_SERVICES = 4;

interface PlaceSheetProps {
  place: PlaceSummary;
  onClose(): void;
}

interface PreviewSheetProps extends PlaceSheetProps {
  rating: RatingSummary | undefined;
  description: string | null | undefined;
  photo?: MediaRef;
  accessory?: ReactNode;
  children: ReactNode;
}

/** Opens at once from the device's summary. The detail request fills it in and preloads the next screen. */
function PreviewSheet({
  place,
  onClose,
  description,
  children,
  ...identityProps
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation('places');
  const userPosition = useUserPositionStore((state) => state.position);

  function openDetails(): void {
    onClose();
    openPlace(place);
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="secondary" label={t('viewDetails')} onPress={openDetails} className="grow" />
      <PlaceActionButton place={place} onBeforeOpen={onClose} className="grow" />
    </View>
  );
  return (
    <Sheet visible title={t(`kinds.${place.kind}`)} onClose={onClose} footer={footer}>
      <PlaceIdentity place={place} origin={userPosition} {...identityProps} />
      {children}
      {description ? <Text numberOfLines={3}>{description}</Text> : null}
    </Sheet>
  );
}

export function SiteSheet({ place, onClose }: PlaceSheetProps): ReactElement {
  const { site, description, query } = useSite(place.id);
  return (
    <PreviewSheet
      place={place}
      onClose={onClose}
      rating={query.data?.rating}
      description={description}
      accessory={<WishListButton siteId={place.id} onBeforeSignIn={onClose} />}
    >
      <View className="flex-row flex-wrap gap-1.5">
        <SiteFactBadges site={place} />
        {site && <SiteStatusBadge site={site} />}
      </View>
    </PreviewSheet>
  );
}

export function ResortSheet({ place, onClose }: PlaceSheetProps): ReactElement {
  const resort = useResortDetail(place.id).data;
  return (
    <PreviewSheet
      place={resort ?? place}
      onClose={onClose}
      rating={resort?.rating}
      description={resort?.description}
      photo={resort?.photos[0]}
    >
      <ServiceBadges resort={resort ?? place} maxCount={MAX_PREVIEW_SERVICES} />
    </PreviewSheet>
  );
}
