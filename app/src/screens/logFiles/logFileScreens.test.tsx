import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  openActiveLogbook,
  useActiveLogbookStore,
} from '../../features/logbook/sync/activeLogbook';
import { usePreferenceStore } from '../../stores/preferenceStore';
import ExportScreen from './ExportScreen';
import ImportScreen from './ImportScreen';

/** The app's cache directory: bytes for picked files and text for written ones, by URI. */
const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../hooks/useDiscardGuard', () => ({ useDiscardGuard: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  FileMode: { ReadOnly: 'r' },
  Directory: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
  },
  File: class {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    open() {
      const bytes = mockFiles.get(this.uri);
      return {
        offset: 0,
        readBytes(length) {
          return bytes.slice(this.offset, this.offset + length);
        },
        close() {},
      };
    }
    create() {
      mockFiles.set(this.uri, '');
    }
    write(text, { append }) {
      mockFiles.set(this.uri, (append ? mockFiles.get(this.uri) : '') + text);
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  },
}));

function readFixture(name) {
  return Uint8Array.from(
    readFileSync(join(__dirname, '../../../../core/src/logFiles/fixtures', name)),
  );
}

async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  // The handler can wait for a confirmation, so its promise must not be returned.
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
}

async function chooseFile(
  name,
  bytes = readFixture(name),
  buttonName = /Choose files|Import more files/,
) {
  const uri = `file:///cache/${name}`;
  mockFiles.set(uri, bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri }] });
  await pressButton(buttonName);
}

async function importFile(name) {
  await chooseFile(name);
  await pressButton(/^Import \d/);
  await screen.findByText('Open my log');
}

async function undoImport() {
  await pressButton('Undo import');
  await screen.findByText('Undo this import?');
  await pressButton('Undo import');
  await screen.findByText('Choose files');
}

let active;
const listDives = () => active.logbook.store.getState().orderedDives;
const getEarlierDiveCount = () => usePreferenceStore.getState().preferences.earlierDiveCount;

beforeAll(() => {
  // The libraries choose their implementation as they load, and Hermes has no Buffer.
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  require('@sumbi/core/logFiles/formats');
  globalThis.Buffer = Buffer;
});

beforeEach(async () => {
  const user = buildUser();
  active = await openActiveLogbook(user.id);
  useActiveLogbookStore.setState({ active });
  await renderApp(<ImportScreen />, { user });
});

afterEach(() => active.close());

test('reads a file from Korean Excel', async () => {
  await importFile('korean-excel.csv');
  expect(listDives()).toMatchObject([{ fields: { placeName: '문섬', maxDepthM: 18.5 } }]);
});

test('the preview names the detected encoding', async () => {
  await chooseFile('korean-excel.csv');
  expect(await screen.findByText(/Korean.*1 dive/)).toBeOnTheScreen();
});

test('asks which text is right if the file does not settle its encoding', async () => {
  await chooseFile('korean-names-only.csv');
  await pressButton(/문섬 김민수/);
  await pressButton('Import 1 dive');
  await screen.findByText('Open my log');
  expect(listDives()).toMatchObject([{ fields: { placeName: '문섬', buddyName: '김민수' } }]);
});

test('names the cause for a truncated file', async () => {
  await chooseFile('jeju.ssrf', readFixture('jeju.ssrf').slice(0, 500));
  expect(await screen.findByText(/cut off before its end/)).toBeOnTheScreen();
});

test('an undo removes the dives and restores the numbering', async () => {
  await importFile('jeju.ssrf');
  expect([listDives().length, getEarlierDiveCount()]).toEqual([3, 597]);
  await undoImport();
  expect([listDives().length, getEarlierDiveCount()]).toEqual([0, 0]);
});

test('an undo takes back the values and the profile that a merge filled in', async () => {
  await importFile('korean-excel.csv');
  const [{ id }] = listDives();
  await act(() => active.logbook.updateFields([id], (fields) => ({ ...fields, maxDepthM: 31.7 })));
  const [{ fields }] = listDives();
  await importFile('jeju.ssrf');
  expect(listDives()[0]).toMatchObject({ id, sampleCount: 6, fields: { suit: 'Drysuit' } });
  await undoImport();
  expect(listDives()).toMatchObject([{ id, sampleCount: 0, fields }]);
  expect((await active.logbook.storage.readProfiles([id])).size).toBe(0);
});

test('an undo restores a tank that a merge completed', async () => {
  await importFile('korean-excel.csv');
  const tanks = [{ sizeL: 11, o2Percent: null, hePercent: null, startBar: null, endBar: null }];
  await act(() =>
    active.logbook.updateFields([listDives()[0].id], (fields) => ({
      ...fields,
      maxDepthM: 31.7,
      tanks,
    })),
  );
  await importFile('jeju.ssrf');
  expect(listDives()[0].fields.tanks).toMatchObject([{ sizeL: 11, o2Percent: 32, startBar: 210 }]);
  await undoImport();
  expect(listDives()[0].fields.tanks).toEqual(tanks);
});

test('a failed save changes nothing and can be repeated', async () => {
  jest.spyOn(active.logbook.storage, 'updateDives').mockRejectedValueOnce(new Error('disk full'));
  await chooseFile('jeju.ssrf');
  await pressButton('Import 3 dives');
  await screen.findByText(/Free up some space/);
  expect([listDives().length, getEarlierDiveCount()]).toEqual([0, 0]);
  await pressButton('Import 3 dives');
  expect(await screen.findByText('3 dives added')).toBeOnTheScreen();
});

describe('after an import', () => {
  beforeEach(async () => {
    await importFile('jeju.ssrf');
    screen.rerender(<ExportScreen />);
  });

  test("the picker's copy is deleted", () => {
    expect(mockFiles.has('file:///cache/jeju.ssrf')).toBe(false);
  });

  test('a backup is written to the cache and shared', async () => {
    await pressButton(/Sumbi backup/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const backup = JSON.parse(mockFiles.get(shareAsync.mock.lastCall[0]));
    expect(backup.dives.map(({ diveNo }) => diveNo)).toEqual([598, 599, 600]);
  });

  test("the logbook goes to the system's print dialog", async () => {
    await pressButton(/Printable logbook/);
    await waitFor(() => expect(printAsync).toHaveBeenCalled());
    expect(printAsync.mock.lastCall[0].html).toContain('<span>#599</span>Harbour wall &amp; steps');
  });
});
