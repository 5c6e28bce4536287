import { GUEST_ID, ME } from '../../players/player';
import { blankSeat, type DraftSeat } from '../../sessions/draft';
import { parseScore } from '../../sessions/score';
import { fold } from '../../text/fold';
import { readNumber } from '../amounts';
import { madeId, type OutsidePlay } from '../reading';
import { isGuest, isMe, meaning, outcomeWords } from '../words';
import type { Cells } from './layout';

export type NamedSeat = DraftSeat & { name: string };

/** A comma inside brackets or between figures belongs to a score. */
const LIST_ITEM = /(?:\([^()]*\)|\d,\d|[^,;/&\n])+/g;
const WITH_SCORE = /^(.*?)(?:\(([^()]*)\)|[:=] ?(-?[\d.,+]+)|[-–—] (-?[\d.,+]+))$/;
const LONGEST_LIST = 1000;

function listed(cell: string): string[] {
  const list = cell.slice(0, LONGEST_LIST).replace(/ (and|и|vs\.?|\+) /gi, ',');
  return (list.match(LIST_ITEM) ?? []).map((item) => item.trim()).filter(Boolean);
}

function seatNamed(name: string, scoreText = ''): NamedSeat {
  const guest = isGuest(name);
  const playerId = guest ? null : isMe(name) ? ME : madeId(fold(name));
  return { ...blankSeat(playerId), name, scoreText };
}

/** `Ann`, `Ann (113)`, `Ann: 113` or `Ann (Wizard)`. */
function seatOf({ plain }: Cells, item: string): NamedSeat {
  const [, name, ...rest] = item.match(WITH_SCORE) ?? [];
  const extra = rest.find((part) => part !== undefined) ?? '';
  if (!name?.trim()) return seatNamed(item);
  const scored = parseScore(extra) !== 'invalid';
  return { ...seatNamed(name.trim(), scored ? plain(extra) : ''), role: scored ? null : extra };
}

/** One column a player, with the nth score, team and so on going to the nth player. */
function inColumns(cells: Cells, names: string[]): NamedSeat[] {
  const [ids, scores, won, teams, parts] = (
    ['playerId', 'score', 'won', 'team', 'role'] as const
  ).map(cells.all);
  return names.flatMap((name, at) => {
    const id = ids?.[at];
    if (!name && !id) return [];
    const seat = id
      ? { ...(id === GUEST_ID ? blankSeat(null, name) : blankSeat(id)), name }
      : seatOf(cells, name);
    const team = readNumber(teams?.[at] ?? '');
    return {
      ...seat,
      scoreText: scores?.[at] || seat.scoreText,
      winner: meaning(outcomeWords, won?.[at] ?? '') === 'win',
      team: team && team >= 1 ? Math.floor(team) - 1 : null,
      role: parts?.[at] || seat.role,
    };
  });
}

function seatsOf(cells: Cells, scoreHeadings: string[]): NamedSeat[] {
  const names = cells.all('players');
  if (names.length > 1 || cells.all('playerId').length > 0) return inColumns(cells, names);
  const seats = listed(names[0] ?? '').map((item) => seatOf(cells, item));
  const opponents = cells
    .all('opponents')
    .flatMap(listed)
    .map((item) => seatOf(cells, item));
  const mine = seats.length === 0 && (opponents.length > 0 || scoreHeadings.length === 0);
  const table = [...(mine ? [seatNamed(ME)] : seats), ...opponents];
  cells.all('scoreOf').forEach((scoreText, at) => {
    const seat = seatNamed(scoreHeadings[at] ?? '', scoreText);
    const same = table.find(({ playerId }) => playerId === seat.playerId);
    if (scoreText && same) same.scoreText = scoreText;
    else if (scoreText) table.push(seat);
  });

  // A score for each seat, as columns or as "52:47" in one cell. A lone score is mine.
  const columns = cells.all('score');
  const split = columns[0]?.split(/[:/;]|, |(?: - )/) ?? [];
  const pair = table.length === 2 ? columns[0]?.match(/^(\d+)[-–](\d+)$/)?.slice(1) : null;
  const scores =
    columns.length > 1 ? columns : (pair ?? (split.length === table.length ? split : null));
  if (scores) table.forEach((seat, at) => (seat.scoreText ||= scores[at] ?? ''));
  else {
    const seat = table.find(({ playerId }) => playerId === ME) ?? table[0];
    if (seat) seat.scoreText ||= columns[0] ?? '';
  }
  return table;
}

type SheetTable = Pick<OutsidePlay, 'mode' | 'outcome'> & { seats: NamedSeat[] };

/** Who played a row and who won it. A winner's cell may also say "Draw", "Yes", "All" or "Game". */
export function sheetTable(cells: Cells, scoreHeadings: string[]): SheetTable {
  const seats = seatsOf(cells, scoreHeadings);
  const table: SheetTable = { seats, outcome: meaning(outcomeWords, cells.one('result')) };
  for (const item of cells.all('winner').flatMap(listed)) {
    const winner = seatOf(cells, item);
    const seat = seats.find(
      ({ playerId, name }) => playerId === winner.playerId || fold(name) === fold(winner.name),
    );
    const said = meaning(outcomeWords, item);
    if (seat) Object.assign(seat, { winner: true, scoreText: seat.scoreText || winner.scoreText });
    else if (said) table.outcome = said;
    else if (/^(all|everyone|us|we|team|players|все|мы)$/.test(fold(item)))
      Object.assign(table, { mode: 'coop', outcome: 'win' });
    else if (/^((the )?game|игра)$/.test(fold(item)))
      Object.assign(table, { mode: 'coop', outcome: 'loss' });
    else seats.push({ ...winner, winner: true });
  }
  return table;
}
