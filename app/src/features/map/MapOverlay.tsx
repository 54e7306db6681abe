import type { MapCamera } from '@sumbi/core/places/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { setMapCamera } from './cameraStore';
import { MapButton, MapControls } from './MapControls';
import { MapLegend, SourceCredits } from './MapLegend';
import type { MapExplorer } from './useMapExplorer';

interface MapOverlayProps {
  camera: MapCamera;
  explorer: MapExplorer;
  /** On a phone it replaces the legend and the controls. */
  preview?: ReactElement;
}

/** The legend, the preview and the controls along the bottom of the map. */
export function MapOverlay({ camera, explorer, preview }: MapOverlayProps): ReactElement {
  const { t } = useTranslation('map');
  const isMember = useCurrentUser() !== null;
  const showsControls = useWindowLayout().hasRail || !preview;
  return (
    // On a phone, the map provider's logo and legal link must stay visible below.
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 bottom-9 top-28 flex-row items-end justify-between gap-3 web:bottom-3"
    >
      <View pointerEvents="box-none" className="max-h-full max-w-[420px] flex-1 items-start gap-2">
        {showsControls ? <MapLegend showsDives={explorer.showsDives} /> : <SourceCredits />}
        {preview}
      </View>
      {showsControls && (
        <MapControls camera={camera} onCameraChange={setMapCamera}>
          {isMember && (
            <MapButton
              icon="diving-scuba"
              label={t('kinds.dives')}
              isOn={explorer.showsDives}
              onPress={explorer.toggleDives}
            />
          )}
        </MapControls>
      )}
    </View>
  );
}
