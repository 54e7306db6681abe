import type { Session, User } from '@sumbi/core/accounts/user';
import { create } from 'zustand';
import {
  deleteCredentials,
  readCredentials,
  writeCredentials,
} from '../services/storage/credentialStorage';
import { createStoredValue } from '../services/storage/storedValue';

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

/** Reads the cached session without contacting the server. */
export async function restoreSession(): Promise<void> {
  const [credentials, user] = await Promise.all([readCredentials(), storedUser.read()]);
  if (user && credentials?.userId === user.id) useSessionStore.setState({ user });
  // The iOS keychain outlives an uninstall.
  else if (credentials) await deleteCredentials();
}

export async function saveSession({ accessToken, refreshToken, user }: Session): Promise<void> {
  await writeCredentials({ userId: user.id, accessToken, refreshToken });
  await storedUser.write(user);
  useSessionStore.setState({ user, endReason: null });
}

/** Stores a newer record of the signed-in member. A late response for another account is ignored. */
export async function saveCurrentUser(user: User): Promise<void> {
  if (useSessionStore.getState().user?.id !== user.id) return;
  useSessionStore.setState({ user });
  await storedUser.write(user);
}

export async function clearSession(endReason: SessionEndReason): Promise<void> {
  await Promise.all([deleteCredentials(), storedUser.remove()]);
  useSessionStore.setState({ user: null, endReason });
}
