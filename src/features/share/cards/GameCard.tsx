import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import { findGame } from '@/journal/games/gameChoices';
import { gameRecord } from '@/journal/games/gameRecord';
import { Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { GameCover } from '../../games/GameCover';
import { useRead } from '../../shell/useRead';
import { BlankCard, CARD, Card, CardFigures, Inked, plate, type CardProps } from '../Card';
import { timeFigure } from './timeFigure';

/** The front of a box. */
export function GameCard({ subject }: CardProps): ReactNode {
  const t = useT();
  const game = useRead(findGame, subject);
  const record = useRead(gameRecord, subject);
  if (!game || !record) return game === null && <BlankCard />;
  const { rating } = game;
  const figures: [string, string][] = [
    ...timeFigure(record.activeMs + game.priorMinutes * MINUTE, t.games.total, t),
    [t.format.number(record.sessions), t.games.sessions],
  ];
  if (record.decided > 0) figures.push([t.format.number(record.wins), t.stats.outcomes.win]);
  const art = (
    <>
      <View style={{ margin: -2, marginTop: -32 }}>
        <GameCover game={game} size={CARD.width} />
      </View>
      <View
        style={[plate('K'), { position: 'absolute', bottom: 0, width: CARD.width, height: 40 }]}
      />
    </>
  );
  return (
    <Card ground="K" mark="i" backdrop={art}>
      <View
        style={[
          plate('y', 'K'),
          { alignSelf: 'flex-start', paddingHorizontal: 8, paddingVertical: 2 },
        ]}
      >
        <Inked variant="label" ink="K">
          {t.common.statuses[game.status]}
        </Inked>
      </View>
      <Stack style={[plate('K'), { marginHorizontal: -16, padding: 12, paddingBottom: 4 }]}>
        <Inked variant="title" ink="w" align="center" numberOfLines={2}>
          {game.title}
        </Inked>
        {rating !== null && (
          <Inline justify="center" gap="xs">
            {Array.from({ length: 10 }, (_, star) => (
              <Icon key={star} name="star" scale={1.5} colour={star < rating ? 'amber' : 'line'} />
            ))}
          </Inline>
        )}
        <CardFigures figures={figures} ink="z" faint="i" />
      </Stack>
    </Card>
  );
}
