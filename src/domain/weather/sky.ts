export const skies = ['clear', 'cloud', 'fog', 'rain', 'snow', 'storm'] as const;
export type Sky = (typeof skies)[number];

/** What the window shows. */
export interface Outlook {
  sky: Sky;
  isDay: boolean;
}

export interface Weather {
  name: string;
  latitude: number;
  longitude: number;
  /** Degrees Celsius. */
  temperature: number;
  /** A WMO weather code. */
  weatherCode: number;
  isDay: boolean;
  /** False when it is what the season usually brings rather than a report. */
  live: boolean;
}

function skyOf(code: number): Sky {
  if (code >= 95) return 'storm';
  if ((code >= 71 && code <= 77) || code === 85 || code === 86) return 'snow';
  if (code >= 51) return 'rain';
  if (code >= 45) return 'fog';
  return code >= 2 ? 'cloud' : 'clear';
}

/** With no town, or an unknown one, the window shows a clear night. */
export function outlookOf(weather: Weather | null | undefined): Outlook {
  if (!weather) return { sky: 'clear', isDay: false };
  return { sky: skyOf(weather.weatherCode), isDay: weather.isDay };
}
