import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Facts } from '@/domain/games/gameForm';
import { useT } from '@/i18n/useT';
import { fillInGame, keepCover, storeCover } from '@/journal/games/covers';
import type { Journal } from '@/journal/journal';
import { openCatalogue } from '@/platform/catalogue';
import type { CatalogueHit, CatalogueLanguage, CoverFile } from '@/platform/catalogue/Catalogue';

const PAUSE_MS = 400;
const FEWEST_LETTERS = 2;

export type Lookup = CatalogueHit[] | 'idle' | 'searching' | 'unavailable';

/** Looks a title up once typing has stopped. Null asks nothing, and a reply to an older title is dropped. */
export function useLookup(typed: string | null): Lookup {
  const { language } = useT();
  const title = typed?.trim() ?? '';
  const wanted = title.length >= FEWEST_LETTERS;
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timeout = setTimeout(() => setSettled(title), PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [title]);
  const { data, isError } = useQuery({
    queryKey: ['catalogue', language, title],
    queryFn: async ({ signal }) => (await openCatalogue()).search(title, language, signal),
    enabled: wanted && settled === title,
    staleTime: 'static',
    gcTime: 0,
    throwOnError: false,
  });
  if (!wanted) return 'idle';
  return data ?? (isError ? 'unavailable' : 'searching');
}

/** Null when the catalogue does not answer. */
export async function detailsOf(
  hit: CatalogueHit,
  language: CatalogueLanguage,
): Promise<Pick<Facts, 'maker' | 'genres' | 'cover'> | null> {
  const details = await openCatalogue()
    .then((catalogue) => catalogue.details(hit, language))
    .catch(() => null);
  if (!details) return null;
  const { maker, genres, coverUrl: source } = details;
  return { maker: maker ?? '', genres, cover: { path: null, source } };
}

async function download(url: string): Promise<CoverFile> {
  return (await openCatalogue()).cover(url);
}

/** The path of the downloaded cover, or null when it cannot be had now. */
export function downloadCover(journal: Journal, url: string): Promise<string | null> {
  return download(url)
    .then((file) => storeCover(journal, file))
    .catch(() => null);
}

/** Brings the maker and cover of a game that was added straight from a hit. It is whole without them. */
export async function fetchDetails(
  journal: Journal,
  gameId: string,
  hit: CatalogueHit,
  language: CatalogueLanguage,
): Promise<void> {
  const facts = await detailsOf(hit, language);
  if (!facts) return;
  await fillInGame(journal, gameId, hit.id, facts);
  await fetchCover(journal, gameId);
}

/** A cover that cannot be had now is asked for again when the game is next opened. */
export function fetchCover(journal: Journal, gameId: string): Promise<void> {
  return keepCover(journal, gameId, download).catch(() => undefined);
}
