import type { VideoPlayer, VideoView } from 'expo-video';

function getVideoElement(view: VideoView | null): HTMLVideoElement | undefined {
  return view?.nativeRef.current;
}

/** By default a browser loads only the metadata of a paused video. */
export function startBuffering(view: VideoView | null): void {
  getVideoElement(view)?.setAttribute('preload', 'auto');
}

/**
 * `player.play()` leaves the element's promise unhandled. It rejects when a pause interrupts it,
 * and on a load error, which the player also reports as its status.
 */
export function startPlayback(_player: VideoPlayer, view: VideoView | null): void {
  getVideoElement(view)
    ?.play()
    .catch(() => undefined);
}

/** A browser plays only the sound of a clip for which it has no video decoder. */
export function isVideoTrackDecodable(_player: VideoPlayer, view: VideoView | null): boolean {
  return getVideoElement(view)?.videoWidth !== 0;
}

/** On the web `useVideoPlayer` leaves the player's timer and its download running. */
export function releasePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = 0;
  player.replace(null);
}
