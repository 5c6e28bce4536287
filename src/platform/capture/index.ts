import type { ComponentRef } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The address of a PNG of the view, `width` by `height` pixels. */
export async function capturePng(
  view: ComponentRef<typeof View>,
  width: number,
  height: number,
): Promise<string> {
  // Android takes the size in pixels, and iOS in points.
  const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = { width: width / unit, height: height / unit };
  const path = await captureRef(view, { format: 'png', result: 'tmpfile', ...size });
  return path.startsWith('file:') ? path : `file://${path}`;
}
