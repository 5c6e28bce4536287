import type { KeyboardEvent as ReactKeyboardEvent } from 'react';
import { controlsOf, FIELDS } from './controls';

type KeyEvent = ReactKeyboardEvent<HTMLElement>;

/**
 * react-native-web answers the space bar on buttons only, not on radios, tabs or switches. On a
 * link it leaves Enter to the browser, which ignores one that has no address.
 */
export function keyPresses(press: () => void): object {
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
    const controls = controlsOf(event.currentTarget);
    controls.at((controls.indexOf(event.target as HTMLElement) + step) % controls.length)?.focus();
  },
};

/** Even -1 would let a modal hand it the focus. */
export const unfocusable = { tabIndex: null };

export function onUndoKey(undo: () => void): () => void {
  const answer = (event: KeyboardEvent): void => {
    // A Russian layout has «я» on that key.
    const asked = /^[zя]$/.test(event.key) && (event.ctrlKey || event.metaKey) && !event.shiftKey;
    if (!asked || (event.target as Element).matches(FIELDS)) return;
    event.preventDefault();
    undo();
  };
  document.addEventListener('keydown', answer);
  return () => document.removeEventListener('keydown', answer);
}

/** Recycled rows stand in the document in any order, and that is the order that Tab would follow. */
export const tabsDownwards = {
  onKeyDown: (event: KeyEvent): void => {
    if (event.key !== 'Tab') return;
    const controls = controlsOf(event.currentTarget);
    const inSight = controls
      .map((control) => ({ control, box: control.getBoundingClientRect() }))
      .sort(({ box: a }, { box: b }) =>
        a.top + 1 < b.bottom && b.top + 1 < a.bottom ? a.left - b.left : a.top - b.top,
      );
    const at = inSight.findIndex(({ control }) => control === event.target);
    if (at < 0) return;
    const next = inSight[at + (event.shiftKey ? -1 : 1)];
    // From the document's first or last row the browser itself leads out of the list.
    if (!next) return controls.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
    event.preventDefault();
    next.control.focus();
  },
};
