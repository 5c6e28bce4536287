import { genresNamed } from '@/domain/games/genreNames';
import type { CatalogueDetails, CatalogueLanguage } from './Catalogue';
import { termOf, type Item } from './item';
import { entitiesReply, imageReply, summaryReply, type Entity } from './replies';
import type { Requests } from './requests';
import { WIKIDATA } from './search';

/** One of the few widths that Wikimedia serves. */
const COVER_WIDTH = '330';
const MOST_IDS = 50;

async function labels(requests: Requests, ids: string[]): Promise<Record<string, Entity>> {
  if (ids.length === 0) return {};
  const params = {
    action: 'wbgetentities',
    ids: ids.slice(0, MOST_IDS).join('|'),
    props: 'labels',
    languages: 'en|ru|mul',
  };
  return (await requests.api(WIKIDATA, params, entitiesReply)).entities;
}

/** Box art is not free, so it is in Wikipedia's article. The item's own image is the last resort. */
async function coverUrl(requests: Requests, item: Item): Promise<string | null> {
  for (const { host, title } of item.articles) {
    const path = `/api/rest_v1/page/summary/${encodeURIComponent(title.replaceAll(' ', '_'))}`;
    const summary = await requests.page(host, path, summaryReply);
    // A game's link can lead on to the article about its series.
    const isOurs = (summary?.wikibase_item ?? item.hit.id) === item.hit.id;
    if (summary?.thumbnail && isOurs) return summary.thumbnail.source;
  }
  if (!item.imageFile) return null;
  const params = {
    action: 'query',
    prop: 'imageinfo',
    iiprop: 'url',
    iiurlwidth: COVER_WIDTH,
    titles: `File:${item.imageFile}`,
  };
  const { pages } = (await requests.api('commons.wikimedia.org', params, imageReply)).query;
  return Object.values(pages)[0]?.imageinfo?.[0]?.thumburl ?? null;
}

/** A cover that cannot be found does not cost the maker and genres: a drawn one takes its place. */
export async function detailsOf(
  requests: Requests,
  item: Item,
  language: CatalogueLanguage,
): Promise<CatalogueDetails> {
  const [named, cover] = await Promise.all([
    labels(requests, [...item.makerIds, ...item.unknownGenreIds]),
    coverUrl(requests, item).catch(() => null),
  ]);
  const makers = item.makerIds.flatMap((id) => termOf(named[id]?.labels, language) ?? []);
  const genreNames = item.unknownGenreIds.flatMap((id) => termOf(named[id]?.labels, 'en') ?? []);
  return {
    maker: makers.join(', ') || null,
    genres: [...new Set([...item.hit.genres, ...genreNames.flatMap(genresNamed)])],
    coverUrl: cover,
  };
}
