import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { Town } from '../settings/settings';
import { DAY } from '../time/clock';
import { isDaylight, kilometresBetween, sunTime } from './globe';
import type { Weather } from './sky';
import stations from './stations.json';

/** Further than this from every station, averages would describe some other place. */
const REACH_KM = 2500;
const SNOW_BELOW = 1;

interface Month {
  temperature: number;
  wetDays: number;
}

/** A station is its latitude and longitude, 12 mean temperatures and 12 counts of wet days. */
function monthAtNearestStation(town: Town, month: number): Month | null {
  let nearest: number[] | null = null;
  let least = REACH_KM;
  for (const station of stations) {
    const away = kilometresBetween(town, { latitude: station[0] ?? 0, longitude: station[1] ?? 0 });
    if (away < least) [nearest, least] = [station, away];
  }
  return nearest && { temperature: nearest[2 + month] ?? 0, wetDays: nearest[14 + month] ?? 0 };
}

/** Draws from 0 to 1 that are the same all day in one town. */
function drawsFor({ latitude, longitude }: Town, date: Date): () => number {
  const place = Math.round(latitude * 100) * 36_000 + Math.round(longitude * 100);
  const generator = xoroshiro128plus(Math.imul(Math.floor(+date / DAY), 0x9e3779b1) ^ place);
  // The first numbers of neighbouring seeds resemble each other.
  generator.jump();
  return () => (generator.next() >>> 0) / 2 ** 32;
}

function codeFor(wetShare: number, temperature: number, draw: () => number): number {
  if (draw() < wetShare) {
    if (temperature < SNOW_BELOW) return 73;
    return temperature > 16 && draw() < 0.25 ? 95 : 61;
  }
  if (temperature < 12 && draw() < wetShare / 3) return 45;
  return draw() < wetShare * 1.5 ? 3 : 0;
}

/** A likely day for the season, from the nearest station's averages. Null where there is none. */
export function typicalWeather(town: Town, instant: number): Weather | null {
  const date = sunTime(instant, town.longitude);
  const month = monthAtNearestStation(town, date.getUTCMonth());
  if (!month) return null;
  const draw = drawsFor(town, date);
  const afternoonWarmth = 3 * Math.cos(((date.getUTCHours() - 15) / 12) * Math.PI);
  const temperature = month.temperature + (draw() - 0.5) * 4 + afternoonWarmth;
  return {
    name: town.name,
    latitude: town.latitude,
    longitude: town.longitude,
    temperature: Math.round(temperature * 10) / 10,
    weatherCode: codeFor(month.wetDays / 30.4, temperature, draw),
    isDay: isDaylight(town, instant),
    live: false,
  };
}
