import { memo, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { colourOf, gridSize, trace, type Grid, type Inks } from '@/art/pixels';
import { Shapes } from './shapes';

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
  const paths = trace(grid).map(({ ink, d }) => ({ colour: colourOf(ink, inks), d }));
  return (
    <Shapes
      paths={paths}
      {...gridSize(grid)}
      pixel={PixelRatio.roundToNearestPixel(scale)}
      label={label}
    />
  );
});
