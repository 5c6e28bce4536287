import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from './enlarged';
import { sizes } from './tokens';
import { useColumnWidth } from './useColumnWidth';

/** Equal cells, as many to a row as are at least `least` points wide. */
export function Tiles({ least, children }: { least: number; children: ReactNode }): ReactNode {
  const [width, measure] = useColumnWidth();
  const columns = Math.max(1, Math.floor(width / (least * useTextScale())));
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap' }} onLayout={measure}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={{ width: `${Math.floor(10000 / columns) / 100}%`, padding: sizes.pixel }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
