import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n/useT';
import { Caption } from '../Chip';
import { frames } from '../frame';
import { Stack } from '../layout';
import { colours, sizes, space } from '../tokens';
import type { DayPickerProps, TimePickerProps } from './picker';

const EARLIEST = '1900-01-01';

interface PickerProps extends Pick<ComponentProps<'input'>, 'type' | 'min' | 'max'> {
  label: string;
  value: string;
  onPick: (value: string) => void;
}

function Picker({ label, value, onPick, ...input }: PickerProps): ReactNode {
  // A date that is being typed passes through blanks and the year 0002, which are not picks.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <Stack gap="xs" fill>
      <Caption>{label}</Caption>
      <View style={typed === null ? frames.well : frames.wellWrong}>
        <input
          {...input}
          required
          aria-label={label}
          value={typed ?? value}
          onChange={({ target }) => {
            const whole = target.value !== '' && !target.validity.rangeUnderflow;
            setTyped(whole ? null : target.value);
            if (whole) onPick(target.value);
          }}
          onBlur={() => setTyped(null)}
          style={look}
        />
      </View>
    </Stack>
  );
}

export function DayPicker({ label, value, onChange, latest }: DayPickerProps): ReactNode {
  return (
    <Picker type="date" label={label} value={value} min={EARLIEST} max={latest} onPick={onChange} />
  );
}

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const t = useT();
  const pick = (text: string): void =>
    onChange({ hour: Number(text.slice(0, 2)), minute: Number(text.slice(3, 5)) });
  return <Picker type="time" label={label} value={t.format.time(value)} onPick={pick} />;
}

const look = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.touch,
  padding: `0 ${space.xs}px`,
  border: 0,
  background: 'none',
  color: colours.text,
  colorScheme: 'dark',
  font: '16px system-ui, sans-serif',
} as const;
