import type { GameKind } from '@/domain/games/game';
import type { Genre } from '@/domain/games/genres';

export type CatalogueLanguage = 'en' | 'ru';

/** A game as a search shows it. Most entries lack some of this. */
export interface CatalogueHit {
  id: string;
  title: string;
  description: string | null;
  kind: GameKind | null;
  year: number | null;
  genres: Genre[];
  /** Every platform it came out on. */
  platforms: string[];
}

/** What takes further requests, and so is asked only for the hit that was picked. */
export interface CatalogueDetails {
  maker: string | null;
  genres: Genre[];
  coverUrl: string | null;
}

export interface CoverFile {
  bytes: Uint8Array;
  extension: string;
}

/** Each call has one deadline, and rejects on an error, a rate limit or a malformed reply. */
export interface Catalogue {
  search(title: string, language: CatalogueLanguage, signal?: AbortSignal): Promise<CatalogueHit[]>;
  details(hit: CatalogueHit, language: CatalogueLanguage): Promise<CatalogueDetails>;
  cover(url: string): Promise<CoverFile>;
}
