import { useEffect, useState, type ReactNode } from 'react';
import { useRead } from '@/features/shell/useRead';
import { loadDictionary } from '@/i18n/dictionary';
import { DictionaryContext, useT } from '@/i18n/useT';
import { getSettings } from '@/journal/settings/settings';
import { declareLanguage } from '@/platform/page';

/** Switches the dictionary when the setting changes, with no restart. */
export function ChosenLanguage({ children }: { children: ReactNode }): ReactNode {
  const [dictionary, setDictionary] = useState(useT());
  const chosen = useRead(getSettings)?.language;
  useEffect(() => {
    let current = true;
    if (chosen) void loadDictionary(chosen).then((loaded) => current && setDictionary(loaded));
    return () => {
      current = false;
    };
  }, [chosen]);
  useEffect(() => declareLanguage(dictionary.language), [dictionary]);
  return <DictionaryContext value={dictionary}>{children}</DictionaryContext>;
}
