import { clampZoom, MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@sumbi/core/places/camera';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { locateUser, useUserPositionStore } from '../places/userPosition';
import { getCameraAt } from './cameraStore';

const GROUP_CLASSES = 'overflow-hidden rounded-2xl border border-border bg-card';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Makes the button a switch. */
  isOn?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

export function MapButton({
  icon,
  label,
  onPress,
  isOn,
  isBusy,
  disabled,
}: MapButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={clsx('h-12 w-12 items-center justify-center', isOn ? 'bg-success' : 'bg-card')}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} color={isOn ? 'onAccent' : 'title'} />
      )}
    </Touchable>
  );
}

interface MapControlsProps {
  camera: MapCamera;
  onCameraChange(camera: MapCamera): void;
  /** A further MapButton, above the one that locates the user. */
  children?: ReactNode;
}

export function MapControls({ camera, onCameraChange, children }: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const isLocating = useUserPositionStore((state) => state.isLocating);
  const { isShort } = useWindowLayout();

  function changeZoom(step: number): void {
    onCameraChange({ ...camera, zoom: clampZoom(camera.zoom + step) });
  }

  // Without a position, the map stays on the last viewed region.
  async function moveToUser(): Promise<void> {
    const position = await locateUser();
    if (position) onCameraChange(getCameraAt(position, camera.zoom));
  }

  return (
    <View pointerEvents="box-none" className={clsx('items-end gap-2', isShort && 'flex-row')}>
      <View className={GROUP_CLASSES}>
        <MapButton
          icon="plus"
          label={t('zoomIn')}
          disabled={camera.zoom >= MAX_ZOOM}
          onPress={() => changeZoom(1)}
        />
        <MapButton
          icon="minus"
          label={t('zoomOut')}
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-1)}
        />
      </View>
      <View className={GROUP_CLASSES}>
        {children}
        <MapButton
          icon="crosshairs-gps"
          label={t('locateMe')}
          isBusy={isLocating}
          onPress={moveToUser}
        />
      </View>
    </View>
  );
}
