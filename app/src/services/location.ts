import type { Position } from '@sumbi/core/places/distance';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 20_000;
const MAX_LAST_FIX_AGE_MS = 2 * MINUTE_MS;
const FIX_OPTIONS = {
  // High accuracy uses GPS. The default relies on Wi-Fi and cell towers, which are absent at sea.
  accuracy: Location.Accuracy.High,
  // Only browsers read this. Without it they may return a fix of any age.
  maximumAge: MAX_LAST_FIX_AGE_MS,
};

export type PositionResult =
  | { status: 'granted'; position: Position }
  /** The user refused the permission. */
  | { status: 'denied' }
  /** Location services are off, or there was no fix before the timeout. */
  | { status: 'unavailable' };

/** expo-location has no timeout, and below deck a fix may never come. */
async function waitForFix(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await Promise.race([
      Location.getCurrentPositionAsync(FIX_OPTIONS),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      }),
    ]);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the device's position, asking for permission if needed. It never rejects. */
export async function getCurrentPosition(): Promise<PositionResult> {
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return { status: 'denied' };
    const fix =
      (await waitForFix()) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_FIX_AGE_MS }));
    if (!fix) return { status: 'unavailable' };
    return { status: 'granted', position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}
