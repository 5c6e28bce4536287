import { startTransition, useLayoutEffect, useState } from 'react';
import { loadDictionary, type Dictionary } from '@/i18n/dictionary';
import type { Journal } from '@/journal/journal';
import { getSettings } from '@/journal/settings/settings';
import { getTimer } from '@/journal/timer/storedTimer';
import { deviceLanguage } from '@/platform/system';
import { loadFonts } from '@/ui/fonts';
import type { OpeningNews } from './openJournal';

export type OpenJournal = (news: OpeningNews) => Promise<Journal>;

export type StartUp = { dictionary: Dictionary } & (
  | { stage: 'elsewhere' }
  | { stage: 'failed'; error: unknown }
  // The screens are built, unseen, while the journal opens.
  | { stage: 'opening'; journal: Journal }
  | { stage: 'ready'; journal: Journal; finishing: boolean }
);

async function start(open: OpenJournal, report: (state: StartUp) => void): Promise<void> {
  // The system's font will do if ours cannot be loaded.
  const fonts = loadFonts().catch(() => undefined);
  const deviceDictionary = loadDictionary(deviceLanguage());
  const news: OpeningNews = {
    elsewhere: () =>
      void deviceDictionary.then((dictionary) => report({ stage: 'elsewhere', dictionary })),
    // A transition is drawn in slices, between which the opening takes its next steps.
    begun: (journal) =>
      void deviceDictionary.then((dictionary) =>
        startTransition(() => report({ stage: 'opening', journal, dictionary })),
      ),
  };
  try {
    const journal = await open(news);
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
      finishing: Boolean(timer?.finishedAt),
    });
  } catch (error) {
    report({ stage: 'failed', error, dictionary: await deviceDictionary });
  }
}

/** Null while there is nothing to show yet. The second value opens the journal anew. */
export function useStartUp(open: OpenJournal): [StartUp | null, () => void] {
  const [state, setState] = useState<StartUp | null>(null);
  const [attempt, setAttempt] = useState(0);
  useLayoutEffect(() => {
    let wanted = true;
    void start(open, (next) => wanted && setState(next));
    return () => {
      wanted = false;
    };
  }, [open, attempt]);
  const again = (): void => {
    setState(null);
    setAttempt(attempt + 1);
  };
  return [state, again];
}
