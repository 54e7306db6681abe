import { IMAGE_WIDTHS } from '@sumbi/core/media/sizes';

/** The full-size image, or the poster of a video. */
export const IMAGE_FILE = 'image.jpg';
export const VIDEO_FILE = 'video.mp4';
export const LIGHT_VIDEO_FILE = 'light.mp4';

export function getResizedFile(width: number): string {
  return `w${width}.webp`;
}

export const RESIZED_FILES = IMAGE_WIDTHS.map(getResizedFile);
export const ALL_FILES = [IMAGE_FILE, VIDEO_FILE, LIGHT_VIDEO_FILE, ...RESIZED_FILES];

/** The two-character prefix spreads the files over 256 directories. */
export function getObjectName(key: string, file: string): string {
  return `${key.slice(0, 2)}/${key}-${file}`;
}
