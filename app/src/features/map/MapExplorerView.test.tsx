import { ApiError } from '@sumbi/core/contract/errors';
import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { STEP_ITEM_COUNT } from '@sumbi/core/places/mapIndex';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { animateToRegion } from '@sumbi/test/phone/mapsDouble';
import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { buildPlace } from '@sumbi/test/support/placeSummaries';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { openPlaceStorage } from '../../services/placeStorage/openPlaceStorage';
import { updatePreferences } from '../../stores/preferenceStore';
import { clearSession, saveSession } from '../../stores/sessionStore';
import { useCatalogueStore } from '../places/sync/catalogue';
import {
  editPersonalPlaces,
  refreshCatalogue,
  refreshPersonalPlaces,
} from '../places/sync/syncTasks';
import { usePlaceSync } from '../places/usePlaceSync';
import { setMapCamera, useMapCamera } from './cameraStore';
import { MapExplorerView } from './MapExplorerView';
import { closePreview } from './preview/previewStore';

jest.mock('react-native-maps', () => require('../../../../test/phone/mapsDouble'));
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { push: jest.fn() },
  useFocusEffect: jest.fn(),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 33.2, longitude: 126.5 } }),
}));

const WEST_WALL = buildPlace({ name: 'West Wall', lng: 179.9, difficulty: 'advanced' });
const EAST_LODGE = buildPlace({ name: 'East Lodge', lng: -179.9, kind: 'resort' });
const HOME_REEF = buildPlace({ name: 'Home Reef', names: { ko: '"우리" 리프' }, lng: 10 });
const EMPTY_CHANGES = { items: [], removedIds: [], isReset: false, hasMore: false };

function MapHarness() {
  usePlaceSync();
  const camera = useMapCamera();
  return camera && <MapExplorerView camera={camera} />;
}

async function renderMap(options = {}) {
  setMapCamera({ lat: 0, lng: 10, zoom: 9 });
  await renderApp(<MapHarness />, options);
  await act(refreshCatalogue);
  const frame = screen.queryByTestId('map-frame');
  if (!frame) return;
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 640 } } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

const listPinNames = () =>
  screen
    .queryAllByTestId('marker')
    .map((marker) => marker.props.accessibilityLabel)
    .sort();

function panToDateLine() {
  // Google Maps subtracts the western edge from the eastern one without wrapping.
  const longitudeDelta = Platform.OS === 'android' ? -359.5 : 0.5;
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 0,
    longitude: 180,
    latitudeDelta: 0.8,
    longitudeDelta,
  });
}

beforeEach(() => {
  closePreview();
  animateToRegion.mockClear();
  Constants.expoConfig.extra.hasAndroidMapKey = true;
  stubEndpoint(placeEndpoints.getPersonalPlaces, () => ({ privateSites: [], wishListIds: [] }));
  stubEndpoint(placeEndpoints.pullPlaceChanges, () => ({
    ...EMPTY_CHANGES,
    items: [WEST_WALL, EAST_LODGE, HOME_REEF],
    isReset: true,
    nextCursor: 'first',
  }));
});

test('a pin opens a preview that leads to the site', async () => {
  await renderMap();
  fireEvent.press(screen.getByLabelText('Home Reef, Dive site'));
  fireEvent.press(await screen.findByLabelText('View details'));
  expect(router.push).toHaveBeenCalledWith(`/sites/${HOME_REEF.id}`);
});

test('another pin replaces an open preview', async () => {
  await renderMap();
  panToDateLine();
  fireEvent.press(screen.getByLabelText('West Wall, Dive site'));
  expect(await screen.findByText('West Wall')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('East Lodge, Resort'));

  expect(await screen.findByText('East Lodge')).toBeOnTheScreen();
  expect(screen.queryByText('West Wall')).toBeNull();
});

test('a region across the 180th meridian shows the pins on both sides', async () => {
  await renderMap();
  panToDateLine();
  expect(listPinNames()).toEqual(['East Lodge, Resort', 'West Wall, Dive site']);
});

