import type { UsageEvent } from '@/domain/usage/events';

export interface InstalledApp {
  packageName: string;
  label: string;
  /** Many games do not say so, and emulators never do. Good for sorting, not for filtering. */
  isGame: boolean;
}

/** What Android knows about the use of other apps. Times are milliseconds since the epoch. */
export interface UsageSource {
  isGranted(): Promise<boolean>;
  /** False on the few phones that have no such screen. */
  openSettings(): Promise<boolean>;
  /** Empty without access, and null until the phone is first unlocked after a restart. */
  events(from: number, to: number): Promise<UsageEvent[] | null>;
  /** Milliseconds on screen by package, over whole days or weeks that touch the range. */
  totals(from: number, to: number): Promise<Record<string, number>>;
  launchableApps(): Promise<InstalledApp[]>;
}
