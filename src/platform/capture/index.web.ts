import html2canvas from 'html2canvas-pro';

/** Drawn at the wanted size, not enlarged afterwards, so that text and pixels stay sharp. */
export async function capturePng(view: HTMLElement, width: number): Promise<string> {
  const canvas = await html2canvas(view, {
    scale: width / view.offsetWidth,
    logging: false,
    // Copying the rest of the page would take most of the time.
    ignoreElements: (element) =>
      document.body.contains(element) && !element.contains(view) && !view.contains(element),
    // The preview shrinks the view to fit the screen.
    onclone: (_, copy) => copy.parentElement?.style.setProperty('transform', 'none'),
  });
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('The browser could not draw the picture');
  return URL.createObjectURL(png);
}
