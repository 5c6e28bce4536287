import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Grid } from '@/art/pixels';
import { useT } from '@/i18n/useT';
import { findCompanion, hasRecord, sharedGames } from '@/journal/players/company';
import { Emblem } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { GameCover } from '../../games/GameCover';
import { useRead } from '../../shell/useRead';
import { BlankCard, Card, CardFigures, Inked, plate, type CardProps } from '../Card';
import { timeFigure } from './timeFigure';

/** Blue and red, split by a bolt. */
const split: Grid = Array.from({ length: 45 }, (_, y) => {
  const left = 19 - (((y % 10) / 2) | 0);
  return `${'B'.repeat(left)}z${'q'.repeat(35 - left)}`;
});

function Corner({
  name,
  wins,
  ahead,
}: {
  name: string;
  wins: number | null;
  ahead: boolean;
}): ReactNode {
  return (
    <Stack fill align="center">
      <View style={{ height: 64 }}>{ahead && <Emblem name="win" scale={4} />}</View>
      <Inked variant="giant" ink={ahead ? 'z' : 'w'} size={(wins ?? 0) > 99 ? 32 : 56}>
        {wins ?? '?'}
      </Inked>
      <Inked
        variant="title"
        ink="w"
        align="center"
        numberOfLines={2}
        style={{ alignSelf: 'stretch' }}
      >
        {name}
      </Inked>
    </Stack>
  );
}

/** A fight poster. */
export function RivalryCard({ subject, hideNames }: CardProps): ReactNode {
  const t = useT();
  const rival = useRead(findCompanion, subject);
  const [game] = useRead(sharedGames, subject) ?? [];
  if (!rival) return rival === null && <BlankCard />;
  const { wins, losses, draws, activeMs, sessions } = rival;
  const met = hasRecord(rival);
  return (
    <Card
      ground="B"
      mark="w"
      backdrop={
        <>
          <PixelArt grid={split} scale={10} />
          <View
            style={[plate('K'), { position: 'absolute', bottom: 0, left: 0, right: 0, height: 40 }]}
          />
        </>
      }
    >
      <Inline align="flex-start" gap="xxl" style={{ paddingTop: 24 }}>
        <Corner name={t.common.me} wins={met ? wins : null} ahead={wins > losses} />
        <Corner
          name={hideNames ? t.stats.cards.rival : rival.name}
          wins={met ? losses : null}
          ahead={losses > wins}
        />
      </Inline>
      <Stack gap="m" style={[plate('K'), { marginHorizontal: -16, padding: 16, paddingBottom: 4 }]}>
        <CardFigures
          ink="z"
          faint="i"
          figures={[
            ...timeFigure(activeMs, t.players.together, t),
            [t.format.number(sessions), t.stats.sessions],
            [t.format.number(draws), t.stats.outcomes.draw],
          ]}
        />
        {game && (
          <Inline gap="m">
            <GameCover game={game} size={48} />
            <Stack fill gap="none">
              <Inked variant="small" ink="i">
                {t.players.sharedGames}
              </Inked>
              <Inked variant="strong" ink="w" numberOfLines={1}>
                {game.title}
              </Inked>
            </Stack>
          </Inline>
        )}
      </Stack>
    </Card>
  );
}
