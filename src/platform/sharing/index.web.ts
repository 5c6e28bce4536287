import type { Outbound } from './index';

export async function shareFile({ uri, name, mimeType }: Outbound): Promise<void> {
  // Browsers share only small files of a few types, so everything but a picture is downloaded.
  if (mimeType === 'image/png' && 'canShare' in navigator) {
    const files = [new File([await (await fetch(uri)).blob()], name, { type: mimeType })];
    const refusal = navigator.canShare({ files })
      ? await navigator.share({ files }).catch((error: DOMException) => error.name)
      : 'unsupported';
    if (refusal === undefined || refusal === 'AbortError') return;
  }
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const saveToFolder = null;
