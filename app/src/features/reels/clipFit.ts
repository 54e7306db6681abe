import type { Size } from '@sumbi/core/media/sizes';

const MIN_VISIBLE_FRACTION = 0.7;

/** A portrait clip fills the frame if that crops little of it. Any other clip shows whole. */
export function getClipFit(clip: Size, frame: Size): 'cover' | 'contain' {
  const aspectRatios = [clip.width / clip.height, frame.width / frame.height];
  const visibleFraction = Math.min(...aspectRatios) / Math.max(...aspectRatios);
  const isPortrait = clip.height > clip.width;
  return isPortrait && visibleFraction >= MIN_VISIBLE_FRACTION ? 'cover' : 'contain';
}
