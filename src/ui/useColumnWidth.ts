import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { sizes, space } from './tokens';

/**
 * The width of a view, and its `onLayout`. Until it is measured it is taken to fill a screen's
 * column, so most views are drawn right the first time and only once.
 */
export function useColumnWidth(): [number, (event: LayoutChangeEvent) => void] {
  const guess = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.m;
  const [width, setWidth] = useState(Math.floor(guess));
  // On the web a covered screen measures zero.
  return [
    width,
    ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width)),
  ];
}
