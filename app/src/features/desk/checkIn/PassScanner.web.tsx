// expo-camera's web scanner downloads its decoder from a CDN, and the app contacts no other host.
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { CameraFrame, useCameraFacing, type PassScannerProps } from './CameraFrame';

const SCAN_INTERVAL_MS = 200;
const FRAME_WIDTH_PX = 640;

interface ScanOptions extends PassScannerProps {
  facingMode: 'environment' | 'user';
  signal: AbortSignal;
}

/** Plays the camera in `video` and decodes its frames until `signal` aborts. */
async function scanVideo(
  video: HTMLVideoElement,
  { facingMode, signal, onScan }: ScanOptions,
): Promise<void> {
  const { default: decodeQr } = await import('jsqr');
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode, width: FRAME_WIDTH_PX },
  });
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    await video.play();
    while (context && !signal.aborted) {
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      context.drawImage(video, 0, 0);
      const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
      const qrCode = decodeQr(data, width, height, { inversionAttempts: 'dontInvert' });
      if (qrCode?.data) onScan(qrCode.data);
      await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
    }
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
}

function CameraPreview({
  onScan,
  onError,
}: PassScannerProps & { onError(error: Error): void }): ReactElement {
  const facingMode = useCameraFacing() === 'back' ? 'environment' : 'user';
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (!videoRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    scanVideo(videoRef.current, { facingMode, signal, onScan: (text) => reportScan(text) }).catch(
      (error: Error) => {
        if (!signal.aborted) reportError(error);
      },
    );
    return () => controller.abort();
  }, [facingMode]);
  return (
    <video
      ref={videoRef}
      aria-hidden
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export function PassScanner({ onScan }: PassScannerProps): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const [error, setError] = useState<Error | null>(null);
  if (error) {
    return (
      <Notice
        tone="warning"
        icon="camera-off-outline"
        message={t(error.name === 'NotAllowedError' ? 'camera.denied' : 'camera.unavailable')}
        action={{ label: t('common:actions.retry'), onPress: () => setError(null) }}
      />
    );
  }
  return (
    <CameraFrame>
      <CameraPreview onScan={onScan} onError={setError} />
    </CameraFrame>
  );
}
