import { memo, type ReactNode } from 'react';
import { MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import type { GamePage } from '@/journal/games/gamePage';
import { addGamePhotos } from '@/journal/photos/album';
import { albumOwner } from '@/journal/photos/interruptedPhotos';
import { Button } from '@/ui/Button';
import { Figure, Figures } from '@/ui/Figure';
import { Icon } from '@/ui/Icon';
import { Inline, Panel, Stack } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { AddPhotos } from '../photos/AddPhotos';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { GameCover } from './GameCover';
import { StandingButton } from './Standing';

const joined = (parts: unknown[]): string => parts.filter(Boolean).join(' · ');

function Record({ game, record }: Pick<GamePage, 'game' | 'record'>): ReactNode {
  const t = useT();
  const { sessions, activeMs, wins, decided, bestScore, averageScore } = record;
  const priorMs = game.priorMinutes * MINUTE;
  return (
    <Stack gap="xs">
      <Figures>
        {activeMs + priorMs > 0 && (
          <Figure
            label={t.games.total}
            value={t.format.duration(activeMs + priorMs)}
            testID="game-time"
          />
        )}
        <Figure label={t.games.sessions} value={t.format.number(sessions)} />
        {decided > 0 && (
          <Figure label={t.games.winRate} value={`${t.format.number((100 * wins) / decided)}%`} />
        )}
        {bestScore !== null && (
          <Figure label={t.games.bestScore} value={t.format.number(bestScore, 3)} />
        )}
        {averageScore !== null && (
          <Figure label={t.games.averageScore} value={t.format.number(averageScore, 1)} />
        )}
      </Figures>
      {priorMs > 0 && (
        <Text variant="small" colour="muted">
          {t.games.before(t.format.duration(priorMs))}
        </Text>
      )}
    </Stack>
  );
}

/** The top of a game's screen: what it is, how it has gone, and its pictures. */
export const GameSummary = memo(function GameSummary({
  game,
  record,
  tags,
  photos,
}: GamePage): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const labels = joined([
    ...game.genres.map((genre) => t.common.genres[genre]),
    ...tags.map((tag) => `#${tag}`),
  ]);
  return (
    <>
      <Inline gap="m" align="flex-start">
        <GameCover game={game} size={96} />
        <Stack fill gap="xs">
          <Text variant="title" selectable>
            {game.title}
          </Text>
          <Text variant="small" colour="muted">
            {joined([t.common.kinds[game.kind], game.platform, game.year, game.maker])}
          </Text>
          <StandingButton game={game} />
        </Stack>
      </Inline>
      {labels !== '' && (
        <Text variant="small" colour="muted">
          {labels}
        </Text>
      )}
      {game.stopNote !== null && (
        <Panel look="timber">
          <Inline>
            <Icon name="pin" colour="amber" label={t.sessions.stopNote} />
            <Text fill>{game.stopNote}</Text>
          </Inline>
        </Panel>
      )}
      <Record game={game} record={record} />
      <Section
        title={t.photos.photos}
        action={
          photos.length > 0 && (
            <Button
              look="quiet"
              label={t.shell.more.album}
              onPress={() => go.to('album', { game: game.id })}
            />
          )
        }
      >
        <PhotoStrip photos={photos} />
        <AddPhotos
          owner={albumOwner(game.id)}
          onAdd={(added) => run(addGamePhotos, game.id, added)}
        />
      </Section>
    </>
  );
});
