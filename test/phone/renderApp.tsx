import { AppProviders } from '@sumbi/app/src/providers/AppProviders';
import { initializeApp } from '@sumbi/app/src/providers/initializeApp';
import { queryClient } from '@sumbi/app/src/services/queryClient';
import { clearSession, saveSession } from '@sumbi/app/src/stores/sessionStore';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import timers from 'node:timers';
import { buildNewUser } from '../standIn/routes/accounts';

// React Query's garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  ...timers,
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
});

export function buildUser(overrides = {}) {
  return buildNewUser({
    email: 'mina@sumbi.test',
    emailConfirmed: true,
    handle: 'mina',
    displayName: 'Mina',
    profileComplete: true,
    certLevel: 'advanced',
    ...overrides,
  });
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
