import { HOUR, type Clock } from '@/domain/time/clock';
import type { Weather } from '@/domain/weather/sky';
import type { WeatherSource } from './WeatherSource';

const OPEN_METEO = 'https://api.open-meteo.com/v1/forecast';

function cachedForAnHour(source: WeatherSource, clock: Clock): WeatherSource {
  let last: { place: string; at: number; weather: Weather | null } | null = null;
  return {
    async getWeather(town) {
      const place = `${town.latitude} ${town.longitude}`;
      const now = clock.now();
      if (last?.place === place && now >= last.at && now < last.at + HOUR) return last.weather;
      const weather = await source.getWeather(town);
      last = { place, at: now, weather };
      return weather;
    },
  };
}

/** The climate table and the HTTP client load with the first question, not with the app. */
export function weatherSources(
  clock: Clock,
  liveAddress = OPEN_METEO,
): Record<'typical' | 'live', WeatherSource> {
  const typical = cachedForAnHour(
    {
      getWeather: async (town) =>
        (await import('@/domain/weather/typical')).typicalWeather(town, clock.now()),
    },
    clock,
  );
  const reported = cachedForAnHour(
    {
      getWeather: async (town) =>
        (await import('./openMeteo')).openMeteo(liveAddress).getWeather(town),
    },
    clock,
  );
  return {
    typical,
    live: { getWeather: (town) => reported.getWeather(town).catch(() => typical.getWeather(town)) },
  };
}
