import { DateTime } from 'luxon';
import { addDays, type Day, type DayRange } from './days';

export const periods = ['week', 'month', 'season', 'year', 'all'] as const;
export type Period = (typeof periods)[number];

export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };

const calendarUnits = { month: 'month', season: 'quarter', year: 'year' } as const;

/** The period that holds `day`, or the one `back` periods earlier. A week is seven days ending on `day`. */
export function periodRange(period: Period, day: Day, back = 0): DayRange {
  if (period === 'all') return ALL_TIME;
  if (period === 'week') {
    const to = addDays(day, -7 * back);
    return { from: addDays(to, -6), to };
  }
  const unit = calendarUnits[period];
  const start = DateTime.fromISO(day, { zone: 'utc' })
    .startOf(unit)
    .minus({ [unit]: back });
  if (!start.isValid) throw new Error(`Not a day: ${day}`);
  return { from: start.toISODate(), to: start.endOf(unit).toISODate() };
}
