import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '@/domain/time/clock';
import { today } from '@/domain/time/days';
import { JournalContext, TodayContext } from '@/features/shell/useJournal';
import type { Journal } from '@/journal/journal';
import { upkeep } from '@/journal/upkeep';

/**
 * Holds answers back until the statements that are waiting have had their turn. A screen is then
 * drawn once with all that it asked for, and the drawing of one answer does not delay the next.
 */
function afterWaitingStatements({ database }: Journal): (notify: () => void) => void {
  let held: (() => void)[] = [];
  const release = (): void => {
    const due = held;
    held = [];
    due.forEach((notify) => notify());
  };
  return (notify) => {
    // A journal that could not be opened has no screens to tell.
    if (held.push(notify) === 1) database.alone(async () => release()).catch(() => undefined);
  };
}

function createClient(journal: Journal): QueryClient {
  notifyManager.setScheduler(afterWaitingStatements(journal));
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        throwOnError: true,
        refetchOnWindowFocus: false,
      },
    },
  });
}

/** Gives the screens their journal, and keeps what they show in step with it and with the clock. */
export function JournalProvider({
  journal,
  children,
}: {
  journal: Journal;
  children: ReactNode;
}): ReactNode {
  const [client] = useState(() => createClient(journal));
  const [day, setDay] = useState(() => today(journal.clock));

  useEffect(() => {
    // Only the screen in view reads again. The others do when they are next shown.
    const refresh = (): void => void client.invalidateQueries();
    const catchUp = (): void => {
      setDay(today(journal.clock));
      // Whatever fails here is simply done at the next return.
      upkeep(journal).then(refresh, refresh);
    };
    const unsubscribe = journal.onChange(refresh);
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
