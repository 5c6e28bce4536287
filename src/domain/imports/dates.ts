import { fold } from '../text/fold';
import { dayAt, type Day, type TimeOfDay } from '../time/days';
import { DAY } from '../time/clock';

export const dateOrders = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

export interface Dated {
  day: Day;
  time: TimeOfDay | null;
  utcOffset: number | null;
}

const MONTHS =
  'jan|янв feb|фев mar|мар apr|апр may|ма[йя] jun|июн jul|июл aug|авг sep|сен oct|окт nov|ноя dec|дек'
    .split(' ')
    .map((names) => new RegExp(`(?:^|[^a-zа-я])(?:${names})`));
const CLOCK = /(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|[+-]\d\d:?\d\d)?$/;
/** Spreadsheets count days from 30 December 1899. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const LONGEST_DATE = 60;

function timeOf([, hours, minutes = '0', half]: RegExpMatchArray): TimeOfDay | null {
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return hour < 24 && Number(minutes) < 60 ? { hour, minute: Number(minutes) } : null;
}

/** `19:30`, `19.30`, `7:30 PM` or `7pm`. */
export function readTime(text: string): TimeOfDay | null {
  const plain = fold(text).slice(0, LONGEST_DATE);
  const match =
    plain.match(CLOCK) ?? plain.match(/^(\d{1,2})(?:\.(\d\d)|(?= ?[ap]m)) ?(?:([ap])m)?$/);
  return match && timeOf(match);
}

function offsetOf(zone: string | undefined): number | null {
  if (!zone) return null;
  if (zone === 'z') return 0;
  return (zone.startsWith('-') ? -1 : 1) * (Number(zone.slice(1, 3)) * 60 + Number(zone.slice(-2)));
}

function dayOf(year: number, month: number, date: number): Day | null {
  const fullYear = year < 100 ? year + (year < 70 ? 2000 : 1900) : year;
  const utc = new Date(Date.UTC(fullYear, month - 1, date));
  const real = utc.getUTCMonth() === month - 1 && utc.getUTCDate() === date;
  return real && fullYear >= 1900 && fullYear <= 9999 ? dayAt(utc.getTime(), 0) : null;
}

function readDay(text: string, order: DateOrder): Day | null {
  if (/^[2-6]\d{4}$/.test(text)) return dayAt(SERIAL_EPOCH + Number(text) * DAY, 0);
  const parts = text.match(/^(\d{4})(\d\d)(\d\d)$/)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [a = 0, b = 0, c = 0] = parts.map(Number);
  const yearFirst = parts[0]?.length === 4;
  if (parts.length === 3) {
    if (yearFirst) return dayOf(a, b, c);
    return order === 'dayFirst' ? dayOf(c, b, a) : dayOf(c, a, b);
  }
  const month = MONTHS.findIndex((name) => name.test(text)) + 1;
  if (parts.length !== 2 || month === 0) return null;
  return yearFirst ? dayOf(a, month, b) : dayOf(b, month, a);
}

/** A date in figures or with an English or Russian month, and perhaps a time after it. */
export function readDate(text: string, order: DateOrder = 'dayFirst'): Dated | null {
  if (text.length > LONGEST_DATE) return null;
  const plain = text.toLowerCase().trim();
  const clock = plain.match(CLOCK);
  const day = readDay(plain.slice(0, clock?.index).trim(), order);
  return day ? { day, time: clock && timeOf(clock), utcOffset: offsetOf(clock?.[4]) } : null;
}

/** Which comes first in a column of dates such as 2/3/23. Null when the column cannot tell. */
export function dateOrderOf(column: readonly string[]): DateOrder | null {
  const pairs = column.flatMap((text) => {
    const match = text.match(/^\D{0,15}(\d{1,2})([-./ ]) ?(\d{1,2})[-./ ] ?\d{2,4}(?![\d:])/);
    return match ? [{ a: Number(match[1]), mark: match[2], b: Number(match[3]) }] : [];
  });
  const dayFirst = pairs.some(({ a, b }) => a > 12 && b <= 12);
  const monthFirst = pairs.some(({ a, b }) => b > 12 && a <= 12);
  if (dayFirst !== monthFirst) return dayFirst ? 'dayFirst' : 'monthFirst';
  // Nobody writes the month first with dots.
  return !dayFirst && pairs.every(({ a, b, mark }) => a === b || mark === '.') ? 'dayFirst' : null;
}
