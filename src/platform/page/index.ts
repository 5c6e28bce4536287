/** Tells a browser which language to read the page in. Phones have no page. */
export const declareLanguage: (language: string) => void = () => undefined;

export const declareTitle: (title: string) => void = () => undefined;

export const pageTextScale: number = 1;

export const hasMouse: boolean = false;

/** The style of a field that grows with its text. On a phone it does so by itself. */
export const growsWithText: object = {};

/** Whether less motion is known at once to be wanted. A phone tells only later. */
export const startsStill: boolean = false;
