import type { PlaceSummary } from '@sumbi/core/places/place';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TabBarRow } from '../../../components/layout/TabBarRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { routes } from '../../../config/routes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { PostList } from '../../feed/PostList';
import { openAsMember } from '../placeRoutes';
import { PlaceActionButton } from './PlaceActionButton';

/** The cards of a place above its tagged posts, with the main action fixed at the bottom. */
export function PlaceDetailLayout({
  place,
  children,
}: {
  place: PlaceSummary;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('places');
  const isOnline = useIsOnline();
  const actionButton = <PlaceActionButton place={place} />;
  // No post links to a private site.
  if (place.isPrivate) return <ScrollContent footer={actionButton}>{children}</ScrollContent>;

  const tag = place.kind === 'site' ? { siteId: place.id } : { resortId: place.id };
  return (
    <>
      <View className="flex-1">
        <PostList
          filter={tag}
          header={
            <View className="gap-4 p-4">
              {children}
              <SectionTitle title={t('posts.title')} className="px-1 pt-2" />
            </View>
          }
          emptyState={{
            icon: 'image-multiple-outline',
            title: t('posts.empty'),
            action: {
              label: t('posts.share'),
              variant: 'secondary',
              disabled: !isOnline,
              onPress: () => openAsMember(routes.compose(tag)),
            },
          }}
        />
      </View>
      {(place.kind === 'site' || place.isBookable) && (
        <View className="border-t border-border bg-bar pb-2">
          <TabBarRow>{actionButton}</TabBarRow>
        </View>
      )}
    </>
  );
}
