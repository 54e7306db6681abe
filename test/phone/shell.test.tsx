import { FormSheet, useSheetDiscardGuard } from '@sumbi/app/src/components/FormSheet';
import { PagedList } from '@sumbi/app/src/components/layout/PagedList';
import { SplitView } from '@sumbi/app/src/components/layout/SplitView';
import { LogbookGate } from '@sumbi/app/src/features/logbook/LogbookGate';
import { TripSheet } from '@sumbi/app/src/features/logbook/trips/TripSheet';
import { MenuSheet } from '@sumbi/app/src/features/shell/MenuSheet';
import { usePagedQuery } from '@sumbi/app/src/hooks/usePagedQuery';
import { useSplitSelection } from '@sumbi/app/src/hooks/useSplitSelection';
import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { BackHandler, Platform, Text, TextInput } from 'react-native';
import { stubEndpoint } from './apiStubs';
import { buildUser, renderApp } from './renderApp';
import { preloadRoutes, renderRoutes, startStandIn } from './renderRoutes';

const mockLogScreen = jest.fn();
const mockGuidesScreen = () => <Text>Guide list</Text>;
jest.mock('../../app/app/(tabs)/log', () => ({ default: () => mockLogScreen() }));
jest.mock('../../app/app/(tabs)/guides', () => ({ default: () => mockGuidesScreen() }));
preloadRoutes([]);

const CRASHING_TEXT = 'crash';

function NoteForm() {
  const [text, setText] = useState('');
  useSheetDiscardGuard(text !== '');
  if (text === CRASHING_TEXT) throw new Error('NoteForm failed to render');
  return <TextInput aria-label="Note" value={text} onChangeText={setText} />;
}

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Text>Dive list</Text>
      {isOpen && (
        <FormSheet title="New note" onClose={() => setIsOpen(false)}>
          <NoteForm />
        </FormSheet>
      )}
    </>
  );
}

function SplitScreen() {
  return (
    <SplitView
      selection={useSplitSelection(String)}
      list={<Text>Dive list</Text>}
      renderDetail={(id) => <Text>Dive {id}</Text>}
      placeholder={null}
    />
  );
}

function NameList({ fetchPage }) {
  const query = usePagedQuery({ queryKey: ['names'], fetchPage });
  return (
    <PagedList
      testID="name-list"
      query={query}
      header={query.isRefetching && <Text>Refetching</Text>}
      getKey={String}
      renderItem={(name) => <Text>{name}</Text>}
      emptyState={{ icon: 'fish', title: 'No names' }}
    />
  );
}

async function renderCrashedScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  mockLogScreen.mockImplementation(() => {
    throw new Error('The screen failed to render');
  });
  await renderRoutes('/log');
  await screen.findByText('This screen stopped working');
}

async function renderSheetWithText(text) {
  mockLogScreen.mockImplementation(() => <ScreenWithSheet />);
  await renderRoutes('/log');
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
}

beforeEach(() => void startStandIn());

test('the menu still opens another tab after a screen has crashed', async () => {
  await renderCrashedScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Guides' }));
  expect(await screen.findByText('Guide list')).toBeOnTheScreen();
});

test('a retry renders a crashed screen again', async () => {
  await renderCrashedScreen();
  mockLogScreen.mockImplementation(() => <Text>Dive list</Text>);
  fireEvent.press(screen.getByLabelText(/Retry|Try again/));
  expect(await screen.findByText('Dive list')).toBeOnTheScreen();
});

test('a crash in a sheet closes only that sheet', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderSheetWithText('Octopus');
  fireEvent.changeText(screen.getByLabelText('Note'), CRASHING_TEXT);
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByText('Dive list')).toBeVisible();
});

test('an open sheet hides its screen from screen readers', async () => {
  await renderSheetWithText('');
  expect(screen.getByText('Dive list', { includeHiddenElements: true })).not.toBeVisible();
});

test('a sheet keeps its text while another screen is open', async () => {
  await renderSheetWithText('Octopus');
  act(() => router.navigate('/guides'));
  await screen.findByText('Guide list');
  act(() => router.back());
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Octopus');
});

describe('closing a new trip with a typed name', () => {
  async function closeTripSheet(answer) {
    const onClose = jest.fn();
    mockLogScreen.mockImplementation(() => (
      <LogbookGate>
        {({ logbook }) => <TripSheet logbook={logbook} onClose={onClose} />}
      </LogbookGate>
    ));
    await renderRoutes('/log', { member: startStandIn().createMember() });
    fireEvent.changeText(await screen.findByLabelText('Trip name'), 'Izu');
    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
    await fireEventAsync.press(await screen.findByRole('button', { name: answer }));
    return onClose;
  }

  test('leaves the sheet open after Keep editing', async () => {
    expect(await closeTripSheet('Keep editing')).not.toHaveBeenCalled();
  });

  test('closes the sheet after Discard', async () => {
    expect(await closeTripSheet('Discard')).toHaveBeenCalled();
  });
});

test('the menu reads the unread message count to screen readers', async () => {
  stubEndpoint(notificationEndpoints.getUnreadCounts, () => ({ notifications: 0, messages: 2 }));
  await renderApp(<MenuSheet visible onClose={jest.fn()} />, { user: buildUser() });
  expect(await screen.findByRole('button', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});

test('reaching the end of a list keeps the result of a refetch in flight', async () => {
  const names = Array.from({ length: 100 }, (_, index) => `Name ${index}`);
  let resolveRefetch;
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: names, nextCursor: 'second' })
    .mockReturnValueOnce(new Promise((resolve) => (resolveRefetch = resolve)))
    .mockResolvedValue({ items: ['Last name'], nextCursor: null });
  await renderApp(<NameList fetchPage={fetchPage} />);
  await screen.findByText('Name 0');
  fireEvent(screen.getByTestId('name-list'), 'refresh');
  await screen.findByText('Refetching');
  fireEvent(screen.getByTestId('name-list'), 'endReached');
  await act(async () => resolveRefetch({ items: ['New name', ...names], nextCursor: 'second' }));
  expect(await screen.findByText('New name')).toBeOnTheScreen();
  expect(fetchPage).toHaveBeenLastCalledWith('second');
});

if (Platform.OS === 'android') {
  test('the back button closes a detail pane that fills a narrow window', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    mockLogScreen.mockImplementation(() => <SplitScreen />);
    await renderRoutes('/log');
    act(() => router.setParams({ selected: '7' }));
    await screen.findByText('Dive 7');
    const [, pressBack] = addBackListener.mock.lastCall;
    act(() => void pressBack());
    expect(screen.queryByText('Dive 7')).toBeNull();
  });
}
