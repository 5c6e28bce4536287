import type { ReactNode } from 'react';
import { palette } from '@/art/palette';
import { dayParts } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { yearReview } from '@/journal/stats/yearReview';
import { Bars } from '@/ui/Bars';
import { Inline, Stack } from '@/ui/layout';
import { GameCover } from '../../games/GameCover';
import { useRead } from '../../shell/useRead';
import { monthBars } from '../../year/pages';
import { Card, CardFigures, Inked, type CardProps } from '../Card';
import { timeFigure } from './timeFigure';

/** A bright poster with the year's podium. */
export function YearCard({ subject }: CardProps): ReactNode {
  const t = useT();
  const review = useRead(yearReview, dayParts(subject).year);
  if (!review) return null;
  const { games, plays } = review.games;
  return (
    <Card ground="d" mark="a">
      <Stack gap="none" align="center">
        <Inked variant="giant" ink="q" size={56}>
          {review.year}
        </Inked>
        <Inked variant="heading" ink="a">
          {t.stats.year.title}
        </Inked>
      </Stack>
      <Inline align="flex-start" justify="center" gap="xs">
        {[games[1], games[0], games[2]].map(
          (game, at) =>
            game && (
              <Stack
                key={game.id}
                gap="none"
                align="center"
                style={{ width: at === 1 ? 124 : 98, paddingTop: at === 1 ? 0 : 24 }}
              >
                <GameCover game={game} size={at === 1 ? 96 : 72} />
                <Inked
                  variant="strong"
                  ink="k"
                  size={13}
                  align="center"
                  numberOfLines={2}
                  style={{ alignSelf: 'stretch' }}
                >
                  {game.title}
                </Inked>
              </Stack>
            ),
        )}
      </Inline>
      <CardFigures
        ink="q"
        faint="m"
        figures={[
          ...timeFigure(review.activeMs, t.stats.played, t),
          [t.format.number(review.sessions), t.stats.sessions],
          [t.format.number(plays.length), t.stats.games],
        ]}
      />
      <Bars
        bars={monthBars(review, t)}
        height={44}
        inks={{ bar: palette.b, best: palette.q, label: palette.a }}
      />
    </Card>
  );
}
