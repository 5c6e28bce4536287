export const goldReasons = [
  'playDay',
  'play',
  'fire',
  'break',
  'quest',
  'season',
  'purchase',
] as const;
export type GoldReason = (typeof goldReasons)[number];

/** Minutes are fed, paid and counted for the season separately, each under its own caps. */
export const purses = ['food', 'gold', 'season'] as const;
export type Purse = (typeof purses)[number];

export interface MinuteCaps {
  day: number;
  week: number;
}

export const playGold = {
  perDay: 10,
  daysAWeek: 5,
  minutesPerCoin: 5,
  caps: { day: 180, week: 600 },
  /** An older session feeds, and pays nothing. */
  withinDays: 14,
} as const;

export const breakGold = { perBreak: 10, breaksADay: 5 } as const;

/** Counted on the week's running total, so that splitting a session neither gains nor loses. */
export function earnedForMinutes(before: number, added: number, minutesEach: number): number {
  const whole = (minutes: number): number => Math.floor(minutes / minutesEach + 1e-9);
  return whole(before + added) - whole(before);
}
