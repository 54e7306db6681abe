import type { Locale } from '../contract/fields';
import { getWorldSize, projectLatitude, type MapCamera, type MapSize } from './camera';
import type { MapMarker } from './clustering';
import { getDistanceKm, wrapLongitude, type Position } from './distance';
import { DIVE_AREAS } from './diveAreas';
import { getPlaceName } from './placeName';

const MAX_LABELS = 30;
const LABEL_HEIGHT_DP = 16;
/** Separates two names, also when their letters are wider than estimated. */
const LABEL_GAP_DP = 12;
const PIN_SIZE_DP = 40;
const NARROW_CHARACTER_WIDTH_DP = 6.5;
const MIN_PLACE_LABEL_ZOOM = 9;
const OFFSET_BELOW_PIN_DP = 29;

export interface MapLabel extends Position {
  id: string;
  text: string;
  offsetY: number;
}

/** A rectangle whose centre is relative to the centre of the map. */
interface ScreenBox extends MapSize {
  x: number;
  y: number;
}

function projectToScreen({ lat, lng }: Position, camera: MapCamera): { x: number; y: number } {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (wrapLongitude(lng - camera.lng) / 360) * worldSize,
    y: (projectLatitude(lat) - projectLatitude(camera.lat)) * worldSize,
  };
}

function areOverlapping(first: ScreenBox, second: ScreenBox): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function projectPin(position: Position, camera: MapCamera): ScreenBox {
  return { ...projectToScreen(position, camera), width: PIN_SIZE_DP, height: PIN_SIZE_DP };
}

/** The nearest to `center` come first, so that a place which the map was moved to keeps its name. */
function listPlaceLabels(
  markers: readonly MapMarker[],
  center: Position,
  locale: Locale,
): MapLabel[] {
  const labels = markers.flatMap(({ id, lat, lng, counts, firstItem }) => {
    const place = firstItem.kind === 'dives' ? firstItem.site : firstItem;
    if (counts.items > 1 || !place) return [];
    return { id, lat, lng, text: getPlaceName(place, locale), offsetY: OFFSET_BELOW_PIN_DP };
  });
  return labels.sort((left, right) => getDistanceKm(center, left) - getDistanceKm(center, right));
}

/** An area that lies under a pin is named below that pin. */
function listAreaLabels(
  markers: readonly MapMarker[],
  camera: MapCamera,
  size: MapSize,
  locale: Locale,
): MapLabel[] {
  return DIVE_AREAS.flatMap((area) => {
    const areaBox = {
      ...projectToScreen(area, camera),
      width: LABEL_HEIGHT_DP,
      height: LABEL_HEIGHT_DP,
    };
    if (!areOverlapping(areaBox, { x: 0, y: 0, ...size })) return [];
    const coveringPin = markers.find((marker) =>
      areOverlapping(projectPin(marker, camera), areaBox),
    );
    const { lat, lng } = coveringPin ?? area;
    return {
      id: area.id,
      lat,
      lng,
      text: area.names[locale],
      offsetY: coveringPin ? OFFSET_BELOW_PIN_DP : 0,
    };
  });
}

function estimateTextWidth(text: string): number {
  const wideCharacterCount = text.match(/[\u3000-\ud7af\uff00-\uff60]/g)?.length ?? 0;
  return (text.length + wideCharacterCount) * NARROW_CHARACTER_WIDTH_DP;
}

/** Names the dive areas in view, and single places at close range, where no pin or name is in the way. */
export function layOutMapLabels(
  markers: readonly MapMarker[],
  camera: MapCamera,
  size: MapSize,
  locale: Locale,
): MapLabel[] {
  const candidates = [
    ...(camera.zoom >= MIN_PLACE_LABEL_ZOOM ? listPlaceLabels(markers, camera, locale) : []),
    ...listAreaLabels(markers, camera, size, locale),
  ];
  const occupiedBoxes = markers.map((marker) => projectPin(marker, camera));
  const labels: MapLabel[] = [];
  for (const label of candidates) {
    const { x, y } = projectToScreen(label, camera);
    const labelBox = {
      x,
      y: y + label.offsetY,
      width: estimateTextWidth(label.text) + LABEL_GAP_DP,
      height: LABEL_HEIGHT_DP,
    };
    if (occupiedBoxes.some((occupied) => areOverlapping(labelBox, occupied))) continue;
    occupiedBoxes.push(labelBox);
    labels.push(label);
  }
  return labels.slice(0, MAX_LABELS);
}
