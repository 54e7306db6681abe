import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button, type ButtonProps } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';

export interface PassScannerProps {
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
}

/** A tablet on a stand scans with its front camera, so the choice outlives the sheet. */
export const useCameraFacing = create<'back' | 'front'>(() => 'back');

function switchCamera(): void {
  useCameraFacing.setState((facing) => (facing === 'back' ? 'front' : 'back'));
}

/** Surrounds the camera preview with an aiming frame and the control that switches cameras. */
export function CameraFrame({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('desk');
  return (
    <View className="h-60 items-center justify-center overflow-hidden rounded-card bg-media">
      {children}
      <View pointerEvents="none" className="h-40 w-40 rounded-card border-2 border-onMedia" />
      <View className="absolute bottom-1 right-1">
        <IconButton
          variant="overMedia"
          icon="camera-flip-outline"
          label={t('camera.switch')}
          onPress={switchCamera}
        />
      </View>
    </View>
  );
}

/** Replaces the frame until the camera permission is asked for. */
export function CameraPrompt({
  message,
  action,
}: {
  message: string;
  action: ButtonProps;
}): ReactElement {
  return (
    <View className="min-h-60 items-center justify-center gap-3 rounded-card border border-border bg-inset p-5">
      <IconTile icon="qrcode-scan" size={56} />
      <Text variant="caption" className="text-center">
        {message}
      </Text>
      <Button {...action} />
    </View>
  );
}
