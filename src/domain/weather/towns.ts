import type { Language, Town } from '../settings/settings';
import { townKey } from './townKey';
import atlas from './towns.json';

export interface FoundTown {
  town: Town;
  /** The country, and in the United States also the state. */
  region: string;
}

const MAX_FOUND = 8;
const countries: Record<string, string[] | undefined> = atlas.countries;

/** A row is `name;Russian name;country;state;latitude;longitude;|key|key||other|`, largest town first. */
function readRow(row: string, language: Language): FoundTown {
  const [name = '', russianName, code = '', state, latitude, longitude] = row.split(';');
  const country = countries[code]?.[language === 'ru' ? 1 : 0] ?? code;
  return {
    town: {
      name,
      russianName: russianName || name,
      latitude: Number(latitude),
      longitude: Number(longitude),
    },
    region: state ? `${country}, ${state}` : country,
  };
}

/** Whole names first, then names that begin so, then names with a later word that does. */
export function searchTowns(text: string, language: Language): FoundTown[] {
  const key = townKey(text.split(',')[0] ?? '');
  if (key.length < 2) return [];
  const matching = atlas.towns.filter((row) => row.includes(key));
  // A town's other names rank below its own, since they are in every language.
  const ownNames = (row: string): string => `${row.split('||')[0]}|`;
  const ranked = [
    ...matching.filter((row) => ownNames(row).includes(`|${key}|`)),
    ...matching.filter((row) => ownNames(row).includes(`|${key}`)),
    ...matching.filter((row) => row.includes(`|${key}|`)),
    ...matching.filter((row) => ownNames(row).includes(` ${key}`)),
    ...matching.filter((row) => row.includes(`|${key}`)),
  ];
  return [...new Set(ranked)].slice(0, MAX_FOUND).map((row) => readRow(row, language));
}
