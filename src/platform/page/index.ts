/** Tells a browser which language to read the page in. Phones have no page. */
export const declareLanguage: (language: string) => void = () => undefined;

/** Props that take a covered screen out of a keyboard's reach. A phone detaches such screens itself. */
export const outOfReach: object = {};
