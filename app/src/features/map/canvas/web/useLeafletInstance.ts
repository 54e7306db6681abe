import { MAX_ZOOM, MIN_ZOOM } from '@sumbi/core/places/camera';
import { wrapLongitude } from '@sumbi/core/places/distance';
import { map as createMap, type Map as LeafletInstance, type MapOptions } from 'leaflet';
import { useCallback, useEffect, useRef, useState, type RefCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCanvasProps } from '../mapCanvasProps';

const MAP_OPTIONS: MapOptions = {
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  zoomSnap: 0.25,
  maxBounds: [
    [-85, -Infinity],
    [85, Infinity],
  ],
  maxBoundsViscosity: 1,
  zoomControl: false,
  attributionControl: false,
  // The container measures zero while another screen covers it.
  trackResize: false,
};

/** Leaflet throws from a timer if it is removed during a zoom animation, so removal waits for its end. */
function createMapCleanup(map: LeafletInstance): () => void {
  let isZooming = false;
  map.on('zoomanim zoomend', (event) => {
    isZooming = event.type === 'zoomanim';
  });
  return () => {
    if (isZooming) map.once('zoomend', () => setTimeout(() => map.remove()));
    else map.remove();
  };
}

/** Creates a Leaflet map in the element that gets the returned ref, and keeps it in step with `camera`. */
export function useLeafletInstance({
  camera,
  size,
  onCameraChange,
}: MapCanvasProps): [LeafletInstance | null, RefCallback<HTMLDivElement>] {
  const [map, setMap] = useState<LeafletInstance | null>(null);
  const displayedCamera = useRef(camera);
  const animate = !useReducedMotion();

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const options = {
        ...MAP_OPTIONS,
        zoomAnimation: animate,
        fadeAnimation: animate,
        inertia: animate,
      };
      const { lat, lng, zoom } = displayedCamera.current;
      const instance = createMap(container, options).setView([lat, lng], zoom);
      setMap(instance);
      return createMapCleanup(instance);
    },
    [animate],
  );

  useEffect(() => {
    if (!map) return undefined;
    const reportCamera = (): void => {
      const { lat, lng } = map.getCenter();
      displayedCamera.current = { lat, lng: wrapLongitude(lng), zoom: map.getZoom() };
      onCameraChange(displayedCamera.current);
    };
    map.on('moveend', reportCamera);
    return () => void map.off('moveend', reportCamera);
  }, [map, onCameraChange]);

  useEffect(() => {
    if (!map || camera === displayedCamera.current) return;
    displayedCamera.current = camera;
    const lng = wrapLongitude(camera.lng, map.getCenter().lng);
    map.setView([camera.lat, lng], camera.zoom, animate ? {} : { animate });
  }, [map, camera, animate]);

  useEffect(() => {
    map?.invalidateSize();
  }, [map, size]);

  return [map, attachMap];
}
