import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { StoredPicture } from '@/domain/photos/picture';
import { useT } from '@/i18n/useT';
import { takeInPhoto } from '@/journal/photos/pictureFiles';
import { pictures } from '@/platform/pictures';
import type { Picking } from '@/platform/pictures/Pictures';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/states';
import { useTakeIn } from './useTakeIn';

export function AddPhotos({ onAdd }: { onAdd: (photos: StoredPicture[]) => unknown }): ReactNode {
  const t = useT();
  const { take, busy, hint } = useTakeIn(takeInPhoto);
  const add = async (picking: Promise<Picking>): Promise<void> => {
    const taken = await take(picking);
    if (taken.length > 0) onAdd(taken);
  };
  // Android may have closed the app while its camera was open.
  const recover = useEffectEvent(async () => {
    const found = await pictures.interrupted().catch(() => []);
    if (found.length > 0) await add(Promise.resolve({ kind: 'picked', pictures: found }));
  });
  useEffect(() => void recover(), []);
  return (
    <>
      <Inline wrap gap="xs">
        <Button
          fill
          icon="image"
          label={t.photos.gallery}
          disabled={busy}
          onPress={() => add(pictures.fromGallery('many'))}
        />
        <Button
          fill
          icon="camera"
          label={t.photos.camera}
          disabled={busy}
          onPress={() => add(pictures.fromCamera())}
        />
      </Inline>
      {busy && <Notice text={t.photos.adding} />}
      {hint && <Notice tone="problem" text={hint} />}
    </>
  );
}
