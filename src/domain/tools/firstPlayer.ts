export interface Hop {
  seat: number;
  /** How long the light rests on this seat. */
  restMs: number;
}

const FEWEST_HOPS = 14;
const QUICKEST_MS = 55;
const SLOWEST_MS = 420;

/**
 * The light's run round the table, slowing until it stops on `first`. It is only a show: the seat
 * is drawn beforehand, so neither the run nor the moment of the tap can sway it.
 */
export function runOfTheLight(seats: number, first: number): Hop[] {
  const hops = Math.ceil(FEWEST_HOPS / seats) * seats + first + 1;
  return Array.from({ length: hops }, (_, hop) => ({
    seat: hop % seats,
    restMs: Math.round(QUICKEST_MS + (SLOWEST_MS - QUICKEST_MS) * (hop / (hops - 1)) ** 4),
  }));
}
