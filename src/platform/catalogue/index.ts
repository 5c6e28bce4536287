import Constants from 'expo-constants';
import type { Catalogue } from './Catalogue';
import { identify } from './identity';

let opened: Promise<Catalogue> | undefined;

async function load(): Promise<Catalogue> {
  const { wikimediaCatalogue } = await import('./wikimedia');
  const name = `GameSessionDiary/${Constants.expoConfig?.version ?? '0'}`;
  const contact = process.env.EXPO_PUBLIC_CATALOGUE_CONTACT;
  return wikimediaCatalogue({
    siteAddress: (host) => `https://${host}`,
    identity: identify(contact ? `${name} (${contact})` : name),
    now: Date.now,
    deadlineMs: 8000,
  });
}

/** One client for the whole launch, since it remembers replies and rate limits. Loaded on first use. */
export function openCatalogue(): Promise<Catalogue> {
  opened ??= load().catch((error: unknown) => {
    opened = undefined;
    throw error;
  });
  return opened;
}
