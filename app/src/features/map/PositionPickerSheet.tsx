import type { MapCamera } from '@sumbi/core/places/camera';
import { roundPosition, type Position } from '@sumbi/core/places/distance';
import { EMPTY_PLACE_FILTER } from '@sumbi/core/places/mapItems';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { formatPosition } from '../places/formatPosition';
import { getCameraAt, useMapCamera } from './cameraStore';
import { isMapAvailable } from './canvas/mapAvailability';
import { ClusteredMap } from './ClusteredMap';
import { MapControls } from './MapControls';
import { useMapIndex } from './useMapIndex';
import { useMapSize } from './useMapSize';

const ADJUSTMENT_ZOOM = 13;

interface PositionPickerSheetProps {
  visible: boolean;
  /** Without it the map starts on the last viewed region. */
  initialPosition: Position | null;
  onSelect(position: Position): void;
  /** Also called after a selection. */
  onClose(): void;
}

function PositionPicker({
  initialCamera,
  onSelect,
}: {
  initialCamera: MapCamera;
  onSelect(position: Position): void;
}): ReactElement {
  const { t } = useTranslation('map');
  const [camera, setCamera] = useState(initialCamera);
  const [size, measureSize] = useMapSize();
  const { index } = useMapIndex(EMPTY_PLACE_FILTER, null);
  return (
    <>
      <View
        onLayout={measureSize}
        className="flex-1 overflow-hidden border-y border-border bg-mapSea"
      >
        {size && (
          <ClusteredMap
            index={index}
            camera={camera}
            size={size}
            onCameraChange={setCamera}
            onSelect={([item]) => item && setCamera(getCameraAt(item, camera.zoom))}
          />
        )}
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          {/* The padding puts the tip of the pin on the centre. */}
          <View className="pb-11">
            <Icon name="map-marker" size={48} color="danger" />
          </View>
          <View className="absolute h-1.5 w-1.5 rounded-full bg-danger" />
        </View>
        <View className="absolute bottom-9 right-3 web:bottom-3">
          <MapControls camera={camera} onCameraChange={setCamera} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-5 py-3">
        <View className="grow">
          <Text variant="strong">{formatPosition(camera)}</Text>
          <Text variant="caption">{t('positionPicker.hint')}</Text>
        </View>
        <Button
          label={t('positionPicker.confirm')}
          onPress={() => onSelect(roundPosition(camera))}
          className="grow"
        />
      </View>
    </>
  );
}

function PickerContent({
  initialPosition,
  onSelect,
  onClose,
}: PositionPickerSheetProps): ReactElement | null {
  const { t } = useTranslation('map');
  const lastCamera = useMapCamera();
  const initialCamera = initialPosition
    ? getCameraAt(initialPosition, ADJUSTMENT_ZOOM)
    : lastCamera;

  function selectPosition(position: Position): void {
    onSelect(position);
    onClose();
  }

  if (!isMapAvailable())
    return <EmptyState icon="map-marker-off-outline" title={t('unavailable')} />;
  return (
    initialCamera && <PositionPicker initialCamera={initialCamera} onSelect={selectPosition} />
  );
}

/** Picks a position by moving the map under a fixed pin. */
export function PositionPickerSheet(props: PositionPickerSheetProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Sheet
      visible={props.visible}
      title={t('positionPicker.title')}
      onClose={props.onClose}
      contentLayout="fill"
    >
      <PickerContent {...props} />
    </Sheet>
  );
}
