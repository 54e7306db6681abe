import type { MapItem } from '@sumbi/core/places/mapItems';
import { useCallback, useState, type ReactElement } from 'react';
import { DiveGroupSheet } from './DiveGroupSheet';
import { PlacePreview } from './preview/PlacePreview';
import { closePreview, openPreview, usePreviewedPlace } from './preview/previewStore';
import { SamePositionSheet } from './SamePositionSheet';

interface MapSelection {
  selectedItemId: string | undefined;
  selectItems(items: MapItem[]): void;
  /** The card of a selected place. */
  preview: ReactElement | undefined;
  /** The list of selected dives, or of several items at one position. */
  sheet: ReactElement | null;
}

export function useMapSelection(): MapSelection {
  const previewedPlace = usePreviewedPlace();
  const [sheetItems, setSheetItems] = useState<MapItem[]>([]);
  const [firstSheetItem] = sheetItems;
  const closeSheet = (): void => setSheetItems([]);

  const selectItems = useCallback((items: MapItem[]) => {
    const place = items.length === 1 ? items.find((item) => item.kind !== 'dives') : undefined;
    setSheetItems(place ? [] : items);
    if (place) openPreview(place.id);
    else closePreview();
  }, []);

  function renderSheet(): ReactElement | null {
    if (sheetItems.length > 1) {
      return (
        <SamePositionSheet
          items={sheetItems}
          onSelect={(item) => selectItems([item])}
          onClose={closeSheet}
        />
      );
    }
    return firstSheetItem?.kind === 'dives' ? (
      <DiveGroupSheet group={firstSheetItem} onClose={closeSheet} />
    ) : null;
  }

  return {
    selectItems,
    selectedItemId: (firstSheetItem ?? previewedPlace)?.id,
    preview: previewedPlace && <PlacePreview place={previewedPlace} />,
    sheet: renderSheet(),
  };
}
