import type { Dictionary } from '@/i18n/dictionary';

/** Drizzle's own message quotes the whole statement, and keeps SQLite's as its cause. */
function deepestMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? deepestMessage(error.cause) : error.message;
}

export function isStorageFull(error: unknown): boolean {
  return /disk is full|quota|(no|enough|out of) space/i.test(deepestMessage(error));
}

export function causeOf(error: unknown, t: Dictionary): string {
  return isStorageFull(error) ? t.common.storageFull : deepestMessage(error);
}
