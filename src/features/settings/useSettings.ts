import type { Settings } from '@/domain/settings/settings';
import { changeSettings, getSettings } from '@/journal/settings/settings';
import { useCommand } from '../shell/useCommand';
import { useRead } from '../shell/useRead';

export function useSettings(): [
  Settings | undefined,
  (changes: Partial<Settings>) => Promise<unknown>,
] {
  const run = useCommand();
  return [useRead(getSettings), (changes) => run(changeSettings, changes)];
}
