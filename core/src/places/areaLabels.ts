import type { Locale } from '../contract/fields';
import { getWorldSize, projectLatitude, type MapCamera, type MapSize } from './camera';
import { wrapLongitude, type Position } from './distance';
import { DIVE_AREAS } from './diveAreas';

const MAX_LABELS = 30;
const LABEL_HEIGHT_DP = 16;
const PIN_SIZE_DP = 40;
const CHARACTER_WIDTHS_DP: Record<Locale, number> = { en: 7, ko: 11, ja: 12, zh: 12 };
/** The vertical offsets to try, in order. A label usually sits below the pin of its area. */
const LABEL_OFFSETS_DP = [0, 30, -30, 42, -42];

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

/** Positions the names of the dive areas in view, leaving out those that would cover a pin or a label. */
export function layOutAreaLabels(
  pins: readonly Position[],
  camera: MapCamera,
  size: MapSize,
  locale: Locale,
): AreaLabel[] {
  const occupiedBoxes = pins.map((pin) => ({
    ...projectToScreen(pin, camera),
    width: PIN_SIZE_DP,
    height: PIN_SIZE_DP,
  }));
  const labels: AreaLabel[] = [];
  for (const { id, lat, lng, names } of DIVE_AREAS) {
    const text = names[locale];
    const box = {
      ...projectToScreen({ lat, lng }, camera),
      width: text.length * CHARACTER_WIDTHS_DP[locale],
      height: LABEL_HEIGHT_DP,
    };
    if (!areOverlapping(box, { x: 0, y: 0, ...size })) continue;
    const offsetY = LABEL_OFFSETS_DP.find(
      (offset) =>
        !occupiedBoxes.some((occupied) => areOverlapping({ ...box, y: box.y + offset }, occupied)),
    );
    if (offsetY === undefined) continue;
    occupiedBoxes.push({ ...box, y: box.y + offsetY });
    labels.push({ id, lat, lng, text, offsetY });
  }
  return labels.slice(0, MAX_LABELS);
}
