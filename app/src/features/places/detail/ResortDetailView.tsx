import type { PlaceSummary } from '@sumbi/core/places/place';
import type { Resort } from '@sumbi/core/places/resort';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { routes } from '../../../config/routes';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinFacts } from '../../../lib/joinFacts';
import { useCurrentUser } from '../../../stores/sessionStore';
import { useResortDetail } from '../placeQueries';
import { openAsMember, openPlace } from '../placeRoutes';
import { PlaceRow } from '../PlaceRow';
import { DetailErrorNotice } from './DetailErrorNotice';
import { LocationCard } from './LocationCard';
import { PlaceDetailLayout } from './PlaceDetailLayout';
import { PlaceIdentity } from './PlaceIdentity';
import { ResortContactRows } from './ResortContactRows';
import { ResortPhotos } from './ResortPhotos';
import { ReviewsCard } from './ReviewsCard';
import { ServiceBadges } from './ServiceBadges';

function CoursesCard({ resort }: { resort: Resort }): ReactElement | null {
  const { t } = useTranslation('places');
  const { formatMoney } = useFormatters();
  const canBook = useIsOnline() && resort.isBookable;
  if (resort.courses.length === 0) return null;
  return (
    <Card flush title={t('resort.courses')}>
      {resort.courses.map((course) => (
        <ListRow
          key={course.id}
          icon="school-outline"
          tone="resort"
          title={course.name}
          subtitle={joinFacts([course.agency, formatMoney(course.priceMinor, course.currency)])}
          onPress={
            canBook
              ? () => openAsMember(routes.bookResort(resort.id, { courseId: course.id }))
              : undefined
          }
        />
      ))}
      <Text variant="caption" className="px-4 pb-4 pt-1">
        {t('resort.paidOnSite')}
      </Text>
    </Card>
  );
}

/** Shows `place` at once, offline too, and adds the rest when the resort's detail has loaded. */
export function ResortDetailView({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation('places');
  const query = useResortDetail(place.id);
  const resort = query.data;
  const isOperator = useCurrentUser()?.operatedResortIds.includes(place.id) ?? false;

  return (
    <PlaceDetailLayout place={place}>
      {resort && <ResortPhotos photos={resort.photos} />}
      <Card>
        <PlaceIdentity place={place} rating={resort?.rating} />
        {resort?.description ? <Text selectable>{resort.description}</Text> : null}
        <ServiceBadges resort={resort ?? place} />
        {isOperator && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              icon="room-service-outline"
              label={t('resort.desk')}
              onPress={() => router.push(routes.resortDesk(place.id))}
              className="grow"
            />
            <Button
              variant="secondary"
              icon="cog-outline"
              label={t('resort.manage')}
              onPress={() => router.push(routes.manageResort(place.id))}
              className="grow"
            />
          </View>
        )}
      </Card>
      <DetailErrorNotice query={query} />
      {!place.isBookable && (
        <Card title={t('resort.notBookableTitle')}>
          <Text>{t('resort.notBookableHint')}</Text>
          <Button
            variant="secondary"
            icon="store-check-outline"
            label={t('resort.claim')}
            onPress={() => openAsMember(routes.applyForResort({ resortId: place.id }))}
          />
        </Card>
      )}
      {resort && <CoursesCard resort={resort} />}
      <LocationCard place={place}>{resort && <ResortContactRows resort={resort} />}</LocationCard>
      <ReviewsCard tag={{ resortId: place.id }} canReview={!isOperator} />
      {resort && resort.nearbySites.length > 0 && (
        <Card flush title={t('resort.nearbySites')} className="pb-2">
          {resort.nearbySites.map((site) => (
            <PlaceRow key={site.id} place={site} origin={place} onPress={openPlace} />
          ))}
        </Card>
      )}
    </PlaceDetailLayout>
  );
}
