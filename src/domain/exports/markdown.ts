/** The user's words on one line, with nothing in them that Markdown or HTML would act on. */
export function inline(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>&~|#]|^[-+=]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

/** Keeps the lines as they were written. */
export function quotation(text: string): string {
  return text
    .split('\n')
    .map((line) => `> ${inline(line)}`)
    .join('  \n');
}
