import { useEffect, useEffectEvent } from 'react';
import { subscribeToRealtime, type RealtimeListener } from '../services/realtime';

export function useRealtime(listener: RealtimeListener): void {
  const onFrame = useEffectEvent(listener);
  useEffect(() => subscribeToRealtime((frame) => onFrame(frame)), []);
}
