import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { PlaceSummary, RatingSummary } from '@sumbi/core/places/place';
import type { ReactElement, ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useFontScale } from '../../../components/fontScale';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { PlaceActionButton } from '../../places/detail/PlaceActionButton';
import { PlaceIdentity } from '../../places/detail/PlaceIdentity';
import { ServiceBadges } from '../../places/detail/ServiceBadges';
import { SiteFactBadges, SiteStatusBadge } from '../../places/detail/SiteBadges';
import { WishListButton } from '../../places/detail/WishListButton';
import { useResortDetail, useSite } from '../../places/placeQueries';
import { openPlace } from '../../places/placeRoutes';
import { usePlaceText } from '../../places/usePlaceText';
import { useUserPositionStore } from '../../places/userPosition';
import { closePreview } from './previewStore';
import { usePreviewBehavior } from './usePreviewBehavior';

const MAX_PREVIEW_SERVICES = 1;
/** In a lower window, a card with badges and description would cover the selected pin. */
const MIN_DETAILED_WINDOW_HEIGHT = 720;

interface PlacePreviewProps {
  place: PlaceSummary;
}

interface PreviewCardProps extends PlacePreviewProps {
  rating: RatingSummary | undefined;
  description: string | null | undefined;
  photo?: MediaRef;
  badges: ReactNode;
}

function PreviewCard({
  place,
  rating,
  description,
  photo,
  badges,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { colors } = useTheme();
  const title = usePlaceText().getName(place);
  const userPosition = useUserPositionStore((state) => state.position);
  const isDetailed = useWindowDimensions().height >= MIN_DETAILED_WINDOW_HEIGHT * useFontScale();
  const panelRef = useRef<View>(null);
  usePreviewBehavior({ panelRef, title, onClose: closePreview });

  const controls = (
    <View className="-ml-2 -mr-2 flex-row self-start">
      {place.kind === 'site' && isDetailed && <WishListButton siteId={place.id} />}
      <IconButton icon="close" label={t('common:actions.close')} onPress={closePreview} />
    </View>
  );
  return (
    <View
      ref={panelRef}
      role="dialog"
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={closePreview}
      className="w-full shrink overflow-hidden rounded-card border border-border bg-card web:outline-none"
      style={{ boxShadow: `0 8px 18px ${colors.shadow}` }}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 p-3.5">
        <PlaceIdentity
          compact
          place={place}
          rating={rating}
          photo={photo}
          origin={userPosition}
          accessory={controls}
        />
        {isDetailed && badges}
        {isDetailed && description ? (
          <Text variant="caption" color="body" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label={t('viewDetailsShort')}
            accessibilityLabel={t('viewDetails')}
            onPress={() => openPlace(place)}
            className="grow"
          />
          <PlaceActionButton place={place} className="shrink grow" />
        </View>
      </ScrollView>
    </View>
  );
}

function SitePreview({ place }: PlacePreviewProps): ReactElement {
  const { site, description, query } = useSite(place.id);
  const badges = (
    <View className="flex-row flex-wrap gap-1.5">
      <SiteFactBadges site={place} />
      {site && <SiteStatusBadge site={site} />}
    </View>
  );
  return (
    <PreviewCard
      place={place}
      rating={query.data?.rating}
      description={description}
      badges={badges}
    />
  );
}

function ResortPreview({ place }: PlacePreviewProps): ReactElement {
  const resort = useResortDetail(place.id).data;
  return (
    <PreviewCard
      place={resort ?? place}
      rating={resort?.rating}
      description={resort?.description}
      photo={resort?.photos[0]}
      badges={<ServiceBadges resort={resort ?? place} maxCount={MAX_PREVIEW_SERVICES} />}
    />
  );
}

/**
 * A non-modal card for the selected pin. It opens at once from the device's summary, and the detail
 * request fills it in and preloads the next screen.
 */
export function PlacePreview({ place }: PlacePreviewProps): ReactElement {
  const Preview = place.kind === 'site' ? SitePreview : ResortPreview;
  // The key moves the focus to the card again when another place is selected.
  return <Preview key={place.id} place={place} />;
}
