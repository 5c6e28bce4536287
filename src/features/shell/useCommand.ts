import { useCallback } from 'react';
import { useT } from '@/i18n/useT';
import type { Journal } from '@/journal/journal';
import { useToast } from '@/ui/Toast';
import { causeOf } from './causeOf';
import { useJournal } from './useJournal';

/** Null when the command failed, which the user has then been told. */
export type Run = <Args extends unknown[], T>(
  command: (journal: Journal, ...args: Args) => Promise<T>,
  ...args: Args
) => Promise<{ value: T } | null>;

export function useCommand(): Run {
  const journal = useJournal();
  const toast = useToast();
  const t = useT();
  return useCallback<Run>(
    async (command, ...args) => {
      try {
        return { value: await command(journal, ...args) };
      } catch (error) {
        toast({ problem: true, text: t.common.failed(causeOf(error, t)) });
        return null;
      }
    },
    [journal, toast, t],
  );
}
