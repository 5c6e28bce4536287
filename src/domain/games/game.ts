import type { Genre } from './genres';

export const gameKinds = ['video', 'board', 'card', 'ttrpg', 'phone'] as const;
export type GameKind = (typeof gameKinds)[number];

export const gameStatuses = ['backlog', 'playing', 'paused', 'finished', 'dropped'] as const;
export type GameStatus = (typeof gameStatuses)[number];

export const scorings = ['high', 'low', 'none'] as const;
export type Scoring = (typeof scorings)[number];

export const modes = ['solo', 'competitive', 'teams', 'coop'] as const;
export type Mode = (typeof modes)[number];

export interface Rules {
  mode: Mode;
  scoring: Scoring;
}

/** How a game of this kind is played until its first session says otherwise. */
export function defaultRules(kind: GameKind): Rules {
  if (kind === 'board' || kind === 'card') return { mode: 'competitive', scoring: 'high' };
  return { mode: kind === 'ttrpg' ? 'coop' : 'solo', scoring: 'none' };
}

/** The genres that rules see: a tabletop RPG counts as RPG whether or not it is marked so. */
export function countedGenres(game: { kind: GameKind; genres: readonly Genre[] }): Genre[] {
  const implied = game.kind === 'ttrpg' && !game.genres.includes('rpg');
  return implied ? [...game.genres, 'rpg'] : [...game.genres];
}
