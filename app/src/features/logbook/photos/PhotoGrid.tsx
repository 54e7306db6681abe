import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ImageViewer, type ViewerImage } from '../../../components/media/ImageViewer';
import { MediaBadge } from '../../../components/media/MediaBadge';
import { MediaImage } from '../../../components/media/MediaImage';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../config/tokens';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { findFileUri } from '../../../services/media/deviceFiles';
import { showErrorToast } from '../../../services/toast';
import { LocalMediaThumbnail } from '../../media/LocalMediaThumbnail';
import type { DivePhoto } from './useDivePhotos';

const MAX_TILE_SIZE = 124;
const GAP = 8;

interface PhotoGridProps {
  photos: DivePhoto[];
  onRemove?(photo: DivePhoto): void;
}

async function resolveViewerImage({ id, local, uploaded }: DivePhoto): Promise<ViewerImage> {
  if (uploaded) return uploaded;
  const uri = await findFileUri('uploads', local.fileName);
  return { ...(uri ? { uri } : { key: id }), width: local.width, height: local.height };
}

/** Square tiles that fill their rows and open the full-screen viewer. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('logbook');
  const [width, measureWidth] = useMeasuredWidth();
  const [viewer, setViewer] = useState<{ images: ViewerImage[]; initialIndex: number } | null>(
    null,
  );
  const columnCount = Math.ceil((width + GAP) / (MAX_TILE_SIZE + GAP));
  const size = Math.floor((width + GAP) / columnCount) - GAP;

  function openViewer(initialIndex: number): void {
    Promise.all(photos.map(resolveViewerImage))
      .then((images) => setViewer({ images, initialIndex }))
      .catch(showErrorToast);
  }

  function renderTile(photo: DivePhoto, index: number): ReactElement {
    const name = t('photos.numbered', { number: index + 1 });
    return (
      <View key={photo.id}>
        <Touchable aria-label={name} onPress={() => openViewer(index)}>
          {photo.local ? (
            <LocalMediaThumbnail media={photo.local} size={size} />
          ) : (
            <MediaImage
              isPrivate
              keepOffline
              media={photo.uploaded}
              width={size}
              style={{ width: size, height: size, borderRadius: radii.control }}
            />
          )}
          {photo.failureCode ? (
            <MediaBadge label={t('photos.failed')} className="absolute bottom-1 left-1" />
          ) : null}
        </Touchable>
        {onRemove && (
          <View className="absolute right-0 top-0">
            <IconButton
              variant="overMedia"
              icon="close"
              label={t('editor.removeItem', { name })}
              onPress={() => onRemove(photo)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <View className="flex-row flex-wrap" style={{ gap: GAP }} onLayout={measureWidth}>
      {width > 0 && photos.map(renderTile)}
      {viewer && <ImageViewer isPrivate keepOffline {...viewer} onClose={() => setViewer(null)} />}
    </View>
  );
}
