import { notifyManager, QueryClient, type QueryCache } from '@tanstack/react-query';

/**
 * Holds answers back until every read of the journal that is under way has ended. A screen is then
 * drawn once with all that it asked for, and the drawing of one answer does not delay the next.
 */
function afterAllReads(cache: QueryCache): (notify: () => void) => void {
  const reading = new Set<unknown>();
  const held: (() => void)[] = [];
  const release = (): void => {
    if (reading.size === 0) held.splice(0).forEach((notify) => notify());
  };
  cache.subscribe(({ type, query }) => {
    if (!query.meta?.readsJournal || (type !== 'updated' && type !== 'removed')) return;
    if (type === 'updated' && query.state.fetchStatus === 'fetching') reading.add(query);
    else if (reading.delete(query)) queueMicrotask(release);
  });
  return (notify) => {
    held.push(notify);
    queueMicrotask(release);
  };
}

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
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
  notifyManager.setScheduler(afterAllReads(client.getQueryCache()));
  return client;
}
