import type { Position } from '@sumbi/core/places/distance';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../../hooks/useTheme';
import { useMapItemText } from '../useMapItemText';
import type { MapCanvasProps } from './mapCanvasProps';
import { MapPin, UserPositionPin } from './MapPin';
import { convertToCamera, convertToRegion } from './nativeRegion';

const MOVE_DURATION_MS = 350;
// Apple Maps centres a custom marker by itself. Google Maps defaults to its bottom edge.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToCoordinate({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function PlatformMap(props: MapCanvasProps & { colorScheme: 'light' | 'dark' }): ReactElement {
  const { camera, size, markers, selectedItemId, userPosition, onCameraChange, onMarkerPress } =
    props;
  const { t } = useTranslation('map');
  const { describeMarker } = useMapItemText();
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<MapView>(null);
  const displayedCamera = useRef(camera);
  const [initialRegion] = useState(() => convertToRegion(camera, size));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || camera === displayedCamera.current) return;
    displayedCamera.current = camera;
    mapRef.current?.animateToRegion(convertToRegion(camera, size), moveDurationMs);
  }, [isReady, camera, size, moveDurationMs]);

  function reportRegion(region: Region): void {
    // Before it is ready and laid out, a map can report its default or an empty region.
    if (!isReady || region.longitudeDelta === 0) return;
    displayedCamera.current = convertToCamera(region, size);
    onCameraChange(displayedCamera.current);
  }

  return (
    <MapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={props.colorScheme}
      // Clustering assumes a flat, north-up view.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
    >
      {markers.map((marker) => {
        const isSelected = marker.firstItem.id === selectedItemId;
        return (
          <Marker
            // Android keeps a marker's bitmap until its layout changes, so a new look needs a new key.
            key={`${marker.id}:${isSelected}`}
            coordinate={convertToCoordinate(marker)}
            anchor={CENTER_ANCHOR}
            zIndex={1}
            accessible
            accessibilityRole="button"
            accessibilityLabel={describeMarker(marker)}
            onPress={() => onMarkerPress(marker)}
          >
            <MapPin marker={marker} isSelected={isSelected} />
          </Marker>
        );
      })}
      {userPosition && (
        <Marker
          coordinate={convertToCoordinate(userPosition)}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={t('myPosition')}
        >
          <UserPositionPin />
        </Marker>
      )}
    </MapView>
  );
}

/** Apple Maps on iOS and Google Maps on Android. Check `isMapAvailable` before rendering it. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  // Android reads userInterfaceStyle only when it creates the map.
  return <PlatformMap key={colorScheme} colorScheme={colorScheme} {...props} />;
}
