import type { Position } from '@sumbi/core/places/distance';

// About 11 m.
const DISPLAYED_FRACTION_DIGITS = 4;

export function formatPosition({ lat, lng }: Position): string {
  const formatDegrees = (degrees: number): string =>
    Math.abs(degrees).toFixed(DISPLAYED_FRACTION_DIGITS);
  return `${formatDegrees(lat)}°${lat < 0 ? 'S' : 'N'} ${formatDegrees(lng)}°${lng < 0 ? 'W' : 'E'}`;
}
