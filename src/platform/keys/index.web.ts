import type { KeyboardEvent as ReactKeyboardEvent } from 'react';

type KeyEvent = ReactKeyboardEvent<HTMLElement>;

/**
 * react-native-web answers the space bar on buttons only, not on radios, tabs or switches. On a
 * link it leaves Enter to the browser, which ignores one that has no address.
 */
export function spaceBarPresses(press: () => void): object {
  return {
    onKeyDown: (event: KeyEvent): void => {
      if (event.key !== (event.currentTarget.role === 'link' ? 'Enter' : ' ')) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

const steps: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export const arrowsMoveFocus = {
  onKeyDown: (event: KeyEvent): void => {
    const step = steps[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    const controls = [...event.currentTarget.querySelectorAll<HTMLElement>('[tabindex="0"]')];
    controls.at((controls.indexOf(event.target as HTMLElement) + step) % controls.length)?.focus();
  },
};

/** Even -1 would let a modal hand it the focus. */
export const unfocusable = { tabIndex: null };

export function onUndoKey(undo: () => void): () => void {
  const answer = (event: KeyboardEvent): void => {
    // A Russian layout has «я» on that key.
    const asked = /^[zя]$/.test(event.key) && (event.ctrlKey || event.metaKey) && !event.shiftKey;
    if (!asked || (event.target as Element).matches('input, textarea')) return;
    event.preventDefault();
    undo();
  };
  document.addEventListener('keydown', answer);
  return () => document.removeEventListener('keydown', answer);
}
