import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ImageViewer } from '../../../components/media/ImageViewer';
import { MediaImage } from '../../../components/media/MediaImage';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../config/tokens';
import { useWindowLayout } from '../../../hooks/useWindowLayout';

const PHOTO_STYLE = { width: 264, height: 176, borderRadius: radii.card };

export function ResortPhotos({ photos }: { photos: MediaRef[] }): ReactElement | null {
  const { t } = useTranslation('places');
  const reachesWindowEdges = !useWindowLayout().hasRail;
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View className={reachesWindowEdges ? '-mx-4' : 'overflow-hidden rounded-card'}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className={clsx('flex-row gap-2', reachesWindowEdges && 'px-4')}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.key}
              aria-label={t('resort.photo', { number: index + 1, total: photos.length })}
              onPress={() => setOpenIndex(index)}
            >
              <MediaImage media={photo} width={PHOTO_STYLE.width} style={PHOTO_STYLE} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
      {openIndex !== null && (
        <ImageViewer images={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
