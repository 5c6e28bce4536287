import { useEffect, useEffectEvent } from 'react';
import type { StoredPicture } from '@/domain/photos/picture';
import {
  claimPhotos,
  pickingFor,
  setPhotosAside,
  setPickingFor,
  waitingPhotos,
} from '@/journal/photos/interruptedPhotos';
import { takeInPhoto } from '@/journal/photos/pictureFiles';
import { pictures } from '@/platform/pictures';
import type { Picking } from '@/platform/pictures/Pictures';
import { useCommand } from '../shell/useCommand';
import { useRead } from '../shell/useRead';
import { useTakeIn, type TakeIn } from './useTakeIn';

export interface PickPhotos extends Omit<TakeIn<StoredPicture>, 'take'> {
  pick: (open: () => Promise<Picking>) => Promise<void>;
}

/** Picks photos for `owner`, who gets them even if the system closes the app meanwhile. */
export function usePickPhotos(
  owner: string,
  onAdd: (photos: StoredPicture[]) => unknown,
): PickPhotos {
  const run = useCommand();
  const { take, busy, hint } = useTakeIn(takeInPhoto);
  const waiting = useRead(waitingPhotos, owner);

  const pick: PickPhotos['pick'] = async (open) => {
    // Nothing is awaited first in a browser, which opens its picker only straight from a tap.
    if (pictures.interruptible) await run(setPickingFor, owner);
    const picking = open();
    if (pictures.interruptible) void picking.then(() => run(setPickingFor, null));
    const taken = await take(picking);
    if (taken.length > 0) onAdd(taken);
  };

  // The system answers once and forgets with the process, so whoever is first rescues for the owner.
  const rescue = useEffectEvent(async () => {
    const pickedFor = pictures.interruptible && (await run(pickingFor))?.value;
    if (!pickedFor) return;
    const found = await pictures.interrupted().catch(() => null);
    if (!found) return;
    const taken = await take(Promise.resolve({ kind: 'picked', pictures: found }));
    await run(setPhotosAside, pickedFor, taken);
  });
  useEffect(() => void rescue(), []);

  const claim = useEffectEvent(async () => {
    const claimed = (await run(claimPhotos, owner))?.value ?? [];
    if (claimed.length > 0) onAdd(claimed);
  });
  useEffect(() => {
    if (waiting?.length) void claim();
  }, [waiting]);

  return { pick, busy, hint };
}
