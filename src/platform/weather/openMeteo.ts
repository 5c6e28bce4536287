import ky from 'ky';
import { z } from 'zod';
import { SECOND } from '@/domain/time/clock';
import type { WeatherSource } from './WeatherSource';

const reply = z.object({
  current: z.object({ temperature_2m: z.number(), weather_code: z.number(), is_day: z.number() }),
});

/** Live weather. It sends the town's coordinates and nothing else, and throws when it has no answer. */
export function openMeteo(address: string, timeout = 8 * SECOND): WeatherSource {
  return {
    async getWeather({ name, latitude, longitude }) {
      const searchParams = { latitude, longitude, current: 'temperature_2m,weather_code,is_day' };
      const { current } = reply.parse(
        await ky
          .get(address, {
            searchParams,
            timeout,
            totalTimeout: timeout,
            retry: 0,
            credentials: 'omit',
          })
          .json(),
      );
      return {
        name,
        latitude,
        longitude,
        temperature: current.temperature_2m,
        weatherCode: current.weather_code,
        isDay: current.is_day === 1,
        live: true,
      };
    },
  };
}
