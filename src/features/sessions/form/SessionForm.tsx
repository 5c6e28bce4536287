import { useState, type ReactNode } from 'react';
import type { SessionDraft } from '@/domain/sessions/draft';
import { withGame } from '@/domain/sessions/gameRules';
import { useT } from '@/i18n/useT';
import { findGame } from '@/journal/games/gameChoices';
import { restoreSession } from '@/journal/sessions/deleteSession';
import { usualPlay } from '@/journal/sessions/newDraft';
import { saveSession, type SaveProblem } from '@/journal/sessions/saveSession';
import { keepSessionDraft } from '@/journal/sessions/sessionDrafts';
import { useToast } from '@/ui/Toast';
import { SaveFooter } from '../../photos/SaveFooter';
import { useRewardMoment } from '../../rewards/RewardMoment';
import { Screen } from '../../shell/Screen';
import { useCommand } from '../../shell/useCommand';
import { useGo } from '../../shell/useGo';
import { useKept } from '../../shell/useKept';
import { useOnce } from '../../shell/useOnce';
import { useRead } from '../../shell/useRead';
import { DetailFields } from './DetailFields';
import { GameField } from './GameField';
import { WhenFields } from './WhenFields';

export interface SessionFormProps {
  initial: SessionDraft;
  /** Above the fields. */
  notice?: (draft: SessionDraft) => ReactNode;
  actions?: ReactNode;
  onSaved?: (draft: SessionDraft) => unknown;
}

/** The one form for finishing, logging and editing. It is stored as it is typed. */
export function SessionForm({ initial, notice, actions, onSaved }: SessionFormProps): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  const celebrate = useRewardMoment();
  const [problem, setProblem] = useState<SaveProblem | null>(null);
  const [draft, change] = useKept(initial, (typed) => {
    setProblem(null);
    return run(keepSessionDraft, typed);
  });
  const game = useRead(findGame, draft.gameId ?? '');

  const pickGame = async (gameId: string): Promise<void> => {
    const usual = await run(usualPlay, gameId);
    if (usual) change((typed) => withGame(typed, gameId, usual.value));
  };

  const save = useOnce(async () => {
    const result = (await run(saveSession, draft))?.value;
    if (!result) return;
    if (result.status === 'refused') return setProblem(result.problem);
    go.back();
    if (result.status === 'closed') return;
    const { rewards, before } = result;
    if (before) toast({ text: t.sessions.changed, undo: () => run(restoreSession, before) });
    celebrate(rewards);
    await onSaved?.(draft);
  });

  return (
    <Screen
      title={t.sessions.titles[draft.purpose]}
      actions={actions}
      footer={<SaveFooter problem={problem && t.sessions.problems[problem]} onSave={save} />}
    >
      {notice?.(draft)}
      <GameField game={draft.gameId === null ? null : game} onPick={pickGame} />
      <WhenFields draft={draft} change={change} />
      {game && <DetailFields key={game.id} draft={draft} change={change} game={game} />}
    </Screen>
  );
}
