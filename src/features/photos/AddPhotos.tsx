import type { ReactNode } from 'react';
import type { StoredPicture } from '@/domain/photos/picture';
import { useT } from '@/i18n/useT';
import { pictures } from '@/platform/pictures';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/states';
import { usePickPhotos } from './usePickPhotos';

export interface AddPhotosProps {
  /** The key of a session's draft, or a game's `albumOwner`. */
  owner: string;
  onAdd: (photos: StoredPicture[]) => unknown;
}

export function AddPhotos({ owner, onAdd }: AddPhotosProps): ReactNode {
  const t = useT();
  const { pick, busy, hint } = usePickPhotos(owner, onAdd);
  return (
    <>
      <Inline wrap gap="xs">
        <Button
          fill
          icon="image"
          label={t.photos.gallery}
          disabled={busy}
          onPress={() => pick(() => pictures.fromGallery('many'))}
        />
        <Button
          fill
          icon="camera"
          label={t.photos.camera}
          disabled={busy}
          onPress={() => pick(() => pictures.fromCamera())}
        />
      </Inline>
      {busy && <Notice text={t.photos.adding} />}
      {hint && <Notice tone="problem" text={hint} />}
    </>
  );
}
