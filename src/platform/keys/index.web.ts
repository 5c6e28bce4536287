import type { KeyboardEvent } from 'react';

/** react-native-web answers the space bar on buttons only, not on radios, tabs or switches. */
export function spaceBarPresses(press: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
