import { useState, type ReactNode } from 'react';
import { gameStatuses } from '@/domain/games/game';
import { ratings, type Standing } from '@/domain/games/gameForm';
import { useT } from '@/i18n/useT';
import type { Game } from '@/journal/games/gameChoices';
import { changeStanding } from '@/journal/games/saveGame';
import { Choice, optionsOf } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { useCommand } from '../shell/useCommand';
import { Rating } from './Rating';

export function StandingFields({
  value,
  change,
}: {
  value: Standing;
  change: (part: Partial<Standing>) => unknown;
}): ReactNode {
  const t = useT();
  return (
    <>
      <Choice
        label={t.games.status}
        options={optionsOf(gameStatuses, t.common.statuses)}
        value={value.status}
        onChange={(status) => change({ status })}
      />
      <Choice
        label={t.sessions.rating}
        options={optionsOf(ratings)}
        value={value.rating}
        onChange={(rating) => change({ rating })}
        onClear={() => change({ rating: null })}
      />
    </>
  );
}

function StandingSheet({ game, onClose }: { game: Game; onClose: () => void }): ReactNode {
  const t = useT();
  const run = useCommand();
  const [before] = useState(game);
  return (
    <Sheet title={t.games.standing} onClose={onClose}>
      <StandingFields value={game} change={(part) => run(changeStanding, before, part)} />
    </Sheet>
  );
}

/** A game's status and rating, which a tap changes without the whole form. */
export function StandingButton({ game }: { game: Game }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap label={null} onPress={() => setOpen(true)}>
        <Inline wrap>
          <Text variant="button" colour={game.status === 'playing' ? 'good' : 'amberLight'}>
            {t.common.statuses[game.status]}
          </Text>
          <Rating rating={game.rating} />
          <Icon name="down" colour="hint" scale={1} />
        </Inline>
      </Tap>
      {open && <StandingSheet game={game} onClose={() => setOpen(false)} />}
    </>
  );
}
