import { getRandomValues, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { SystemZone } from 'luxon';
import { preferredLanguage, type Language } from '@/domain/settings/settings';
import type { Clock } from '@/domain/time/clock';

export const systemClock: Clock = { now: () => Date.now(), zone: () => SystemZone.instance };

export function systemRandom(): number {
  return getRandomValues(new Uint32Array(1))[0] ?? 0;
}

export function systemId(): string {
  return randomUUID();
}

export function deviceLanguage(): Language {
  return preferredLanguage(getLocales().map((locale) => locale.languageCode));
}
