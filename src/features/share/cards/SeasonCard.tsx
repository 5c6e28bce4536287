import type { ReactNode } from 'react';
import { cosmeticArt } from '@/art/cosmetics';
import { gridSize, type Grid } from '@/art/pixels';
import { quarterOf, SEASON_LEVELS, seasonLevel } from '@/domain/seasons/season';
import { seasonCosmetics } from '@/domain/shop/cosmetics';
import { sumOf } from '@/domain/stats/timeline';
import { addDays, calendarWeek, type Day, type DayRange } from '@/domain/time/days';
import { periodRange } from '@/domain/time/periods';
import { useT } from '@/i18n/useT';
import { listSeasons } from '@/journal/seasons/seasons';
import { gameStats } from '@/journal/stats/gameStats';
import { playDays } from '@/journal/stats/timeStats';
import { Inline, Stack } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { useRead } from '../../shell/useRead';
import { describeRange } from '../../stats/view';
import { Card, CardFigures, Inked, type CardProps } from '../Card';
import { timeFigure } from './timeFigure';

const themes = {
  1: { ground: 'g', quiet: 'h', lit: 'U' },
  2: { ground: '1', quiet: '2', lit: '5' },
  3: { ground: 'B', quiet: 'v', lit: 'z' },
  4: { ground: 'm', quiet: 'n', lit: 'd' },
} as const;

/** A patch for each day, a week to a column, lit where there was play. */
function quilt(range: DayRange, played: Set<Day>, quiet: string, lit: string): Grid {
  const patch = (day: Day): string =>
    day < range.from || day > range.to ? '.' : played.has(day) ? lit : quiet;
  return Array.from({ length: 7 }, (_, weekday) => {
    const row = Array.from(
      { length: 14 },
      (_, week) =>
        `${patch(addDays(calendarWeek(range.from).from, 7 * week + weekday)).repeat(9)}..`,
    ).join('');
    return [...Array<string>(9).fill(row), '.'.repeat(row.length), '.'.repeat(row.length)];
  }).flat();
}

/** A quilt of the quarter's days, in its own colours. */
export function SeasonCard({ subject }: CardProps): ReactNode {
  const t = useT();
  const range = periodRange('season', subject);
  const days = useRead(playDays, range);
  const games = useRead(gameStats, range, 'hours');
  const xp = useRead(listSeasons)?.find(({ firstDay }) => firstDay === range.from)?.xp;
  if (!days || !games) return null;
  const quarter = quarterOf(subject);
  const { ground, quiet, lit } = themes[quarter];
  const { sessions, activeMs } = sumOf(days);
  return (
    <Card ground={ground} mark={lit}>
      <Stack gap="none" align="center">
        <Inked variant="heading" ink={lit} size={28}>
          {t.progress.season.themes[quarter]}
        </Inked>
        <Inked variant="small" ink="w">
          {describeRange('season', range, t)}
        </Inked>
      </Stack>
      <Inline justify="space-between" align="flex-end" gap="none">
        {seasonCosmetics[quarter].map((id) => (
          <PixelArt
            key={id}
            grid={cosmeticArt[id]}
            scale={gridSize(cosmeticArt[id]).width > 32 ? 1 : 2}
          />
        ))}
      </Inline>
      <Stack align="center">
        <PixelArt grid={quilt(range, new Set(days.map(({ day }) => day)), quiet, lit)} scale={2} />
      </Stack>
      <CardFigures
        ink={lit}
        faint="w"
        figures={[
          ...timeFigure(activeMs, t.stats.played, t),
          [t.format.number(sessions), t.stats.sessions],
          [t.format.number(games.plays.length), t.stats.games],
        ]}
      />
      <Inked variant="strong" ink="w" align="center" numberOfLines={1}>
        {[
          xp !== undefined && t.progress.season.level(seasonLevel(xp), SEASON_LEVELS),
          games.games[0]?.title,
        ]
          .filter(Boolean)
          .join(' · ')}
      </Inked>
    </Card>
  );
}
