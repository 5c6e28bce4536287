import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { frame } from './frame';
import { colours, sizes, type Colour } from './tokens';

export interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  colour?: Colour;
}

export function ProgressBar({ label, value, max, colour = 'amber' }: ProgressBarProps): ReactNode {
  const percent = max > 0 ? Math.min(100, Math.max(0, (100 * value) / max)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours[colour] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: frame({ fill: colours.sunken, edge: colours.line }),
  bar: { height: 3 * sizes.pixel },
});
