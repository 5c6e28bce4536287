import { quarterOf } from '@/domain/seasons/season';
import type { Tally } from '@/domain/stats/timeline';
import { HOUR } from '@/domain/time/clock';
import { dayParts, type Day, type DayRange } from '@/domain/time/days';
import type { Period } from '@/domain/time/periods';
import type { Dictionary } from '@/i18n/dictionary';
import type { SessionFilter } from '@/journal/sessions/sessionFilter';
import type { Ranking } from '@/journal/stats/gameStats';
import type { StatsScope } from '@/journal/stats/scope';

/** What every part of the statistics is given. */
export interface StatsView {
  period: Period;
  scope: StatsScope;
  by: Ranking;
  /** Opens the sessions behind a number. */
  open: (filter?: SessionFilter) => void;
}

export function valueOf({ sessions, activeMs }: Tally, by: Ranking): number {
  return by === 'hours' ? activeMs / HOUR : sessions;
}

export function describeTally({ sessions, activeMs }: Tally, t: Dictionary): string {
  return activeMs > 0
    ? `${t.format.duration(activeMs)} · ${t.common.sessions(sessions)}`
    : t.common.sessions(sessions);
}

export function describeRange(
  period: Period,
  { from, to }: DayRange,
  t: Dictionary,
  today?: Day,
): string {
  const { year, month } = dayParts(from);
  switch (period) {
    case 'week':
      return `${t.format.day(from, today)} – ${t.format.day(to, today)}`;
    case 'month':
      return `${t.format.month(month)} ${year}`;
    case 'season':
      return `${t.format.month(month)} – ${t.format.month(3 * quarterOf(from))} ${year}`;
    case 'year':
      return String(year);
    case 'all':
      return t.common.periods.all;
  }
}
