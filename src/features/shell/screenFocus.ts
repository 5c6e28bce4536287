import { createContext, use } from 'react';

export const ScreenFocus = createContext(true);

/** False in a screen that another covers. It then reads nothing and should animate nothing. */
export function useScreenFocus(): boolean {
  return use(ScreenFocus);
}
