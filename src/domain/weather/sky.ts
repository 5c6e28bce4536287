export const skies = ['clear', 'cloud', 'fog', 'rain', 'snow', 'storm'] as const;
export type Sky = (typeof skies)[number];

/** What the window shows. */
export interface Outlook {
  sky: Sky;
  isDay: boolean;
}
