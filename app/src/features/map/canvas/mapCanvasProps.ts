import type { MapCamera, MapSize } from '@sumbi/core/places/camera';
import type { MapMarker } from '@sumbi/core/places/clustering';
import type { Position } from '@sumbi/core/places/distance';

/** What the phone map and the web map both implement. */
export interface MapCanvasProps {
  /** The map moves to any camera other than the one that it last reported. */
  camera: MapCamera;
  size: MapSize;
  markers: MapMarker[];
  selectedItemId?: string;
  userPosition: Position | null;
  /** Called when a movement has ended. */
  onCameraChange(camera: MapCamera): void;
  onMarkerPress(marker: MapMarker): void;
}
