import { mediaKindSchema } from '@sumbi/core/media/mediaRef';
import { MAX_POST_MEDIA } from '@sumbi/core/posts/post';
import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../components/fields/Field';
import { Icon } from '../../components/Icon';
import { MediaBadge } from '../../components/media/MediaBadge';
import { MediaImage } from '../../components/media/MediaImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../config/tokens';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { LocalMedia } from '../../services/media/localMedia';
import { LocalMediaThumbnail } from '../media/LocalMediaThumbnail';
import { MediaPickerSheet } from '../media/MediaPickerSheet';
import type { DraftFieldProps } from './draftFieldProps';
import { DraftItemControls } from './DraftItemControls';
import { inferPostType, type DraftItem } from './postDraft';

const MIN_TILE_SIZE = 72;
const TILE_GAP = 8;

/** Returns the size at which a whole number of tiles fills `rowWidth`. */
function getTileSize(rowWidth: number): number {
  const columnCount = Math.floor((rowWidth + TILE_GAP) / (MIN_TILE_SIZE + TILE_GAP));
  return columnCount === 0
    ? MIN_TILE_SIZE
    : Math.floor((rowWidth + TILE_GAP) / columnCount) - TILE_GAP;
}

function ItemThumbnail({ item, size }: { item: DraftItem; size: number }): ReactElement {
  if (item.local) return <LocalMediaThumbnail media={item.local} size={size} />;
  return (
    <MediaImage
      media={item}
      width={size}
      style={{ width: size, height: size, borderRadius: radii.control }}
    />
  );
}

export function DraftMediaField({ draft, errors, onChange }: DraftFieldProps): ReactElement {
  const { t } = useTranslation('compose');
  const [rowWidth, measureRow] = useMeasuredWidth();
  const [isPicking, setIsPicking] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string>();
  const { items } = draft;
  // An item with an invalid description stays open, so that its error is visible.
  const selectedItem =
    items.find((_item, index) => errors[`altTexts.${index}`]) ??
    items.find((item) => item.key === selectedKey);
  const selectedIndex = items.findIndex((item) => item === selectedItem);
  const otherItems = items.filter((item) => item !== selectedItem);
  const tileSize = getTileSize(rowWidth);
  const isEmpty = items.length === 0;

  function setItems(nextItems: DraftItem[]): void {
    onChange({ items: nextItems, type: inferPostType(draft.type, nextItems) });
  }

  function addFiles(files: LocalMedia[]): void {
    setItems([
      ...items,
      ...files.map((local) => ({ key: local.id, kind: local.kind, alt: '', local })),
    ]);
  }

  function insertSelectedItem(item: DraftItem, index: number): void {
    setItems([...otherItems.slice(0, index), item, ...otherItems.slice(index)]);
  }

  return (
    <Field
      label={t('media.label', { added: items.length, max: MAX_POST_MEDIA })}
      hint={isEmpty || selectedItem ? undefined : t('media.hint')}
      error={errors.mediaKeys}
    >
      <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }} onLayout={measureRow}>
        {items.map((item, index) => (
          <Touchable
            key={item.key}
            aria-label={t(`media.${item.kind}`, { position: index + 1 })}
            aria-expanded={item === selectedItem}
            onPress={() => setSelectedKey(item === selectedItem ? undefined : item.key)}
          >
            <ItemThumbnail item={item} size={tileSize} />
            <MediaBadge label={String(index + 1)} className="absolute left-1 top-1" />
            {item === selectedItem && (
              <View className="absolute -inset-[3px] rounded-[17px] border-2 border-accent" />
            )}
          </Touchable>
        ))}
        {items.length < MAX_POST_MEDIA && (
          <Touchable
            aria-label={t('media.add')}
            onPress={() => setIsPicking(true)}
            className={clsx(
              'items-center justify-center gap-1.5 rounded-control border border-dashed border-accent bg-accentTint',
              isEmpty && 'min-h-28 w-full p-4',
            )}
            style={isEmpty ? undefined : { width: tileSize, height: tileSize }}
          >
            <Icon name={isEmpty ? 'camera-plus-outline' : 'plus'} size={28} color="accent" />
            {isEmpty && (
              <Text variant="strong" color="accent" className="text-center">
                {t('media.add')}
              </Text>
            )}
          </Touchable>
        )}
      </View>
      {selectedItem && (
        <DraftItemControls
          item={selectedItem}
          isFirst={selectedIndex === 0}
          isLast={selectedIndex === items.length - 1}
          altError={errors[`altTexts.${selectedIndex}`]}
          onChange={(changes) => insertSelectedItem({ ...selectedItem, ...changes }, selectedIndex)}
          onMove={(step) => insertSelectedItem(selectedItem, selectedIndex + step)}
          onRemove={() => setItems(otherItems)}
        />
      )}
      <MediaPickerSheet
        visible={isPicking}
        kinds={mediaKindSchema.options}
        maxCount={MAX_POST_MEDIA - items.length}
        onPicked={addFiles}
        onClose={() => setIsPicking(false)}
      />
    </Field>
  );
}
