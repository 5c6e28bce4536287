import type { ReactNode } from 'react';
import { dayParts, type DayRange } from '@/domain/time/days';
import { periodRange } from '@/domain/time/periods';
import { useT } from '@/i18n/useT';
import { firstPlayDay } from '@/journal/stats/yearStats';
import { optionsOf } from '@/ui/Chip';
import { OptionFilter } from '@/ui/FilterChip';
import { useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';

const recent = ['week', 'month', 'season'] as const;
type Picked = (typeof recent)[number] | number;

/** The present week, month or season, or any year since the journal began. */
export function PeriodFilter({
  from,
  to,
  onChange,
}: Partial<DayRange> & { onChange: (range: Partial<DayRange>) => void }): ReactNode {
  const t = useT();
  const today = useToday();
  const { year } = dayParts(today);
  const firstYear = dayParts(useRead(firstPlayDay) ?? today).year;
  const years = Array.from({ length: year - firstYear + 1 }, (_, back) => year - back);
  const rangeOf = (picked: Picked): DayRange =>
    typeof picked === 'number'
      ? periodRange('year', today, year - picked)
      : periodRange(picked, today);
  const fromYear = from?.slice(0, 4);
  const chosen =
    from === `${fromYear}-01-01` && to === `${fromYear}-12-31`
      ? fromYear
      : [...new Set([from, to])].map((day) => (day ? t.format.day(day, today) : '…')).join(' – ');
  return (
    <OptionFilter<Picked>
      label={t.sessions.period}
      options={[...optionsOf(recent, t.common.periods), ...optionsOf(years)]}
      value={undefined}
      chosen={(from ?? to) && chosen}
      onChange={(picked) => onChange(picked ? rangeOf(picked) : { from: undefined, to: undefined })}
    />
  );
}
