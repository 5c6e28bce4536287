import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { arrowsMoveFocus } from '@/platform/keys';
import { hasMouse } from '@/platform/page';
import { frames } from './frame';
import { Inline, Stack } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { useTextRoom } from './TextRoom';
import { space } from './tokens';

export interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Makes it a checkbox, or a radio inside `Choice`. Without it the chip is a button. */
  selected?: boolean;
  role?: 'radio';
  /** A button that looks selected. */
  lit?: boolean;
  /** A small picture before the label. */
  lead?: ReactNode;
  /** Shows the picture alone. */
  hideLabel?: boolean;
  /** What a screen reader says, where the label is not enough. */
  spoken?: string;
  testID?: string;
}

export function Chip({
  label,
  selected,
  lit = selected,
  role,
  lead,
  hideLabel,
  spoken,
  ...tap
}: ChipProps): ReactNode {
  const { cramped } = useTextRoom();
  return (
    <Tap
      {...tap}
      label={spoken ?? label}
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      style={cramped ? styles.whole : styles.tap}
    >
      <View style={[lit ? frames.amber : frames.panel, styles.face, hideLabel && styles.picture]}>
        {lead}
        {!hideLabel && (
          <Text
            variant="small"
            colour={lit ? 'onAmber' : 'text'}
            numberOfLines={cramped ? undefined : 1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </View>
    </Tap>
  );
}

export interface ChipsProps {
  /** The group's name, which is shown above it unless `bare`. */
  label: string;
  bare?: boolean;
  /** One line that scrolls sideways, instead of wrapping. */
  scroll?: boolean;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function Chips({ label, bare, scroll, role = 'group', children }: ChipsProps): ReactNode {
  const chips = (
    <Inline
      {...arrowsMoveFocus}
      role={role}
      aria-label={label}
      wrap={!scroll}
      gap="none"
      style={styles.chips}
    >
      {children}
    </Inline>
  );
  return (
    <Stack gap="xs" style={styles.whole}>
      {!bare && <Caption>{label}</Caption>}
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={hasMouse}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Stack>
  );
}

/** The name above a control. The control carries it too, so screen readers skip this one. */
export function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text variant="small" colour="muted" aria-hidden style={styles.label}>
      {children}
    </Text>
  );
}

export type Option<T> = { value: T } & Pick<ChipProps, 'label' | 'lead' | 'hideLabel'>;

export interface ChoiceProps<T> extends Omit<ChipsProps, 'children' | 'role'> {
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => unknown;
  /** Lets a second tap take the choice back. */
  onClear?: () => unknown;
}

/** One of a few, as radios. */
export function Choice<T>({
  options,
  value,
  onChange,
  onClear,
  ...group
}: ChoiceProps<T>): ReactNode {
  return (
    <Chips {...group} role="radiogroup">
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          {...chip}
          role="radio"
          selected={own === value}
          onPress={() => (own === value && onClear ? onClear() : onChange(own))}
        />
      ))}
    </Chips>
  );
}

const styles = StyleSheet.create({
  tap: { maxWidth: 280 },
  whole: { maxWidth: '100%' },
  chips: { columnGap: space.xs },
  face: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.s,
  },
  picture: { minHeight: 38, paddingHorizontal: space.xs },
  label: { fontWeight: '600' },
});

/** The options for a list of keys, named from a dictionary. */
export function optionsOf<T extends string | number>(
  values: readonly T[],
  labels?: Record<T, string>,
): Option<T>[] {
  return values.map((value) => ({ value, label: labels?.[value] ?? String(value) }));
}
