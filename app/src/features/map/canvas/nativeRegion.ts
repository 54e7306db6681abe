import {
  fitBounds,
  getCameraBounds,
  type MapCamera,
  type MapSize,
} from '@sumbi/core/places/camera';
import { Platform } from 'react-native';
import type { Region } from 'react-native-maps';

// Google Maps reduces a span of 360 degrees to an empty one.
const MAX_LONGITUDE_DELTA = 359;

// A region's latitude is the centre of the view on iOS, but the mean of its edges on Android.

export function convertToRegion(camera: MapCamera, size: MapSize): Region {
  const { west, south, east, north } = getCameraBounds(camera, size);
  return {
    latitude: Platform.OS === 'android' ? (south + north) / 2 : camera.lat,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, MAX_LONGITUDE_DELTA),
  };
}

export function convertToCamera(region: Region, size: MapSize): MapCamera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports a negative delta for a view that crosses the 180th meridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const bounds = {
    west: longitude - lngSpan / 2,
    east: longitude + lngSpan / 2,
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
  // The width alone determines the zoom.
  const camera = fitBounds(bounds, { width: size.width, height: Infinity });
  return Platform.OS === 'android' ? camera : { ...camera, lat: latitude };
}
