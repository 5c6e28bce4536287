import { z } from 'zod';
import type { GameStatus } from '../../games/game';
import { fold } from '../../text/fold';
import { MINUTE } from '../../time/clock';
import { plainNumber, ratingOf, readLength, readNumber, yearOf } from '../amounts';
import { library, madeId, type OutsideGame, type Reading, type Source } from '../reading';
import { decimalMarkOf, type Grid } from '../sheet/grid';
import { oneEach, reporter, type Reporter } from '../sheet/sheetGames';
import { genresIn, meaning, statusWords, TOTALS } from '../words';

/** The first filled cell under any of these headings. Case, spaces and underscores are ignored. */
type Cell = (...headings: string[]) => string;

interface LibraryFormat {
  source: Source;
  /** It has one heading of each group. */
  known: string[][];
  /** The headings over numbers, which a spreadsheet may have saved in its own way. */
  numbers: string[];
  /** An empty id is made from the title. */
  game(cell: Cell, report: Reporter): OutsideGame;
}

function minutes(text: string, unit: 'seconds' | 'hours', report: Reporter): number {
  return (report(text, (it) => readLength(it, unit), 'badLength') ?? 0) / MINUTE;
}

function rating(text: string, best: number, report: Reporter): number | null {
  return readNumber(text) === 0 ? null : report(text, (it) => ratingOf(readNumber(it), best));
}

const bggCollection: LibraryFormat = {
  source: 'bgg',
  known: [['objectname'], ['objectid']],
  numbers: ['rating', 'numplays', 'yearpublished'],
  game: (cell, report) => ({
    id: cell('objectid'),
    title: cell('objectname'),
    kind: 'board',
    status: Number(cell('numplays')) > 0 ? 'playing' : 'backlog',
    rating: rating(cell('rating'), 10, report),
    year: yearOf(cell('yearpublished')),
  }),
};

const ticks: [GameStatus, string[]][] = [
  ['playing', ['Playing']],
  ['finished', ['Completed']],
  ['dropped', ['Retired']],
  ['paused', ['Stalled', 'Paused', 'On Hold']],
];

const howLongToBeat: LibraryFormat = {
  source: 'hltb',
  known: [['Title'], ['Backlog'], ['Main Story']],
  numbers: ['Review'],
  game(cell, report) {
    const time = (heading: string): number => minutes(cell(heading), 'hours', report);
    return {
      id: '',
      title: cell('Title'),
      kind: 'video',
      platform: cell('Platform'),
      status: ticks.find(([, headings]) => cell(...headings))?.[0] ?? 'backlog',
      rating: rating(cell('Review'), 100, report),
      // The times overlap: finishing everything includes the story.
      lifetimeMinutes:
        time('Progress') || Math.max(...['Main Story', 'Main + Extras', 'Completionist'].map(time)),
    };
  },
};

const PLAYNITE_ONLY = [
  'Completion Status',
  'User Score',
  'Play Count',
  'Last Activity',
  'Sources',
  'PluginId',
];

const playnite: LibraryFormat = {
  source: 'playnite',
  known: [['Name'], ['Time Played', 'Playtime']],
  numbers: ['User Score', 'Release Year'],
  game: (cell, report) => ({
    id: cell('Id').toLowerCase(),
    title: cell('Name'),
    kind: 'video',
    platform: cell('Platforms', 'Platform').split(',')[0],
    maker: cell('Developers'),
    year: yearOf(cell('Release Date', 'Release Year')),
    genres: genresIn(cell('Genres')),
    status: meaning(statusWords, cell('Completion Status')),
    rating: rating(cell('User Score'), 100, report),
    lifetimeMinutes: minutes(cell('Time Played', 'Playtime'), 'seconds', report),
  }),
};

const keys = z.record(z.string(), z.unknown()).transform(Object.keys).or(z.tuple([]));
const playthroughs = z.array(
  z.object({ seconds_played: z.coerce.number().nonnegative().catch(0) }),
);
const shelves: [GameStatus, string][] = [
  ['playing', 'Playing'],
  ['finished', 'Played'],
];

function inJson<T>(shape: z.ZodType<T>): (text: string) => T | null {
  return (text) => {
    try {
      return shape.parse(JSON.parse(text));
    } catch {
      return null;
    }
  };
}

const grouvee: LibraryFormat = {
  source: 'grouvee',
  known: [['name'], ['shelves'], ['giantbomb_id']],
  numbers: ['rating'],
  game(cell, report) {
    const names = (heading: string): string[] => report(cell(heading), inJson(keys)) ?? [];
    const played = report(cell('dates'), inJson(playthroughs), 'badLength') ?? [];
    const shelved = names('shelves');
    return {
      id: cell('id', 'giantbomb_id'),
      title: cell('name'),
      kind: 'video',
      platform: names('platforms')[0],
      maker: names('developers').join(', '),
      year: yearOf(cell('release_date')),
      genres: genresIn(names('genres').join(', ')),
      status: shelves.find(([, shelf]) => shelved.includes(shelf))?.[0] ?? 'backlog',
      rating: rating(cell('rating'), 5, report),
      lifetimeMinutes: played.reduce((sum, it) => sum + it.seconds_played, 0) / 60,
    };
  },
};

const key = (heading: string): string => heading.toLowerCase().replace(/[\s_]/g, '');

/** The games of another app's library, or null when the sheet is not one. */
export function readLibrary(grid: Grid): Reading | null {
  const { headings, rows } = grid;
  const columns = new Map<string, number[]>();
  headings
    .map(key)
    .forEach((heading, at) => columns.set(heading, [...(columns.get(heading) ?? []), at]));
  const under = (wanted: string[]): number[] =>
    wanted.flatMap((heading) => columns.get(key(heading)) ?? []);
  // A sheet of plays may well have "Name" and "Playtime". No library has a plain "Date".
  if (columns.has('date')) return null;
  const format = [bggCollection, howLongToBeat, grouvee, playnite].find(({ known }) =>
    known.every((group) => group.some((heading) => columns.has(key(heading)))),
  );
  if (!format) return null;
  // Anyone's own list may have "Name" and "Playtime" too, and then the time is not in seconds.
  const inSeconds = (at: number): boolean =>
    rows.some(({ cells }) => /^\d{4,}$/.test(cells[at] ?? ''));
  const timeColumns = under(['Time Played', 'Playtime']);
  if (
    format === playnite &&
    !PLAYNITE_ONLY.some((it) => columns.has(key(it))) &&
    !timeColumns.some(inSeconds)
  )
    return null;
  const numeric = under(format.numbers);
  const mark = decimalMarkOf(grid, numeric);
  const flaws = [...grid.flaws];
  const games = rows.flatMap(({ number: row, cells }) => {
    const cell: Cell = (...wanted) =>
      under(wanted)
        .map((at) => (numeric.includes(at) ? plainNumber(cells[at] ?? '', mark) : cells[at]))
        .find(Boolean) ?? '';
    const game = format.game(cell, reporter(flaws, row));
    const titled = game.title !== '' && !(row === rows.at(-1)?.number && TOTALS.test(game.title));
    if (!titled) flaws.push({ row, flaw: 'noGame', text: cells.filter(Boolean).join(', ') });
    return titled ? { ...game, id: game.id || madeId(fold(game.title)) } : [];
  });
  return library(format.source, oneEach(games), flaws);
}
