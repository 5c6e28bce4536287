import { fold, textOrNull } from '../text/fold';
import type { GameKind, GameStatus, Mode, Scoring } from './game';
import type { Genre } from './genres';

export const ratings = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

const MOST_PRIOR_HOURS = 500_000;

/** The fields that the catalogue can fill in. */
export interface Facts {
  kind: GameKind;
  year: string;
  maker: string;
  genres: Genre[];
  platform: string;
  cover: { path: string | null; source: string | null };
}

/** The game form as it is typed. */
export interface GameForm extends Facts {
  gameId: string;
  title: string;
  status: GameStatus;
  rating: number | null;
  stopNote: string;
  /** Separated by commas. */
  tags: string;
  priorHours: string;
  /** Null follows the kind. */
  scoring: Scoring | null;
  usualMode: Mode | null;
  catalogueId: string | null;
  /** What the user has set, which the catalogue leaves alone. */
  own: (keyof Facts)[];
  /** The stored game as it was when an edit began. */
  before?: GameForm;
}

export type Standing = Pick<GameForm, 'status' | 'rating'>;

export function blankGameForm(gameId: string): GameForm {
  return {
    gameId,
    title: '',
    kind: 'video',
    status: 'backlog',
    year: '',
    maker: '',
    genres: [],
    platform: '',
    cover: { path: null, source: null },
    rating: null,
    stopNote: '',
    tags: '',
    priorHours: '',
    scoring: null,
    usualMode: null,
    catalogueId: null,
    own: [],
  };
}

export function withOwn(form: GameForm, facts: Partial<Facts>): GameForm {
  const set = Object.keys(facts) as (keyof Facts)[];
  return { ...form, ...facts, own: [...new Set([...form.own, ...set])] };
}

export function withFound(form: GameForm, facts: Partial<Facts>): GameForm {
  const free = Object.entries(facts).filter(([field]) => !form.own.includes(field as keyof Facts));
  return { ...form, ...Object.fromEntries(free) };
}

/**
 * What was typed, laid over the game as it is stored now. A form can stay open or unsaved for days,
 * and must not undo what a session or a merge has changed meanwhile.
 */
export function overStored({ before, ...typed }: GameForm, stored: GameForm): GameForm {
  const edits = Object.entries(typed).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before?.[field as keyof GameForm]),
  );
  return { ...stored, ...Object.fromEntries(edits), before: stored };
}

/** Ancient games have negative years. */
export function readYear(text: string): number | null | 'invalid' {
  const year = text.trim();
  if (year === '') return null;
  return /^-?\d{1,4}$/.test(year) ? Number(year) : 'invalid';
}

export function readPriorMinutes(hoursText: string): number | 'invalid' {
  const [, hours, minutes] =
    /^(\d*(?:[.,]\d*)?)(?::([0-5]\d))?$/.exec(hoursText.replace(/\s/g, '')) ?? [];
  if (hours === undefined) return 'invalid';
  const total = Math.round(Number(`0${hours.replace(',', '.')}`) * 60) + Number(minutes ?? 0);
  return total <= MOST_PRIOR_HOURS * 60 ? total : 'invalid';
}

/** `12` or `12:30`, which `readPriorMinutes` reads back exactly. */
export function writePriorHours(minutes: number): string {
  if (minutes === 0) return '';
  const hours = String(Math.floor(minutes / 60));
  return minutes % 60 === 0 ? hours : `${hours}:${String(minutes % 60).padStart(2, '0')}`;
}

/** The spelling that is already in use, so that "switch" and "Switch" are one platform or tag. */
export function usualSpelling(text: string, known: readonly string[]): string | null {
  return known.find((it) => fold(it) === fold(text)) ?? textOrNull(text);
}

export function readTags(text: string, known: readonly string[]): string[] {
  const tags: string[] = [];
  for (const part of text.split(',')) {
    const tag = usualSpelling(part, [...tags, ...known]);
    if (tag !== null && !tags.includes(tag)) tags.push(tag);
  }
  return tags;
}

export type GameFormProblem = 'title' | 'year' | 'priorHours';

export function gameFormProblems(form: GameForm): GameFormProblem[] {
  const wrong = {
    title: form.title.trim() === '',
    year: readYear(form.year) === 'invalid',
    priorHours: readPriorMinutes(form.priorHours) === 'invalid',
  };
  return (['title', 'year', 'priorHours'] as const).filter((field) => wrong[field]);
}

/** Offered until the user's own platforms take their place. */
export const usualPlatforms: Partial<Record<GameKind, readonly string[]>> = {
  video: ['PC', 'PlayStation 5', 'Switch', 'Xbox Series', 'Steam Deck'],
  phone: ['Android', 'iOS'],
};
