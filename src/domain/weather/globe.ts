import { DAY, HOUR } from '../time/clock';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

const RADIAN = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;

/** The cosine of the angle between two points of a sphere. */
function closeness(a: Coordinates, b: Coordinates): number {
  const [from, to] = [a.latitude * RADIAN, b.latitude * RADIAN];
  const apart = (a.longitude - b.longitude) * RADIAN;
  return Math.sin(from) * Math.sin(to) + Math.cos(from) * Math.cos(to) * Math.cos(apart);
}

export function kilometresBetween(a: Coordinates, b: Coordinates): number {
  return Math.acos(Math.max(-1, Math.min(1, closeness(a, b)))) * EARTH_RADIUS_KM;
}

/** A date whose UTC fields give the time by the sun at this longitude. */
export function sunTime(instant: number, longitude: number): Date {
  return new Date(instant + (longitude / 15) * HOUR);
}

/** Right to about a quarter of an hour, and through polar days and nights. */
export function isDaylight(place: Coordinates, instant: number): boolean {
  const days = (instant - Date.UTC(new Date(instant).getUTCFullYear(), 0, 1)) / DAY;
  const underTheSun = {
    latitude: -23.44 * Math.cos(((days + 10) / 365.25) * 2 * Math.PI),
    longitude: 180 - (days % 1) * 360,
  };
  // Refraction lifts the sun while it is still most of a degree below the horizon.
  return closeness(place, underTheSun) > -0.015;
}
