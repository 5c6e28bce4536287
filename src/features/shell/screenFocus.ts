import { createContext, use, useSyncExternalStore } from 'react';

/**
 * Whether a screen is in front. It is asked, and not passed down, so that covering a screen draws
 * none of it again.
 */
export interface Focus {
  isShown(): boolean;
  /** Returns the way to unsubscribe. */
  onChange(listener: () => void): () => void;
}

/** What floats over every screen is always shown. */
export const ScreenFocus = createContext<Focus>({
  isShown: () => true,
  onChange: () => () => undefined,
});

/** False in a screen that another covers. The component draws again when that changes. */
export function useScreenFocus(): boolean {
  const { onChange, isShown } = use(ScreenFocus);
  return useSyncExternalStore(onChange, isShown);
}

/** Calls `start` each time the screen is shown, and what it returns each time it is covered. */
export function whileShown(focus: Focus, start: () => () => void): () => void {
  let stop: (() => void) | undefined;
  const follow = (): void => {
    stop?.();
    stop = focus.isShown() ? start() : undefined;
  };
  follow();
  const unsubscribe = focus.onChange(follow);
  return () => {
    unsubscribe();
    stop?.();
  };
}
