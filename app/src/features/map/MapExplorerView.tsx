import type { MapCamera } from '@sumbi/core/places/camera';
import { getFocusCamera } from '@sumbi/core/places/clustering';
import type { MapItem } from '@sumbi/core/places/mapItems';
import { clsx } from 'clsx';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { PLACE_ZOOM, setMapCamera } from './cameraStore';
import { isMapAvailable } from './canvas/mapAvailability';
import { ClusteredMap } from './ClusteredMap';
import { ListOverlay, ListToggleBar } from './ListOverlay';
import { ListPane } from './ListPane';
import { MapButton, MapControls } from './MapControls';
import { MapLegend } from './MapLegend';
import { SelectionSheet } from './SelectionSheet';
import { useMapExplorer } from './useMapExplorer';
import { useMapSize } from './useMapSize';

/** The map with its filters and its list, which is beside it on a wide window and over it otherwise. */
export function MapExplorerView({ camera }: { camera: MapCamera }): ReactElement {
  const { t } = useTranslation('map');
  const isMember = useCurrentUser() !== null;
  const hasMap = isMapAvailable();
  const hasListPane = useWindowLayout().isSplit || !hasMap;
  const [size, measureSize] = useMapSize();
  const explorer = useMapExplorer(camera, size);
  const { index } = explorer.listing;
  const [selectedItems, setSelectedItems] = useState<MapItem[]>([]);
  const [isListOpen, setIsListOpen] = useState(false);
  const isMapCovered = isListOpen && !hasListPane;

  const selectListedItem = useCallback(
    (item: MapItem) => {
      Keyboard.dismiss();
      setIsListOpen(false);
      setSelectedItems([item]);
      if (hasMap)
        setMapCamera(getFocusCamera(item, index.items, Math.max(camera.zoom, PLACE_ZOOM)));
    },
    [hasMap, index, camera.zoom],
  );

  function toggleList(): void {
    setIsListOpen(!isListOpen);
    if (isListOpen) explorer.revealListing();
  }

  const listProps = { explorer, mapCenter: camera, onSelect: selectListedItem };
  return (
    <View className="flex-1 flex-row">
      {hasListPane && <ListPane {...listProps} hasMap={hasMap} />}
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
                  selectedItemId={selectedItems[0]?.id}
                  onCameraChange={setMapCamera}
                  onSelect={setSelectedItems}
                />
              )}
              {/* On a phone, the map provider's logo and legal link must stay visible below. */}
              <View
                pointerEvents="box-none"
                className="absolute inset-x-3 bottom-9 flex-row items-end justify-between gap-3 web:bottom-3"
              >
                <MapLegend showsDives={explorer.showsDives} />
                <MapControls camera={camera} onCameraChange={setMapCamera}>
                  {isMember && (
                    <MapButton
                      icon="diving-scuba"
                      label={t('kinds.dives')}
                      isOn={explorer.showsDives}
                      onPress={explorer.toggleDives}
                    />
                  )}
                </MapControls>
              </View>
            </View>
          </View>
          {!hasListPane && (
            <ListToggleBar listing={explorer.listing} isOpen={isListOpen} onPress={toggleList} />
          )}
        </View>
      )}
      <SelectionSheet items={selectedItems} onChange={setSelectedItems} />
    </View>
  );
}
