import { useState, type ReactNode } from 'react';
import type { StoredPicture } from '@/domain/photos/picture';
import { useT } from '@/i18n/useT';
import { deletePhoto, restorePhoto } from '@/journal/photos/album';
import { Inline } from '@/ui/layout';
import { useToast } from '@/ui/Toast';
import { useCommand } from '../shell/useCommand';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

/** Deletes a saved photo, with undo. */
export function useDeletePhoto(): (photo: StoredPicture) => Promise<void> {
  const t = useT();
  const run = useCommand();
  const toast = useToast();
  return async ({ path }) => {
    const deleted = (await run(deletePhoto, path))?.value;
    if (deleted) toast({ text: t.photos.deleted, undo: () => run(restorePhoto, deleted) });
  };
}

/** A few photos that open in the viewer. They are saved ones unless `onDelete` says how else they go. */
export function PhotoStrip({
  photos,
  onDelete,
}: {
  photos: readonly StoredPicture[];
  onDelete?: (photo: StoredPicture) => void;
}): ReactNode {
  const t = useT();
  const deleteSaved = useDeletePhoto();
  const [index, setIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {photos.map(({ path, thumbPath }, at) => (
        <Thumbnail
          key={path}
          path={thumbPath}
          label={t.photos.photo(at + 1)}
          size={88}
          onPress={() => setIndex(at)}
        />
      ))}
      {index !== null && (
        <PhotoViewer
          photos={photos}
          index={index}
          onIndex={setIndex}
          onDelete={onDelete ?? deleteSaved}
        />
      )}
    </Inline>
  );
}
