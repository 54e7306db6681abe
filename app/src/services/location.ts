import type { Position } from '@sumbi/core/places/distance';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 20_000;
const MAX_LAST_FIX_AGE_MS = 2 * MINUTE_MS;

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
      // High accuracy uses GPS. The default relies on Wi-Fi and cell towers, which are absent at sea.
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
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
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const fix =
      (await waitForFix()) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_FIX_AGE_MS }));
    if (!fix) return { status: 'unavailable' };
    return { status: 'granted', position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}
