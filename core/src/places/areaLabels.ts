import type { Locale } from '../contract/fields';
import { getWorldSize, projectLatitude, type MapCamera, type MapSize } from './camera';
import { wrapLongitude, type Position } from './distance';
import { DIVE_AREAS } from './diveAreas';

const MAX_LABELS = 30;
const LABEL_HEIGHT_DP = 16;
const PIN_SIZE_DP = 40;
const CHARACTER_WIDTHS_DP: Record<Locale, number> = { en: 7, ko: 11, ja: 12, zh: 12 };
const OFFSET_BELOW_PIN_DP = 29;

export interface AreaLabel extends Position {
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

/**
 * Positions the names of the dive areas in view. An area under a pin is named below that pin, and a
 * name that would still cover a pin or another name is left out.
 */
export function layOutAreaLabels(
  pins: readonly Position[],
  camera: MapCamera,
  size: MapSize,
  locale: Locale,
): AreaLabel[] {
  const pinBoxes = pins.map((pin) => ({
    ...projectToScreen(pin, camera),
    width: PIN_SIZE_DP,
    height: PIN_SIZE_DP,
  }));
  const occupiedBoxes = [...pinBoxes];
  const labels: AreaLabel[] = [];
  for (const area of DIVE_AREAS) {
    const areaBox = {
      ...projectToScreen(area, camera),
      width: LABEL_HEIGHT_DP,
      height: LABEL_HEIGHT_DP,
    };
    if (!areOverlapping(areaBox, { x: 0, y: 0, ...size })) continue;

    const coveringPin = pins[pinBoxes.findIndex((pinBox) => areOverlapping(pinBox, areaBox))];
    const { lat, lng } = coveringPin ?? area;
    const offsetY = coveringPin ? OFFSET_BELOW_PIN_DP : 0;
    const text = area.names[locale];
    const { x, y } = projectToScreen({ lat, lng }, camera);
    const labelBox = {
      x,
      y: y + offsetY,
      width: text.length * CHARACTER_WIDTHS_DP[locale],
      height: LABEL_HEIGHT_DP,
    };
    if (occupiedBoxes.some((occupied) => areOverlapping(labelBox, occupied))) continue;
    occupiedBoxes.push(labelBox);
    labels.push({ id: area.id, lat, lng, text, offsetY });
  }
  return labels.slice(0, MAX_LABELS);
}
