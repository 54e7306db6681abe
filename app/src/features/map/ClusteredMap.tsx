import {
  buildMarkers,
  getExpansionCamera,
  listMarkerItems,
  type MapMarker,
} from '@sumbi/core/places/clustering';
import type { MapItem } from '@sumbi/core/places/mapItems';
import type { QuadtreeNode } from '@sumbi/core/places/quadtree';
import { useMemo, type ReactElement } from 'react';
import { useUserPositionStore } from '../places/userPosition';
import { MapCanvas } from './canvas/MapCanvas';
import type { MapCanvasProps } from './canvas/mapCanvasProps';

interface ClusteredMapProps extends Pick<
  MapCanvasProps,
  'camera' | 'size' | 'selectedItemId' | 'onCameraChange'
> {
  index: QuadtreeNode<MapItem>;
  /** Gets the item of a pin, or all items of a cluster that zooming cannot separate. */
  onSelect(items: MapItem[]): void;
}

/** The map with clustered pins, on phones and on the web. It fills its parent. */
export function ClusteredMap({ index, onSelect, ...canvasProps }: ClusteredMapProps): ReactElement {
  const { camera, size, onCameraChange } = canvasProps;
  const userPosition = useUserPositionStore((state) => state.position);
  const markers = useMemo(() => buildMarkers(index, camera, size), [index, camera, size]);

  function openMarker(marker: MapMarker): void {
    const expansionCamera = getExpansionCamera(marker, camera, size);
    if (expansionCamera) onCameraChange(expansionCamera);
    else onSelect(listMarkerItems(marker));
  }

  return (
    <MapCanvas
      {...canvasProps}
      markers={markers}
      userPosition={userPosition}
      onMarkerPress={openMarker}
    />
  );
}
