/** One row of Android's usage log, as the system gives it. */
export interface UsageEvent {
  packageName: string;
  className: string | null;
  type: number;
  time: number;
}

/** The types of `UsageEvents.Event` that say what is on the screen. */
export const eventTypes = {
  resumed: 1,
  paused: 2,
  screenOff: 16,
  keyguardShown: 17,
  stopped: 23,
  shutdown: 26,
  startup: 27,
} as const;

export interface Span {
  startedAt: number;
  endedAt: number;
}
