import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as en from '@/i18n/en';
import { DictionaryContext } from '@/i18n/useT';
import { DayPicker, TimePicker } from '.';

/** What the system's picker is given: by the dialog on Android, and as a view on iOS. */
async function systemPicker(picker) {
  await render(<DictionaryContext value={en}>{picker}</DictionaryContext>);
  if (Platform.OS === 'ios') return screen.getByLabelText('When').props;
  await fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('a day is the local one, whatever the hour that the picker hands back', async () => {
  const onChange = jest.fn();
  const picker = await systemPicker(
    <DayPicker label="When" value="2026-03-01" latest="2026-03-11" onChange={onChange} />,
  );
  expect([picker.mode, picker.value.getDate(), picker.maximumDate.getDate()]).toEqual([
    'date',
    1,
    11,
  ]);
  picker.onValueChange({}, new Date(2026, 1, 28, 0, 5));
  picker.onValueChange({}, new Date(2026, 1, 28, 23, 55));
  expect(onChange.mock.calls).toEqual([['2026-02-28'], ['2026-02-28']]);
});

test('a time goes in and comes out by the wall clock', async () => {
  const onChange = jest.fn();
  const picker = await systemPicker(
    <TimePicker label="When" value={{ hour: 2, minute: 30 }} onChange={onChange} />,
  );
  expect([picker.mode, picker.value.getHours(), picker.value.getMinutes()]).toEqual([
    'time',
    2,
    30,
  ]);
  picker.onValueChange({}, new Date(2020, 0, 15, 23, 5));
  expect(onChange).toHaveBeenCalledWith({ hour: 23, minute: 5 });
});
