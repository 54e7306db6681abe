import { useMutation } from '@tanstack/react-query';
import { Camera, CameraView, type CameraType } from 'expo-camera';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PERMISSION_DENIED, type pickAssets } from '../../services/media/pickAssets';

const PREVIEW_HEIGHT_RATIO = 0.5;

interface CaptureHandlers {
  onCapture(assets: ImagePickerAsset[]): void;
  onError(error: unknown): void;
}

function Viewfinder({ onCapture, onError }: CaptureHandlers): ReactElement {
  const { t } = useTranslation('media');
  const { width, height } = useWindowDimensions();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({
    mutationFn: () => cameraRef.current!.takePictureAsync(),
    onSuccess: (photo) => onCapture([{ ...photo, type: 'image' }]),
    onError,
    meta: { handlesError: true },
  });
  return (
    <View className="gap-3 px-4">
      <View
        className="max-w-full self-center overflow-hidden rounded-card bg-media"
        style={{
          height: height * PREVIEW_HEIGHT_RATIO,
          aspectRatio: width > height ? 4 / 3 : 3 / 4,
        }}
      >
        <CameraView
          ref={cameraRef}
          testID="photo-camera"
          facing={facing}
          onCameraReady={() => setIsReady(true)}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute bottom-1 right-1">
          <IconButton
            variant="overMedia"
            icon="camera-flip-outline"
            label={t('picker.switchCamera')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </View>
      <Button
        icon="camera-outline"
        label={t('picker.takePhoto')}
        disabled={!isReady}
        loading={capture.isPending}
        onPress={capture.mutate}
      />
    </View>
  );
}

export interface PhotoCamera {
  /** The live preview, to be rendered while `takePhoto` is pending. */
  viewfinder: ReactElement | null;
  takePhoto: typeof pickAssets;
}

export function usePhotoCamera(): PhotoCamera {
  const [handlers, setHandlers] = useState<CaptureHandlers | null>(null);

  async function takePhoto(): ReturnType<typeof pickAssets> {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) return PERMISSION_DENIED;
    return new Promise<ImagePickerAsset[]>((resolve, reject) =>
      setHandlers({ onCapture: resolve, onError: reject }),
    ).finally(() => setHandlers(null));
  }

  return { viewfinder: handlers && <Viewfinder {...handlers} />, takePhoto };
}
