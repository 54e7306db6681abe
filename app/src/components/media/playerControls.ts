import type { VideoPlayer, VideoView } from 'expo-video';

/** A native player buffers as soon as it has a source. */
export function startBuffering(_view: VideoView | null): void {}

export function startPlayback(player: VideoPlayer, _view: VideoView | null): void {
  player.play();
}

/** Android plays only the sound of a clip for which it has no video decoder. */
export function isVideoTrackDecodable(player: VideoPlayer, _view: VideoView | null): boolean {
  return player.availableVideoTracks[0]?.isSupported ?? true;
}

/** `useVideoPlayer` releases a native player itself. */
export function releasePlayer(_player: VideoPlayer): void {}
