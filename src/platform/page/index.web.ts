export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}

export const outOfReach = { inert: true };
