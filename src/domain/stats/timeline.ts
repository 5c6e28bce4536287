import {
  addDays,
  calendarWeek,
  dayParts,
  daysBetween,
  type Day,
  type DayRange,
} from '../time/days';
import { periodRange, type Period } from '../time/periods';

export interface Tally {
  sessions: number;
  activeMs: number;
}

export type DayTally = Tally & { day: Day };

export type Step = 'day' | 'week' | 'month' | 'year';

export const stepOf: Record<Period, Step> = {
  week: 'day',
  month: 'day',
  season: 'week',
  year: 'month',
  all: 'year',
};

export function sumOf(tallies: readonly Tally[]): Tally {
  const sum = { sessions: 0, activeMs: 0 };
  for (const { sessions, activeMs } of tallies) {
    sum.sessions += sessions;
    sum.activeMs += activeMs;
  }
  return sum;
}

function stepEnd(step: Step, day: Day): Day {
  if (step === 'day') return day;
  return step === 'week' ? calendarWeek(day).to : periodRange(step, day).to;
}

/** The range cut into steps, each with its total. `days` are in order. */
export function timeline(
  days: readonly DayTally[],
  range: DayRange,
  step: Step,
): (Tally & DayRange)[] {
  const steps: (Tally & DayRange)[] = [];
  let next = 0;
  for (let from = range.from; from <= range.to;) {
    const end = stepEnd(step, from);
    const to = end < range.to ? end : range.to;
    const first = next;
    while ((days[next]?.day ?? '~') <= to) next++;
    steps.push({ from, to, ...sumOf(days.slice(first, next)) });
    from = addDays(to, 1);
  }
  return steps;
}

/** Monday first. */
export function byWeekday(days: readonly DayTally[]): Tally[] {
  const weekdays: DayTally[][] = [[], [], [], [], [], [], []];
  for (const tally of days) weekdays[dayParts(tally.day).weekday - 1]?.push(tally);
  return weekdays.map(sumOf);
}

/** All time has no ends of its own, so it runs from the first session to today. */
export function livedRange(
  period: Period,
  range: DayRange,
  days: readonly DayTally[],
  today: Day,
): DayRange {
  if (period !== 'all') return range;
  const last = days.at(-1)?.day ?? today;
  return { from: days[0]?.day ?? today, to: last > today ? last : today };
}

export function daysSoFar({ from, to }: DayRange, today: Day): number {
  return Math.max(1, daysBetween(from, to < today ? to : today) + 1);
}
