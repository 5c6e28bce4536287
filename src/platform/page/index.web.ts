export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function declareTitle(title: string): void {
  document.title = title;
}
