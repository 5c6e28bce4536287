import { useEffect, useState, type ReactNode } from 'react';
import { useRead } from '@/features/shell/useRead';
import { loadDictionary, type Dictionary } from '@/i18n/dictionary';
import { DictionaryContext, useT } from '@/i18n/useT';
import { getSettings } from '@/journal/settings/settings';
import { declareLanguage } from '@/platform/page';

/** Switches the dictionary when the setting changes, with no restart. */
export function ChosenLanguage({ children }: { children: ReactNode }): ReactNode {
  const atLaunch = useT();
  const [loaded, setLoaded] = useState<Dictionary>();
  const dictionary = loaded ?? atLaunch;
  const chosen = useRead(getSettings)?.language;
  useEffect(() => {
    let current = true;
    if (chosen) void loadDictionary(chosen).then((words) => current && setLoaded(words));
    return () => {
      current = false;
    };
  }, [chosen]);
  useEffect(() => declareLanguage(dictionary.language), [dictionary]);
  return <DictionaryContext value={dictionary}>{children}</DictionaryContext>;
}
