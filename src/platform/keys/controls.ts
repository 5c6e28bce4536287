export const FIELDS = 'input, textarea';

/** What Tab stops at inside an element of a web page, in the document's order. */
export function controlsOf(parent: Element): HTMLElement[] {
  return [...parent.querySelectorAll<HTMLElement>(`[tabindex="0"], ${FIELDS}`)];
}
