export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function declareTitle(title: string): void {
  document.title = title;
}

/** The browser's text size setting, against the usual 16 pixels. */
export const pageTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** A mouse cannot swipe, and needs a scroll bar to go sideways. */
export const hasMouse = matchMedia('(pointer: fine)').matches;

export const growsWithText = { fieldSizing: 'content' };

export const startsStill = matchMedia('(prefers-reduced-motion: reduce)').matches;
