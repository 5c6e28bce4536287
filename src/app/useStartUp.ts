import { useEffect, useState } from 'react';
import type { Tab } from '@/features/shell/routes';
import { loadDictionary, type Dictionary } from '@/i18n/dictionary';
import type { Journal } from '@/journal/journal';
import { getSettings } from '@/journal/settings/settings';
import { getTimer } from '@/journal/timer/storedTimer';
import { deviceLanguage } from '@/platform/system';
import { loadFonts } from '@/ui/fonts';

export type OpenJournal = (onElsewhere: () => void) => Promise<Journal>;

export type StartUp = { dictionary: Dictionary } & (
  | { stage: 'elsewhere' }
  | { stage: 'failed'; error: unknown }
  | { stage: 'ready'; journal: Journal; firstTab: Tab }
);

async function start(open: OpenJournal, report: (state: StartUp) => void): Promise<void> {
  // The system's font will do if ours cannot be loaded.
  const fonts = loadFonts().catch(() => undefined);
  const deviceDictionary = loadDictionary(deviceLanguage());
  const elsewhere = (): void =>
    void deviceDictionary.then((dictionary) => report({ stage: 'elsewhere', dictionary }));
  try {
    const journal = await open(elsewhere);
    const [{ language }, timer] = await Promise.all([getSettings(journal), getTimer(journal)]);
    const [dictionary] = await Promise.all([
      language ? loadDictionary(language) : deviceDictionary,
      deviceDictionary,
      fonts,
    ]);
    report({
      stage: 'ready',
      journal,
      dictionary,
      firstTab: timer?.finishedAt ? 'play' : 'tavern',
    });
  } catch (error) {
    report({ stage: 'failed', error, dictionary: await deviceDictionary });
  }
}

/** Null while there is nothing to show yet. The second value opens the journal anew. */
export function useStartUp(open: OpenJournal): [StartUp | null, () => void] {
  const [state, setState] = useState<StartUp | null>(null);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => void start(open, setState), [open, attempt]);
  const again = (): void => {
    setState(null);
    setAttempt(attempt + 1);
  };
  return [state, again];
}
