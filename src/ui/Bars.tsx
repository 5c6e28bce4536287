import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { sizes, space } from './tokens';

export interface BarsProps {
  bars: readonly { label: string; value: number }[];
  height: number;
  inks: { bar: string; best: string; label: string };
}

/** A small picture of a series, for pages and cards that state its figures in words. */
export function Bars({ bars, height, inks }: BarsProps): ReactNode {
  const top = Math.max(...bars.map(({ value }) => value));
  return (
    <View
      aria-hidden
      style={{ flexDirection: 'row', alignSelf: 'stretch', alignItems: 'flex-end', gap: space.xs }}
    >
      {bars.map(({ label, value }, at) => (
        <View key={at} style={{ flex: 1, gap: sizes.pixel }}>
          <View
            style={{
              height: sizes.pixel + Math.round((height * value) / (top || 1)),
              backgroundColor: value === top && top > 0 ? inks.best : inks.bar,
            }}
          />
          <Text
            variant="label"
            align="center"
            allowFontScaling={false}
            style={{ color: inks.label }}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
