import { HOUR, MINUTE, SECOND } from '../time/clock';

export const lengthUnits = { minutes: MINUTE, hours: HOUR, seconds: SECOND };
export type LengthUnit = keyof typeof lengthUnits;

const LONGEST_AMOUNT = 40;
const SPELLED = /(\d+(?:[.,]\d+)?) ?([a-zа-я]*)\.?,? ?(?:and |и )?/gy;
const unitWords: [RegExp, number][] = [
  [/^(h|hrs?|hours?|ч|час(а|ов)?)$/, HOUR],
  [/^(m|mins?|minutes?|м|мин|минут[аы]?)$/, MINUTE],
  [/^(s|secs?|seconds?|с|сек|секунд[аы]?)$/, SECOND],
];

/** `1.5`, `1,5`, `1,200` or `1 200`. */
export function readNumber(text: string): number | null {
  const plain = text.replace(/\s/g, '');
  const grouped = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(plain);
  const figures = grouped ? plain.replace(/,/g, '') : plain.replace(',', '.');
  return /^-?(\d{1,12}(\.\d*)?|\.\d+)$/.test(figures) ? Number(figures) : null;
}

function spelledOut(text: string): number | null {
  const parts = [...text.matchAll(SPELLED)];
  if (parts.map(([all]) => all).join('') !== text) return null;
  let total = 0;
  for (const [place, [, amount = '', word = '']] of parts.entries()) {
    // The minutes of "1h30" go without a word.
    const unit =
      word === '' && place === 1 ? MINUTE : unitWords.find(([words]) => words.test(word))?.[1];
    if (!unit) return null;
    total += (readNumber(amount) ?? 0) * unit;
  }
  return total;
}

/** Milliseconds from `90`, `1:30`, `34:28:00` or `1 h 30 min`. `unit` is that of a bare number. */
export function readLength(text: string, unit: LengthUnit): number | null {
  if (text === '' || text.length > LONGEST_AMOUNT) return null;
  const plain = text.toLowerCase().replace(/^[~≈]/, '').replace(/\s+/g, ' ').trim();
  // Nobody counts thousandths of a second of play, so these points group thousands.
  const grouped = unit === 'seconds' && /^[1-9]\d{0,2}(\.\d{3})+$/.test(plain);
  const bare = readNumber(grouped ? plain.replace(/\./g, '') : plain);
  if (bare !== null) return bare < 0 ? null : Math.round(bare * lengthUnits[unit]);
  // A spreadsheet takes 0:45 for a time of day, and may save it as 12:45:00 AM.
  const clock = plain.match(/^(\d{1,6}):([0-5]\d)(?::([0-5]\d))?( am)?$/);
  if (!clock) return plain === '' ? null : spelledOut(plain);
  const hours = Number(clock[1]) % (clock[4] ? 12 : Infinity);
  return hours * HOUR + Number(clock[2]) * MINUTE + Number(clock[3] ?? 0) * SECOND;
}

/** Out of ten, from another app's scale on which zero is unrated. */
export function ratingOf(value: number | null | undefined, best: number): number | null {
  return value && value > 0 && value <= best ? Math.round((value * 10) / best) : null;
}

/** From `2019`, `-2200` or a whole date. Zero is unknown. */
export function yearOf(text: string): number | null {
  return Number(text.match(/^-?\d{1,4}$|\b(?:19|20)\d\d\b/)?.[0]) || null;
}
