import type { GameKind } from '../../games/game';
import { fold } from '../../text/fold';
import { MINUTE } from '../../time/clock';
import { lengthUnits, readLength, readNumber, yearOf, type LengthUnit } from '../amounts';
import { isMadeId, madeId, type Flaw, type OutsideGame, type RowFlaw } from '../reading';
import { genresIn, kindWords, meaning, statusWords } from '../words';
import type { Cells } from './layout';

/** Reads a cell. One that has something unreadable in it is reported, and counts as empty. */
export type Reporter = <T>(text: string, read: (text: string) => T | null, flaw?: Flaw) => T | null;

export function reporter(flaws: RowFlaw[], row: number): Reporter {
  return (text, read, flaw = 'badValue') => {
    const value = text === '' ? null : read(text);
    if (text !== '' && value === null) flaws.push({ row, flaw, text });
    return value;
  };
}

/** "1 | 30" under Hours and Minutes is one length in two parts, and "1.5 | 90" is the same one twice. */
export function lengthOf(cells: Cells, report: Reporter, longestMs = Infinity): number | null {
  const [minutes, hours, seconds] = (Object.keys(lengthUnits) as LengthUnit[]).map((unit) =>
    report(
      cells.one(unit),
      (text) => {
        const length = readLength(text, unit);
        return length !== null && length <= longestMs ? length : null;
      },
      'badLength',
    ),
  );
  const inParts =
    hours && minutes && hours % lengthUnits.hours === 0 && minutes < lengthUnits.hours;
  return (inParts ? hours + minutes : minutes || hours || seconds) || null;
}

/** `8`, `4/5` or, in a column that is mostly past ten, `85`. Zero is a rating. */
function ratingReader(rows: Cells[]): (text: string) => number | null {
  const given = rows.flatMap((cells) => readNumber(cells.one('rating')) || []);
  const usualBest = given.filter((rating) => rating > 10).length * 2 > given.length ? 100 : 10;
  return (text) => {
    const [value = null, best = usualBest] = text.split('/').map((part) => readNumber(part));
    return value !== null && best && value >= 0 && value <= best
      ? Math.round((value * 10) / best)
      : null;
  };
}

/** By semicolons where there are any, since a title may have a comma. */
export function listIn(cell: string): string[] {
  return [...new Set(cell.split(cell.includes(';') ? ';' : ',').map((item) => item.trim()))].filter(
    Boolean,
  );
}

/** Gives what a row says about its game. */
export function gameReader(
  rows: Cells[],
  usualKind: GameKind,
): (cells: Cells, report: Reporter) => OutsideGame {
  const readRating = ratingReader(rows);
  return (cells, report) => ({
    id: cells.one('gameId') || madeId(fold(cells.one('game'))),
    title: cells.one('game'),
    kind: meaning(kindWords, cells.one('kind')) ?? usualKind,
    status: report(cells.one('status'), (text) => meaning(statusWords, text)),
    rating: report(cells.one('rating'), readRating),
    year: yearOf(cells.one('year')),
    maker: cells.one('maker'),
    platform: cells.one('platform'),
    stopNote: cells.one('stopNote'),
    genres: genresIn(cells.one('genres')),
    tags: listIn(cells.one('tags')),
    priorMinutes:
      (report(cells.one('prior'), (text) => readLength(text, 'minutes'), 'badLength') ?? 0) /
      MINUTE,
  });
}

/** One game an id. Rows with no id of their own share one by title, and their times add up. */
export function oneEach(games: readonly OutsideGame[]): OutsideGame[] {
  const byId = new Map<string, OutsideGame>();
  for (const game of games) {
    const first = byId.get(game.id);
    if (!first) byId.set(game.id, { ...game });
    else {
      first.rating ??= game.rating;
      if (isMadeId(game.id))
        first.lifetimeMinutes = (first.lifetimeMinutes ?? 0) + (game.lifetimeMinutes ?? 0);
    }
  }
  return [...byId.values()];
}
