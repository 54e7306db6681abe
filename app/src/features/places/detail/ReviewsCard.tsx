import type { Post } from '@sumbi/core/posts/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Avatar } from '../../../components/media/Avatar';
import { Stars } from '../../../components/Stars';
import { QueryContent } from '../../../components/states/QueryContent';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { routes } from '../../../config/routes';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePosts } from '../../feed/postQueries';
import { openAsMember, openPlacePosts, type PlaceTag } from '../placeRoutes';

const PREVIEW_COUNT = 3;

function ReviewRow({ review }: { review: Post }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <Touchable
      onPress={() => router.push(routes.post(review.id))}
      className="min-h-12 flex-row gap-3"
    >
      <Avatar member={review.author} size={36} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={1}>
          {review.author.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Stars rating={review.rating ?? 0} size={14} />
          <Text variant="caption">{formatDate(review.createdAt)}</Text>
        </View>
        {review.text ? <Text numberOfLines={3}>{review.text}</Text> : null}
      </View>
    </Touchable>
  );
}

export function ReviewsCard({
  tag,
  canReview = true,
}: {
  tag: PlaceTag;
  canReview?: boolean;
}): ReactElement | null {
  const { t } = useTranslation('places');
  const isOnline = useIsOnline();
  const query = usePosts({ ...tag, type: 'review' });
  // The list of posts below already says that the device is offline.
  if (!isOnline && !query.data) return null;
  return (
    <Card title={t('reviews.title')}>
      <QueryContent query={query}>
        {(reviews) => (
          <>
            {reviews.length === 0 && <Text variant="caption">{t('reviews.empty')}</Text>}
            {reviews.slice(0, PREVIEW_COUNT).map((review) => (
              <ReviewRow key={review.id} review={review} />
            ))}
            {reviews.length > PREVIEW_COUNT && (
              <Button
                variant="text"
                label={t('reviews.seeAll')}
                onPress={() => openPlacePosts(tag, 'reviews')}
              />
            )}
          </>
        )}
      </QueryContent>
      {canReview && (
        <Button
          variant="secondary"
          icon="star-outline"
          label={t('reviews.write')}
          disabled={!isOnline}
          onPress={() => openAsMember(routes.compose({ ...tag, type: 'review' }))}
        />
      )}
    </Card>
  );
}
