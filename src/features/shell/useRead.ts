import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { use, useId, useMemo } from 'react';
import type { Journal, Page } from '@/journal/journal';
import type { Paged } from '@/ui/List';
import { ScreenFocus } from './screenFocus';
import { useJournal } from './useJournal';

const PAGE_SIZE = 30;

/** The answers to such queries are given to the screens together. */
const meta = { readsJournal: true };

type Query<Args extends unknown[], T> = (journal: Journal, ...args: Args) => PromiseLike<T>;

const ids = new Map<unknown, number>();

/** A query is known by its function, which must therefore be declared outside any component. */
export function queryKey(query: unknown, args: unknown[]): QueryKey {
  if (!ids.has(query)) ids.set(query, ids.size);
  return [ids.get(query), ...args];
}

/**
 * A query's result, kept fresh while the screen is shown. It is undefined until the first one
 * has come, and the last one stays while new arguments are read. A failure goes to the screen's guard.
 */
export function useRead<Args extends unknown[], T>(
  query: Query<Args, T>,
  ...args: Args
): T | undefined {
  const journal = useJournal();
  return useQuery<T>({
    queryKey: queryKey(query, args),
    meta,
    queryFn: async () => query(journal, ...args),
    placeholderData: keepPreviousData,
    enabled: use(ScreenFocus).isShown,
  }).data;
}

/** Starts a read that a part of the screen will make, so that the screen is drawn once and whole. */
export const useReadAhead: <Args extends unknown[]>(
  query: Query<Args, unknown>,
  ...args: Args
) => void = useRead;

/** Read once as the component mounts, never from the cache: for what a form starts from. */
export function useReadOnce<Args extends unknown[], T>(
  query: Query<Args, T>,
  ...args: Args
): T | undefined {
  const journal = useJournal();
  const mount = useId();
  return useQuery<T>({
    queryKey: [mount, ...queryKey(query, args)],
    meta,
    queryFn: async () => query(journal, ...args),
    staleTime: 'static',
    gcTime: 0,
  }).data;
}

/** A long list for `List`, read a page at a time. */
export function usePages<Filter, T>(query: Query<[Filter, Page], T[]>, filter: Filter): Paged<T> {
  const journal = useJournal();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: queryKey(query, ['pages', filter]),
    meta,
    queryFn: async ({ pageParam }) =>
      query(journal, filter, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (last, _, offset) => (last.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    placeholderData: keepPreviousData,
    enabled: use(ScreenFocus).isShown,
  });
  return useMemo(
    () => ({
      items: data?.pages.flat(),
      more: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
    }),
    [data, hasNextPage, fetchNextPage],
  );
}
