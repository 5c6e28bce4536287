import './pluralRules';
import { MINUTE, SECOND } from '@/domain/time/clock';
import { dayParts, daysBetween, type Day, type TimeOfDay } from '@/domain/time/days';

/** What a language needs in order to write numbers and dates. */
export interface FormatWords {
  locale: string;
  decimalMark: string;
  thousandsMark: string;
  hours: string;
  minutes: string;
  today: string;
  yesterday: string;
  /** January first. */
  months: readonly string[];
  /** As they stand after a date. */
  shortMonths: readonly string[];
  /** Monday first. */
  weekdays: readonly string[];
  shortWeekdays: readonly string[];
}

export interface Format {
  /** `1,234.5`, with at most so many decimals. */
  number(value: number, decimals?: number): string;
  /** As it can be typed back: no thousands mark. */
  score(value: number): string;
  /** `2 h 5 min` */
  duration(ms: number): string;
  /** `2:05:09` */
  stopwatch(ms: number): string;
  /** `19:05` */
  time(time: TimeOfDay): string;
  /** `7 Mar 2025`. Given today, it is `Today`, `Yesterday`, or has no year when that is this one. */
  day(day: Day, today?: Day): string;
  /** From 1 to 12. */
  month(month: number, short?: 'short'): string;
  /** From 1, Monday, to 7. */
  weekday(weekday: number, short?: 'short'): string;
  /** The form of a word that goes with a count. */
  plural(
    count: number,
    forms: Partial<Record<Intl.LDMLPluralRule, string>> & { other: string },
  ): string;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

// Hermes's Intl is slow and differs between phones, so only the plural rules come from it.
export function createFormat(words: FormatWords): Format {
  const plurals = new Intl.PluralRules(words.locale);
  const format: Format = {
    number(value, decimals = 0) {
      const [whole = '', fraction] = String(Number(value.toFixed(decimals))).split('.');
      const grouped = whole.replace(/\B(?=(\d{3})+$)/g, words.thousandsMark);
      return fraction ? grouped + words.decimalMark + fraction : grouped;
    },
    score: (value) => String(value).replace('.', words.decimalMark),
    duration(ms) {
      const total = Math.round(ms / MINUTE);
      const hours = `${format.number(Math.floor(total / 60))} ${words.hours}`;
      const minutes = `${total % 60} ${words.minutes}`;
      if (total < 60) return minutes;
      return total % 60 === 0 ? hours : `${hours} ${minutes}`;
    },
    stopwatch(ms) {
      const seconds = Math.floor(ms / SECOND);
      return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
    },
    time: ({ hour, minute }) => `${twoDigits(hour)}:${twoDigits(minute)}`,
    day(day, today) {
      const ago = today && daysBetween(day, today);
      if (ago === 0) return words.today;
      if (ago === 1) return words.yesterday;
      const { year, month, date } = dayParts(day);
      const short = `${date} ${format.month(month, 'short')}`;
      return today && dayParts(today).year === year ? short : `${short} ${year}`;
    },
    month: (month, short) => (short ? words.shortMonths : words.months)[month - 1] ?? '',
    weekday: (weekday, short) => (short ? words.shortWeekdays : words.weekdays)[weekday - 1] ?? '',
    plural: (count, forms) => forms[plurals.select(count)] ?? forms.other,
  };
  return format;
}
