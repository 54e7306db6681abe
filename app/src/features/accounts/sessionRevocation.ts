import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { jwtDecode } from 'jwt-decode';
import { createSerialQueue } from '../../lib/serialQueue';
import { callApi } from '../../services/api/api';
import { readCredentials } from '../../services/storage/credentialStorage';
import { createStoredValue } from '../../services/storage/storedValue';
import { showErrorToast } from '../../services/toast';
import { clearSession } from '../../stores/sessionStore';

// A session id can only end its session, so it is safe to keep on the device after a sign-out.
const pendingSessionIds = createStoredValue<string[]>('pendingSessionRevocations');
const runInOrder = createSerialQueue();

function updatePendingIds(update: (sessionIds: string[]) => string[]): Promise<void> {
  return runInOrder(async () =>
    pendingSessionIds.write(update((await pendingSessionIds.read()) ?? [])),
  );
}

/** Records that the session of `accessToken` must be ended on the server. */
export async function queueSessionRevocation(accessToken: string): Promise<void> {
  const { sid: sessionId } = jwtDecode<{ sid: string }>(accessToken);
  await updatePendingIds((sessionIds) => [...sessionIds, sessionId]);
}

/** Ends the queued sessions on the server. It never rejects. */
export async function sendSessionRevocations(): Promise<void> {
  try {
    for (const sessionId of (await pendingSessionIds.read()) ?? []) {
      await callApi(accountEndpoints.signOut, { body: { sessionId } });
      await updatePendingIds((sessionIds) => sessionIds.filter((id) => id !== sessionId));
    }
  } catch {
    // The remaining ids stay queued until the next reconnect, foreground or start.
  }
}

/** Signs out at once, offline too. The server ends the session when it is next reachable. */
export async function signOut(): Promise<void> {
  const credentials = await readCredentials();
  // Full storage must not prevent a sign-out.
  if (credentials) await queueSessionRevocation(credentials.accessToken).catch(showErrorToast);
  await clearSession('signedOut');
  void sendSessionRevocations();
}
