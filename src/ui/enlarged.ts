import { useWindowDimensions, type TextStyle } from 'react-native';
import { pageTextScale } from '@/platform/page';

const MOST = 2;

/**
 * How many times text of this size may grow. As in the phones' own apps, reading sizes double and
 * larger ones grow less: 16 points to 32, 24 to 36, and 48 not at all.
 */
export function mostGrowth(fontSize: number): number {
  return Math.max(1, Math.min(MOST, 0.5 + 24 / fontSize));
}

/** A text's size as the browser's own setting asks, up to `most` times. A phone enlarges text itself. */
export function enlarged({ fontSize, lineHeight }: TextStyle, most: number): TextStyle | null {
  const scale = Math.min(pageTextScale, most);
  if (scale <= 1) return null;
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

/** How many times larger than usual reading text is, from 1 to 2, for a width that must hold it. */
export function useTextScale(): number {
  return Math.min(MOST, Math.max(1, useWindowDimensions().fontScale, pageTextScale));
}
