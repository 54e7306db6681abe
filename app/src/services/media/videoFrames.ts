import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

export interface FrameRequest {
  videoUri: string;
  timeSec: number;
  maxEdgePx: number;
  quality: number;
  timeoutMs: number;
}

function waitUntilReady(player: VideoPlayer, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Loading videoUri timed out')), timeoutMs);
    player.addListener('statusChange', ({ status, error }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      if (status === 'error') reject(new Error(error?.message));
      else resolve();
    });
  });
}

/** Writes one frame of a local video to a temporary JPEG, and returns its URI. */
export async function captureVideoFrame(request: FrameRequest): Promise<string> {
  const player = createVideoPlayer(request.videoUri);
  try {
    // iOS returns no thumbnails until the source has loaded.
    if (player.status !== 'readyToPlay') await waitUntilReady(player, request.timeoutMs);
    const [thumbnail] = await player.generateThumbnailsAsync([request.timeSec], {
      maxWidth: request.maxEdgePx,
      maxHeight: request.maxEdgePx,
    });
    if (!thumbnail) throw new Error(`The video has no frame at timeSec ${request.timeSec}`);
    const image = await ImageManipulator.manipulate(thumbnail).renderAsync();
    return (await image.saveAsync({ compress: request.quality })).uri;
  } finally {
    player.release();
  }
}
