import { getFocusCamera } from '@sumbi/core/places/clustering';
import type { PlaceSummary } from '@sumbi/core/places/place';
import { routes } from '../../config/routes';
import { openTab } from '../../lib/navigation';
import { PLACE_ZOOM, setMapCamera } from './cameraStore';
import { openPreview } from './preview/previewStore';

/** Opens the Map tab on `place`, close enough to tell it from the other `places`. */
export function showOnMap(place: PlaceSummary, places: readonly PlaceSummary[]): void {
  setMapCamera(getFocusCamera(place, places, PLACE_ZOOM));
  openPreview(place.id);
  openTab(routes.map);
}
