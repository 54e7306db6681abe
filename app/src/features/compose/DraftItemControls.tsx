import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { VideoCoverSheet } from '../media/VideoCoverSheet';
import type { DraftItem } from './postDraft';

interface DraftItemControlsProps {
  item: DraftItem;
  isFirst: boolean;
  isLast: boolean;
  altError: string | undefined;
  onChange(changes: Partial<DraftItem>): void;
  onMove(step: number): void;
  onRemove(): void;
}

/** Order, cover, description and removal of the selected photo or video. */
export function DraftItemControls(props: DraftItemControlsProps): ReactElement {
  const { item, isFirst, isLast, altError, onChange, onMove, onRemove } = props;
  const { t } = useTranslation(['compose', 'common']);
  const [isChoosingCover, setIsChoosingCover] = useState(false);
  return (
    <View className="gap-1 rounded-control bg-inset px-2 pb-3 pt-1">
      <View className="flex-row flex-wrap items-center">
        <IconButton
          icon="arrow-left"
          label={t('media.moveEarlier')}
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-right"
          label={t('media.moveLater')}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        {item.local?.kind === 'video' && (
          <Pill
            icon="image-frame"
            label={t('media.cover')}
            onPress={() => setIsChoosingCover(true)}
          />
        )}
        <View className="flex-1" />
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('common:actions.remove')}
          onPress={onRemove}
        />
      </View>
      <TextField
        label={t('media.altText')}
        hint={t('media.altHint')}
        value={item.alt}
        onChangeText={(alt) => onChange({ alt })}
        error={altError}
        className="px-2"
      />
      <VideoCoverSheet
        media={isChoosingCover ? item.local : null}
        onChange={(local) => onChange({ local })}
        onClose={() => setIsChoosingCover(false)}
      />
    </View>
  );
}
