import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Field, type FieldProps } from '../../components/fields/Field';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { MediaImage, type ImageRef } from '../../components/media/MediaImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../config/tokens';
import { describeError } from '../../lib/errorMessages';
import { LocalMediaThumbnail } from './LocalMediaThumbnail';
import { MediaPickerSheet } from './MediaPickerSheet';
import { usePhotoUpload } from './usePhotoUpload';

const THUMBNAIL_SIZE = 72;
const ROW_CLASSES = 'flex-row items-center gap-3 rounded-card border border-border bg-inset p-2';

interface PhotoFieldProps extends FieldProps {
  value: ImageRef | null;
  onChange(value: MediaRef | null): void;
  /** Lets the form disable Save while a chosen photo is uploading or has failed. */
  onPendingChange?(isPending: boolean): void;
  /** Called when the picker opens or closes. */
  onPickerToggle?(isOpen: boolean): void;
  /** True by default, because a photo is private until the form attaches it. */
  isPrivate?: boolean;
}

/** A form field for one photo, which is uploaded as soon as it is chosen. */
export function PhotoField(props: PhotoFieldProps): ReactElement {
  const {
    value,
    onChange,
    onPendingChange,
    onPickerToggle,
    isPrivate = true,
    ...fieldProps
  } = props;
  const { t } = useTranslation(['media', 'common']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { pending, startUpload, cancelUpload } = usePhotoUpload(onChange);
  const isPending = pending !== null;
  useEffect(() => {
    onPendingChange?.(isPending);
  }, [onPendingChange, isPending]);

  function togglePicker(isOpen: boolean): void {
    setIsPickerOpen(isOpen);
    onPickerToggle?.(isOpen);
  }

  return (
    <Field {...fieldProps} error={pending?.error ? describeError(pending.error) : props.error}>
      {pending && (
        <View className={ROW_CLASSES}>
          <LocalMediaThumbnail media={pending.photo} size={THUMBNAIL_SIZE} />
          {pending.error ? (
            <Button
              variant="secondary"
              icon="refresh"
              label={t('common:actions.retry')}
              onPress={() => startUpload(pending.photo)}
              className="flex-1"
            />
          ) : (
            <View className="flex-1 gap-2">
              <Text variant="caption">{t('field.uploading')}</Text>
              <View className="h-1 overflow-hidden rounded-full">
                <ProgressBar aria-label={t('field.uploading')} progress={pending.progress} />
              </View>
            </View>
          )}
          <IconButton icon="close" label={t('field.cancelUpload')} onPress={cancelUpload} />
        </View>
      )}
      {!pending && value && (
        <View className={ROW_CLASSES}>
          <MediaImage
            media={value}
            width={THUMBNAIL_SIZE}
            alt={props.label}
            isPrivate={isPrivate}
            style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control }}
          />
          <Button
            variant="secondary"
            label={t('field.replace')}
            onPress={() => togglePicker(true)}
            className="flex-1"
          />
          <IconButton
            icon="trash-can-outline"
            label={t('field.remove')}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      {!pending && !value && (
        <Touchable onPress={() => togglePicker(true)} className={ROW_CLASSES}>
          <IconTile icon="camera-plus-outline" size={56} />
          <Text variant="strong" color="accent" className="flex-1">
            {t('field.add')}
          </Text>
        </Touchable>
      )}
      <MediaPickerSheet
        visible={isPickerOpen}
        kinds={['image']}
        maxCount={1}
        onClose={() => togglePicker(false)}
        onPicked={([photo]) => photo && startUpload(photo)}
      />
    </Field>
  );
}
