import { AppProviders } from '@sumbi/app/src/providers/AppProviders';
import { initializeApp } from '@sumbi/app/src/providers/initializeApp';
import { clearSession, saveSession } from '@sumbi/app/src/stores/sessionStore';
import { act, renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';
import { StandInSocket } from '../standIn/socket';
import { StandIn } from '../standIn/standIn';
import { routeRequestsTo } from './apiStubs';
// Registers the cleanup after each test.
import './renderApp';

// expo-router's Reanimated mock creates shared values anew on each render, which remounts list rows.
jest.dontMock('react-native-reanimated');

// React Native loads its components on first use, so a file's first test may have to transform them.
jest.setTimeout(240_000);

const ROUTE_DIRECTORY = join(__dirname, '../../app/app');

/** Call it at the top level: with a cold transform cache, a route loads too slowly for findBy. */
export function preloadRoutes(routePaths) {
  for (const routePath of ['_layout', '(tabs)/_layout', ...routePaths]) {
    jest.requireActual(join(ROUTE_DIRECTORY, routePath));
  }
}

/** Connects the app's requests and socket to a new, empty stand-in until the test ends. */
export function startStandIn() {
  const standIn = new StandIn();
  routeRequestsTo(standIn);
  globalThis.WebSocket = StandInSocket.bind(null, standIn.store);
  return standIn;
}

/** Renders the whole app at `initialUrl`, signed in as a stand-in's `member` or as a guest. */
export async function renderRoutes(initialUrl, { member = null, services = {} } = {}) {
  await initializeApp();
  await (member ? saveSession(member.session) : clearSession('signedOut'));
  const view = renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter switches to fake timers, under which React Query's notifications never run.
  jest.useRealTimers();
  await act(initializeApp);
  return view;
}
