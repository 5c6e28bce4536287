export const axes = [
  'variety',
  'devotion',
  'company',
  'competition',
  'completion',
  'regularity',
] as const;
export type Axis = (typeof axes)[number];

export interface Habits {
  sessions: number;
  games: number;
  /** Of the most played game. */
  mostSessions: number;
  inCompany: number;
  againstOthers: number;
  finishedGames: number;
  playDays: number;
  elapsedDays: number;
}

const FULL_DAYS_A_WEEK = 4;

/** Each axis from 0 to 100. Variety goes by the root of the sessions, so that a long period is not marked down. */
export function profileOf(habits: Habits): Record<Axis, number> {
  const {
    sessions,
    games,
    mostSessions,
    inCompany,
    againstOthers,
    finishedGames,
    playDays,
    elapsedDays,
  } = habits;
  const share = (part: number, whole: number): number =>
    whole > 0 ? Math.min(100, Math.round((100 * part) / whole)) : 0;
  return {
    variety: share(games, 2 * Math.sqrt(sessions)),
    devotion: share(mostSessions, sessions),
    company: share(inCompany, sessions),
    competition: share(againstOthers, sessions),
    completion: share(finishedGames, games),
    regularity: share(playDays, (elapsedDays * FULL_DAYS_A_WEEK) / 7),
  };
}
