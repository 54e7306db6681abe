import { wrapLongitude } from '@sumbi/core/places/distance';
import { layOutMapLabels } from '@sumbi/core/places/mapLabels';
import type { Map as LeafletInstance } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components/Text';
import { useLocale } from '../../../../hooks/useLocale';
import { useTheme } from '../../../../hooks/useTheme';
import { useMapItemText } from '../../useMapItemText';
import type { MapCanvasProps } from '../mapCanvasProps';
import { MapPin, UserPositionPin } from '../MapPin';
import { LandLayer } from './LandLayer';
import { LeafletMarker } from './LeafletMarker';
import { useLeafletInstance } from './useLeafletInstance';

function MapLayers({ map, ...props }: MapCanvasProps & { map: LeafletInstance }): ReactElement {
  const { camera, size, markers, selectedItemId, userPosition, onMarkerPress } = props;
  const { t } = useTranslation('map');
  const { describeMarker } = useMapItemText();
  const { colors } = useTheme();
  const labels = layOutMapLabels(markers, camera, size, useLocale());
  const placement = { map, centerLng: wrapLongitude(camera.lng, map.getCenter().lng) };
  // A drag that starts on a pin ends with a click on it, because the pin follows the pointer.
  const hasDragged = useRef(false);

  useEffect(() => {
    const landLayer = new LandLayer(colors).addTo(map);
    return () => void landLayer.remove();
  }, [map, colors]);

  useEffect(() => {
    const recordDrag = (): void => {
      hasDragged.current = true;
    };
    map.on('dragstart', recordDrag);
    return () => void map.off('dragstart', recordDrag);
  }, [map]);

  function resetDrag(): void {
    hasDragged.current = false;
  }

  return (
    <>
      {labels.map((label) => (
        <LeafletMarker key={label.id} position={label} {...placement}>
          <div className="relative w-max" style={{ top: label.offsetY }}>
            {/* The labels are laid out for a fixed size. */}
            <Text variant="micro" color="body" allowFontScaling={false}>
              {label.text}
            </Text>
          </div>
        </LeafletMarker>
      ))}
      {userPosition && (
        <LeafletMarker position={userPosition} {...placement}>
          <div role="img" aria-label={t('myPosition')}>
            <UserPositionPin />
          </div>
        </LeafletMarker>
      )}
      {markers.map((marker) => (
        <LeafletMarker key={marker.id} position={marker} {...placement}>
          <button
            type="button"
            aria-label={describeMarker(marker)}
            className="pointer-events-auto block rounded-full active:opacity-60"
            onPointerDown={resetDrag}
            onKeyDown={resetDrag}
            onClick={() => !hasDragged.current && onMarkerPress(marker)}
          >
            <MapPin marker={marker} isSelected={marker.firstItem.id === selectedItemId} />
          </button>
        </LeafletMarker>
      ))}
    </>
  );
}

export default function LeafletMap(props: MapCanvasProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const [map, attachMap] = useLeafletInstance(props);
  return (
    <>
      <div
        ref={attachMap}
        role="region"
        aria-label={t('canvas')}
        data-testid="map"
        // The z-index confines Leaflet's panes, which would otherwise cover the controls.
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.mapSea }}
      />
      {map && <MapLayers map={map} {...props} />}
    </>
  );
}
