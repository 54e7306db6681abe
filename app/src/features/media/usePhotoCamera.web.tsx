import { pickAssets } from '../../services/media/pickAssets';
import type { PhotoCamera } from './usePhotoCamera';

/** A browser opens the device's own camera through a file input. */
export function usePhotoCamera(): PhotoCamera {
  return { viewfinder: null, takePhoto: pickAssets };
}
