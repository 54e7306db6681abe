import { shrinkToEdge } from '@sumbi/core/media/sizes';
import type { FrameRequest } from './videoFrames';

function loadFrame(video: HTMLVideoElement, request: FrameRequest): Promise<unknown> {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error('Loading videoUri timed out')), request.timeoutMs);
    video.onerror = () => reject(new Error(video.error?.message));
    video.onloadeddata = () => (video.currentTime = request.timeSec);
    video.onseeked = resolve;
    video.preload = 'auto';
    video.src = request.videoUri;
    video.load();
  });
}

// expo-video generates no thumbnails on the web.
export async function captureVideoFrame(request: FrameRequest): Promise<string> {
  const video = document.createElement('video');
  try {
    await loadFrame(video, request);
    if (video.videoWidth === 0) throw new Error('The browser cannot decode the video track');
    const videoSize = { width: video.videoWidth, height: video.videoHeight };
    const size = shrinkToEdge(videoSize, request.maxEdgePx);
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(video, 0, 0, size.width, size.height);
    return canvas.toDataURL('image/jpeg', request.quality);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
