import type { Dictionary } from '@/i18n/dictionary';

/** The deepest message of an error. Drizzle's own quotes the whole statement and keeps SQLite's as its cause. */
export function causeOf(error: unknown, t: Dictionary): string {
  if (error instanceof Error && error.cause) return causeOf(error.cause, t);
  const message = error instanceof Error ? error.message : String(error);
  return /disk is full|quota|no space/i.test(message) ? t.common.storageFull : message;
}
