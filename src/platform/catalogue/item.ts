import { z } from 'zod';
import type { GameKind } from '@/domain/games/game';
import type { CatalogueHit, CatalogueLanguage } from './Catalogue';
import { ANY_GAME, classesByKind, phonePlatforms, platformNames } from './classes';
import { genresByItem } from './genreItems';
import { claimsOf, type Entity, type PrefixHit } from './replies';

/** What is kept of a Wikidata item: the hit to show, and the leads to its details. */
export interface Item {
  hit: CatalogueHit;
  makerIds: string[];
  unknownGenreIds: string[];
  articles: { host: string; title: string }[];
  imageFile: string | null;
}

const EARLY_ACCESS = '"Q17042291"';
const YEAR_PRECISION = 9;
const MOST_MAKERS = 2;

const itemValue = z.object({ id: z.string().regex(/^Q\d+$/) }).transform((value) => value.id);
const timeValue = z.object({ time: z.string(), precision: z.number().default(YEAR_PRECISION) });

const videoMakers = ['P178', 'P123'];
const tabletopMakers = ['P12969', 'P287', 'P170', 'P50', ...videoMakers];

const kindsByWords: [RegExp, GameKind][] = [
  [/mobile game|мобильная игра/i, 'phone'],
  [/video ?game|computer|видеоигр|компьютерная/i, 'video'],
  [/role-playing|ролевая/i, 'ttrpg'],
  [/card game|карточная/i, 'card'],
  [/board game|tabletop|настольная/i, 'board'],
];

/** The values of a property that hold, preferred ones first. */
function values<T>(entity: Entity, property: string, shape: z.ZodType<T>): T[] {
  const claims = claimsOf(entity, property);
  return [
    ...claims.filter((claim) => claim.rank === 'preferred'),
    ...claims.filter((claim) => claim.rank !== 'preferred' && claim.rank !== 'deprecated'),
  ].flatMap((claim) => shape.safeParse(claim.mainsnak.datavalue?.value).data ?? []);
}

/** `mul` is the label for every language. Many game titles are stored only there. */
export function termOf(terms: Entity['labels'], language: CatalogueLanguage): string | null {
  return (terms?.[language] ?? terms?.mul ?? terms?.en ?? terms?.ru)?.value ?? null;
}

/** Dates repeat by platform and region, in no order. Early access counts only if there is no other. */
function firstYear(entity: Entity): number | null {
  const dates = claimsOf(entity, 'P577').flatMap((claim) => {
    const date = timeValue.safeParse(claim.mainsnak.datavalue?.value).data;
    const year = Number(/^\+?(\d+)-/.exec(date?.time ?? '')?.[1]);
    if (!date || !year || date.precision < YEAR_PRECISION || claim.rank === 'deprecated') return [];
    return [{ year, early: JSON.stringify(claim.qualifiers ?? {}).includes(EARLY_ACCESS) }];
  });
  const released = dates.some((date) => !date.early) ? dates.filter((date) => !date.early) : dates;
  return released.length > 0 ? Math.min(...released.map((date) => date.year)) : null;
}

function kindOf(classes: string[], platforms: string[]): GameKind | null {
  const kind = classesByKind.find(([, ids]) => ids.some((id) => classes.includes(id)))?.[0] ?? null;
  const onlyOnPhones = platforms.length > 0 && platforms.every((id) => phonePlatforms.includes(id));
  return kind === 'video' && onlyOnPhones ? 'phone' : kind;
}

function makerIds(entity: Entity, kind: GameKind | null): string[] {
  for (const property of kind === 'video' || kind === 'phone' ? videoMakers : tabletopMakers) {
    const ids = values(entity, property, itemValue);
    // Publishers are listed for every edition, so a second one says nothing about who made it.
    if (ids.length > 0) return ids.slice(0, property === 'P123' ? 1 : MOST_MAKERS);
  }
  return [];
}

function articlesOf(entity: Entity, title: string): Item['articles'] {
  const { sitelinks } = entity;
  // Where the links are unknown the title is a guess, which the article's own item id confirms.
  if (!sitelinks) return [{ host: 'en.wikipedia.org', title }];
  return ['en', 'ru'].flatMap((site) => {
    const link = sitelinks[`${site}wiki`];
    return link ? [{ host: `${site}.wikipedia.org`, title: link.title }] : [];
  });
}

/** Null for an item that is known not to be a game, or has no name. The entity may be empty. */
export function readItem(
  found: PrefixHit,
  entity: Entity,
  language: CatalogueLanguage,
): Item | null {
  const classes = values(entity, 'P31', itemValue);
  const platforms = values(entity, 'P400', itemValue);
  const classedKind = kindOf(classes, platforms);
  const onBoardGameGeek = claimsOf(entity, 'P2339').length > 0;
  const isGame =
    classedKind || onBoardGameGeek || classes.some((id) => id === ANY_GAME || id in genresByItem);
  const title = termOf(entity.labels, language) ?? found.label;
  if (!title || (classes.length > 0 && !isGame)) return null;

  const description = termOf(entity.descriptions, language) ?? found.description ?? null;
  const describedKind = kindsByWords.find(([words]) => words.test(description ?? ''))?.[1];
  const describedYear = Number(/\b(?:19|20)\d\d\b/.exec(description ?? '')?.[0]);
  const kind = classedKind ?? describedKind ?? (onBoardGameGeek ? 'board' : null);
  const genreIds = values(entity, 'P136', itemValue);
  return {
    hit: {
      // A merged item answers with its new id.
      id: entity.id ?? found.id,
      title,
      description,
      kind,
      year: firstYear(entity) ?? (describedYear || null),
      // Tabletop games often carry their genre only as their class.
      genres: [...new Set([...genreIds, ...classes].flatMap((id) => genresByItem[id] ?? []))],
      platforms: [...new Set(platforms.flatMap((id) => platformNames[id] ?? []))],
    },
    makerIds: makerIds(entity, kind),
    unknownGenreIds: genreIds.filter((id) => !(id in genresByItem)),
    articles: articlesOf(entity, title),
    imageFile: ['P18', 'P154'].flatMap((image) => values(entity, image, z.string()))[0] ?? null,
  };
}
