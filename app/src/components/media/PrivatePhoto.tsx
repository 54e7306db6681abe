import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { useState, type ReactElement } from 'react';
import { layout } from '../../config/tokens';
import { Touchable } from '../Touchable';
import { ImageViewer } from './ImageViewer';
import { MediaImage } from './MediaImage';

const MIN_ASPECT_RATIO = 3 / 4;

interface PrivatePhotoProps {
  photo: MediaRef;
  label: string;
  keepOffline?: boolean;
}

/** One private photo at the full width of its column. It opens full screen when pressed. */
export function PrivatePhoto({ photo, label, keepOffline }: PrivatePhotoProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const aspectRatio = Math.max(photo.width / photo.height, MIN_ASPECT_RATIO);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsViewerOpen(true)}
        className="overflow-hidden rounded-card bg-media"
      >
        <MediaImage
          isPrivate
          keepOffline={keepOffline}
          media={photo}
          width={layout.contentMaxWidth}
          contentFit="contain"
          style={{ width: '100%', aspectRatio }}
        />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          isPrivate
          keepOffline={keepOffline}
          images={[{ ...photo, alt: label }]}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
