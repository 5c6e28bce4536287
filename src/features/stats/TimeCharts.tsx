import { useMemo, type ReactNode } from 'react';
import {
  byWeekday,
  livedRange,
  stepOf,
  timeline,
  type DayTally,
  type Step,
} from '@/domain/stats/timeline';
import { HOUR } from '@/domain/time/clock';
import { calendarWeek, dayParts, daysBetween, type DayRange } from '@/domain/time/days';
import { periodRange } from '@/domain/time/periods';
import type { Dictionary } from '@/i18n/dictionary';
import { useT } from '@/i18n/useT';
import { hoursOfDay } from '@/journal/stats/timeStats';
import { useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';
import { Chart, type ChartLine } from './charts/Chart';
import { barOption, calendarOption, isWallCalendar } from './charts/options';
import { describeRange, describeTally, valueOf, type StatsView } from './view';

type Props = StatsView & { days: DayTally[] };

const CELL = 22;
const WALL_CELL = 44;

function stepLabel(step: Step, { from }: DayRange, short: boolean, t: Dictionary): string {
  const { year, month, date, weekday } = dayParts(from);
  const day = short ? t.format.weekday(weekday, 'short') : String(date);
  return {
    day,
    week: `${date} ${t.format.month(month, 'short')}`,
    month: t.format.month(month).slice(0, 3),
    year: String(year),
  }[step];
}

export function Timeline({ period, scope, by, open, days }: Props): ReactNode {
  const t = useT();
  const today = useToday();
  const step = stepOf[period];
  const steps = useMemo(
    () => timeline(days, livedRange(period, scope, days, today), step),
    [days, period, scope, today, step],
  );
  const option = useMemo(
    () =>
      barOption(
        steps.map((it) => ({
          label: stepLabel(step, it, period === 'week', t),
          value: valueOf(it, by),
        })),
        by,
        t,
      ),
    [steps, step, period, by, t],
  );
  const lines = (): ChartLine[] =>
    steps.map(({ from, to, ...tally }) => ({
      name: step === 'day' ? t.format.day(from) : describeRange(step, { from, to }, t),
      detail: describeTally(tally, t),
      open: () => open({ from, to }),
    }));
  return <Chart title={t.stats.timeline} option={option} lines={lines} pickable />;
}

/** All time shows the last twelve months of play. */
export function Calendar({ period, scope, by, open, days }: Props): ReactNode {
  const t = useT();
  const to = period === 'all' ? (days.at(-1)?.day ?? scope.to) : scope.to;
  const from = period === 'all' ? periodRange('month', to, 11).from : scope.from;
  const shown = useMemo(() => days.filter(({ day }) => day >= from), [days, from]);
  const option = useMemo(
    () =>
      calendarOption(
        { from, to },
        shown.map((it) => ({ day: it.day, value: valueOf(it, by) })),
        t,
      ),
    [from, to, shown, by, t],
  );
  const weeks = (daysBetween(calendarWeek(from).from, calendarWeek(to).to) + 1) / 7;
  const wall = isWallCalendar({ from, to });
  const lines = (): ChartLine[] =>
    shown.map(({ day, ...tally }) => ({
      name: t.format.day(day),
      detail: describeTally(tally, t),
      open: () => open({ from: day, to: day }),
    }));
  return (
    <Chart
      title={t.stats.calendar}
      option={option}
      lines={lines}
      pickable
      height={26 + (wall ? weeks * WALL_CELL : 7 * CELL)}
      shownUpTo={(daysBetween(from, shown.at(-1)?.day ?? from) / 7 + 2) / weeks}
      minWidth={wall ? 0 : 32 + weeks * CELL}
    />
  );
}

export function Weekdays({ by, open, days }: Props): ReactNode {
  const t = useT();
  const weekdays = useMemo(() => byWeekday(days), [days]);
  const option = useMemo(
    () =>
      barOption(
        weekdays.map((it, at) => ({
          label: t.format.weekday(at + 1, 'short'),
          value: valueOf(it, by),
        })),
        by,
        t,
      ),
    [weekdays, by, t],
  );
  const lines = (): ChartLine[] =>
    weekdays.map((tally, at) => ({
      name: t.format.weekday(at + 1),
      detail: describeTally(tally, t),
      open: () => open({ weekday: String(at + 1) }),
    }));
  return <Chart title={t.stats.weekdays} option={option} lines={lines} pickable />;
}

export function HoursOfDay({ scope }: StatsView): ReactNode {
  const t = useT();
  const hours = useRead(hoursOfDay, scope);
  const option = useMemo(
    () =>
      hours?.some(Boolean) &&
      barOption(
        hours.map((ms, hour) => ({ label: String(hour), value: ms / HOUR })),
        'hours',
        t,
      ),
    [hours, t],
  );
  if (!hours || !option) return null;
  return (
    <Chart
      title={t.stats.hoursOfDay}
      option={option}
      lines={() =>
        hours.map((ms, hour) => ({
          name: t.format.time({ hour, minute: 0 }),
          detail: t.format.duration(ms),
        }))
      }
    />
  );
}
