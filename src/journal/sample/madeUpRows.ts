import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { gameGenres, games, moments, players, seats, sessions } from '@/db/schema';
import { defaultRules, type GameKind } from '@/domain/games/game';
import { usualPlatforms } from '@/domain/games/gameForm';
import { genres } from '@/domain/games/genres';
import { ME, nthColour } from '@/domain/players/player';
import { sampleWords } from '@/domain/sample/words';
import { blankSeat, tableResult } from '@/domain/sessions/draft';
import { sessionSearchKey } from '@/domain/sessions/searchKey';
import type { Language } from '@/domain/settings/settings';
import { fold } from '@/domain/text/fold';
import { DAY, HOUR, MINUTE } from '@/domain/time/clock';
import { dayAt } from '@/domain/time/days';
import type { World } from '../journal';

export interface JournalSize {
  sessions: number;
  games: number;
  players: number;
  /** Ending yesterday. */
  days: number;
  seed: number;
  language?: Language;
}

export interface MadeUpRows {
  games: (typeof games.$inferInsert)[];
  genres: (typeof gameGenres.$inferInsert)[];
  players: (typeof players.$inferInsert)[];
  sessions: (typeof sessions.$inferInsert & { activeMs: number })[];
  seats: (typeof seats.$inferInsert)[];
  moments: (typeof moments.$inferInsert)[];
}

const KINDS: GameKind[] = [
  'board',
  'video',
  'board',
  'video',
  'card',
  'video',
  'ttrpg',
  'board',
  'phone',
];

/** A seeded history with lifelike skew: a few games and friends fill most evenings. */
export function madeUpRows({ clock, newId }: World, size: JournalSize): MadeUpRows {
  const generator = xoroshiro128plus(size.seed);
  generator.jump();
  const chance = (): number => (generator.next() >>> 0) / 2 ** 32;
  const pick = <T>(list: readonly T[], skew = 1): T =>
    list[Math.floor(chance() ** skew * list.length)] as T;
  const nth = (list: string[], at: number): string => list[at % list.length] ?? '';
  const numbered = (name: string, at: number, distinct: number): string =>
    at < distinct ? name : `${name} ${Math.floor(at / distinct) + 1}`;
  const words = sampleWords[size.language ?? 'en'];
  const utcOffset = clock.zone().offset(clock.now());
  const firstMidnight =
    Date.parse(dayAt(clock.now(), utcOffset)) - utcOffset * MINUTE - size.days * DAY;
  const rows: MadeUpRows = {
    games: [],
    genres: [],
    players: [],
    sessions: [],
    seats: [],
    moments: [],
  };

  for (let at = 0; at < size.games; at++) {
    const title = numbered(
      `${nth(words.titleStarts, at)} ${nth(words.titleEnds, at)}`,
      at,
      words.titleStarts.length * words.titleEnds.length,
    );
    const kind = KINDS[at % KINDS.length] ?? 'video';
    const { mode, scoring } = defaultRules(kind);
    const status =
      kind === 'video' ? pick(['playing', 'finished', 'finished', 'paused'] as const) : 'playing';
    const id = newId();
    rows.games.push({
      id,
      title,
      kind,
      status,
      scoring,
      usualMode: mode,
      searchKey: fold(title),
      createdAt: firstMidnight,
      platform: pick(usualPlatforms[kind] ?? [null]),
      rating: pick([null, 6, 7, 8, 8, 9, 10]),
      year: 2005 + Math.floor(chance() * 20),
      finishedOn:
        status === 'finished' ? dayAt(firstMidnight + chance() * size.days * DAY, utcOffset) : null,
    });
    for (const genre of new Set([pick(genres, 2), pick(genres)]))
      rows.genres.push({ gameId: id, genre });
  }
  for (let at = 0; at < size.players; at++) {
    const name = numbered(nth(words.names, at), at, words.names.length);
    rows.players.push({
      id: newId(),
      name,
      searchKey: fold(name),
      colour: nthColour(at + 1),
      createdAt: firstMidnight,
    });
  }
  for (let at = 0; at < size.sessions; at++) {
    const id = newId();
    const game = pick(rows.games, 3);
    const daysIn = Math.min(
      size.days - 1,
      Math.floor(((at + 2 * chance()) / size.sessions) * size.days),
    );
    const startedAt =
      firstMidnight + daysIn * DAY + 21 * HOUR - Math.floor(chance() ** 2 * 720) * MINUTE;
    const activeMs = Math.round(10 + chance() ** 2 * (game.kind === 'phone' ? 30 : 160)) * MINUTE;
    const others =
      game.usualMode === 'solo'
        ? []
        : Array.from({ length: pick([1, 1, 2, 3]) }, () => pick(rows.players, 3).id);
    const table = [ME, ...new Set(others)].map((playerId) => ({
      ...blankSeat(playerId),
      scoreText: String(20 + Math.floor(chance() * 60)),
    }));
    const { seats: sitting, ...result } = tableResult({
      mode: game.usualMode,
      scoring: game.scoring,
      seats: table,
      winnersByHand: false,
      outcome: 'none',
    });
    const note = chance() < 0.3 ? pick(words.notes) : null;
    const location = others.length > 0 ? pick(words.places, 2) : null;
    rows.sessions.push({
      ...result,
      id,
      startedAt,
      activeMs,
      utcOffset,
      note,
      location,
      gameId: game.id,
      day: dayAt(startedAt, utcOffset),
      endedAt: startedAt + activeMs,
      endUtcOffset: utcOffset,
      scoring: game.scoring,
      source: 'live',
      mood: pick([null, 4, 5, 4, 3, null, 5, 2, 1] as const, 1.5),
      searchKey: sessionSearchKey(note, location),
      createdAt: startedAt + activeMs,
    });
    sitting.forEach((seat, position) => rows.seats.push({ ...seat, sessionId: id, position }));
    if (game.kind === 'video' && chance() < 0.2)
      rows.moments.push({
        sessionId: id,
        position: 0,
        kind: pick(['chapter', 'boss', 'credits'] as const, 2),
      });
  }
  return rows;
}
