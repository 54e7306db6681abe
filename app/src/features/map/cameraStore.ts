import type { MapCamera } from '@sumbi/core/places/camera';
import { DEFAULT_CAMERAS } from '@sumbi/core/places/defaultCamera';
import type { Position } from '@sumbi/core/places/distance';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useLocale } from '../../hooks/useLocale';
import { createStoredValue } from '../../services/storage/storedValue';

/** Shows about 50 km on a phone: a place and the coast around it. */
export const PLACE_ZOOM = 10;

const storedCamera = createStoredValue<MapCamera>('mapCamera');
const useCameraStore = create<{ camera: MapCamera | null; isRestored: boolean }>(() => ({
  camera: null,
  isRestored: false,
}));

// Losing the last view is harmless, so a storage failure does not interrupt the user.
function logStorageFailure(error: unknown): null {
  console.warn('The map camera could not be read or stored', error);
  return null;
}

async function restoreCamera(): Promise<void> {
  const lastCamera = await storedCamera.read().catch(logStorageFailure);
  useCameraStore.setState(({ camera }) => ({ camera: camera ?? lastCamera, isRestored: true }));
}

export function setMapCamera(camera: MapCamera): void {
  useCameraStore.setState({ camera });
  storedCamera.write(camera).catch(logStorageFailure);
}

/** Returns the last viewed camera, or the language's first one. It is null until storage is read. */
export function useMapCamera(): MapCamera | null {
  const { camera, isRestored } = useCameraStore();
  const locale = useLocale();
  useEffect(() => {
    if (!isRestored) void restoreCamera();
  }, [isRestored]);
  return isRestored ? (camera ?? DEFAULT_CAMERAS[locale]) : null;
}

/** Returns a camera on `position` that is at least as close as PLACE_ZOOM and `currentZoom`. */
export function getCameraAt({ lat, lng }: Position, currentZoom = 0): MapCamera {
  return { lat, lng, zoom: Math.max(currentZoom, PLACE_ZOOM) };
}
