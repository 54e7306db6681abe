import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { PostList } from '../../features/feed/PostList';
import { PostMediaGrid } from '../../features/feed/PostMediaGrid';
import type { PlacePostsView } from '../../features/places/placeRoutes';
import { usePlace } from '../../features/places/placeStore';
import { usePlaceText } from '../../features/places/usePlaceText';

/** All photos or all reviews of one site or resort. */
export default function PlacePostsScreen(): ReactElement {
  const { t } = useTranslation('places');
  const { siteId, resortId, view } = useLocalSearchParams<{
    siteId?: string;
    resortId?: string;
    view?: PlacePostsView;
  }>();
  const { getName } = usePlaceText();
  const place = usePlace(siteId ?? resortId);
  return (
    <Screen
      title={t(view === 'photos' ? 'photos.title' : 'reviews.title')}
      subtitle={place && getName(place)}
    >
      {view === 'photos' ? (
        <PostMediaGrid
          filter={{ siteId, resortId }}
          emptyState={{ icon: 'image-multiple-outline', title: t('posts.empty') }}
        />
      ) : (
        <PostList
          filter={{ siteId, resortId, type: 'review' }}
          emptyState={{ icon: 'star-outline', title: t('reviews.empty') }}
        />
      )}
    </Screen>
  );
}
