import type { ComponentRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The address of a PNG of the view, at least `width` pixels wide. */
export function capturePng(
  view: ComponentRef<typeof View>,
  width: number,
  height: number,
): Promise<string> {
  return captureRef(view, { format: 'png', result: 'tmpfile', width, height }).then((path) =>
    path.startsWith('file:') ? path : `file://${path}`,
  );
}
