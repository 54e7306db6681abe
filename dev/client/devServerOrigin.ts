import { setDefaultServerOrigin } from '@sumbi/app/src/services/api/serverOrigin';
import Constants from 'expo-constants';

/** Uses the API on Metro's host, which a phone on the same network can reach. */
export function connectToDevServer(): void {
  const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
  if (!apiPort) return;
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  setDefaultServerOrigin(`http://${host}:${apiPort}`);
}
