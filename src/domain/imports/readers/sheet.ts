import type { GameKind } from '../../games/game';
import { ME } from '../../players/player';
import { momentKinds, moods, type Moment } from '../../sessions/session';
import { DAY, MINUTE } from '../../time/clock';
import type { TimeOfDay } from '../../time/days';
import { readNumber } from '../amounts';
import { readDate, readTime, type Dated } from '../dates';
import {
  madeId,
  numbering,
  type OutsideGame,
  type OutsidePlay,
  type OutsidePlayer,
  type Reading,
} from '../reading';
import type { Grid } from '../sheet/grid';
import { cellsOf, type Cells, type Layout } from '../sheet/layout';
import {
  gameReader,
  lengthOf,
  listIn,
  oneEach,
  reporter,
  type Reporter,
} from '../sheet/sheetGames';
import { sheetTable } from '../sheet/sheetSeats';
import { meaning, modeWords, outcomeWords, scoringWords, TOTALS } from '../words';

function between(start: TimeOfDay | null, end: TimeOfDay | null): number | null {
  if (!start || !end) return null;
  const minutes = (end.hour - start.hour) * 60 + end.minute - start.minute;
  return (minutes * MINUTE + DAY) % DAY || null;
}

function momentOf(text: string): Moment {
  const kind = momentKinds.find((it) => it === text.toLowerCase());
  return kind ? { kind, label: null } : { kind: 'custom', label: text };
}

function whenOf(
  cells: Cells,
  date: Dated,
  report: Reporter,
): Dated & Pick<OutsidePlay, 'activeMs'> {
  // A spreadsheet adds midnight to a date that has no time.
  const ofDate = date.time?.hour || date.time?.minute ? date.time : null;
  const time = report(cells.one('start'), readTime, 'badTime') ?? ofDate;
  const ours = cells.one('sessionId') !== '';
  const offset = readNumber(cells.one('utcOffset'));
  return {
    day: date.day,
    time,
    utcOffset: offset !== null && Math.abs(offset) < 24 * 60 ? offset : date.utcOffset,
    // In anyone else's sheet a play of over a day is a slip, such as 45:00 meant as minutes.
    activeMs:
      lengthOf(cells, report, ours ? Infinity : DAY) ??
      between(time, report(cells.one('end'), readTime, 'badTime')),
  };
}

/** A platform suggests video games, and so does a list of games with times. */
export function likelyKind({ roles }: Layout): GameKind {
  return roles.includes('platform') || (!roles.includes('date') && roles.includes('hours'))
    ? 'video'
    : 'board';
}

/** Anyone's own sheet, and our exports. With a column of dates its rows are plays, and otherwise games. */
export function readSheet(grid: Grid, layout: Layout, kind: GameKind): Reading {
  const { roles, dateOrder } = layout;
  const rows = cellsOf(grid, layout);
  const flaws = [...grid.flaws];
  const gameOf = gameReader(rows, kind);
  const games: OutsideGame[] = [];
  const players = new Map<string, OutsidePlayer>();
  const plays: OutsidePlay[] = [];
  const numbered = numbering();
  const scoreHeadings = grid.headings.filter((_, column) => roles[column] === 'scoreOf');
  const byScores = !roles.some((role) => role === 'winner' || role === 'won' || role === 'result');

  rows.forEach((cells, index) => {
    const { row } = cells;
    const date = readDate(cells.one('date'), dateOrder);
    const titled =
      cells.one('game') !== '' && (date || cells.one('gameId') || !TOTALS.test(cells.one('game')));
    if (!titled || (roles.includes('date') && !date)) {
      const text = grid.rows[index]!.cells.filter(Boolean).join(', ');
      return void flaws.push({ row, flaw: titled ? 'badDate' : 'noGame', text });
    }
    const report = reporter(flaws, row);
    const game = gameOf(cells, report);
    const mode = meaning(modeWords, cells.one('mode'));
    const scoring = meaning(scoringWords, cells.one('scoring'));
    games.push({ ...game, mode: mode ?? undefined, scoring: scoring ?? undefined });
    if (!date)
      return void (games.at(-1)!.lifetimeMinutes = (lengthOf(cells, report) ?? 0) / MINUTE);

    const when = whenOf(cells, date, report);
    const table = sheetTable(cells, scoreHeadings);
    report(cells.one('result'), (text) => meaning(outcomeWords, text));
    for (const { playerId: id, name } of table.seats) {
      if (id !== null && !players.has(id)) players.set(id, { id, name });
    }
    const seated = table.seats.map(({ playerId }) => playerId);
    plays.push({
      ...when,
      ...table,
      id:
        cells.one('sessionId') ||
        numbered(
          madeId(game.id, when.day, when.time?.hour, when.time?.minute, when.activeMs, ...seated),
        ),
      row,
      gameId: game.id,
      mode: mode ?? table.mode,
      scoring,
      byScores,
      leftOut: meaning(outcomeWords, cells.one('leftOut')) === 'win',
      mood: report(
        cells.one('mood'),
        (text) => moods.find((mood) => mood === Number(text)) ?? null,
      ),
      moments: listIn(cells.one('moments')).map(momentOf),
      note: cells.all('note').filter(Boolean).join('\n'),
      location: cells.one('location'),
      variant: cells.one('variant'),
      expansions: listIn(cells.one('expansions')),
    });
  });
  const ours = roles.includes('gameId');
  return {
    source: ours ? 'diary' : 'sheet',
    games: oneEach(games),
    players: [...players.values()],
    plays,
    me: ours || players.has(ME) ? ME : null,
    flaws,
  };
}
