import { getTableColumns, sql } from 'drizzle-orm';
import { games } from '@/db/schema';
import { listCell, spreadsheet, type Cell } from '@/domain/exports/csv';
import { GUEST_ID, ME } from '@/domain/players/player';
import { SECOND } from '@/domain/time/clock';
import { timeOfDayAt } from '@/domain/time/days';
import type { Dictionary } from '@/i18n/dictionary';
import type { Reader } from '../journal';
import { history, type PastSession } from './history';

// Headings and keys are in English in both languages, so that any copy of the app reads them back.

function table<Row>(columns: [string, (row: Row) => Cell][], rows: Row[], t: Dictionary): string {
  return spreadsheet(
    columns.map(([heading]) => heading),
    rows.map((row) => columns.map(([, cell]) => cell(row))),
    t.language === 'ru' ? ',' : '.',
  );
}

type SessionColumn = [string, (session: PastSession) => Cell];

function seatColumns(at: number, t: Dictionary): SessionColumn[] {
  const column = (
    heading: string,
    cell: (seat: PastSession['seats'][number]) => Cell,
  ): SessionColumn => [`${heading} ${at + 1}`, ({ seats }) => seats[at] && cell(seats[at])];
  return [
    column('Player', ({ playerId, name }) => (playerId === ME ? t.common.me : name)),
    column('Score', ({ score }) => score),
    column('Won', ({ winner }) => (winner ? 'yes' : null)),
    column('Team', ({ team }) => (team === null ? null : team + 1)),
    column('Role', ({ role }) => role),
    column('Player ID', ({ playerId }) => playerId ?? GUEST_ID),
  ];
}

export async function sessionsCsv(reader: Reader, t: Dictionary): Promise<string> {
  const sessions = await history(reader);
  const mostSeats = sessions.reduce((most, { seats }) => Math.max(most, seats.length), 1);
  const columns: SessionColumn[] = [
    ['Date', ({ day }) => day],
    [
      'Start',
      ({ startedAt, utcOffset }) =>
        startedAt === null ? null : t.format.time(timeOfDayAt(startedAt, utcOffset)),
    ],
    ['Game', ({ title }) => title],
    ['Kind', ({ kind }) => kind],
    [
      'Length',
      ({ activeMs }) => (activeMs === null ? null : t.format.stopwatch(activeMs + SECOND / 2)),
    ],
    ['Result', ({ outcome }) => (outcome === 'none' ? null : outcome)],
    ['Mode', ({ mode }) => mode],
    ['Scoring', ({ scoring }) => scoring],
    ['Mood', ({ mood }) => mood],
    ['Note', ({ note }) => note],
    ['Moments', ({ moments }) => listCell(moments.map(({ kind, label }) => label ?? kind))],
    ['Location', ({ location }) => location],
    ['Variant', ({ variant }) => variant],
    ['Expansions', ({ expansions }) => listCell(expansions ?? [])],
    ['Left out of statistics', ({ leftOut }) => (leftOut ? 'yes' : null)],
    ...Array.from({ length: mostSeats }, (_, at) => seatColumns(at, t)).flat(),
    ['UTC offset', ({ utcOffset }) => utcOffset],
    ['Session ID', ({ id }) => id],
    ['Game ID', ({ gameId }) => gameId],
  ];
  return table(columns, sessions, t);
}

export async function gamesCsv({ db }: Reader, t: Dictionary): Promise<string> {
  const rows = await db
    .select({
      ...getTableColumns(games),
      genres: sql<
        string | null
      >`(select group_concat(genre, '; ') from game_genres where game_id = games.id)`,
      tags: sql<
        string | null
      >`(select group_concat(tag, '; ') from game_tags where game_id = games.id)`,
    })
    .from(games)
    .orderBy(games.searchKey);
  return table<(typeof rows)[number]>(
    [
      ['Game', ({ title }) => title],
      ['Kind', ({ kind }) => kind],
      ['Platform', ({ platform }) => platform],
      ['Status', ({ status }) => status],
      ['Rating', ({ rating }) => rating],
      ['Year', ({ year }) => year],
      ['Maker', ({ maker }) => maker],
      ['Genres', ({ genres }) => genres],
      ['Tags', ({ tags }) => tags],
      ['Mode', ({ usualMode }) => usualMode],
      ['Scoring', ({ scoring }) => scoring],
      ['Where I stopped', ({ stopNote }) => stopNote],
      ['Minutes before the journal', ({ priorMinutes }) => priorMinutes],
      ['Game ID', ({ id }) => id],
    ],
    rows,
    t,
  );
}
