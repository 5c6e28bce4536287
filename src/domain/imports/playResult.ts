import type { Zone } from 'luxon';
import type { Scoring } from '../games/game';
import { ME } from '../players/player';
import { blankSeat, tableResult, type DraftSeat, type TableResult } from '../sessions/draft';
import { DAY, MINUTE } from '../time/clock';
import type { OutsidePlay } from './reading';

export interface Instants {
  startedAt: number | null;
  endedAt: number | null;
  utcOffset: number;
  endUtcOffset: number;
}

export type OffsetAt = (instant: number) => number;

/** Asking a zone is slow, so it is asked once a day of history, and more only where the clocks changed. */
export function offsetsIn(zone: Zone): OffsetAt {
  const byDay = new Map<number, number>();
  const atStartOf = (day: number): number => {
    if (!byDay.has(day)) byDay.set(day, zone.offset(day * DAY));
    return byDay.get(day)!;
  };
  return (instant) => {
    const day = Math.floor(instant / DAY);
    const offset = atStartOf(day);
    return offset === atStartOf(day + 1) ? offset : zone.offset(instant);
  };
}

/** A file's times are on the wall clock. Unless it gives an offset, they are taken as this zone's. */
export function instantsOf(
  { day, time, utcOffset: given, activeMs }: OutsidePlay,
  offsetAt: OffsetAt,
): Instants {
  const wall = Date.parse(day) + (time ? time.hour * 60 + time.minute : 12 * 60) * MINUTE;
  const utcOffset = given ?? offsetAt(wall - offsetAt(wall) * MINUTE);
  const startedAt = time ? wall - utcOffset * MINUTE : null;
  const endedAt = startedAt === null || activeMs === null ? null : startedAt + activeMs;
  return {
    startedAt,
    endedAt,
    utcOffset,
    endUtcOffset: given ?? (endedAt === null ? utcOffset : offsetAt(endedAt)),
  };
}

/** "Win" or "Loss" with nobody marked still says who won, where there is only one way for it to be. */
function withWinnersImplied(seats: DraftSeat[], { outcome }: OutsidePlay): DraftSeat[] {
  if (!seats.some(({ playerId }) => playerId === ME)) return seats;
  const duel = seats.length === 2;
  return seats.map((seat) => ({
    ...seat,
    winner:
      seat.playerId === ME
        ? outcome === 'win' || (duel && outcome === 'draw')
        : duel && (outcome === 'loss' || outcome === 'draw'),
  }));
}

/** The table of a play whose seats already hold the journal's players. The file's winners are trusted. */
export function resultOf(play: OutsidePlay, seated: DraftSeat[], scoring: Scoring): TableResult {
  const given = seated.length > 0 ? seated : [blankSeat(ME)];
  const winners = given.filter(({ winner }) => winner).length;
  const outcome = winners > 0 ? 'win' : (play.outcome ?? 'none');
  const coop = play.mode === 'coop';
  // A co-op game with a traitor was two teams.
  const split = coop && winners > 0 && winners < given.length;
  const seats = split
    ? given.map((seat) => ({ ...seat, team: seat.winner ? 0 : 1 }))
    : winners > 0 || coop
      ? given
      : withWinnersImplied(given, play);
  const mode = split ? 'teams' : play.mode && play.mode !== 'solo' ? play.mode : 'competitive';
  const result = tableResult({ mode, scoring, seats, outcome, winnersByHand: !play.byScores });
  return result.outcome === 'none' && result.played
    ? { ...result, outcome: play.outcome ?? 'none' }
    : result;
}
