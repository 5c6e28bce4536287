import { DateTime, type Zone } from 'luxon';
import { DAY, MINUTE, type Clock } from './clock';

/** A calendar date as `YYYY-MM-DD`. It sorts as text and belongs to no zone. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

// Everything but `instantAt` uses `Date` in UTC, which is cheap enough to run for each row.

function wallClock(instant: number, utcOffset: number): Date {
  return new Date(instant + utcOffset * MINUTE);
}

export function dayAt(instant: number, utcOffset: number): Day {
  return wallClock(instant, utcOffset).toISOString().slice(0, 10);
}

export function timeOfDayAt(instant: number, utcOffset: number): TimeOfDay {
  const wall = wallClock(instant, utcOffset);
  return { hour: wall.getUTCHours(), minute: wall.getUTCMinutes() };
}

export function dayIn(zone: Zone, instant: number): Day {
  return dayAt(instant, zone.offset(instant));
}

export function today(clock: Clock): Day {
  return dayIn(clock.zone(), clock.now());
}

/** `month` is 1 to 12 and `weekday` 1 (Monday) to 7. */
export function dayParts(day: Day): { year: number; month: number; date: number; weekday: number } {
  const utc = new Date(day);
  return {
    year: utc.getUTCFullYear(),
    month: utc.getUTCMonth() + 1,
    date: utc.getUTCDate(),
    weekday: utc.getUTCDay() || 7,
  };
}

export function addDays(day: Day, days: number): Day {
  return dayAt(Date.parse(day) + days * DAY, 0);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** Monday to Sunday. */
export function calendarWeek(day: Day): DayRange {
  const from = addDays(day, 1 - dayParts(day).weekday);
  return { from, to: addDays(from, 6) };
}

/** The instant at which clocks in the zone show this day and time. */
export function instantAt(day: Day, time: TimeOfDay, zone: Zone): number {
  const { year, month, date } = dayParts(day);
  return DateTime.fromObject({ year, month, day: date, ...time }, { zone }).toMillis();
}
