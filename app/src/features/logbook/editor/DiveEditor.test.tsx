import { buildUser } from '@sumbi/test/phone/renderApp';
import { buildLocalDive, renderLogbook } from '@sumbi/test/phone/renderLogbook';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LogbookGate } from '../LogbookGate';
import { DiveEditor } from './DiveEditor';

const NEW_DIVE = { isNew: true, base: { date: '2026-03-01' } };
const onSaved = jest.fn();

afterEach(() => onSaved.mockClear());

async function renderEditor({ target = NEW_DIVE, ...options } = {}) {
  const logbook = await renderLogbook(
    <LogbookGate>
      {(active) => <DiveEditor active={active} target={target} onSaved={onSaved} />}
    </LogbookGate>,
    options,
  );
  await screen.findByLabelText('Max depth');
  return logbook;
}

async function renderPrefillOverDraft() {
  const user = buildUser();
  await renderEditor({ user });
  await typeText('Max depth', '21');
  await screen.unmountAsync();
  const target = { isNew: true, base: { date: '2026-03-02', placeName: 'House reef' } };
  await renderLogbook(
    <LogbookGate>
      {(active) => <DiveEditor isPrefilled active={active} target={target} onSaved={onSaved} />}
    </LogbookGate>,
    { user },
  );
  await screen.findByText('You have an unsaved dive');
}

async function typeText(label, text) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

async function pressButton(name) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}

async function saveBasicDive() {
  await typeText('Max depth', '18,5');
  await typeText('Bottom time', '45');
  await pressButton('Save');
}

async function getSavedFields(logbook) {
  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  return logbook.store.getState().orderedDives.at(-1).fields;
}

test('two numbers and Save add a dive after the others of its day', async () => {
  const logbook = await renderEditor({ dives: [buildLocalDive({ sequenceNo: 7 })] });
  await saveBasicDive();
  expect(await getSavedFields(logbook)).toMatchObject({
    maxDepthM: 18.5,
    bottomMin: 45,
    sequenceNo: 8,
  });
});

test("an error appears in the diver's units and disables Save", async () => {
  await renderEditor({ user: buildUser({ units: 'imperial' }) });
  await typeText('Bottom time', '45');
  await typeText('Max depth', '1200');
  expect(screen.getByText('The maximum is 1082.6 ft.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the temperature keypad has a minus key', async () => {
  await renderEditor();
  const expectedType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });
  expect(screen.getByLabelText('Water temp')).toHaveProp('keyboardType', expectedType);
});

test('a tank and earlier equipment are saved from the folded section', async () => {
  const logbook = await renderEditor({ dives: [buildLocalDive({ equipment: ['Torch', 'SMB'] })] });
  await pressButton(/Gas and gear/);
  await pressButton('Add a tank');
  await typeText('Oxygen', '32');
  await pressButton('SMB');
  await saveBasicDive();
  expect(await getSavedFields(logbook)).toMatchObject({
    tanks: [{ o2Percent: 32 }],
    equipment: ['SMB'],
  });
});

test('a save that the storage refuses keeps the input and can be repeated', async () => {
  const logbook = await renderEditor();
  jest.spyOn(logbook.storage, 'updateDives').mockRejectedValueOnce(new Error('Disk full'));
  await saveBasicDive();
  await screen.findByText(/couldn’t store it/);
  expect(onSaved).not.toHaveBeenCalled();

  await pressButton('Save');
  expect(await getSavedFields(logbook)).toMatchObject({ maxDepthM: 18.5, bottomMin: 45 });
});

test('a failed save says so and keeps the draft', async () => {
  const user = buildUser();
  const logbook = await renderEditor({ user });
  jest.spyOn(logbook.storage, 'updateDives').mockRejectedValueOnce(new Error('Disk full'));
  await saveBasicDive();
  expect(await screen.findByText(/couldn’t store it/)).toBeOnTheScreen();

  await screen.unmountAsync();
  await renderEditor({ user });
  expect(screen.getByLabelText('Max depth')).toHaveDisplayValue('18,5');
});

test('a draft can be continued instead of a prefilled dive', async () => {
  await renderPrefillOverDraft();
  await pressButton('Continue the draft');
  expect(screen.getByLabelText('Max depth')).toHaveDisplayValue('21');
});

test('discarding a draft opens the prefilled dive', async () => {
  await renderPrefillOverDraft();
  await pressButton('Discard and start the new dive');
  expect(await screen.findByLabelText('Place')).toHaveDisplayValue('House reef');
  expect(screen.getByLabelText('Max depth')).toHaveDisplayValue('');
});

test('an edit keeps a change that arrived while the form was open', async () => {
  const dive = buildLocalDive();
  const target = { isNew: false, id: dive.id, base: dive.fields };
  const logbook = await renderEditor({ target, dives: [dive] });
  await typeText('Notes', 'Octopus');
  await act(() => logbook.updateFields([dive.id], (fields) => ({ ...fields, rating: 5 })));
  await pressButton('Save');
  expect(await getSavedFields(logbook)).toMatchObject({ notes: 'Octopus', rating: 5 });
});
