import type { MapItem } from '@sumbi/core/places/mapItems';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../components/layout/ItemList';
import { Sheet } from '../../components/Sheet';
import { MapItemRow } from './MapItemRow';

interface SamePositionSheetProps {
  items: MapItem[];
  onSelect(item: MapItem): void;
  onClose(): void;
}

/** Lists the items of a cluster that zooming cannot separate. */
export function SamePositionSheet({
  items,
  onSelect,
  onClose,
}: SamePositionSheetProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Sheet
      visible
      title={t('samePosition', { total: items.length })}
      onClose={onClose}
      contentLayout="fill"
    >
      <ItemList
        flush
        data={items}
        getKey={({ id }) => id}
        renderItem={(item) => <MapItemRow item={item} origin={null} onPress={onSelect} />}
      />
    </Sheet>
  );
}
