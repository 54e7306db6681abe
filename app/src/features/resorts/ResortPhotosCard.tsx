import { MAX_RESORT_PHOTOS } from '@sumbi/core/resorts/settings';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/media/MediaImage';
import { PhotoField } from '../media/PhotoField';

const TILE_SIZE = 104;

interface ResortPhotosCardProps {
  onPendingChange(isUploading: boolean): void;
  onPickerToggle(isOpen: boolean): void;
}

/** The `photoKeys` of the surrounding FormProvider. The first photo is the cover. */
export function ResortPhotosCard({
  onPendingChange,
  onPickerToggle,
}: ResortPhotosCardProps): ReactElement {
  const { t } = useTranslation('resorts');
  const { control, getValues } = useFormContext<{ photoKeys: string[] }>();
  const { value: photoKeys, onChange: setPhotoKeys } = useController({
    control,
    name: 'photoKeys',
  }).field;

  function renderPhoto(key: string, index: number): ReactElement {
    const otherKeys = photoKeys.filter((otherKey) => otherKey !== key);
    const number = index + 1;
    return (
      <View key={key} className="overflow-hidden rounded-control">
        <MediaImage
          isPrivate
          media={{ key }}
          width={TILE_SIZE}
          style={{ width: TILE_SIZE, height: TILE_SIZE }}
        />
        <View className="absolute inset-x-0 top-0 flex-row-reverse justify-between">
          <IconButton
            variant="overMedia"
            icon="close"
            label={t('page.removePhoto', { number })}
            onPress={() => setPhotoKeys(otherKeys)}
          />
          {index > 0 && (
            <IconButton
              variant="overMedia"
              icon="star-outline"
              label={t('page.makeCover', { number })}
              onPress={() => setPhotoKeys([key, ...otherKeys])}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <Card title={t('page.photos')}>
      {photoKeys.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">{photoKeys.map(renderPhoto)}</View>
      )}
      {photoKeys.length < MAX_RESORT_PHOTOS && (
        <PhotoField
          label={t('page.photosHint', { max: MAX_RESORT_PHOTOS })}
          value={null}
          // The list may have changed during the upload.
          onChange={(photo) => photo && setPhotoKeys([...getValues('photoKeys'), photo.key])}
          onPendingChange={onPendingChange}
          onPickerToggle={onPickerToggle}
        />
      )}
    </Card>
  );
}
