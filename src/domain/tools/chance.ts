/** A source of uniform whole numbers from 0 to 2^32 - 1. */
export type Random = () => number;

const RANGE = 2 ** 32;

/** A whole number from 0 to `count - 1`, each equally likely. */
export function drawBelow(count: number, random: Random): number {
  // Draws from the last, incomplete run of `count` would favour the low results.
  const limit = RANGE - (RANGE % count);
  let draw = random();
  while (draw >= limit) draw = random();
  return draw % count;
}
