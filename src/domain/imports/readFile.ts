import type { GameKind } from '../games/game';
import { readBggPlays } from './readers/bggPlays';
import { readBgStats } from './readers/bgStats';
import { readLibrary } from './readers/libraries';
import { likelyKind, readSheet } from './readers/sheet';
import type { Reading } from './reading';
import { MOST_RECORDS, Unreadable } from './unreadable';
import { readGrid, type Grid } from './sheet/grid';
import { layoutOf, type Layout, type SheetChoices } from './sheet/layout';
import { fileText, type CodePage } from './text';

/** What the user has said about one file. Whatever is missing is guessed. */
export interface FileChoices extends SheetChoices {
  codePage?: CodePage;
  kind?: GameKind;
}

export interface ReadFile {
  name: string;
  reading: Reading;
  codePage: CodePage | null;
  /** For someone's own sheet, whose columns can be corrected. */
  sheet?: { grid: Grid; layout: Layout; kind: GameKind };
}

/** A browser that shows the XML puts a sentence of its own above it. */
const BGG_PLAYS = /^[^<]{0,300}(<[?!][^<>]*>\s*){0,5}<plays[\s>/]/;

function readText(
  text: string,
  name: string,
  choices: FileChoices,
): Pick<ReadFile, 'reading' | 'sheet'> {
  if (/^\s*(\{|\[\s*[{[\]"\d])/.test(text)) return { reading: readBgStats(text, name) };
  if (BGG_PLAYS.test(text)) return { reading: readBggPlays(text) };
  if (/^\s*(<|%PDF)/.test(text)) throw new Unreadable('unknown');
  const grid = readGrid(text);
  const reading = readLibrary(grid);
  if (reading) return { reading };
  const layout = layoutOf(grid, choices);
  const kind = choices.kind ?? likelyKind(layout);
  return { reading: readSheet(grid, layout, kind), sheet: { grid, layout, kind } };
}

/** Recognises a file by its content and reads it. One that cannot be imported gives an `Unreadable`. */
export function readFile(
  name: string,
  bytes: Uint8Array,
  choices: FileChoices = {},
): ReadFile | Unreadable {
  try {
    const { text, codePage } = fileText(bytes, choices.codePage);
    const read = readText(text, name, choices);
    const { games, plays } = read.reading;
    return Math.max(games.length, plays.length) > MOST_RECORDS
      ? new Unreadable('tooMany')
      : { name, codePage, ...read };
  } catch (error) {
    if (error instanceof Unreadable) return error;
    throw error;
  }
}
