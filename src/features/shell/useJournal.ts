import { createContext, use } from 'react';
import { today, type Day } from '@/domain/time/days';
import type { Journal } from '@/journal/journal';

export const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  const journal = use(JournalContext);
  if (!journal) throw new Error('No journal is open');
  return journal;
}

/** The app provides it, and changes it at midnight. */
export const TodayContext = createContext<Day | null>(null);

export function useToday(): Day {
  const { clock } = useJournal();
  return use(TodayContext) ?? today(clock);
}
