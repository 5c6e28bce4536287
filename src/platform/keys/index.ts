/** Props that let a key press a control that is not a button. Phones do that by themselves. */
export const keyPresses: (press: () => void) => object = () => ({});

/** Props for a group in which the left and right arrows lead from one control to the next. */
export const arrowsMoveFocus: object = {};

/** Props for something that can be pressed and must never take the focus. */
export const unfocusable: object = { focusable: false };

/** Answers Ctrl+Z or ⌘Z, and returns the way to stop. */
export const onUndoKey: (undo: () => void) => () => void = () => () => undefined;

/** Props for a recycled list, so that Tab goes through its rows from top to bottom. */
export const tabsDownwards: object = {};
