import { useEffect } from 'react';
import { SECOND } from '@/domain/time/clock';
import { useJournal, useToday } from '@/features/shell/useJournal';

/** Well after launch, so that it never competes with the first screens. */
const DELAY_MS = 15 * SECOND;

/** The day's snapshot, and the sweep of unused pictures. Whatever fails is tried again another time. */
export function useHousekeeping(): void {
  const journal = useJournal();
  const today = useToday();
  useEffect(() => {
    const startedAt = journal.clock.now();
    let untouched = true;
    // The screens are built while the launch's own upkeep runs, and that leaves no undo pending.
    let caughtUp = false;
    journal.database.alone(async () => (caughtUp = true)).catch(() => undefined);
    const unsubscribe = journal.onChange(() => (untouched &&= !caughtUp));
    const tidy = async (): Promise<void> => {
      const { takeDailySnapshot, sweepUnused } = await import('@/journal/backup');
      await takeDailySnapshot(journal);
      await sweepUnused(journal, startedAt, () => untouched);
    };
    const timeout = setTimeout(() => void tidy().catch(console.warn), DELAY_MS);
    return () => {
      untouched = false;
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [journal, today]);
}
