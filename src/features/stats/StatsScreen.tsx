import { memo, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { gameKinds, type GameKind } from '@/domain/games/game';
import { dayParts } from '@/domain/time/days';
import { periodRange, periods, type Period } from '@/domain/time/periods';
import { useT } from '@/i18n/useT';
import type { Reader } from '@/journal/journal';
import { sessionTotals } from '@/journal/sessions/listSessions';
import type { Ranking } from '@/journal/stats/gameStats';
import type { StatsScope } from '@/journal/stats/scope';
import { lastPlayDay, playDays, type PlayDay } from '@/journal/stats/timeStats';
import { firstPlayDay } from '@/journal/stats/yearStats';
import { Button, IconButton } from '@/ui/Button';
import { Chips, Choice, optionsOf } from '@/ui/Chip';
import { OptionFilter } from '@/ui/FilterChip';
import { Inline, Stack } from '@/ui/layout';
import { List } from '@/ui/List';
import { EmptyState } from '@/ui/states';
import type { ScreenProps } from '../shell/routes';
import { Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';
import { EChart } from './charts/Chart';
import { Pager } from './Pager';
import { ProfileStar } from './ProfileStar';
import { Company, Outcomes, Tastes, TopGames } from './Rankings';
import { Calendar, HoursOfDay, Timeline, Weekdays } from './TimeCharts';
import { Totals } from './Totals';
import { describeRange, type StatsView } from './view';

const ALL_TIME = { period: 'all', back: 0 } as const;

/** A recycled list draws and reads only the parts that are near the screen. */
const parts = [
  Timeline,
  Calendar,
  TopGames,
  Outcomes,
  Company,
  Tastes,
  Weekdays,
  HoursOfDay,
  ProfileStar,
].map((part) => memo<StatsView & { days: PlayDay[] }>(part));

/** The days come with what they were read for, so that a new period is never drawn with the old one's days. */
async function overview(
  reader: Reader,
  period: Period,
  scope: StatsScope,
  earlier: StatsScope,
): Promise<{ period: Period; scope: StatsScope; days: PlayDay[]; earlierMs: number }> {
  const days = await playDays(reader, scope);
  const before = period === 'all' ? null : await sessionTotals(reader, earlier);
  return { period, scope, days, earlierMs: before?.activeMs ?? 0 };
}

export function StatsScreen({ route: { params } }: ScreenProps<'stats'>): ReactNode {
  const t = useT();
  const go = useGo();
  const today = useToday();
  const [{ period, back }, setShown] = useState<{ period: Period; back: number }>({
    period: 'week',
    back: 0,
  });
  // The tab stays mounted, so a period can be asked for at any time.
  const [answered, setAnswered] = useState<typeof params>();
  if (params !== answered) {
    setAnswered(params);
    if (params?.period === 'all') setShown(ALL_TIME);
  }
  const [kind, setKind] = useState<GameKind>();
  const [ranking, setRanking] = useState<Ranking>();
  const scope = useMemo(
    () => ({ ...periodRange(period, today, back), kind }),
    [period, today, back, kind],
  );
  const read = useRead(overview, period, scope, { ...periodRange(period, today, back + 1), kind });
  const firstDay = useRead(firstPlayDay);
  const lastDay = useRead(lastPlayDay) ?? today;

  // The library loads while the days are being read.
  useEffect(() => void EChart.preload().catch(() => undefined), []);

  const open = useCallback<StatsView['open']>(
    (filter) =>
      go.to('journal', {
        ...(read?.period === 'all' ? { kind: read.scope.kind } : read?.scope),
        ...filter,
      }),
    [go, read],
  );
  // Imported plays often have no length, and charts of zeros would say nothing.
  const by = ranking ?? (read?.days.every(({ activeMs }) => activeMs === 0) ? 'plays' : 'hours');
  const year = String(dayParts(lastDay < scope.to ? lastDay : scope.to).year);

  const header = (
    <Stack>
      <Choice
        bare
        label={t.stats.period}
        options={optionsOf(periods, t.common.periods)}
        value={period}
        onChange={(picked) => setShown({ period: picked, back: 0 })}
      />
      {period !== 'all' && (
        <Pager
          name={describeRange(period, scope, t, today)}
          onEarlier={
            firstDay && firstDay < scope.from ? () => setShown({ period, back: back + 1 }) : null
          }
          onLater={back > 0 ? () => setShown({ period, back: back - 1 }) : null}
        />
      )}
      {read && <Totals {...read} open={() => open()} />}
      <Inline wrap justify="space-between" gap="none">
        <Chips bare label={t.sessions.filters}>
          <OptionFilter
            label={t.games.kind}
            options={optionsOf(gameKinds, t.common.kinds)}
            value={kind}
            onChange={setKind}
          />
        </Chips>
        {read?.days.length !== 0 && (
          <Choice
            bare
            label={t.stats.rankBy}
            options={optionsOf<Ranking>(['hours', 'plays'], t.stats.rankings)}
            value={by}
            onChange={setRanking}
          />
        )}
      </Inline>
    </Stack>
  );

  return (
    <Screen
      layout="list"
      title={t.shell.tabs.stats}
      actions={
        <>
          <Button look="quiet" label={t.stats.year.title} onPress={() => go.to('year', { year })} />
          <IconButton
            icon="share"
            colour="amber"
            label={t.common.share}
            onPress={() => go.to('share')}
          />
        </>
      }
    >
      <List
        pages={{ items: read && (read.days.length > 0 ? parts : []) }}
        keyExtractor={(_, index) => String(index)}
        getItemType={(_, index) => index}
        ItemSeparatorComponent={null}
        overrideProps={{ initialDrawBatchSize: 2 }}
        header={header}
        empty={
          <EmptyState emblem="tea" {...t.stats.empty}>
            {firstDay && period !== 'all' && (
              <Button label={t.stats.seeAllTime} onPress={() => setShown(ALL_TIME)} />
            )}
          </EmptyState>
        }
        row={(Part) => (
          <Stack gap="l">
            {/* The gap after it comes only when the part has something to show. */}
            <View style={{ height: 1 }} />
            {read && <Part {...read} by={by} open={open} />}
          </Stack>
        )}
      />
    </Screen>
  );
}
