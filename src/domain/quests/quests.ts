import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { Goal, Measure } from '../measures/measure';
import { daysBetween, type Day } from '../time/days';

export const questSlots = ['easy', 'journal', 'variety'] as const;
export type QuestSlot = (typeof questSlots)[number];

export const questReward = { xp: 80, gold: 30 } as const;

/** What the user has to play with, which decides the quests that can be done. */
export interface Means {
  /** In this week, today included. */
  daysLeft: number;
  games: number;
  kinds: number;
  genres: number;
  players: number;
  /** Games last played 30 days ago or more. */
  dustyGames: number;
  unplayedGames: number;
}

export interface QuestTemplate extends Goal {
  slot: QuestSlot;
  feasible: (means: Means) => boolean;
}

function quest(
  slot: QuestSlot,
  measure: Measure,
  target: number,
  feasible: QuestTemplate['feasible'] = () => true,
): QuestTemplate {
  return { slot, measure, target, feasible };
}

/** None needs late or long play. Ids are stored, so they never change. */
export const questTemplates = {
  playOnce: quest('easy', 'sessions', 1),
  playTwice: quest('easy', 'sessions', 2),
  playThrice: quest('easy', 'sessions', 3),
  twoDays: quest('easy', 'days', 2, ({ daysLeft }) => daysLeft >= 2),
  oneHour: quest('easy', 'hours', 1),
  twoHours: quest('easy', 'hours', 2),
  quickOne: quest('easy', 'sessions:short', 1),
  weekend: quest('easy', 'sessions:weekend', 1),
  note: quest('journal', 'sessions:note', 1),
  twoNotes: quest('journal', 'sessions:note', 2),
  mood: quest('journal', 'sessions:mood', 1),
  twoMoods: quest('journal', 'sessions:mood', 2),
  photo: quest('journal', 'sessions:photo', 1),
  moment: quest('journal', 'sessions:moment', 1),
  place: quest('journal', 'sessions:place', 1),
  outcome: quest('journal', 'sessions:decided', 1),
  twoGames: quest('variety', 'games', 2, ({ games }) => games >= 2),
  threeGames: quest('variety', 'games', 3, ({ games }) => games >= 5),
  twoKinds: quest('variety', 'kinds', 2, ({ kinds }) => kinds >= 2),
  twoGenres: quest('variety', 'genres', 2, ({ genres }) => genres >= 2),
  company: quest('variety', 'sessions:company', 1, ({ players }) => players >= 1),
  twoPlayers: quest('variety', 'players', 2, ({ players }) => players >= 3),
  newGame: quest(
    'variety',
    'sessions:firstPlay',
    1,
    ({ games, unplayedGames }) => games === 0 || unplayedGames > 0,
  ),
  oldGame: quest('variety', 'sessions:comeback', 1, ({ dustyGames }) => dustyGames > 0),
  daylight: quest('variety', 'sessions:daytime', 1),
  alone: quest('variety', 'sessions:solo', 1, ({ players }) => players === 0),
};

export type QuestId = keyof typeof questTemplates;

/** The slot's feasible quests in this week's order: the first is set, and the next is the swap. */
export function questsInLine(slot: QuestSlot, monday: Day, means: Means): QuestId[] {
  const random = xoroshiro128plus(Math.imul(daysBetween('1970-01-05', monday), 0x9e3779b1));
  random.jump();
  return (Object.keys(questTemplates) as QuestId[])
    .map((id) => ({ id, lot: random.next() }))
    .filter(({ id }) => questTemplates[id].slot === slot && questTemplates[id].feasible(means))
    .sort((a, b) => a.lot - b.lot)
    .map(({ id }) => id);
}
