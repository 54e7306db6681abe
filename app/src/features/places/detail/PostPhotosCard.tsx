import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PostMediaTile } from '../../feed/PostMediaTile';
import { usePosts } from '../../feed/postQueries';
import { openPlacePosts, type PlaceTag } from '../placeRoutes';

const PREVIEW_COUNT = 6;

/** The latest pictures of the posts that are tagged with a place. */
export function PostPhotosCard({ tag }: { tag: PlaceTag }): ReactElement | null {
  const { t } = useTranslation('places');
  const posts = usePosts({ ...tag, hasMedia: true }).data ?? [];
  if (posts.length === 0) return null;
  return (
    <Card title={t('photos.title')}>
      <View className="-m-0.5 flex-row flex-wrap">
        {posts.slice(0, PREVIEW_COUNT).map((post) => (
          <View key={post.id} className="w-1/3 p-0.5">
            <View className="overflow-hidden rounded-xl">
              <PostMediaTile post={post} />
            </View>
          </View>
        ))}
      </View>
      {posts.length > PREVIEW_COUNT && (
        <Button
          variant="text"
          label={t('photos.seeAll')}
          onPress={() => openPlacePosts(tag, 'photos')}
        />
      )}
    </Card>
  );
}
