import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Text } from './Text';

export interface StepperProps {
  value: number;
  onChange: (value: number) => unknown;
  min: number;
  max: number;
  step?: number;
  lessLabel: string;
  moreLabel: string;
  /** How the value is written. */
  shown?: string;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  lessLabel,
  moreLabel,
  shown,
}: StepperProps): ReactNode {
  return (
    <Inline gap="xs">
      <IconButton
        framed
        icon="minus"
        label={lessLabel}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {shown ?? value}
      </Text>
      <IconButton
        framed
        icon="plus"
        label={moreLabel}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
