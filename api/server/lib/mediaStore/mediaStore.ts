import { resolve } from 'node:path';
import type { Settings } from '../settings';

export interface MediaStore {
  directory: string;
}

export function createMediaStore(settings: Settings): MediaStore {
  return { directory: resolve(settings.MEDIA_DIR) };
}
