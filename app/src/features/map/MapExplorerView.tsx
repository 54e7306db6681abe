import type { MapCamera } from '@sumbi/core/places/camera';
import { getFocusCamera } from '@sumbi/core/places/clustering';
import type { MapItem } from '@sumbi/core/places/mapItems';
import { clsx } from 'clsx';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { PLACE_ZOOM, setMapCamera } from './cameraStore';
import { isMapAvailable } from './canvas/mapAvailability';
import { ClusteredMap } from './ClusteredMap';
import { ListOverlay, ListToggleBar } from './ListOverlay';
import { ListPane } from './ListPane';
import { MapOverlay } from './MapOverlay';
import { useMapExplorer } from './useMapExplorer';
import { useMapSelection } from './useMapSelection';
import { useMapSize } from './useMapSize';

/** The map with its filters and its list, which is beside it on a wide window and over it otherwise. */
export function MapExplorerView({ camera }: { camera: MapCamera }): ReactElement {
  const hasMap = isMapAvailable();
  const { isSplit, isShort } = useWindowLayout();
  const hasListPane = isSplit || !hasMap;
  const isPreviewInPane = !hasMap || (isSplit && isShort);
  const [size, measureSize] = useMapSize();
  const explorer = useMapExplorer(camera, size);
  const { index } = explorer.listing;
  const { selectedItemId, selectItems, preview, sheet } = useMapSelection();
  const [isListOpen, setIsListOpen] = useState(false);
  const isMapCovered = isListOpen && !hasListPane;

  // Beside the list, the map moves to the matches when typing pauses.
  const debouncedIndex = useDebouncedValue(index);
  const revealListing = useEffectEvent(explorer.revealListing);
  useEffect(() => {
    if (isSplit) revealListing();
  }, [isSplit, debouncedIndex]);

  const selectListedItem = useCallback(
    (item: MapItem) => {
      Keyboard.dismiss();
      setIsListOpen(false);
      selectItems([item]);
      if (hasMap)
        setMapCamera(getFocusCamera(item, index.items, Math.max(camera.zoom, PLACE_ZOOM)));
    },
    [hasMap, index, camera.zoom, selectItems],
  );

  /** Centres the pin, so that its preview does not cover it. */
  function selectPinItems(items: MapItem[]): void {
    const [item] = items;
    selectItems(items);
    if (item) setMapCamera({ ...camera, lat: item.lat, lng: item.lng });
  }

  function toggleList(): void {
    setIsListOpen(!isListOpen);
    if (isListOpen) explorer.revealListing();
  }

  const listProps = { explorer, mapCenter: camera, onSelect: selectListedItem };
  return (
    <View className="flex-1 flex-row">
      {hasListPane && (
        <ListPane {...listProps} hasMap={hasMap} preview={isPreviewInPane ? preview : undefined} />
      )}
      {hasMap && (
        <View className="flex-1">
          <View
            testID="map-frame"
            onLayout={measureSize}
            className="flex-1 overflow-hidden bg-mapSea"
          >
            {!hasListPane && (
              <ListOverlay {...listProps} isOpen={isListOpen} onOpenChange={setIsListOpen} />
            )}
            <View
              aria-hidden={isMapCovered}
              className={clsx('absolute inset-0', isMapCovered && 'web:invisible')}
            >
              {size && (
                <ClusteredMap
                  index={index}
                  camera={camera}
                  size={size}
                  selectedItemId={selectedItemId}
                  onCameraChange={setMapCamera}
                  onSelect={selectPinItems}
                />
              )}
              <MapOverlay
                camera={camera}
                explorer={explorer}
                preview={isPreviewInPane ? undefined : preview}
              />
            </View>
          </View>
          {!hasListPane && (
            <ListToggleBar listing={explorer.listing} isOpen={isListOpen} onPress={toggleList} />
          )}
        </View>
      )}
      {sheet}
    </View>
  );
}
