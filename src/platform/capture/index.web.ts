import html2canvas from 'html2canvas-pro';

const isFontRule = (rule: CSSRule): rule is CSSFontFaceRule => rule instanceof CSSFontFaceRule;

const fontRulesIn = (element: Element): CSSFontFaceRule[] =>
  element instanceof HTMLStyleElement
    ? [...(element.sheet?.cssRules ?? [])].filter(isFontRule)
    : [];

/**
 * The copy is laid out in a frame that the service worker does not serve. Offline it would measure
 * the words in another font, and they would run together.
 */
async function lendFonts(frame: Document): Promise<void> {
  for (const { style } of [...document.head.children].flatMap(fontRulesIn)) {
    const [, address] = /url\("(.+?)"\)/.exec(style.getPropertyValue('src')) ?? [];
    if (!address) continue;
    const family = style.getPropertyValue('font-family').replaceAll('"', '');
    frame.fonts.add(await new FontFace(family, await (await fetch(address)).arrayBuffer()).load());
  }
}

/** Drawn at the wanted size, not enlarged afterwards, so that text and pixels stay sharp. */
export async function capturePng(view: HTMLElement, width: number): Promise<string> {
  const canvas = await html2canvas(view, {
    scale: width / view.offsetWidth,
    logging: false,
    // Copying the rest of the page would take most of the time.
    ignoreElements: (element) =>
      document.body.contains(element)
        ? !element.contains(view) && !view.contains(element)
        : fontRulesIn(element).length > 0,
    onclone(frame, copy) {
      // The preview shrinks the view to fit the screen.
      copy.parentElement?.style.setProperty('transform', 'none');
      return lendFonts(frame);
    },
  });
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('The browser could not draw the picture');
  return URL.createObjectURL(png);
}
