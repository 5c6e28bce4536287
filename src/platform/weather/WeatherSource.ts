import type { Town } from '@/domain/settings/settings';
import type { Weather } from '@/domain/weather/sky';

export interface WeatherSource {
  /** Null when the source knows nothing about the place. */
  getWeather(town: Town): Promise<Weather | null>;
}
