import { refreshStretches } from '@/journal/usage/refreshStretches';
import { openUsageSource } from '@/platform/usage';
import { openJournal } from './openJournal';

/** The background task: what a launch would do anyway, and before Android forgets its usage log. */
export async function catchUp(): Promise<void> {
  const journal = await openJournal();
  const usage = openUsageSource();
  if (usage) await refreshStretches(journal, usage);
}
