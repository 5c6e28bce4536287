import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { gameChoices, type Game } from '@/journal/games/gameChoices';
import { Button } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chip';
import { Emblem, Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { GameCover } from '../../games/GameCover';
import { GamePicker } from '../../games/GamePicker';
import { useRead } from '../../shell/useRead';

const LATEST = { offset: 0, limit: 4 };

interface GameFieldProps {
  /** Null when none is chosen, and undefined while it is being read. */
  game: Game | null | undefined;
  onPick: (gameId: string) => unknown;
}

function LatestGames({ onPick }: Pick<GameFieldProps, 'onPick'>): ReactNode {
  const t = useT();
  const games = useRead(gameChoices, '', LATEST);
  if (!games?.length) return null;
  return (
    <Chips bare label={t.common.suggestions}>
      {games.map(({ id, title, kind }) => (
        <Chip
          key={id}
          label={title}
          lead={<Emblem name={kind} scale={1.5} />}
          onPress={() => onPick(id)}
        />
      ))}
    </Chips>
  );
}

/** The session's game. Until there is one, the latest are one tap away. */
export function GameField({ game, onPick }: GameFieldProps): ReactNode {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const open = (): void => setPicking(true);
  return (
    <>
      {game && (
        <Row
          title={game.title}
          detail={t.common.kinds[game.kind]}
          lead={<GameCover game={game} size={48} />}
          trail={<Icon name="swap" colour="amber" scale={1.5} label={t.sessions.changeGame} />}
          onPress={open}
        />
      )}
      {game === null && (
        <Stack gap="xs">
          <Button big icon="search" label={t.sessions.chooseGame} onPress={open} />
          {!picking && <LatestGames onPick={onPick} />}
        </Stack>
      )}
      {picking && <GamePicker adds onPick={onPick} onClose={() => setPicking(false)} />}
    </>
  );
}
