import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '@/domain/time/clock';
import { today } from '@/domain/time/days';
import { JournalContext, TodayContext } from '@/features/shell/useJournal';
import type { Journal } from '@/journal/journal';
import { upkeep } from '@/journal/upkeep';
import { createQueryClient } from './queryClient';

/** Gives the screens their journal, and keeps what they show in step with it and with the clock. */
export function JournalProvider({
  journal,
  children,
}: {
  journal: Journal;
  children: ReactNode;
}): ReactNode {
  const [client] = useState(createQueryClient);
  const [day, setDay] = useState(() => today(journal.clock));

  useEffect(() => {
    // Only the screen in view reads again. The others do when they are next shown.
    const refresh = (): void => void client.invalidateQueries();
    const catchUp = (): void => {
      setDay(today(journal.clock));
      // Whatever fails here is simply done at the next return.
      upkeep(journal).then(refresh, refresh);
    };
    // A form that closes on saving is gone by then, and reads nothing in vain.
    const unsubscribe = journal.onChange(() => setTimeout(refresh));
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && catchUp(),
    );
    const midnight = setInterval(() => today(journal.clock) !== day && catchUp(), MINUTE);
    return () => {
      unsubscribe();
      foreground.remove();
      clearInterval(midnight);
    };
  }, [client, journal, day]);

  return (
    <JournalContext value={journal}>
      <TodayContext value={day}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </TodayContext>
    </JournalContext>
  );
}
