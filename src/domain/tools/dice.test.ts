import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { drawBelow } from './chance';
import { describeRoll, dieSides, naturals, rollDice } from './dice';
import { runOfTheLight } from './firstPlayer';

function seeded(seed) {
  const generator = xoroshiro128plus(seed);
  return () => generator.next() >>> 0;
}

/** Pearson's statistic in standard deviations from what a fair draw gives. */
function unfairness(draws, faces) {
  const counts = Array(faces).fill(0);
  for (const draw of draws) counts[draw]++;
  expect(counts).toHaveLength(faces);
  const expected = draws.length / faces;
  const chiSquare = counts.reduce((sum, count) => sum + (count - expected) ** 2 / expected, 0);
  return (chiSquare - (faces - 1)) / Math.sqrt(2 * (faces - 1));
}

describe('dice', () => {
  test.each(dieSides)('a d%i shows every face equally often', (sides) => {
    const random = seeded(sides);
    const rolls = Array.from({ length: 3000 }, () =>
      rollDice({ count: 10, sides, modifier: 0 }, random),
    );
    const faces = rolls.flatMap(({ values }) => values.map((value) => value - 1));
    expect(unfairness(faces, sides)).toBeLessThan(4);
  });

  test('a draw that would favour the low faces is thrown away', () => {
    // 2^32 leaves 96 over when divided by 100.
    const draws = [2 ** 32 - 1, 2 ** 32 - 96, 2 ** 32 - 97];
    expect(drawBelow(100, () => draws.shift())).toBe(99);
  });

  test.each([{ count: 0 }, { count: 11 }, { count: 1.5 }, { sides: 7 }, { modifier: -100 }])(
    '%j is refused',
    (wrong) => {
      const dice = { count: 1, sides: 6, modifier: 0, ...wrong };
      expect(() => rollDice(dice, seeded(1))).toThrow(RangeError);
    },
  );

  test.each([
    [{ sides: 100, values: [12, 87, 40], modifier: 0 }, '3d100: 12 + 87 + 40 = 139'],
    [{ sides: 20, values: [17], modifier: 5 }, '1d20+5: 17 (+5) = 22'],
    [{ sides: 4, values: [1, 1], modifier: -3 }, '2d4-3: 1 + 1 (-3) = -1'],
  ])('%j reads %s', (roll, text) => {
    expect(describeRoll(roll)).toBe(text);
  });

  test('only the face of a d20 is a natural', () => {
    expect(naturals({ sides: 20, values: [20, 19, 20], modifier: 1 }, 20)).toBe(2);
    expect(naturals({ sides: 100, values: [20, 1], modifier: 0 }, 20)).toBe(0);
  });
});

describe('the first player', () => {
  test.each([2, 3, 5, 7, 12])('each of %i seats goes first equally often', (seats) => {
    const random = seeded(seats);
    const picks = Array.from({ length: 20_000 }, () => drawBelow(seats, random));
    expect(unfairness(picks, seats)).toBeLessThan(4);
  });

  test('the light slows down and stops on the drawn seat within a few seconds', () => {
    for (let seats = 2; seats <= 20; seats++) {
      for (let first = 0; first < seats; first++) {
        const hops = runOfTheLight(seats, first);
        const rests = hops.map((hop) => hop.restMs);
        expect(hops.at(-1).seat).toBe(first);
        expect(rests).toEqual([...rests].sort((a, b) => a - b));
        expect(rests.reduce((sum, rest) => sum + rest)).toBeLessThan(6000);
      }
    }
  });
});
