import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { renderApp } from '@sumbi/test/phone/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from './DateTimeField';

async function pickOnIos(date) {
  fireEvent.press(screen.getByLabelText('Entry'));
  fireEvent(await screen.findByTestId('system-picker'), 'valueChange', {}, date);
  fireEvent.press(screen.getByLabelText('Done'));
}

async function pickOnAndroid(date) {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, date));
  fireEvent.press(screen.getByLabelText('Entry'));
}

test.each([
  ['date', '2026-03-09'],
  ['time', '23:30'],
])("the system's %s picker reports wall time", async (mode, expected) => {
  const onChange = jest.fn();
  await renderApp(<DateTimeField label="Entry" mode={mode} value={null} onChange={onChange} />);
  await Platform.select({ ios: pickOnIos, android: pickOnAndroid })(new Date(2026, 2, 9, 23, 30));
  expect(onChange).toHaveBeenCalledWith(expected);
});

if (Platform.OS === 'ios') {
  test('Done without a change reports the first allowed date, not today', async () => {
    const onChange = jest.fn();
    await renderApp(
      <DateTimeField
        label="Entry"
        mode="date"
        value={null}
        minDate="2099-05-01"
        onChange={onChange}
      />,
    );
    fireEvent.press(screen.getByLabelText('Entry'));
    fireEvent.press(await screen.findByLabelText('Done'));
    expect(onChange).toHaveBeenCalledWith('2099-05-01');
  });
}
