import { MAX_DIVE_PHOTOS } from '@sumbi/core/dives/dive';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { deleteLocalMedia } from '../../../services/media/localMedia';
import { MediaPickerSheet } from '../../media/MediaPickerSheet';
import { PhotoGrid } from '../photos/PhotoGrid';
import { useDivePhotos, type DivePhoto } from '../photos/useDivePhotos';
import type { DiveFormValues } from './diveFormValues';

export function PhotoSection({ diveId }: { diveId: string }): ReactElement {
  const { t } = useTranslation('logbook');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const added = useController<DiveFormValues, 'addedPhotos'>({ name: 'addedPhotos' }).field;
  const removedIds = useController<DiveFormValues, 'removedPhotoIds'>({
    name: 'removedPhotoIds',
  }).field;
  const addedIds = added.value.map((media) => media.id);
  const savedPhotos = useDivePhotos(diveId).filter(
    ({ id }) => !removedIds.value.includes(id) && !addedIds.includes(id),
  );
  const photos = [
    ...savedPhotos,
    ...added.value.map((local): DivePhoto => ({ id: local.id, local })),
  ];

  function removePhoto({ id, local }: DivePhoto): void {
    removedIds.onChange([...removedIds.value, id]);
    if (!local || !addedIds.includes(id)) return;
    added.onChange(added.value.filter((media) => media.id !== id));
    void deleteLocalMedia(local);
  }

  return (
    <>
      {photos.length > 0 && <PhotoGrid photos={photos} onRemove={removePhoto} />}
      {photos.length < MAX_DIVE_PHOTOS && (
        <Button
          variant="secondary"
          icon="camera-plus-outline"
          label={t('photos.add')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <MediaPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        kinds={['image']}
        maxCount={MAX_DIVE_PHOTOS - photos.length}
        onPicked={(items) => added.onChange([...added.value, ...items])}
      />
    </>
  );
}
