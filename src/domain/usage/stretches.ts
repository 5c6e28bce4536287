import { LONGEST_MS, SHORTEST_MS } from '../sessions/timing';
import { MINUTE, SECOND } from '../time/clock';
import type { Span, UsageEvent } from './events';
import { visitsOf } from './visits';

/** A reply to a message or a purchase dialog does not end a stretch. */
const JOINED_GAP_MS = 2 * MINUTE;
/** Starting or stopping a timer by hand brushes a stretch for a few seconds without covering it. */
const BRUSH_MS = 30 * SECOND;

/** The latest stretch already stored for an app. Only one still waiting in the inbox may grow. */
export interface LatestStretch extends Span {
  waiting: boolean;
}

export function inOrder(events: readonly UsageEvent[]): UsageEvent[] {
  return [...events].sort((a, b) => a.time - b.time);
}

/**
 * The stretches of play that `events` (in order) show beyond `latest`. One that starts where
 * `latest` starts is that stretch, grown longer. Time up to the end of `latest` is never offered
 * again, so the same events can be read any number of times.
 */
export function newStretches(
  packageName: string,
  events: readonly UsageEvent[],
  latest?: LatestStretch,
): Span[] {
  const after = latest?.endedAt ?? -Infinity;
  const visits = visitsOf(packageName, events)
    .map(({ startedAt, endedAt }) => ({ startedAt: Math.max(startedAt, after), endedAt }))
    .flatMap(cutToSessionLength);
  return join(latest?.waiting ? [latest, ...visits] : visits).filter(
    ({ startedAt, endedAt }) => endedAt > after && endedAt - startedAt >= SHORTEST_MS,
  );
}

/** Whether one of `played`, the game's sessions and running timer, already holds this time. */
export function isAlreadyLogged(stretch: Span, played: readonly Span[]): boolean {
  return played.some(
    ({ startedAt, endedAt }) =>
      Math.min(endedAt, stretch.endedAt) - Math.max(startedAt, stretch.startedAt) > BRUSH_MS,
  );
}

function cutToSessionLength({ startedAt, endedAt }: Span): Span[] {
  const pieces: Span[] = [];
  for (let from = startedAt; from < endedAt; from += LONGEST_MS) {
    pieces.push({ startedAt: from, endedAt: Math.min(endedAt, from + LONGEST_MS) });
  }
  return pieces;
}

function join(visits: readonly Span[]): Span[] {
  const stretches: Span[] = [];
  for (const { startedAt, endedAt } of visits) {
    const last = stretches.at(-1);
    const continues =
      last && startedAt - last.endedAt < JOINED_GAP_MS && endedAt - last.startedAt <= LONGEST_MS;
    if (continues) last.endedAt = endedAt;
    else stretches.push({ startedAt, endedAt });
  }
  return stretches;
}
