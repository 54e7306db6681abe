import type { Session, User } from '@sumbi/core/accounts/user';
import { create } from 'zustand';
import type { Credentials } from '../services/api/apiClient';
import {
  deleteCredentials,
  readCredentials,
  writeCredentials,
} from '../services/storage/credentialStorage';
import { subscribeToExternalWrites } from '../services/storage/storageEvents';
import { createStoredValue } from '../services/storage/storedValue';
import { showErrorToast } from '../services/toast';

type SessionEndReason = 'signedOut' | 'expired';

interface SessionState {
  user: User | null;
  /** Why the last session ended. `expired` sends the member back to Sign-in. */
  endReason: SessionEndReason | null;
}

const storedUser = createStoredValue<User>('user');

export const useSessionStore = create<SessionState>(() => ({ user: null, endReason: null }));

/** Returns the signed-in member, or null for a guest. */
export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.user);
}

/** Calls `listener` after every sign-in, sign-out and switch of account. */
export function subscribeToAccountChange(listener: (previousUser: User | null) => void): void {
  useSessionStore.subscribe((state, previous) => {
    if (state.user?.id !== previous.user?.id) listener(previous.user);
  });
}

/** Returns the tokens of the member on screen. Another tab may have stored another account's. */
export async function readSessionCredentials(): Promise<Credentials | null> {
  const credentials = await readCredentials();
  return credentials?.userId === useSessionStore.getState().user?.id ? credentials : null;
}

/** Follows a sign-in or sign-out in another browser tab. */
async function adoptStoredSession(): Promise<void> {
  const [credentials, user] = await Promise.all([readCredentials(), storedUser.read()]);
  if (credentials?.userId === useSessionStore.getState().user?.id) return;
  useSessionStore.setState({
    user: credentials?.userId === user?.id ? user : null,
    endReason: null,
  });
}

/** Reads the cached session without contacting the server. */
export async function restoreSession(): Promise<void> {
  subscribeToExternalWrites(adoptStoredSession);
  const [credentials, user] = await Promise.all([readCredentials(), storedUser.read()]);
  if (user && credentials?.userId === user.id) useSessionStore.setState({ user });
  // The iOS keychain outlives an uninstall.
  else if (credentials) await deleteCredentials();
}

/** If storage refuses the write, the member is told and the session lasts until the app exits. */
export async function saveSession({ accessToken, refreshToken, user }: Session): Promise<void> {
  await writeCredentials({ userId: user.id, accessToken, refreshToken }).catch(showErrorToast);
  await storedUser.write(user).catch(showErrorToast);
  useSessionStore.setState({ user, endReason: null });
}

/** Stores a newer record of the signed-in member. A late response for another account is ignored. */
export async function saveCurrentUser(user: User): Promise<void> {
  if (useSessionStore.getState().user?.id !== user.id) return;
  useSessionStore.setState({ user });
  await storedUser.write(user).catch(showErrorToast);
}

/** Either deletion is enough to end the session, because a restore needs both values. */
export async function clearSession(endReason: SessionEndReason): Promise<void> {
  try {
    await Promise.all([deleteCredentials(), storedUser.remove()]);
  } finally {
    useSessionStore.setState({ user: null, endReason });
  }
}
