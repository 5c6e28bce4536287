import type { ReactNode } from 'react';
import { TIMER_DRAFT, type SessionDraft } from '@/domain/sessions/draft';
import { readDraft } from '@/journal/drafts/drafts';
import { noteWhilePlaying } from '@/journal/timer/timerCommands';
import { NoteAndPhotos, type Keepsakes } from '../sessions/NoteAndPhotos';
import { useCommand } from '../shell/useCommand';
import { useKept } from '../shell/useKept';
import { useReadOnce } from '../shell/useRead';

function Fields({ note, photos }: Keepsakes): ReactNode {
  const run = useCommand();
  const [value, change] = useKept({ note, photos }, (kept) => run(noteWhilePlaying, kept));
  return <NoteAndPhotos draftKey={TIMER_DRAFT} value={value} change={change} />;
}

/** The note and photos of the running session, which the finish form starts from. */
export function LiveNotes(): ReactNode {
  const draft = useReadOnce(readDraft<SessionDraft>, TIMER_DRAFT);
  return draft && <Fields note={draft.note} photos={draft.photos} />;
}
