import { useMemo } from 'react';
import { profileOf, type Axis } from '@/domain/stats/profile';
import { daysSoFar, livedRange, sumOf } from '@/domain/stats/timeline';
import { gameStats } from '@/journal/stats/gameStats';
import { results } from '@/journal/stats/tableStats';
import { playDays } from '@/journal/stats/timeStats';
import { useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';
import type { StatsView } from './view';

/** It asks for nothing that the other statistics have not already read. */
export function useProfile({
  period,
  scope,
  by,
}: Omit<StatsView, 'open'>): Record<Axis, number> | undefined {
  const today = useToday();
  const days = useRead(playDays, scope);
  const games = useRead(gameStats, scope, by);
  const table = useRead(results, scope);
  return useMemo(
    () =>
      days &&
      games &&
      table &&
      profileOf({
        ...table,
        sessions: sumOf(days).sessions,
        games: games.plays.length,
        mostSessions: games.plays[0] ?? 0,
        finishedGames: games.finished,
        playDays: days.length,
        elapsedDays: daysSoFar(livedRange(period, scope, days, today), today),
      }),
    [days, games, table, period, scope, today],
  );
}
