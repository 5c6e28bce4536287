import { useState } from 'react';
import { useT } from '@/i18n/useT';
import type { World } from '@/journal/journal';
import { pictures } from '@/platform/pictures';
import type { FoundPicture, Picking, Pictures } from '@/platform/pictures/Pictures';
import { isStorageFull } from '../shell/causeOf';
import { useJournal } from '../shell/useJournal';

export interface TakeIn<T> {
  /** Copies what was picked into the app, and gives those that could be read. */
  take(picking: Promise<Picking>): Promise<T[]>;
  busy: boolean;
  /** Why something was not added. */
  hint: string | null;
}

export function useTakeIn<T>(
  copy: (world: World, scale: Pictures['scale'], found: FoundPicture) => Promise<T>,
): TakeIn<T> {
  const t = useT();
  const journal = useJournal();
  const [busy, setBusy] = useState(false);
  const [hint, setHint] = useState<string | null>(null);
  const take = async (picking: Promise<Picking>): Promise<T[]> => {
    const picked = await picking;
    setHint(picked.kind === 'picked' ? null : t.photos[picked.kind]);
    if (picked.kind !== 'picked') return [];
    setBusy(true);
    const taken: T[] = [];
    for (const found of picked.pictures) {
      try {
        taken.push(await copy(journal, pictures.scale, found));
      } catch (error) {
        const full = isStorageFull(error);
        setHint(t.photos.unreadable(full ? t.common.storageFull : t.photos.notAPicture));
      }
    }
    setBusy(false);
    return taken;
  };
  return { take, busy, hint };
}
