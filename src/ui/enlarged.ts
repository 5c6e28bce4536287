import type { TextStyle } from 'react-native';
import { pageTextScale } from '@/platform/page';

/** A text's size as the browser's own setting asks, up to `most` times. A phone enlarges text itself. */
export function enlarged({ fontSize, lineHeight }: TextStyle, most = 2): TextStyle | null {
  const scale = Math.min(pageTextScale, most);
  if (scale <= 1) return null;
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
