import { useState, type ReactNode } from 'react';
import { FORGOTTEN_MS, isRunning, measuredTiming, pausedMs } from '@/domain/sessions/timer';
import { useT } from '@/i18n/useT';
import type { ActiveTimer } from '@/journal/timer/storedTimer';
import { pauseTimer, resumeTimer } from '@/journal/timer/timerCommands';
import { Button } from '@/ui/Button';
import { Inline, Panel, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { GameCover } from '../games/GameCover';
import { useCopyingPictures } from '../photos/useTakeIn';
import { describeStart } from '../sessions/describe';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useJournal, useToday } from '../shell/useJournal';
import { Stopwatch } from './Stopwatch';

function ResumeButton({ timer }: { timer: ActiveTimer }): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  const { clock } = useJournal();
  const [longPause, setLongPause] = useState<number | null>(null);

  const resume = async (): Promise<void> => {
    setLongPause(null);
    const gold = (await run(resumeTimer))?.value;
    if (gold) toast({ emblem: 'coin', text: t.play.breakGold(gold) });
  };
  const press = (): unknown => {
    const pause = pausedMs(timer, clock.now());
    return pause < FORGOTTEN_MS ? resume() : setLongPause(pause);
  };
  const startAnew = (): void => {
    setLongPause(null);
    go.to('finish', { then: 'restart' });
  };

  const { title, text, fresh, same } = t.play.longPause;
  return (
    <>
      <Button fill look="primary" icon="play" label={t.play.resume} onPress={press} />
      {longPause !== null && (
        <Sheet centred title={title} onClose={() => setLongPause(null)}>
          <Text>{text(t.format.duration(longPause))}</Text>
          <Button look="primary" label={fresh} onPress={startAnew} />
          <Button label={same} onPress={resume} />
        </Sheet>
      )}
    </>
  );
}

export function RunningSession({ timer }: { timer: ActiveTimer }): ReactNode {
  const t = useT();
  const copying = useCopyingPictures();
  const go = useGo();
  const run = useCommand();
  const { clock } = useJournal();
  const { game } = timer;
  const running = isRunning(timer);
  const start = describeStart(measuredTiming(timer, clock.now()), useToday(), t);
  return (
    <Panel look="timber">
      <Row
        title={game.title}
        detail={t.play.since(start)}
        lead={<GameCover game={game} size={48} />}
        onPress={() => go.to('game', { id: game.id })}
      />
      {game.stopNote !== null && (
        <Text variant="small" colour="amberLight">
          {t.play.stoppedAt(game.stopNote)}
        </Text>
      )}
      <Panel look="well" align="center" gap="none" style={{ paddingHorizontal: 0, paddingTop: 20 }}>
        <Stopwatch timer={timer} variant="giant" />
        <Text variant="button" colour={running ? 'good' : 'muted'}>
          {running ? t.play.running : timer.finishedAt === null ? t.play.paused : t.play.unsaved}
        </Text>
      </Panel>
      <Stack gap="xs">
        <Inline>
          {running ? (
            <Button fill icon="pause" label={t.play.pause} onPress={() => run(pauseTimer)} />
          ) : (
            <ResumeButton timer={timer} />
          )}
        </Inline>
        <Button
          big
          look={running ? 'primary' : 'plain'}
          icon="flag"
          label={t.play.finish}
          disabled={copying}
          onPress={() => go.to('finish')}
        />
      </Stack>
    </Panel>
  );
}
