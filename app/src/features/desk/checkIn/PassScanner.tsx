import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { CameraFrame, CameraPrompt, useCameraFacing, type PassScannerProps } from './CameraFrame';

export function PassScanner({ onScan }: PassScannerProps): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const facing = useCameraFacing();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasMountError, setHasMountError] = useState(false);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return <CameraFrame />;
  if (hasMountError)
    return <Notice tone="warning" icon="camera-off-outline" message={t('camera.unavailable')} />;
  if (!permission.granted && permission.canAskAgain) {
    return (
      <CameraPrompt
        message={t('camera.explanation')}
        action={{ label: t('camera.start'), onPress: requestPermission }}
      />
    );
  }
  if (!permission.granted) {
    return (
      <Notice
        tone="warning"
        icon="camera-off-outline"
        message={t('camera.denied')}
        action={{ label: t('common:actions.openSettings'), onPress: () => Linking.openSettings() }}
      />
    );
  }
  return (
    <CameraFrame>
      <CameraView
        testID="pass-camera"
        facing={facing}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setHasMountError(true)}
        style={StyleSheet.absoluteFill}
      />
    </CameraFrame>
  );
}
