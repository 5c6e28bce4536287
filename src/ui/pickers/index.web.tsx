import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/i18n/useT';
import { Caption } from '../Chip';
import { useTextScale } from '../enlarged';
import { frames } from '../frame';
import { Icon } from '../Icon';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';
import { colours, sizes, space } from '../tokens';
import type { DayPickerProps, TimePickerProps } from './picker';

const EARLIEST = '1900-01-01';

interface PickerProps extends Pick<ComponentProps<'input'>, 'type' | 'min' | 'max'> {
  label: string;
  value: string;
  shown: string;
  onPick: (value: string) => void;
}

/** A browser's input speaks the browser's language, so it shows only while it is being edited. */
function Picker({ label, value, shown, onPick, ...input }: PickerProps): ReactNode {
  // A date that is being typed passes through blanks and the year 0002, which are not picks.
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const fontSize = 16 * useTextScale();
  return (
    <Stack gap="xs" fill>
      <Caption>{label}</Caption>
      <View style={frames[typed !== null ? 'wellWrong' : focused ? 'wellFocused' : 'well']}>
        {!focused && (
          <Inline aria-hidden wrap={false} gap="none" style={styles.shown}>
            <Text fill numberOfLines={1}>
              {shown}
            </Text>
            <Icon name={input.type === 'date' ? 'calendar' : 'clock'} colour="muted" scale={1.5} />
          </Inline>
        )}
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
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setTyped(null);
          }}
          style={{ ...look, fontSize, opacity: Number(focused) }}
        />
      </View>
    </Stack>
  );
}

export function DayPicker({ label, value, onChange, latest }: DayPickerProps): ReactNode {
  const t = useT();
  return (
    <Picker
      type="date"
      label={label}
      value={value}
      shown={t.format.day(value)}
      min={EARLIEST}
      max={latest}
      onPick={onChange}
    />
  );
}

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const time = useT().format.time(value);
  const pick = (text: string): void =>
    onChange({ hour: Number(text.slice(0, 2)), minute: Number(text.slice(3, 5)) });
  return <Picker type="time" label={label} value={time} shown={time} onPick={pick} />;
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
  outline: 0,
  fontFamily: 'system-ui, sans-serif',
} as const;

const styles = StyleSheet.create({
  shown: { position: 'absolute', inset: 0, paddingHorizontal: 6, pointerEvents: 'none' },
});
