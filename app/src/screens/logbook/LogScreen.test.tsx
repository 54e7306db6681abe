import { buildUser } from '@sumbi/test/phone/renderApp';
import { buildLocalDive, renderLogbook } from '@sumbi/test/phone/renderLogbook';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { Dimensions } from 'react-native';
import { Text as SvgText } from 'react-native-svg';
import ConflictScreen from './ConflictScreen';
import DeletedDivesScreen from './DeletedDivesScreen';
import DiveScreen from './DiveScreen';
import LogScreen from './LogScreen';
import StatisticsScreen from './StatisticsScreen';
import TripsScreen from './TripsScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), back: jest.fn(), canGoBack: () => true },
  useLocalSearchParams: jest.fn(),
  usePathname: () => '/log',
}));

const DIVES = [
  buildLocalDive({ placeName: 'Munseom', maxDepthM: 31.7, bottomMin: 40 }),
  buildLocalDive({ placeName: 'Osezaki', date: '2026-04-02', notes: 'Frogfish' }),
];

beforeEach(() => useLocalSearchParams.mockReturnValue({}));

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

function renderWithDive(element, dive) {
  useLocalSearchParams.mockReturnValue({ id: dive.id });
  return renderLogbook(element, { dives: [dive] });
}

function listDives(logbook) {
  return logbook.store.getState().orderedDives;
}

test('an empty log offers an import', async () => {
  await renderLogbook(<LogScreen />);
  await pressButton('Import dives');
  expect(router.push).toHaveBeenCalledWith('/dives/import');
});

test('numbers and totals continue from the earlier dives', async () => {
  await renderLogbook(<LogScreen />, { dives: DIVES, user: buildUser({ earlierDiveCount: 100 }) });
  const [latestCard] = await screen.findAllByTestId('dive-card');
  expect(latestCard).toHaveTextContent(/#102.*Osezaki/);
  for (const label of ['Dives: 102', 'Total bottom time: 1 h 25 min', 'Deepest: 31.7 m']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a found dive keeps its number', async () => {
  await renderLogbook(<LogScreen />, { dives: DIVES });
  await fireEventAsync.changeText(await screen.findByLabelText('Search your dives'), 'frog');
  expect(screen.getByTestId('dive-card')).toHaveTextContent(/#2.*Osezaki/);
});

test('a search finds its dive in a log that is indexed in slices', async () => {
  const { fields } = buildLocalDive({ date: '2026-05-01' });
  const laterDives = Array.from({ length: 1000 }, (_, index) => ({
    ...DIVES[0],
    id: `dive-${index}`,
    fields,
  }));
  await renderLogbook(<LogScreen />, { dives: [...DIVES, ...laterDives] });
  await fireEventAsync.changeText(await screen.findByLabelText('Search your dives'), 'frog');
  expect(await screen.findByText('1 dive matches')).toBeOnTheScreen();
});

test('a refused dive says why', async () => {
  const refusal = { code: 'invalid_input', fields: { date: 'date_in_future' } };
  await renderWithDive(<DiveScreen />, buildLocalDive({}, { refusal }));
  expect(
    await screen.findByText(/Date and time: The date can’t be in the future/),
  ).toBeOnTheScreen();
});

test('a screen reader steps through the profile', async () => {
  const [dive] = DIVES;
  const logbook = await renderWithDive(<DiveScreen />, dive);
  const profile = {
    timeSec: [0, 60, 120],
    depthM: [0, 12, 5],
    tempC: null,
    pressureBar: [200, 190, 185],
  };
  await act(() => logbook.saveDives([{ ...dive, profile }]));
  const chart = await screen.findByRole('slider');
  await fireEventAsync(screen.getByRole('img', { name: 'Depth profile' }), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  await fireEventAsync(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: '2:00, 5 m, 185 bar' });
});

test('a deletion is undone from its toast', async () => {
  const logbook = await renderWithDive(<DiveScreen />, DIVES[0]);
  await pressButton('Dive options');
  await pressButton('Delete');
  await waitFor(() => expect(listDives(logbook)).toHaveLength(0));
  await pressButton('Undo');
  await waitFor(() => expect(listDives(logbook)).toHaveLength(1));
});

test('dives that were deleted together are listed newest first', async () => {
  const deletedAt = new Date().toISOString();
  const dives = DIVES.map((dive, index) => ({ ...dive, id: `dive-${index}`, deletedAt }));
  await renderLogbook(<DeletedDivesScreen />, { dives });
  const [firstTitle] = await screen.findAllByText(/Munseom|Osezaki/);
  expect(firstTitle).toHaveTextContent('Osezaki');
});

test("an edit can be kept against another device's deletion", async () => {
  const [dive] = DIVES;
  const logbook = await renderWithDive(<ConflictScreen />, {
    ...dive,
    fields: { ...dive.fields, notes: 'Octopus' },
    syncState: 'conflict',
    serverCopy: { ...dive, deletedAt: dive.updatedAt },
  });
  await pressButton('Keep the edited dive');
  await waitFor(() =>
    expect(listDives(logbook)).toMatchObject([
      { syncState: 'local', fields: { notes: 'Octopus' } },
    ]),
  );
});

test('a new trip takes the dives between its dates', async () => {
  const logbook = await renderLogbook(<TripsScreen />, { dives: DIVES });
  await pressButton('New trip');
  await fireEventAsync.changeText(await screen.findByLabelText('Trip name'), 'Izu');
  await pressButton('Save');
  await waitFor(() =>
    expect(listDives(logbook).map((dive) => dive.fields.tripName)).toEqual([null, 'Izu']),
  );
});

describe('with text at 200%', () => {
  function setFontScale(fontScale) {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  }

  beforeAll(() => setFontScale(2));
  afterAll(() => setFontScale(1));

  test('chart labels are twice their size', async () => {
    await renderLogbook(<LogScreen />, { dives: DIVES });
    await fireEventAsync(await screen.findByRole('img', { name: /^Depth chart/ }), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
    expect(screen.UNSAFE_getAllByType(SvgText)[0].props.fontSize).toBe(22);
  });

  test('statistics name each month in a row of its own', async () => {
    await renderLogbook(<StatisticsScreen />, { dives: DIVES });
    expect(await screen.findByText('Sep')).toBeOnTheScreen();
  });
});
