import type { Palette } from '../../sample/illustration/subjects';

export const FULL_TURN = 2 * Math.PI;

export interface Frame {
  width: number;
  height: number;
  /** Runs from 0 to 1 over the clip. All motion is periodic in it, so the clip loops cleanly. */
  progress: number;
  palette: Palette;
  /** Returns the same sequence in every frame. */
  pickBetween(min: number, max: number): number;
}

/** Returns a sine wave that completes `cycleCount` cycles over the clip. */
export function getWave({ progress }: Frame, cycleCount: number, phase = 0): number {
  return Math.sin(FULL_TURN * progress * cycleCount + phase);
}

export function joinShapes(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join(' ');
}
