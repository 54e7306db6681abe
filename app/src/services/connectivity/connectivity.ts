import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { getBackoffDelayMs } from '../../lib/backoff';
import { getApiUrl } from '../api/serverOrigin';
import { subscribeToNetwork } from './networkEvents';

const PROBE_TIMEOUT_MS = 10_000;
const MAX_PROBE_DELAY_MS = 15_000;

let hasNetwork = true;
let isProbing = false;
let failedProbeCount = 0;
let probeTimer: ReturnType<typeof setTimeout> | undefined;

async function isServerReachable(): Promise<boolean> {
  try {
    const { data } = await axios.get(getApiUrl('/health'), { timeout: PROBE_TIMEOUT_MS });
    return data?.status === 'ok';
  } catch {
    return false;
  }
}

/**
 * Checks the server after a failed request, and keeps checking until it answers. A boat's Wi-Fi
 * without an uplink therefore counts as offline.
 */
export async function probeServer(): Promise<void> {
  if (isProbing || !hasNetwork) return;
  clearTimeout(probeTimer);
  isProbing = true;
  const isReachable = await isServerReachable();
  isProbing = false;
  onlineManager.setOnline(hasNetwork && isReachable);
  if (isReachable) failedProbeCount = 0;
  else
    probeTimer = setTimeout(probeServer, getBackoffDelayMs(failedProbeCount++, MAX_PROBE_DELAY_MS));
}

/** Feeds React Query's online and focus managers, which the whole app reads. */
export function startConnectivityMonitor(): void {
  onlineManager.setEventListener(() => undefined);
  subscribeToNetwork((isConnected) => {
    hasNetwork = isConnected;
    failedProbeCount = 0;
    onlineManager.setOnline(isConnected);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** Calls `listener` when the app reconnects or returns to the foreground. Returns the cleanup. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeFromOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && listener());
  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
  };
}
