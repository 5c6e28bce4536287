/**
 * Writes the towns and weather stations that the app carries.
 * Usage: npx tsx scripts/weather/makeTowns.ts cities500.txt ru.dic
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { kilometresBetween, type Coordinates } from '@/domain/weather/globe';
import { townKey } from '@/domain/weather/townKey';
import climate from './climate.json';
import { isRussianSpelling, russianName } from './russianNames';

interface Place extends Coordinates {
  name: string;
  others: string[];
  feature: string;
  country: string;
  state: string;
  population: number;
  elevation: number;
}

/** Smaller towns are listed where the app's two languages are most spoken. */
const leastPopulation: Record<string, number> = {
  ...Object.fromEntries(['RU', 'BY', 'KZ', 'EE', 'LV', 'IE', 'NZ'].map((code) => [code, 25_000])),
  ...Object.fromEntries(['UA', 'US', 'GB', 'CA', 'AU', 'DE', 'IL'].map((code) => [code, 50_000])),
};
/** Districts of larger towns, and places that are abandoned or gone. */
const NOT_TOWNS = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];

function readPlace(line: string): Place {
  const cells = line.split('\t');
  const cell = (index: number): string => cells[index] ?? '';
  return {
    name: cell(1),
    others: cell(3).split(','),
    latitude: Number(cell(4)),
    longitude: Number(cell(5)),
    feature: cell(7),
    country: cell(8),
    state: cell(8) === 'US' ? cell(10) : '',
    population: Number(cell(14)),
    elevation: Math.max(0, Number(cell(16))),
  };
}

function isListed({ feature, country, population }: Place): boolean {
  if (NOT_TOWNS.includes(feature)) return false;
  return feature === 'PPLC' || population >= (leastPopulation[country] ?? 100_000);
}

function townRow(place: Place, dictionary: Set<string>): string {
  const { name, country, state, others, population } = place;
  const russian = russianName(place, dictionary) ?? '';
  const own = new Set([name, russian].filter(Boolean).map(townKey));
  const isLatin = (other: string): boolean => /^\p{Lu}\p{Ll}[\p{sc=Latin} .'-]+$/u.test(other);
  // Plain ASCII names are mostly machine transliterations, worth their size only for large towns.
  const isWorthKeeping = (other: string): boolean =>
    isRussianSpelling(other) || (isLatin(other) && (population >= 300_000 || /[^ -~]/.test(other)));
  const aliases = new Set(others.filter(isWorthKeeping).map(townKey));
  const rest = [...aliases].filter((key) => !own.has(key) && /^[a-zа-я ]+$/.test(key));
  const keys = `|${[...own].join('|')}|${rest.length > 0 ? `|${rest.join('|')}|` : ''}`;
  const where = [place.latitude, place.longitude].map((degrees) => Number(degrees.toFixed(2)));
  return [name, russian, country, state, ...where, keys].join(';');
}

/** A climb of 100 m counts as 30 km, so that a valley town is not given a summit's weather. */
function stationFor(place: Place): (typeof climate)[number] {
  const cost = ({ lat, lon, elevation }: (typeof climate)[number]): number =>
    kilometresBetween(place, { latitude: lat, longitude: lon }) +
    Math.abs(elevation - place.elevation) * 0.3;
  return climate.reduce((best, station) => (cost(station) < cost(best) ? station : best));
}

const lines = (rows: unknown[]): string =>
  `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;

const [source, words] = process.argv.slice(2);
if (!source || !words) throw new Error('Give GeoNames’ cities500.txt and a Russian Hunspell .dic');
const dictionary = new Set(
  readFileSync(words, 'utf8')
    .replace(/ё/g, 'е')
    .match(/^[А-Я][^/\s]+/gm),
);
const listed = readFileSync(source, 'utf8')
  .split('\n')
  .map(readPlace)
  .filter(isListed)
  .sort((a, b) => b.population - a.population);
// Namesakes in one region could not be told apart in the list, so the largest stands for them.
const label = ({ name, country, state }: Place): string => `${name} ${country} ${state}`;
const largest = new Map(listed.toReversed().map((place) => [label(place), place]));
const places = listed.filter((place) => largest.get(label(place)) === place);

const towns = places.map((place) => townRow(place, dictionary));
const regionNames = ['en', 'ru'].map((code) => new Intl.DisplayNames(code, { type: 'region' }));
const countries = Object.fromEntries(
  places.map(({ country }) => [country, regionNames.map((names) => names.of(country))]),
);
const stations = [...new Set(places.map(stationFor))].map((station) => [
  station.lat,
  station.lon,
  ...station.temperature,
  ...station.wetDays,
]);
writeFileSync(
  'src/domain/weather/towns.json',
  `{"countries":${JSON.stringify(countries)},\n"towns":${lines(towns)}}\n`,
);
writeFileSync('src/domain/weather/stations.json', `${lines(stations)}\n`);
console.log(`${places.length} towns, ${stations.length} stations`);
