import type { Flaw, Source } from '@/domain/imports/reading';
import { MOST_MEGABYTES, MOST_RECORDS, type UnreadableCause } from '@/domain/imports/unreadable';
import type { Question } from '@/domain/imports/sheet/layout';
import type { Role } from '@/domain/imports/sheet/roles';
import { counted, format } from './format';

const refusals: Record<UnreadableCause, (row: number) => string> = {
  tooBig: () =>
    `The file is over ${MOST_MEGABYTES} MB, the most that can be imported. Split it, or export a shorter period.`,
  tooMany: () =>
    `The file has over ${format.number(MOST_RECORDS)} plays or games, the most that can be imported at once.`,
  empty: () => 'The file is empty.',
  archive: () =>
    'This is a workbook or an archive. Save the sheet as CSV first. A backup is restored in Settings.',
  notText: () => 'This is not a text file. Choose a JSON, XML, CSV or TSV export.',
  unknown: () =>
    'This is not an export of BG Stats or BoardGameGeek, nor a table with a column of games.',
  brokenJson: () => 'The JSON is damaged or cut short. Export it again.',
  brokenXml: (row) =>
    `The XML is damaged or cut short${row ? ` near line ${row}` : ''}. Save it again.`,
  brokenQuotes: (row) =>
    `A quotation mark in row ${row} is not closed properly, so the rows after it cannot be told apart. Correct it, or save the file from a spreadsheet.`,
};

const questions: Record<Question['about'], (sample: string) => string> = {
  gameColumn: () => 'Which column has the names of the games?',
  dateOrder: (sample) => `Which comes first in “${sample}”, the day or the month?`,
  lengthUnit: (sample) => `Is a length of “${sample}” in minutes, hours or seconds?`,
};

export const imports = {
  title: 'Bring your history in',
  intro:
    'An export from BG Stats, BoardGameGeek, HowLongToBeat, Playnite or Grouvee, or your own sheet as CSV.',
  limit: `You will see what it holds before anything is added. Up to ${MOST_MEGABYTES} MB a file. Nothing is sent anywhere.`,
  choose: 'Choose a file',
  import: 'Import',
  reading: 'Reading…',
  importing: 'Importing…',
  refusals,
  questions,
  sources: {
    bgstats: 'BG Stats',
    bgg: 'BoardGameGeek',
    hltb: 'HowLongToBeat',
    playnite: 'Playnite',
    grouvee: 'Grouvee',
    sheet: 'Your own sheet',
    diary: 'Game Session Diary',
  } satisfies Record<Source, string>,
  dateOrder: 'Dates',
  dateOrders: { dayFirst: 'Day first', monthFirst: 'Month first' },
  codePage: 'The file does not say which letters it uses',
  codePages: { 'windows-1251': 'Cyrillic', 'windows-1252': 'Western' },
  kind: 'New games are',
  columns: 'Columns',
  column: (place: number) => `Column ${place}`,
  unused: 'Not imported',
  unusedColumns: (names: string) => `Columns that are not imported: ${names}`,
  roles: {
    game: 'Game',
    date: 'Date',
    start: 'Start time',
    end: 'End time',
    minutes: 'Minutes',
    hours: 'Hours',
    seconds: 'Seconds',
    players: 'Players',
    opponents: 'Opponents',
    score: 'Score',
    scoreOf: 'This player’s score',
    winner: 'Winner',
    result: 'My result',
    note: 'Note',
    location: 'Location',
    variant: 'Variant',
    expansions: 'Expansions',
    kind: 'Kind',
    platform: 'Platform',
    status: 'Status',
    rating: 'Rating',
    year: 'Year',
    maker: 'Maker',
    genres: 'Genres',
    tags: 'Tags',
    mode: 'Mode',
    scoring: 'Scoring',
    mood: 'Mood',
    moments: 'Moments',
    won: 'Player won',
    team: 'Team',
    role: 'Role',
    leftOut: 'Left out',
    stopNote: 'Where I stopped',
    prior: 'Minutes before',
    utcOffset: 'UTC offset',
    sessionId: 'Session ID',
    gameId: 'Game ID',
    playerId: 'Player ID',
  } satisfies Record<Role, string>,
  answerFirst: 'First answer the question above.',
  sayWhoFirst: 'First say which player is you.',
  youAre: (name: string) => `You are ${name}`,
  notMe: 'Choose someone else',
  whoAmI: 'Which of these is you?',
  noneOfThem: 'None of them',
  findMe: 'Find your name',
  toAdd: 'To be added',
  counts: { sessions: 'Sessions', games: 'Games', players: 'Players' },
  nothingNew: 'There is nothing new here.',
  known: (counts: string) => `Already in the journal: ${counts}.`,
  forExample: 'For example:',
  changedGames: (count: number) =>
    `Details or time played before are filled in for ${counted(count, 'game')}.`,
  deleted: (count: number) => `Deleted by you earlier, and left so: ${format.number(count)}.`,
  duplicates: (count: number) =>
    `Possible duplicates, with the same game and day as a session in the journal: ${format.number(count)}.`,
  withDuplicates: 'Add them too',
  missingPlays: (count: number) =>
    `BoardGameGeek has ${counted(count, 'more play')} than these pages hold. It gives 100 a page, and you can choose several files at once.`,
  flawsTitle: (count: number) => `Could not be read: ${format.number(count)}`,
  flaw: (row: number, reason: string, text: string) =>
    `No. ${row}: ${reason}${text && ` “${text.slice(0, 120)}”`}`,
  flaws: {
    noGame: 'skipped, it names no game.',
    badDate: 'skipped, its date cannot be read.',
    future: 'skipped, its date is in the future.',
    extraCells: 'skipped, it has more cells than there are columns.',
    badRecord: 'skipped, the record is damaged.',
    badLength: 'kept without this length, which cannot be read.',
    badTime: 'kept without this time, which cannot be read.',
    badScore: 'kept without this score, which is not a number.',
    badValue: 'kept without this value, which is not understood.',
  } satisfies Record<Flaw, string>,
  showAll: 'Show all',
  done: 'Your history is in',
  trophies: (count: number) => `It earned ${counted(count, 'trophy', 'trophies')}.`,
  rewards: 'Imported sessions count for statistics and trophies, and bring no food or gold.',
  seeStats: 'See statistics',
  seeGames: 'See games',
  past: 'Earlier imports',
  undo: 'Undo import',
  undoOf: (name: string) => `Undo import: ${name}`,
  undoQuestion: (name: string) =>
    `The sessions from ${name} will be removed, except those you have edited, and so will its games and players that nothing else uses. Trophies stay.`,
  undoing: 'Undoing the import…',
  undone: (kept: number) =>
    kept > 0
      ? `Import undone. Kept, because you edited them: ${counted(kept, 'session')}.`
      : 'Import undone',
  out: 'Take it out',
  sessionsCsv: 'Sessions as CSV',
  gamesCsv: 'Games as CSV',
  csvHint: 'For a spreadsheet. It can be imported again.',
  chronicle: 'A game’s chronicle',
  chronicleHint: 'Every session with its notes, as Markdown.',
};
