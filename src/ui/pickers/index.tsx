import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { dayAt, dayParts, type Day } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { Button } from '../Button';
import { Caption } from '../Chip';
import { Stack } from '../layout';
import { colours } from '../tokens';
import type { DayPickerProps, TimePickerProps } from './picker';

interface PickerProps {
  label: string;
  shown: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onPick: (picked: Date) => void;
}

/** iOS draws its own control in place. Android has only a dialog, which our button opens. */
function Picker({ label, shown, onPick, ...options }: PickerProps): ReactNode {
  const t = useT();
  const picker = { ...options, onValueChange: (_: unknown, picked: Date) => onPick(picked) };
  return (
    <Stack gap="xs" fill align={Platform.OS === 'ios' ? 'flex-start' : 'stretch'}>
      <Caption>{label}</Caption>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          aria-label={label}
          display="compact"
          themeVariant="dark"
          accentColor={colours.amber}
          // Plain English would mean a 12-hour clock and a week from Sunday.
          locale={t.language === 'en' ? 'en-GB' : t.language}
        />
      ) : (
        <Button
          label={shown}
          icon={options.mode === 'date' ? 'calendar' : 'clock'}
          onPress={() =>
            DateTimePickerAndroid.open({ ...picker, is24Hour: true, firstDayOfWeek: 1 })
          }
        />
      )}
    </Stack>
  );
}

function localNoon(day: Day): Date {
  const { year, month, date } = dayParts(day);
  return new Date(year, month - 1, date, 12);
}

export function DayPicker({ label, value, onChange, latest }: DayPickerProps): ReactNode {
  const t = useT();
  return (
    <Picker
      label={label}
      shown={t.format.day(value, latest)}
      mode="date"
      value={localNoon(value)}
      maximumDate={localNoon(latest)}
      onPick={(picked) => onChange(dayAt(picked.getTime(), -picked.getTimezoneOffset()))}
    />
  );
}

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const t = useT();
  // Only the time matters, and no zone changes its clocks on this day.
  const at = new Date(2020, 0, 15, value.hour, value.minute);
  return (
    <Picker
      label={label}
      shown={t.format.time(value)}
      mode="time"
      value={at}
      onPick={(picked) => onChange({ hour: picked.getHours(), minute: picked.getMinutes() })}
    />
  );
}
