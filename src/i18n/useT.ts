import { createContext, use } from 'react';
import type { Dictionary } from './dictionary';

export const DictionaryContext = createContext<Dictionary | null>(null);

/** The texts of the current language: `t.common.save`, `t.common.sessions(3)`. */
export function useT(): Dictionary {
  const dictionary = use(DictionaryContext);
  if (!dictionary) throw new Error('No dictionary has been loaded');
  return dictionary;
}
