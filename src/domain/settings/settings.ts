export const languages = ['en', 'ru'] as const;
export type Language = (typeof languages)[number];

export interface Town {
  name: string;
  russianName?: string;
  latitude: number;
  longitude: number;
}

export interface Settings {
  /** Null follows the device. */
  language: Language | null;
  town: Town | null;
  liveWeather: boolean;
  breakReminder: boolean;
  catalogueLookup: boolean;
  lastBackupAt: number | null;
}

export const defaultSettings: Settings = {
  language: null,
  town: null,
  liveWeather: false,
  breakReminder: true,
  catalogueLookup: true,
  lastBackupAt: null,
};

/** The first of the device's languages that the app speaks. */
export function preferredLanguage(deviceCodes: readonly (string | null)[]): Language {
  return deviceCodes.find((code): code is Language => languages.some((it) => it === code)) ?? 'en';
}
