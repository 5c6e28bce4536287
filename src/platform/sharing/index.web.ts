import type { HandOver, Outbound } from './index';

export async function shareFile({ uri, name, mimeType }: Outbound): Promise<HandOver> {
  // Browsers share only small files of a few types, so everything but a picture is downloaded.
  if (mimeType === 'image/png' && 'canShare' in navigator) {
    const files = [new File([await (await fetch(uri)).blob()], name, { type: mimeType })];
    const refusal = navigator.canShare({ files })
      ? await navigator.share({ files }).catch((error: DOMException) => error.name)
      : 'unsupported';
    if (refusal === undefined) return 'done';
    if (refusal === 'AbortError') return 'cancelled';
  }
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return 'done';
}

export const saveToFolder = null;
