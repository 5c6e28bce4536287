import { useMemo, useState, type ReactNode } from 'react';
import {
  diceOf,
  MAX_DICE,
  MAX_MODIFIER,
  naturals,
  notation,
  signed,
  type Dice,
} from '@/domain/tools/dice';
import { useT } from '@/i18n/useT';
import { roll, rollHistory, type StoredRoll } from '@/journal/tools/rolls';
import { feel } from '@/platform/haptics';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Chip';
import { Inline, Stack } from '@/ui/layout';
import { Stepper } from '@/ui/Stepper';
import { PendingScreen } from '../../shell/Screen';
import { useCommand } from '../../shell/useCommand';
import { useRead } from '../../shell/useRead';
import { ToolScreen } from '../ToolScreen';
import { useCountdown } from '../useCountdown';
import { DiceTray } from './DiceTray';
import { DieChoice } from './DieChoice';
import { RollHistory } from './RollHistory';

const TUMBLE_MS = [55, 55, 60, 70, 80, 100];
const FIRST_DICE: Dice = { count: 1, sides: 20, modifier: 0 };

function DicePicker({ dice, onChange }: { dice: Dice; onChange: (dice: Dice) => void }): ReactNode {
  const words = useT().tools.dice;
  return (
    <Stack>
      <DieChoice value={dice.sides} onChange={(sides) => onChange({ ...dice, sides })} />
      <Inline wrap justify="space-around">
        <Stack gap="none" align="center">
          <Caption>{words.count}</Caption>
          <Stepper
            value={dice.count}
            min={1}
            max={MAX_DICE}
            lessLabel={words.fewer}
            moreLabel={words.more}
            onChange={(count) => onChange({ ...dice, count })}
          />
        </Stack>
        <Stack gap="none" align="center">
          <Caption>{words.modifier}</Caption>
          <Stepper
            value={dice.modifier}
            shown={signed(dice.modifier)}
            min={-MAX_MODIFIER}
            max={MAX_MODIFIER}
            lessLabel={words.lower}
            moreLabel={words.raise}
            onChange={(modifier) => onChange({ ...dice, modifier })}
          />
        </Stack>
      </Inline>
    </Stack>
  );
}

function DiceTable({ history }: { history: StoredRoll[] }): ReactNode {
  const t = useT();
  const run = useCommand();
  const [rolled, setRolled] = useState(history[0] ?? null);
  const [dice, setDice] = useState(rolled ? diceOf(rolled) : FIRST_DICE);
  // The history must not give a roll away while its dice are still in the air.
  const [landedId, setLandedId] = useState(rolled?.id ?? 0);
  const landed = useMemo(() => history.filter(({ id }) => id <= landedId), [history, landedId]);
  const tumble = useCountdown(() => {
    setLandedId(rolled?.id ?? 0);
    feel(rolled && naturals(rolled, 20) > 0 ? 'fanfare' : 'thud');
  });

  const cast = async (): Promise<void> => {
    const result = await run(roll, dice);
    if (!result) return;
    setRolled(result.value);
    tumble.start(TUMBLE_MS);
  };
  const shown = rolled?.id === landedId && notation(diceOf(rolled)) === notation(dice);
  return (
    <ToolScreen
      title={t.tools.names.dice}
      drawing={rolled}
      footer={<Button big look="primary" label={t.tools.dice.roll} onPress={cast} />}
    >
      <DiceTray dice={dice} roll={shown ? rolled : null} frame={tumble.left} />
      <DicePicker dice={dice} onChange={setDice} />
      <RollHistory rolls={landed} />
    </ToolScreen>
  );
}

export function DiceScreen(): ReactNode {
  const title = useT().tools.names.dice;
  const history = useRead(rollHistory);
  return history ? (
    <DiceTable history={history} />
  ) : (
    <PendingScreen title={title} record={history} />
  );
}
