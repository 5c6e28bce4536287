import type { ViewStyle } from 'react-native';
import type { Box } from '@/art/room/canvas';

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
