import { HOUR, MINUTE, SECOND } from '../time/clock';
import { readDate } from './dates';

export const lengthUnits = { minutes: MINUTE, hours: HOUR, seconds: SECOND };
export type LengthUnit = keyof typeof lengthUnits;

const LONGEST_AMOUNT = 40;
const SPELLED = /(\d+(?:[.,]\d+)?) ?([a-zа-я]*)\.?,? ?(?:and |и )?/gy;
const unitWords: [RegExp, number][] = [
  [/^(h|hrs?|hours?|ч|час(а|ов)?)$/, HOUR],
  [/^(m|mins?|minutes?|м|мин|минут[аы]?)$/, MINUTE],
  [/^(s|secs?|seconds?|с|сек|секунд[аы]?)$/, SECOND],
];

export type DecimalMark = '.' | ',';

/** By decimal mark: a number whose thousands are grouped with the other one. */
const GROUPED: Record<DecimalMark, RegExp> = {
  '.': /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/,
  ',': /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/,
};

/** `1.5`, `1,5`, `1 200` or `−4`. The mark decides only what `1,200` and `1.200` are. */
export function readNumber(text: string, mark: DecimalMark = '.'): number | null {
  if (text === '' || text.length > LONGEST_AMOUNT) return null;
  const plain = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/^[−–](.+)|(.+)-$/, '-$1$2');
  const ungrouped = GROUPED[mark].test(plain)
    ? plain.replaceAll(mark === '.' ? ',' : '.', '')
    : plain;
  const figures = ungrouped.replace(',', '.');
  return /^-?(\d{1,12}(\.\d*)?|\.\d+)(e[+-]0?\d)?$/i.test(figures) ? Number(figures) : null;
}

/** A cell that is one number, written so that it can be read only one way. Any other stays as it is. */
export function plainNumber(text: string, mark: DecimalMark): string {
  return String(readNumber(text, mark) ?? text);
}

/** The mark that most of these cells leave no doubt about, as `987.5` and `1.234,5` do. */
export function decimalMarkIn(cells: readonly string[]): DecimalMark | null {
  const marks = cells.map((cell) => cell.match(/^-?\d+(?:[.,]\d{3})*([.,])(?:\d\d?|\d{4,})$/)?.[1]);
  const lead = marks.reduce((sum, mark) => sum + Number(mark === '.') - Number(mark === ','), 0);
  return lead === 0 ? null : lead > 0 ? '.' : ',';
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
  return (
    Number(text.match(/^-?\d{1,4}$|\b(?:19|20)\d\d\b/)?.[0] ?? readDate(text)?.day.slice(0, 4)) ||
    null
  );
}
