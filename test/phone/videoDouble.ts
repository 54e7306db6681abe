// The part of expo-video's API that the app uses. Like a native player, a released one throws.
import { EventEmitter } from 'node:events';
import { useEffect, useMemo } from 'react';

const livePlayers = new Set();

class PlayerDouble {
  status = 'loading';
  playing = false;
  currentTime = 0;
  availableVideoTracks = [];
  emitter = new EventEmitter();

  constructor(uri) {
    this.uri = uri;
    livePlayers.add(this);
  }

  setPlaying(isPlaying) {
    if (!livePlayers.has(this)) throw new Error('The player was already released');
    this.playing = isPlaying;
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  release() {
    livePlayers.delete(this);
  }

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emitStatus(status) {
    this.status = status;
    this.emitter.emit('statusChange', { status });
  }

  async generateThumbnailsAsync(times) {
    return this.status === 'readyToPlay' ? times.map(() => ({ width: 1080, height: 1920 })) : [];
  }
}

/** Returns the players that have not been released, oldest first. */
export function listLivePlayers() {
  return [...livePlayers];
}

export function createVideoPlayer(source) {
  const player = new PlayerDouble(source);
  queueMicrotask(() => player.emitStatus('readyToPlay'));
  return player;
}

export function useVideoPlayer(source, setup) {
  const uri = source.uri ?? source;
  const player = useMemo(() => {
    const newPlayer = new PlayerDouble(uri);
    setup?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- As in expo-video, only a new URI creates a player.
  }, [uri]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const VideoView = 'VideoView';
