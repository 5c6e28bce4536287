import { useQuery } from '@tanstack/react-query';
import { use } from 'react';
import type { Language, Town } from '@/domain/settings/settings';
import { MINUTE, type Clock } from '@/domain/time/clock';
import { outlookOf, type Weather } from '@/domain/weather/sky';
import { useT } from '@/i18n/useT';
import { useOffline } from '@/platform/network';
import { weatherSources } from '@/platform/weather';
import { useSettings } from '../settings/useSettings';
import { ScreenFocus } from '../shell/screenFocus';
import { useJournal } from '../shell/useJournal';

// The sources hold the hour's cache, so every screen must ask the same ones.
const sourcesByClock = new WeakMap<Clock, ReturnType<typeof weatherSources>>();

function sourcesFor(clock: Clock): ReturnType<typeof weatherSources> {
  const sources = sourcesByClock.get(clock) ?? weatherSources(clock);
  sourcesByClock.set(clock, sources);
  return sources;
}

export function townName(town: Town, language: Language): string {
  return (language === 'ru' && town.russianName) || town.name;
}

export interface WindowWeather {
  town: Town | null;
  /** Undefined while it is being asked for, and null for an unknown place. */
  weather: Weather | null | undefined;
  /** `Oslo: rain, 7 °C`, or only the town's name while there is no weather. */
  summary: string | null;
}

export function useWeather(): WindowWeather {
  const t = useT();
  const { clock } = useJournal();
  const [settings] = useSettings();
  const focus = use(ScreenFocus);
  const offline = useOffline();
  const town = settings?.town ?? null;
  const source = settings?.liveWeather && !offline ? 'live' : 'typical';
  const { data: weather } = useQuery({
    queryKey: ['weather', town, source],
    queryFn: () => town && sourcesFor(clock)[source].getWeather(town),
    enabled: () => town !== null && focus.isShown(),
    staleTime: 0,
    refetchInterval: 10 * MINUTE,
    // The tavern is whole without a view.
    throwOnError: false,
  });
  const name = town && townName(town, t.language);
  const summary =
    name && weather
      ? t.weather.summary(name, t.weather.skies[outlookOf(weather).sky], weather.temperature)
      : name;
  return { town, weather, summary };
}
