import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import type { User } from '@sumbi/core/accounts/user';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createSerialQueue } from '../../lib/serialQueue';
import { callApi } from '../../services/api/api';
import { subscribeToResume } from '../../services/connectivity/connectivity';
import { queryClient } from '../../services/queryClient';
import { acknowledgePreferences, usePreferenceStore } from '../../stores/preferenceStore';
import { saveCurrentUser, useCurrentUser } from '../../stores/sessionStore';
import { sendSessionRevocations } from './sessionRevocation';

const CURRENT_USER_KEY = ['currentUser'];

// An earlier change must not reach the server after a later one.
const runInOrder = createSerialQueue();

async function syncAccount(userId: string): Promise<User> {
  const changes = usePreferenceStore.getState().unsyncedChanges[userId];
  const user = changes
    ? await callApi(accountEndpoints.updateMe, { body: changes }, { asUserId: userId })
    : await callApi(accountEndpoints.getMe, {}, { asUserId: userId });
  if (changes) acknowledgePreferences(userId, changes);
  await saveCurrentUser(user);
  return user;
}

/** Fetches the member's record again, after their roles or membership changed. */
export function refreshCurrentUser(): Promise<void> {
  return queryClient.resetQueries({ queryKey: CURRENT_USER_KEY });
}

/** Sends preference changes and sign-outs, and refreshes the member's record on resume. */
export function useAccountSync(): void {
  const userId = useCurrentUser()?.id ?? '';
  const unsyncedChanges = usePreferenceStore((state) => state.unsyncedChanges[userId]);
  useQuery({
    queryKey: [...CURRENT_USER_KEY, userId],
    queryFn: () => runInOrder(() => syncAccount(userId)),
    enabled: userId !== '',
    staleTime: 0,
  });
  useEffect(() => {
    if (unsyncedChanges) void refreshCurrentUser();
  }, [unsyncedChanges]);
  useEffect(() => {
    void sendSessionRevocations();
    return subscribeToResume(sendSessionRevocations);
  }, []);
}
