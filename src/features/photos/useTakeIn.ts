import { useIsMutating, useMutation } from '@tanstack/react-query';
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

const copying = { mutationKey: ['copying pictures'] };

/** True while picked pictures are still being copied. A form that was saved now would lose them. */
export function useCopyingPictures(): boolean {
  return useIsMutating(copying) > 0;
}

export function useTakeIn<T>(
  copy: (world: World, scale: Pictures['scale'], found: FoundPicture) => Promise<T>,
): TakeIn<T> {
  const t = useT();
  const journal = useJournal();
  const [hint, setHint] = useState<string | null>(null);
  const copyAll = async (all: FoundPicture[]): Promise<T[]> => {
    const taken: T[] = [];
    for (const found of all) {
      try {
        taken.push(await copy(journal, pictures.scale, found));
      } catch (error) {
        const full = isStorageFull(error);
        setHint(t.photos.unreadable(full ? t.common.storageFull : t.photos.notAPicture));
      }
    }
    return taken;
  };
  const job = useMutation({ ...copying, mutationFn: copyAll, networkMode: 'always', gcTime: 0 });
  const take = async (picking: Promise<Picking>): Promise<T[]> => {
    const picked = await picking;
    setHint(picked.kind === 'picked' ? null : t.photos[picked.kind]);
    return picked.kind === 'picked' ? job.mutateAsync(picked.pictures) : [];
  };
  return { take, busy: job.isPending, hint };
}
