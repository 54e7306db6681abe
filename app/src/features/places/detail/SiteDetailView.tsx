import type { PlaceSummary } from '@sumbi/core/places/place';
import type { SiteDetail } from '@sumbi/core/places/site';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsSiteUnsynced, useSite } from '../placeQueries';
import { openPlace } from '../placeRoutes';
import { ConditionsCard } from './ConditionsCard';
import { DetailErrorNotice } from './DetailErrorNotice';
import { LocationCard } from './LocationCard';
import { MyDivesCard } from './MyDivesCard';
import { PlaceDetailLayout } from './PlaceDetailLayout';
import { PlaceIdentity } from './PlaceIdentity';
import { PostPhotosCard } from './PostPhotosCard';
import { ReviewsCard } from './ReviewsCard';
import { ServiceBadges } from './ServiceBadges';
import { CatalogueSiteRows, PrivateSiteRows } from './SiteActionRows';
import { SiteStatusBadge } from './SiteBadges';
import { VerificationPrompt } from './VerificationPrompt';

const MAX_CARD_SERVICES = 3;

function NearbyResorts({ site }: { site: SiteDetail }): ReactElement | null {
  const { t } = useTranslation('places');
  if (site.nearbyResorts.length === 0) return null;
  return (
    <View className="gap-3">
      <SectionTitle title={t('site.nearbyResorts')} className="px-1 pt-2" />
      {site.nearbyResorts.map((resort) => (
        <Card key={resort.id} onPress={() => openPlace(resort)}>
          <PlaceIdentity
            compact
            place={resort}
            rating={resort.rating}
            photo={resort.photos[0]}
            origin={site}
          />
          <ServiceBadges resort={resort} maxCount={MAX_CARD_SERVICES} />
        </Card>
      ))}
    </View>
  );
}

/** Shows `place` at once, offline too, and adds the rest when the site's detail has loaded. */
export function SiteDetailView({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { formatMeasurement } = useFormatters();
  const { site, description, query } = useSite(place.id);
  const isUnsynced = useIsSiteUnsynced(place.id);
  const detail = query.data;
  const tag = { siteId: place.id };
  const unknownText = t('common:states.unknown');
  const ActionRows = place.isPrivate ? PrivateSiteRows : CatalogueSiteRows;

  return (
    <PlaceDetailLayout place={place}>
      <Card>
        <PlaceIdentity place={place} rating={detail?.rating} />
        {site && (
          <>
            <View className="flex-row flex-wrap gap-1.5">
              <SiteStatusBadge site={site} />
              {isUnsynced && (
                <Badge icon="cloud-off-outline" tone="warning" label={t('status.unsynced')} />
              )}
              {site.region && <Badge icon="earth" label={t(`regions.${site.region}`)} />}
            </View>
            {description ? (
              <Text selectable>{description}</Text>
            ) : (
              <Text color="muted">{t('site.noDescription')}</Text>
            )}
            <VerificationPrompt site={site} />
          </>
        )}
      </Card>
      {!place.isPrivate && <DetailErrorNotice query={query} />}
      <StatRow
        stats={[
          {
            icon: 'arrow-collapse-down',
            label: t('fields.maxDepthM'),
            value:
              place.maxDepthM === null ? unknownText : formatMeasurement(place.maxDepthM, 'length'),
          },
          {
            icon: 'speedometer-medium',
            label: t('fields.difficulty'),
            value: place.difficulty ? t(`difficulties.${place.difficulty}`) : unknownText,
          },
        ]}
      />
      {!place.isPrivate && <PostPhotosCard tag={tag} />}
      {!place.isPrivate && detail && <ConditionsCard conditions={detail.conditions} />}
      <MyDivesCard siteId={place.id} />
      {!place.isPrivate && <ReviewsCard tag={tag} />}
      <LocationCard place={place}>
        {site && <ActionRows site={site} hasOpenProposal={detail?.hasOpenProposal ?? false} />}
      </LocationCard>
      {detail && <NearbyResorts site={detail} />}
    </PlaceDetailLayout>
  );
}
