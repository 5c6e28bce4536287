import type { EmblemName } from '@/art/emblems';
import type { Outcome } from '@/domain/sessions/result';
import type { Moment, Mood } from '@/domain/sessions/session';
import type { Timing } from '@/domain/sessions/timing';
import { timeOfDayAt, type Day } from '@/domain/time/days';
import type { Dictionary } from '@/i18n/dictionary';

/** `Yesterday, 19:05` */
export function describeStart(
  { day, startedAt, utcOffset }: Omit<Timing, 'pauses'>,
  today: Day,
  t: Dictionary,
): string {
  const date = t.format.day(day, today);
  return startedAt === null ? date : `${date}, ${t.format.time(timeOfDayAt(startedAt, utcOffset))}`;
}

export function momentEmblem({ kind }: Pick<Moment, 'kind'>): EmblemName {
  return kind === 'custom' ? 'moment' : kind;
}

/** How it went: the outcome, the mood and the moments. */
export function sessionMarks(
  { outcome, mood, moments }: { outcome: Outcome; mood: Mood | null; moments: readonly Moment[] },
  { common }: Dictionary,
): { emblem: EmblemName; label: string }[] {
  const marks = moments.map((moment) => ({
    emblem: momentEmblem(moment),
    label: moment.label ?? common.moments[moment.kind],
  }));
  if (mood !== null) marks.unshift({ emblem: `mood${mood}`, label: common.moods[mood] });
  if (outcome !== 'none') marks.unshift({ emblem: outcome, label: common.outcomes[outcome] });
  return marks;
}
