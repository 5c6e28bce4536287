import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { SystemZone } from 'luxon';
import { idSource } from '@/domain/ids';
import { preferredLanguage, type Language } from '@/domain/settings/settings';
import type { Clock } from '@/domain/time/clock';

export const systemClock: Clock = { now: () => Date.now(), zone: () => SystemZone.instance };

export function systemRandom(): number {
  return getRandomValues(new Uint32Array(1))[0] ?? 0;
}

export const systemId = idSource(systemClock, systemRandom());

export async function systemSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function deviceLanguage(): Language {
  return preferredLanguage(getLocales().map((locale) => locale.languageCode));
}
