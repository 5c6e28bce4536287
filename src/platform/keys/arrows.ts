/** Hears the left and right arrow keys, which only a browser has. */
export const useArrowKeys: (turn: (by: -1 | 1) => void) => void = () => undefined;
