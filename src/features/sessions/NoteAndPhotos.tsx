import type { ReactNode } from 'react';
import type { SessionDraft } from '@/domain/sessions/draft';
import { useT } from '@/i18n/useT';
import { Caption } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Stack } from '@/ui/layout';
import { useToast } from '@/ui/Toast';
import { AddPhotos } from '../photos/AddPhotos';
import { PhotoStrip } from '../photos/PhotoStrip';
import type { Change } from '../shell/useKept';

export type Keepsakes = Pick<SessionDraft, 'note' | 'photos'>;

export function NoteAndPhotos({
  draftKey,
  value,
  change,
}: {
  draftKey: string;
  value: Keepsakes;
  change: Change<Keepsakes>;
}): ReactNode {
  const t = useT();
  const toast = useToast();
  const add = (added: Keepsakes['photos']): void =>
    change(({ photos }) => ({ photos: [...photos, ...added] }));
  const remove = (gone: Keepsakes['photos'][number]): void => {
    change(({ photos }) => ({ photos: photos.filter((photo) => photo !== gone) }));
    toast({ text: t.photos.deleted, undo: () => add([gone]) });
  };
  return (
    <>
      <Field
        multiline
        label={t.sessions.note}
        placeholder={t.sessions.notePlaceholder}
        value={value.note}
        onChange={(note) => change({ note })}
      />
      <Stack gap="xs">
        <Caption>{t.photos.photos}</Caption>
        <PhotoStrip photos={value.photos} onDelete={remove} />
        <AddPhotos owner={draftKey} onAdd={add} />
      </Stack>
    </>
  );
}
