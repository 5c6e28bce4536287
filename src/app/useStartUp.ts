import { startTransition, useLayoutEffect, useState } from 'react';
import type { Language } from '@/domain/settings/settings';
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

async function whereLeftOff(
  journal: Journal,
): Promise<{ language: Language | null; finishing: boolean }> {
  const [{ language }, timer] = await Promise.all([getSettings(journal), getTimer(journal)]);
  return { language, finishing: Boolean(timer?.finishedAt) };
}

async function start(open: OpenJournal, report: (state: StartUp) => void): Promise<void> {
  // The system's font will do if ours cannot be loaded.
  const fonts = loadFonts().catch(() => undefined);
  const deviceDictionary = loadDictionary(deviceLanguage());
  let asked: ReturnType<typeof whereLeftOff> | undefined;
  const news: OpeningNews = {
    elsewhere: () =>
      void deviceDictionary.then((dictionary) => report({ stage: 'elsewhere', dictionary })),
    begun(journal) {
      // Ahead of the screens' own reads, so that they are shown as soon as they have their answers.
      (asked = whereLeftOff(journal)).catch(() => undefined);
      // A transition is drawn in slices, between which the opening takes its next steps.
      void deviceDictionary.then((dictionary) =>
        startTransition(() => report({ stage: 'opening', journal, dictionary })),
      );
    },
  };
  try {
    const journal = await open(news);
    const { language, finishing } = await (asked ?? whereLeftOff(journal));
    const [dictionary] = await Promise.all([
      language ? loadDictionary(language) : deviceDictionary,
      deviceDictionary,
      fonts,
    ]);
    report({ stage: 'ready', journal, dictionary, finishing });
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
