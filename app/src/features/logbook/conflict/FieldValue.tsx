import type { FieldGroup } from '@sumbi/core/dives/conflict';
import type { DiveFields } from '@sumbi/core/dives/dive';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaImage } from '../../../components/media/MediaImage';
import { Text } from '../../../components/Text';
import { useFieldFormatter } from '../useFieldFormatter';

const THUMBNAIL_STYLE = { width: 48, height: 48, borderRadius: 8 };

interface FieldValueProps {
  group: FieldGroup;
  fields: DiveFields;
  /** Strikes the value through. */
  isReplaced?: boolean;
}

/** One version of a field in a conflict. */
export function FieldValue({ group, fields, isReplaced }: FieldValueProps): ReactElement {
  const { t } = useTranslation();
  const text = useFieldFormatter()(group, fields);
  return (
    <>
      <Text
        color={text && !isReplaced ? 'title' : 'muted'}
        className={clsx(isReplaced && 'line-through')}
      >
        {text ?? t('states.notSet')}
      </Text>
      {group === 'media' && (
        <View className="flex-row flex-wrap gap-1">
          {fields.media.map((photo) => (
            <MediaImage
              key={photo.key}
              isPrivate
              media={photo}
              width={THUMBNAIL_STYLE.width}
              style={THUMBNAIL_STYLE}
            />
          ))}
        </View>
      )}
    </>
  );
}
