import type { DiveGroup, MapItem } from '@sumbi/core/places/mapItems';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../components/layout/ItemList';
import { Sheet } from '../../components/Sheet';
import { routes } from '../../config/routes';
import { MyDiveRow } from '../places/detail/MyDiveRow';
import { useNumberedDives } from '../places/detail/useNumberedDives';
import { openPlace } from '../places/placeRoutes';
import { PlaceRow } from '../places/PlaceRow';
import { MapItemRow } from './MapItemRow';
import { ResortSheet, SiteSheet } from './PlaceSheet';
import { useMapItemText } from './useMapItemText';

interface SelectionSheetProps {
  /** The sheet is closed while this is empty. */
  items: MapItem[];
  onChange(items: MapItem[]): void;
}

function DiveGroupSheet({ group, onClose }: { group: DiveGroup; onClose(): void }): ReactElement {
  const { getTitle } = useMapItemText();
  const dives = useNumberedDives(useCallback((dive) => group.diveIds.includes(dive.id), [group]));

  function closeAndOpen(open: () => void): void {
    onClose();
    open();
  }

  return (
    <Sheet visible title={getTitle(group)} onClose={onClose} contentLayout="fill">
      <ItemList
        flush
        data={dives}
        getKey={({ dive }) => dive.id}
        header={
          group.site && (
            <PlaceRow place={group.site} onPress={(site) => closeAndOpen(() => openPlace(site))} />
          )
        }
        renderItem={(entry) => (
          <MyDiveRow
            {...entry}
            onPress={() => closeAndOpen(() => router.push(routes.dive(entry.dive.id)))}
          />
        )}
      />
    </Sheet>
  );
}

/** Previews the selected item, or lists the items that share one position. */
export function SelectionSheet({ items, onChange }: SelectionSheetProps): ReactElement | null {
  const { t } = useTranslation('map');
  const [item] = items;
  const closeSheet = (): void => onChange([]);
  if (!item) return null;

  if (items.length > 1) {
    return (
      <Sheet
        visible
        title={t('samePosition', { total: items.length })}
        onClose={closeSheet}
        contentLayout="fill"
      >
        <ItemList
          flush
          data={items}
          getKey={({ id }) => id}
          renderItem={(listedItem) => (
            <MapItemRow item={listedItem} origin={null} onPress={() => onChange([listedItem])} />
          )}
        />
      </Sheet>
    );
  }
  if (item.kind === 'dives') return <DiveGroupSheet group={item} onClose={closeSheet} />;
  const PlaceSheet = item.kind === 'site' ? SiteSheet : ResortSheet;
  return <PlaceSheet place={item} onClose={closeSheet} />;
}
