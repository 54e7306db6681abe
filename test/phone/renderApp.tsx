import { DEFAULT_MENU_ORDER } from '@sumbi/core/accounts/menu';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import timers from 'node:timers';
import { AppProviders } from '../../app/src/providers/AppProviders';
import { initializeApp } from '../../app/src/providers/initializeApp';
import { queryClient } from '../../app/src/services/queryClient';
import { clearSession, saveSession } from '../../app/src/stores/sessionStore';

// React Query's garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  ...timers,
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
});

export function buildUser(overrides = {}) {
  return {
    id: randomUUID(),
    email: 'mina@sumbi.test',
    emailConfirmed: true,
    hasPassword: true,
    handle: 'mina',
    displayName: 'Mina',
    profileComplete: true,
    avatarKey: null,
    bio: '',
    certLevel: 'advanced',
    roles: [],
    operatedResortIds: [],
    locale: 'en',
    theme: 'system',
    units: 'metric',
    menuOrder: DEFAULT_MENU_ORDER,
    mutedNotifications: [],
    earlierDiveCount: 0,
    membership: 'none',
    membershipUntil: null,
    deletedRequestedAt: null,
    ...overrides,
  };
}

/** Renders `element` inside the app's providers, signed in as `user` or as a guest. */
export async function renderApp(element, { user = null, services = {} } = {}) {
  await initializeApp();
  if (user) await saveSession({ accessToken: 'access-token', refreshToken: 'refresh-token', user });
  else await clearSession('signedOut');
  const view = render(element, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await act(initializeApp);
  return view;
}

afterEach(() => {
  cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
});
