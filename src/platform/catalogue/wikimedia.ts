import type { Catalogue, CatalogueHit, CatalogueLanguage } from './Catalogue';
import { detailsOf } from './details';
import type { Item } from './item';
import { connect, type Connection } from './requests';
import { searchItems, type KnownItems } from './search';

/** The search refuses a query over 300 characters. */
const LONGEST_TITLE = 200;
const LARGEST_COVER_BYTES = 5_000_000;

/** Wikidata for the facts and Wikipedia for covers. Good replies are remembered. */
export function wikimediaCatalogue(connection: Connection): Catalogue {
  const begin = connect(connection);
  const known: Record<CatalogueLanguage, KnownItems> = { en: new Map(), ru: new Map() };
  const answers = new Map<string, CatalogueHit[]>();
  const shown = new Map<string, Item>();

  return {
    async search(typed, language, signal) {
      const title = typed.trim().replace(/\s+/g, ' ').slice(0, LONGEST_TITLE);
      const question = `${language} ${title.toLowerCase()}`;
      const answer = answers.get(question);
      if (answer) return answer;

      const { items, whole } = await searchItems(begin(signal), title, language, known[language]);
      signal?.throwIfAborted();
      for (const item of items) shown.set(item.hit.id, item);
      const hits = items.map((item) => item.hit);
      if (whole) answers.set(question, hits);
      return hits;
    },

    async details(hit, language) {
      const item = shown.get(hit.id);
      if (!item) throw new Error(`${hit.id} did not come from a search`);
      return detailsOf(begin(), item, language);
    },

    async cover(url) {
      const response = await begin().image(url);
      const type = /^image\/(jpeg|png|webp|gif)/.exec(response.headers.get('Content-Type') ?? '');
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (!type?.[1] || bytes.length === 0 || bytes.length > LARGEST_COVER_BYTES) {
        throw new Error('The cover is not a picture of a sensible size');
      }
      return { bytes, extension: type[1] };
    },
  };
}
