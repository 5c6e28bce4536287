import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { Box, Drawing } from '@/art/room/canvas';
import { Shapes } from '@/ui/shapes';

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
  /** Rows of the drawing to leave out above. */
  top?: number;
}

export function Painted({ drawing, ...size }: PaintedProps): ReactNode {
  return <Shapes paths={drawing} {...size} />;
}
