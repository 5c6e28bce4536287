import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { SessionDraft } from '@/domain/sessions/draft';
import { SHORTEST_MS } from '@/domain/sessions/timing';
import { useT } from '@/i18n/useT';
import { finishTimer, keepPlaying } from '@/journal/timer/timerCommands';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/states';
import { useDiscardTimer, useStartSession } from '../play/timerActions';
import type { ScreenProps } from '../shell/routes';
import { PendingScreen } from '../shell/Screen';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useReadOnce } from '../shell/useRead';
import { SessionForm } from './form/SessionForm';

/** Going back resumes the timer. Looking at another tab, which empties this one, does not. */
function useResumeOnBack(): void {
  const navigation = useNavigation();
  const run = useCommand();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'POP_TO_TOP') void run(keepPlaying);
      }),
    [navigation, run],
  );
}

export function FinishScreen({ route }: ScreenProps<'finish'>): ReactNode {
  const t = useT();
  const go = useGo();
  const start = useStartSession();
  const discard = useDiscardTimer();
  const draft = useReadOnce(finishTimer);
  useResumeOnBack();
  if (!draft) return <PendingScreen title={t.sessions.titles.finish} record={draft} />;

  const restart = ({ gameId }: SessionDraft): unknown =>
    route.params?.then === 'restart' && gameId && start({ gameId });
  return (
    <SessionForm
      initial={draft}
      onSaved={restart}
      actions={
        <IconButton icon="trash" label={t.play.discard} onPress={() => discard().then(go.back)} />
      }
      notice={({ timing }) =>
        timing.activeMs === draft.knownTiming?.activeMs &&
        (timing.activeMs ?? 0) < SHORTEST_MS && (
          <Notice tone="warning" text={t.sessions.underAMinute}>
            <Button label={t.sessions.keepPlaying} onPress={go.back} />
          </Notice>
        )
      }
    />
  );
}
