import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { sizes, space } from './tokens';

/**
 * The width of a view, and its `onLayout`. Until it is measured it is taken to fill a screen's
 * column, so most views are drawn right the first time and only once.
 */
export function useColumnWidth(): [number, (event: LayoutChangeEvent) => void] {
  const guess = Math.floor(Math.min(useWindowDimensions().width, sizes.column) - 2 * space.m);
  const [other, setOther] = useState<number | null>(null);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const width = Math.floor(layout.width);
    // On the web a covered screen measures zero.
    if (width > 0) setOther(width === guess ? null : width);
  }
  return [other ?? guess, measure];
}
