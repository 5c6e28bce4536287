import { memo, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colourOf, gridSize, trace, type Grid, type Inks } from '@/art/pixels';

export interface PixelArtProps {
  grid: Grid;
  /** Points to a pixel. */
  scale: number;
  inks?: Inks;
  /** Without one it is decoration, and screen readers skip it. */
  label?: string;
}

export const PixelArt = memo(function PixelArt({
  grid,
  scale,
  inks,
  label,
}: PixelArtProps): ReactNode {
  const { width, height } = gridSize(grid);
  const cell = PixelRatio.roundToNearestPixel(scale);
  return (
    <Svg
      width={width * cell}
      height={height * cell}
      viewBox={`0 0 ${width} ${height}`}
      style={{ flexShrink: 0 }}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    >
      {trace(grid).map(({ ink, d }) => (
        <Path key={ink} d={d} fill={colourOf(ink, inks)} />
      ))}
    </Svg>
  );
});
