import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';
import { NativeDatePicker } from '@/services/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

async function renderPicker({ onChange = jest.fn(), autoOpen = false }) {
  await render(
    <NativeDatePicker
      value="2019-01-01"
      minimumDate="1900-01-01"
      maximumDate="2027-01-11"
      accentColor="#BF3A26"
      autoOpen={autoOpen}
      onChange={onChange}
      renderDialogButton={(openDialog) => <Button title="open" onPress={openDialog} />}
    />,
  );
}

/** Returns the options that reach the inline calendar on iOS, or the dialog on Android. */
async function openPicker(onChange = jest.fn()) {
  await renderPicker({ onChange });
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  await fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test('passes local noon, with bounds that cover their whole days', async () => {
  expect(await openPicker()).toMatchObject({
    mode: 'date',
    value: new Date(2019, 0, 1, 12),
    minimumDate: new Date(1900, 0, 1),
    maximumDate: new Date(2027, 0, 11, 23, 59, 59, 999),
  });
});

test.each([0, 23])('reports the local day of a value at hour %i', async (hour) => {
  const onChange = jest.fn();
  const date = new Date(2016, 4, 3, hour);
  const options = await openPicker(onChange);

  options?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(onChange).toHaveBeenCalledWith('2016-05-03');
});

test.each([true, false])("autoOpen %s decides whether Android's dialog opens on mount", async (autoOpen) => {
  await renderPicker({ autoOpen });

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(autoOpen && Platform.OS === 'android' ? 1 : 0);
});
