import type { Language } from '@/domain/settings/settings';
import type * as en from './en';

/** English sets the shape, so a missing Russian text is a type error. */
export type Dictionary = typeof en;

/** Only the language in use is loaded. */
export function loadDictionary(language: Language): Promise<Dictionary> {
  return language === 'ru' ? import('./ru') : import('./en');
}
