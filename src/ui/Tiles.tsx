import { Children, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes, space } from './tokens';

/** Equal cells, as many to a row as are at least `least` points wide. */
export function Tiles({ least, children }: { least: number; children: ReactNode }): ReactNode {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const width = measured || Math.min(window.width, sizes.column) - 2 * space.m;
  const columns = Math.max(1, Math.floor(width / (least * Math.max(1, window.fontScale))));
  return (
    <View
      style={{ flexDirection: 'row', flexWrap: 'wrap' }}
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}
    >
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
