import type { ReactNode } from 'react';
import type { SessionDraft } from '@/domain/sessions/draft';
import { useT } from '@/i18n/useT';
import type { OpenedDraft } from '@/journal/drafts/drafts';
import { findGame } from '@/journal/games/gameChoices';
import { listPlayers } from '@/journal/players/playerQueries';
import { openEdit, openLog } from '@/journal/sessions/sessionDrafts';
import { openSheetLog } from '@/journal/tools/handOverSheet';
import type { ScreenProps } from '../shell/routes';
import { StoredForm } from '../shell/StoredForm';
import { useReadAhead } from '../shell/useRead';
import { SessionForm } from './form/SessionForm';

function form({ draft }: OpenedDraft<SessionDraft>, notice: ReactNode): ReactNode {
  return <SessionForm initial={draft} notice={() => notice} />;
}

export function LogScreen({ route: { params } }: ScreenProps<'log'>): ReactNode {
  useReadAhead(findGame, params?.game ?? '');
  useReadAhead(listPlayers);
  return (
    <StoredForm
      title={useT().sessions.titles.log}
      open={params?.from === 'sheet' ? openSheetLog : openLog}
      args={[params?.game ?? null, params?.like]}
    >
      {form}
    </StoredForm>
  );
}

export function EditSessionScreen({ route }: ScreenProps<'editSession'>): ReactNode {
  return (
    <StoredForm title={useT().sessions.titles.edit} open={openEdit} args={[route.params.id]}>
      {form}
    </StoredForm>
  );
}
