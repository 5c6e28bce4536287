import type { SpeciesId } from '@/domain/creatures/speciesIds';
import { sumOf, timeline, type Tally } from '@/domain/stats/timeline';
import { listResidents } from '../creatures/residents';
import type { Reader } from '../journal';
import { gameStats, type GameStats } from './gameStats';
import { results, tableMates, type TableMate } from './tableStats';
import { playDays } from './timeStats';
import {
  bestMoments,
  finishedGames,
  firstPlays,
  longestSession,
  type DatedGame,
  type Highlight,
} from './yearStats';

export interface YearReview extends Tally {
  year: number;
  playDays: number;
  wins: number;
  /** January first. */
  months: Tally[];
  games: GameStats;
  firsts: DatedGame[];
  finished: DatedGame[];
  longest: Highlight | null;
  mates: TableMate[];
  moments: Awaited<ReturnType<typeof bestMoments>>;
  arrivals: SpeciesId[];
}

export async function yearReview(reader: Reader, year: number): Promise<YearReview> {
  const range = { from: `${year}-01-01`, to: `${year}-12-31` };
  const days = await playDays(reader, range);
  return {
    ...sumOf(days),
    year,
    playDays: days.length,
    wins: (await results(reader, range)).win,
    months: timeline(days, range, 'month'),
    games: await gameStats(reader, range, 'hours'),
    firsts: await firstPlays(reader, range),
    finished: await finishedGames(reader, range),
    longest: await longestSession(reader, range),
    mates: await tableMates(reader, range),
    moments: await bestMoments(reader, range),
    arrivals: (await listResidents(reader))
      .filter((it) => it.arrivedOn.startsWith(`${year}-`))
      .map((it) => it.speciesId),
  };
}
