import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/art/palette';
import { sumOf, timeline } from '@/domain/stats/timeline';
import { dayParts } from '@/domain/time/days';
import { periodRange } from '@/domain/time/periods';
import { useT } from '@/i18n/useT';
import { gameStats } from '@/journal/stats/gameStats';
import { playDays } from '@/journal/stats/timeStats';
import { Bars } from '@/ui/Bars';
import { Inline, Stack } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { useRead } from '../../shell/useRead';
import { describeRange } from '../../stats/view';
import { Card, Inked, plate, type CardProps } from '../Card';

const planks = Array.from({ length: 75 }, (_, y) => (y % 9 === 8 ? 'm' : 'n').repeat(60));
const tear = ['wwww', '.www', '..w.'].map((teeth) => teeth.repeat(18));
const rule = <View style={[plate('e'), { height: 2 }]} />;

/** The tavern's bill, lying on the bar. */
export function WeekCard({ subject }: CardProps): ReactNode {
  const t = useT();
  const range = periodRange('week', subject);
  const days = useRead(playDays, range);
  const games = useRead(gameStats, range, 'hours')?.games;
  if (!days || !games) return null;
  const total = sumOf(days);
  const bars = timeline(days, range, 'day').map(({ from, activeMs, sessions }) => ({
    label: t.format.weekday(dayParts(from).weekday, 'short'),
    value: total.activeMs > 0 ? activeMs : sessions,
  }));
  return (
    <Card ground="n" mark="f" backdrop={<PixelArt grid={planks} scale={6} />}>
      <Stack fill gap="none" style={{ width: 288, alignSelf: 'center' }}>
        <Stack fill gap="xs" justify="space-between" style={[plate('w'), { padding: 14 }]}>
          <Inked variant="heading" ink="k" align="center">
            {t.stats.cards.bill}
          </Inked>
          <Inked variant="small" ink="n" align="center">
            {describeRange('week', range, t)}
          </Inked>
          <Bars
            bars={bars}
            height={games.length > 3 ? 56 : 96}
            inks={{ bar: palette.e, best: palette.b, label: palette.n }}
          />
          {rule}
          {games.map((game) => (
            <Inline key={game.id}>
              <Inked
                variant="small"
                ink="k"
                fill
                numberOfLines={1}
              >{`${game.sessions} × ${game.title}`}</Inked>
              <Inked variant="small" ink="k">
                {game.activeMs > 0 && t.format.duration(game.activeMs)}
              </Inked>
            </Inline>
          ))}
          {games.length > 0 && rule}
          <Inline justify="space-between">
            <Inked variant="heading" ink="k">
              {t.stats.cards.total}
            </Inked>
            <Inked variant="heading" ink="b">
              {total.activeMs > 0
                ? t.format.duration(total.activeMs)
                : t.common.sessions(total.sessions)}
            </Inked>
          </Inline>
          <Inked variant="label" ink="n" align="center">
            {t.stats.cards.thanks}
          </Inked>
        </Stack>
        <PixelArt grid={tear} scale={4} />
      </Stack>
    </Card>
  );
}
