export const sessionSources = ['live', 'manual', 'usage', 'import'] as const;
export type SessionSource = (typeof sessionSources)[number];

export const momentKinds = ['boss', 'chapter', 'credits', 'complete', 'custom'] as const;
export type MomentKind = (typeof momentKinds)[number];

export interface Moment {
  kind: MomentKind;
  /** The user's own words, for a custom moment. */
  label: string | null;
}

export const moods = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof moods)[number];

/** A score sheet as it is kept with a session: for each round, one score a column. */
export interface SavedScoreSheet {
  columns: { playerId: string | null; name: string }[];
  rounds: { name: string; scores: (number | null)[] }[];
}