test('a region that the map reports is not sent back to it', async () => {
  await renderMap();
  panToDateLine();
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('the dark theme recreates the map on the same region', async () => {
  await renderMap();
  panToDateLine();
  act(() => updatePreferences({ theme: 'dark' }));
  expect(screen.getByTestId('map').props).toMatchObject({
    userInterfaceStyle: 'dark',
    initialRegion: { longitude: -180 },
  });
});

test('a build without a Google Maps key lists the places on Android, and keeps the map on iOS', async () => {
  Constants.expoConfig.extra.hasAndroidMapKey = false;
  await renderMap();
  const isAndroid = Platform.OS === 'android';
  expect(screen.queryAllByTestId('map')).toHaveLength(isAndroid ? 0 : 1);
  expect(screen.queryAllByText('West Wall')).toHaveLength(isAndroid ? 1 : 0);
});

test('after a restart without a signal, the pins come from the device', async () => {
  await renderMap();
  screen.unmount();
  useCatalogueStore.setState(useCatalogueStore.getInitialState());
  onlineManager.setOnline(false);
  await renderMap();
  expect(listPinNames()).toEqual(['Home Reef, Dive site']);
});

test('the stored catalogue follows additions and removals across several read batches', async () => {
  await renderMap();
  const addedPlaces = Array.from({ length: 1200 }, () => buildPlace());
  stubEndpoint(placeEndpoints.pullPlaceChanges, () => ({
    ...EMPTY_CHANGES,
    items: addedPlaces,
    removedIds: [WEST_WALL.id],
    nextCursor: 'second',
  }));
  await act(refreshCatalogue);

  const { places } = await (await openPlaceStorage()).readCatalogue();
  expect(places.map(({ id }) => id)).toEqual(
    [EAST_LODGE, HOME_REEF, ...addedPlaces].map(({ id }) => id).sort(),
  );
});

test('a catalogue that is indexed in slices reaches the map', async () => {
  await renderMap();
  const items = Array.from({ length: STEP_ITEM_COUNT }, () => buildPlace({ lng: 10 }));
  stubEndpoint(placeEndpoints.pullPlaceChanges, () => ({
    ...EMPTY_CHANGES,
    items,
    nextCursor: 'second',
  }));
  await act(refreshCatalogue);
  expect(
    await screen.findByLabelText(`${STEP_ITEM_COUNT + 1} places around Home Reef`),
  ).toBeOnTheScreen();
});

describe('a download of one place a page', () => {
  function stubPages(pageCount: number, { hasMoreAtEnd = false } = {}) {
    const pages = Array.from({ length: pageCount }, (_, index) => ({
      ...EMPTY_CHANGES,
      items: [buildPlace()],
      isReset: index === 0,
      hasMore: hasMoreAtEnd || index < pageCount - 1,
      nextCursor: `page-${index}`,
    }));
    stubEndpoint(placeEndpoints.pullPlaceChanges, () => {
      if (pages.length === 0) throw new ApiError('rate_limited');
      return pages.shift();
    });
  }

  test('updates the catalogue only when its size doubles, and at the end', async () => {
    await renderMap();
    stubPages(20);
    const sizes: number[] = [];
    const unsubscribe = useCatalogueStore.subscribe(({ placesById }) =>
      sizes.push(placesById.size),
    );
    await act(refreshCatalogue);
    unsubscribe();
    expect(sizes).toEqual([3, 6, 12, 20]);
  });

  test('shows the pages that arrived before a failure', async () => {
    await renderMap();
    stubPages(5, { hasMoreAtEnd: true });
    await act(refreshCatalogue);
    expect(useCatalogueStore.getState().placesById.size).toBe(5);
  });
});

describe('a private site saved offline before the session expired', () => {
  async function signInAfterOfflineSave(owner, nextUser) {
    const putSite = stubEndpoint(placeEndpoints.putPrivateSite, () => ({}));
    await renderMap({ user: owner });
    act(() => onlineManager.setOnline(false));
    const fields = {
      name: 'Secret',
      lat: 0.2,
      lng: 10,
      maxDepthM: null,
      difficulty: null,
      description: null,
    };
    await act(() => editPersonalPlaces({ type: 'putSite', siteId: randomUUID(), fields }));
    expect(listPinNames()).toContain('Secret, Dive site');
    fireEvent.press(screen.getByLabelText('Secret, Dive site'));
    await act(() => clearSession('expired'));

    act(() => onlineManager.setOnline(true));
    await act(() =>
      saveSession({ accessToken: 'access-token', refreshToken: 'refresh-token', user: nextUser }),
    );
    await act(refreshPersonalPlaces);
    return putSite;
  }

  test('is sent once when its owner signs in again', async () => {
    const owner = buildUser();
    expect(await signInAfterOfflineSave(owner, owner)).toHaveBeenCalledTimes(1);
  });

  test('is neither shown to nor sent by another account', async () => {
    expect(await signInAfterOfflineSave(buildUser(), buildUser())).not.toHaveBeenCalled();
    expect(listPinNames()).toEqual(['Home Reef, Dive site']);
    expect(screen.queryByText('Secret')).toBeNull();
  });
});

test('My dives turns on while the log has no located dives', async () => {
  await renderMap({ user: buildUser() });
  fireEvent.press(screen.getByRole('switch', { name: 'My dives' }));
  expect(screen.getByRole('switch', { name: 'My dives' })).toBeChecked();
});

test('Locate me animates to the position', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await renderMap();
  fireEvent.press(screen.getByLabelText('Locate me'));
  await waitFor(() => expect(animateToRegion).toHaveBeenCalled());
  expect(animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: expect.closeTo(33.2),
    longitude: 126.5,
  });
});

test('a denied location offers the system settings and leaves the map where it is', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await renderMap();
  fireEvent.press(screen.getByLabelText('Locate me'));
  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  expect(animateToRegion).not.toHaveBeenCalled();
});
