import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const zoneName = (): string | null | undefined => getCalendars()[0]?.timeZone;

/**
 * Hermes keeps the zone that it started in, so after a journey sessions would get the old offset.
 * Starting the scripts again loses nothing, since forms and the timer are stored as they change.
 */
export function followZoneChanges(): void {
  const atLaunch = zoneName();
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && zoneName() !== atLaunch) void reloadAppAsync('The time zone changed');
  });
}
