import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshStretches } from '@/journal/usage/refreshStretches';
import { openUsageSource } from '@/platform/usage';
import { useJournal } from '../shell/useJournal';

/** Reads the usage log at launch and on every return, so that the game just left is in the inbox. */
export function useUsageRefresh(): void {
  const journal = useJournal();
  useEffect(() => {
    const usage = openUsageSource();
    if (!usage) return;
    // A reading that fails moves nothing on, so the next one covers its time.
    const refresh = (): void => void refreshStretches(journal, usage).catch(() => undefined);
    refresh();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => returns.remove();
  }, [journal]);
}
