import type { EmblemName } from '@/art/emblems';
import type { Seat } from '@/domain/sessions/result';
import type { Moment } from '@/domain/sessions/session';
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

export function describeLength(activeMs: number | null, t: Dictionary): string {
  return activeMs === null ? t.sessions.noLength : t.format.duration(activeMs);
}

export function momentEmblem({ kind }: Pick<Moment, 'kind'>): EmblemName {
  return kind === 'custom' ? 'moment' : kind;
}

/** `Team 2 · Wizard` */
export function seatDetail({ team, role }: Pick<Seat, 'team' | 'role'>, t: Dictionary): string {
  return [team !== null && t.sessions.teamNumber(team), role].filter(Boolean).join(' · ');
}
