import { useEffect, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { getTimer } from '@/journal/timer/storedTimer';
import { IconButton } from '@/ui/Button';
import { Loading } from '@/ui/states';
import { PhoneGamesRow } from '../phoneGames/PhoneGamesRow';
import { LatestSessions } from '../sessions/LatestSessions';
import { Screen } from '../shell/Screen';
import { useScreenFocus } from '../shell/screenFocus';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useRead } from '../shell/useRead';
import { TableTools } from '../tools/TableTools';
import { LiveNotes } from './LiveNotes';
import { RunningSession } from './RunningSession';
import { StartPanel } from './StartPanel';
import { useDiscardTimer } from './timerActions';

/** A session that was finished and never saved comes back as its form. */
function useUnsavedFinish(focused: boolean, sessionId: string | undefined): void {
  const go = useGo();
  const run = useCommand();
  useEffect(() => {
    if (!focused || !sessionId) return;
    // Read afresh: coming back from the form has only just resumed the timer.
    void run(getTimer).then((read) => read?.value?.finishedAt && go.to('finish'));
  }, [focused, sessionId, go, run]);
}

export function PlayScreen(): ReactNode {
  const t = useT();
  const focused = useScreenFocus();
  const timer = useRead(getTimer);
  const discard = useDiscardTimer();
  useUnsavedFinish(focused, timer?.sessionId);
  return (
    <Screen
      title={t.shell.tabs.play}
      actions={timer && <IconButton icon="trash" label={t.play.discard} onPress={discard} />}
    >
      {timer === undefined && <Loading />}
      {timer === null && <StartPanel />}
      {timer && <RunningSession timer={timer} />}
      {timer !== undefined && <TableTools />}
      {timer !== undefined && <PhoneGamesRow />}
      {/* A finished session's draft belongs to its form, which would overwrite anything added here. */}
      {timer?.finishedAt === null && focused && <LiveNotes key={timer.sessionId} />}
      {timer === null && <LatestSessions filter={{}} />}
    </Screen>
  );
}
