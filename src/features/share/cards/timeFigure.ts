import type { Dictionary } from '@/i18n/dictionary';

/** None for sessions that have no length, since "0 min" would be untrue of them. */
export function timeFigure(ms: number, label: string, t: Dictionary): [string, string][] {
  return ms > 0 ? [[t.format.duration(ms), label]] : [];
}
