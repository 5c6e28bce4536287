import { eventTypes, type Span, type UsageEvent } from './events';

/** An activity's pause may be logged this long after the screen went dark. */
const LATE_PAUSE_MS = 5_000;
/** A stop this soon after a resume belongs to an earlier copy of the same activity. */
const LATE_STOP_MS = 15_000;

interface OpenVisit {
  startedAt: number;
  /** When each activity now in front was resumed. An ad is another activity of the same app. */
  resumed: Map<string | null, number>;
  /**
   * When another app came forward with no word from this one. That is a split screen if a pause
   * follows some time later, and otherwise a crash or a lost event.
   */
  coveredAt: number | null;
}

/**
 * The times at which an app was on the screen, from events in order of time. A visit that is still
 * going on is left out.
 */
export function visitsOf(packageName: string, events: readonly UsageEvent[]): Span[] {
  const visits: Span[] = [];
  let open: OpenVisit | null = null;

  for (const [index, event] of events.entries()) {
    const own = event.packageName === packageName;
    const endedAt: number | null = open && endOf(open, packageName, events, index);
    if (open && endedAt !== null) {
      visits.push({ startedAt: open.startedAt, endedAt });
      open = null;
    }
    if (event.type !== eventTypes.resumed) continue;
    if (own) {
      open ??= { startedAt: event.time, resumed: new Map(), coveredAt: null };
      open.resumed.set(event.className, event.time);
    } else if (open) {
      open.coveredAt ??= event.time;
    }
  }
  return visits;
}

/** Takes in the event at `index`, and says when the visit ended if that event shows it to be over. */
function endOf(
  visit: OpenVisit,
  packageName: string,
  events: readonly UsageEvent[],
  index: number,
): number | null {
  const event = events[index]!;
  const own = event.packageName === packageName;
  switch (event.type) {
    case eventTypes.resumed:
      return own ? visit.coveredAt : null;
    case eventTypes.paused:
      if (!own || !visit.resumed.delete(event.className)) return null;
      visit.coveredAt = null;
      return visit.resumed.size === 0 ? event.time : null;
    case eventTypes.stopped: {
      const resumedAt = own ? visit.resumed.get(event.className) : undefined;
      if (resumedAt === undefined || event.time - resumedAt < LATE_STOP_MS) return null;
      visit.resumed.delete(event.className);
      return visit.resumed.size === 0 ? (visit.coveredAt ?? event.time) : null;
    }
    case eventTypes.screenOff:
    case eventTypes.keyguardShown:
    case eventTypes.shutdown:
      return pauseFollows(packageName, events, index)
        ? event.time
        : (visit.coveredAt ?? event.time);
    case eventTypes.startup:
      // The battery went flat, and the last thing logged is the last sign of life.
      return visit.coveredAt ?? events[index - 1]!.time;
    default:
      return null;
  }
}

function pauseFollows(packageName: string, events: readonly UsageEvent[], index: number): boolean {
  const until = events[index]!.time + LATE_PAUSE_MS;
  for (let next = index + 1; (events[next]?.time ?? Infinity) <= until; next++) {
    const event = events[next]!;
    if (event.packageName === packageName && event.type === eventTypes.paused) return true;
  }
  return false;
}
