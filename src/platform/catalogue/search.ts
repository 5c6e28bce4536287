import type { CatalogueLanguage } from './Catalogue';
import { classesByKind } from './classes';
import { readItem, type Item } from './item';
import { entitiesReply, prefixReply, wordsReply, type PrefixHit } from './replies';
import type { Requests } from './requests';

export const WIKIDATA = 'www.wikidata.org';

/** An item's claims cannot be asked for in part and run to hundreds of kilobytes, so few are read. */
const MOST_CANDIDATES = 10;

/** Items read so far, by id. Null stands for one that is not a game. */
export type KnownItems = Map<string, Item | null>;

const gamesOnly = `haswbstatement:${classesByKind
  .flatMap(([, ids]) => ids.map((id) => `P31=${id}`))
  .join('|')}`;

/** Matches the start of a name, so it finds half-typed titles, but among all things. */
async function byPrefix(
  requests: Requests,
  search: string,
  language: CatalogueLanguage,
): Promise<PrefixHit[]> {
  const params = { action: 'wbsearchentities', search, language, uselang: language, limit: '20' };
  return (await requests.api(WIKIDATA, params, prefixReply)).search;
}

/** Matches whole words among games only, so it finds titles that are common words, such as Root. */
async function byWords(requests: Requests, title: string): Promise<string[]> {
  // Punctuation and capital AND, OR and NOT would be read as search syntax.
  const words = title
    .toLowerCase()
    .replace(/[:"*?~\\!|&()]|(^|\s)-+/g, ' ')
    .trim();
  if (!words) return [];
  const srsearch = `${words} ${gamesOnly}`;
  const params = {
    action: 'query',
    list: 'search',
    srnamespace: '0',
    srprop: '',
    srlimit: '7',
    srsearch,
  };
  return (await requests.api(WIKIDATA, params, wordsReply)).query.search.map((hit) => hit.title);
}

/** Likely games first, since only the first few are read. */
function candidates(prefixHits: PrefixHit[], gameIds: string[], known: KnownItems): PrefixHit[] {
  const likely = prefixHits.filter(
    (hit) => gameIds.includes(hit.id) || /game|игр/i.test(hit.description ?? ''),
  );
  const byWordsOnly = gameIds.filter((id) => !likely.some((hit) => hit.id === id));
  return [...new Set([...likely, ...byWordsOnly.map((id) => ({ id })), ...prefixHits])]
    .filter((hit) => known.get(hit.id) !== null)
    .slice(0, MOST_CANDIDATES);
}

/**
 * At most three requests. Only the first must succeed: without the others its hits are shown as
 * they are, and the result is not `whole`.
 */
export async function searchItems(
  requests: Requests,
  title: string,
  language: CatalogueLanguage,
  known: KnownItems,
): Promise<{ items: Item[]; whole: boolean }> {
  const [prefixHits, gameIds] = await Promise.all([
    byPrefix(requests, title, language),
    byWords(requests, title).catch(() => null),
  ]);
  const found = candidates(prefixHits, gameIds ?? [], known);
  const unread = found.filter((hit) => !known.has(hit.id));
  const params = {
    action: 'wbgetentities',
    ids: unread.map((hit) => hit.id).join('|'),
    props: 'labels|descriptions|claims|sitelinks',
    languages: 'en|ru|mul',
    sitefilter: 'enwiki|ruwiki',
  };
  const reply =
    unread.length > 0
      ? await requests.api(WIKIDATA, params, entitiesReply).catch(() => null)
      : { entities: {} };

  const items = new Map<string, Item>();
  for (const hit of found) {
    const item = known.get(hit.id) ?? readItem(hit, reply?.entities[hit.id] ?? {}, language);
    if (reply) known.set(hit.id, item);
    if (item && !items.has(item.hit.id)) items.set(item.hit.id, item);
  }
  const whole = gameIds !== null && reply !== null;
  if (!whole && items.size === 0) throw new Error('The catalogue answered only in part');
  return { items: [...items.values()], whole };
}
