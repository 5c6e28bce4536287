import { memo, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Box, Drawing } from '@/art/room/canvas';

/** Puts a view over a part of the room. `pixel` is the points to one of the room's pixels. */
export function placed({ x, y, width, height }: Box, pixel: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * pixel,
    top: y * pixel,
    width: width * pixel,
    height: height * pixel,
  };
}

export interface PaintedProps {
  drawing: Drawing;
  width: number;
  height: number;
  pixel: number;
}

export const Painted = memo(function Painted({
  drawing,
  width,
  height,
  pixel,
}: PaintedProps): ReactNode {
  return (
    <Svg
      aria-hidden
      width={width * pixel}
      height={height * pixel}
      viewBox={`0 0 ${width} ${height}`}
    >
      {drawing.map(({ colour, d }, index) => (
        <Path key={index} d={d} fill={colour} />
      ))}
    </Svg>
  );
});
