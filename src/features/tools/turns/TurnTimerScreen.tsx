import type { ReactNode } from 'react';
import { pauseTurn, readyTurnTimer, runTurn, turnLengths } from '@/domain/tools/turnTimer';
import { useT } from '@/i18n/useT';
import { changeTurnTimer, getTurnTimer, passTheTurn } from '@/journal/tools/turns';
import { feel } from '@/platform/haptics';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { PendingScreen } from '../../shell/Screen';
import { useCommand } from '../../shell/useCommand';
import { useRead } from '../../shell/useRead';
import { AtTheTable, type TableToolProps } from '../AtTheTable';
import { ToolScreen } from '../ToolScreen';
import { minutesAndSeconds, TurnFace } from './TurnFace';

function Turns({ title, sitters, seating, offers }: TableToolProps): ReactNode {
  const t = useT();
  const run = useCommand();
  const timer = useRead(getTurnTimer);
  if (!timer) return <PendingScreen title={title} record={timer} />;
  const words = t.tools.turns;
  const { state } = timer.clock;
  const company = sitters.length > 1 ? sitters : [];

  const press = (): unknown => {
    feel('thud');
    return state === 'running' || state === 'over'
      ? run(passTheTurn, timer.turn, sitters.length)
      : run(changeTurnTimer, runTurn);
  };
  const reset = (seconds = timer.seconds): unknown =>
    run(changeTurnTimer, ({ seat }) => readyTurnTimer(seconds, seat));

  const length = (
    <Inline wrap justify="space-between">
      <Text variant="strong">{words.length}</Text>
      <Stepper
        value={turnLengths.indexOf(timer.seconds)}
        shown={minutesAndSeconds(timer.seconds)}
        min={0}
        max={turnLengths.length - 1}
        lessLabel={words.shorter}
        moreLabel={words.longer}
        onChange={(index) => reset(turnLengths[index])}
      />
    </Inline>
  );
  const controls = (
    <Inline gap="xs">
      <Button fill icon="refresh" label={words.reset} onPress={() => reset()} />
      <Button
        fill
        icon="pause"
        label={t.play.pause}
        disabled={state !== 'running'}
        onPress={() => run(changeTurnTimer, pauseTurn)}
      />
    </Inline>
  );
  return (
    <ToolScreen title={title} actions={seating} footer={state === 'ready' ? length : controls}>
      <TurnFace
        timer={timer}
        who={company[timer.seat % company.length]}
        next={company[(timer.seat + 1) % company.length]}
        onPress={press}
      />
      {state === 'ready' && offers}
    </ToolScreen>
  );
}

export function TurnTimerScreen(): ReactNode {
  return <AtTheTable title={useT().tools.names.turnTimer} tool={Turns} />;
}
