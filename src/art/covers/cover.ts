import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { GameKind } from '@/domain/games/game';
import { gridSize, type Grid } from '../pixels';
import { motifs } from './motifs';

export const COVER_SIZE = 24;

const GROUND = 20;
const SKY_BAND = 4;

interface Mood {
  /** From the top down to the horizon. */
  sky: string;
  far: string;
  /** The ground's lit edge, then its body. */
  near: string;
  light: string;
  starry: boolean;
  /** Light, middle and dark tones for the motif that stand out against this sky. */
  accents: readonly string[];
}

const [RED, GOLD, GREEN, BLUE, VIOLET, TEAL] = ['tsr', 'zyx', '432', 'Uuv', '987', 'UVT'];

const moods: readonly Mood[] = [
  { sky: '67sd', far: 'q', near: 'ak', light: 'z', starry: false, accents: [TEAL, BLUE, GREEN] },
  { sky: 'KBBv', far: 'g', near: 'T1', light: 'w', starry: true, accents: [GOLD, RED, GREEN] },
  { sky: 'vuuU', far: 'T', near: '32', light: 'w', starry: false, accents: [RED, GOLD, VIOLET] },
  { sky: 'rbcd', far: 'a', near: 'nm', light: 'z', starry: false, accents: [BLUE, TEAL, VIOLET] },
  { sky: 'K678', far: 'B', near: 'hg', light: '9', starry: true, accents: [GOLD, GREEN, TEAL] },
  { sky: 'B1TV', far: '1', near: 'Bk', light: '5', starry: true, accents: [GOLD, RED, VIOLET] },
  { sky: 'ghij', far: 'h', near: 'wj', light: 'w', starry: true, accents: [RED, GOLD, GREEN] },
  { sky: '78tf', far: '7', near: 'g6', light: 'w', starry: false, accents: [TEAL, GOLD, GREEN] },
  { sky: 'TV5z', far: 'x', near: 'dp', light: 'w', starry: false, accents: [RED, VIOLET, BLUE] },
  { sky: 'Kqrc', far: 'm', near: 'aK', light: 'd', starry: true, accents: [GOLD, BLUE, GREEN] },
  { sky: '1234', far: '1', near: 'nm', light: '5', starry: false, accents: [RED, VIOLET, GOLD] },
];

const peaks = (x: number, width: number): number => Math.abs((x % width) - width / 2);

/** How high the distance rises at each column: mountains, hills, firs, a town, battlements. */
const skylines: readonly ((x: number) => number)[] = [
  (x) => 2 + Math.max(peaks(x, 14), peaks(x + 4, 10)),
  (x) => 4 + Math.round(2 * Math.sin(x / 3)),
  (x) => 2 + 2 * peaks(x, 4) + (x % 12 < 4 ? 2 : 0),
  (x) => 2 + ((Math.floor(x / 3) * 5) % 7),
  (x) => (x % 16 < 5 ? 8 : 3) + ((x + 1) % 2),
];

const ORB: Grid = ['.##.', '####', '####', '.##.'];
const CRESCENT: Grid = ['.##.', '##..', '##..', '.###'];

function seedOf(title: string): number {
  let seed = 0;
  for (const letter of title) seed = (Math.imul(seed, 31) + (letter.codePointAt(0) ?? 0)) | 0;
  return Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
}

type Recolouring = Record<string, string | undefined>;

function stamp(cells: string[][], grid: Grid, left: number, top: number, inks: Recolouring): void {
  grid.forEach((row, y) => {
    const line = cells[top + y];
    [...row].forEach((ink, x) => {
      if (line && ink !== '.') line[left + x] = inks[ink] ?? ink;
    });
  });
}

/** Box art for a game that has none: a small landscape behind a motif, the same for the same title. */
export function drawCover(title: string, kind: GameKind): Grid {
  const random = xoroshiro128plus(seedOf(title.trim().toLowerCase()));
  // The generator's first numbers follow the seed too closely.
  for (let turn = 0; turn < 4; turn++) random.next();
  const upTo = (count: number): number => uniformInt(random, 0, count - 1);
  const oneOf = <T>(choices: readonly T[]): T => choices[upTo(choices.length)] as T;

  const mood = oneOf(moods);
  const skyline = oneOf(skylines);
  const shift = upTo(48);
  const cells = Array.from({ length: COVER_SIZE }, (_, y) =>
    Array.from({ length: COVER_SIZE }, (_, x) => {
      if (y >= GROUND) return mood.near.charAt(y === GROUND || (y === GROUND + 1 && x % 2) ? 0 : 1);
      if (y >= GROUND - skyline(x + shift)) return mood.far;
      // Where two bands of sky meet, every other pixel belongs to the lower one.
      return mood.sky.charAt(Math.min(Math.floor((y + (x % 2)) / SKY_BAND), mood.sky.length - 1));
    }),
  );

  const light = { '#': mood.light };
  stamp(cells, mood.starry ? CRESCENT : ORB, oneOf([2, COVER_SIZE - 6]), 1 + upTo(2), light);
  if (mood.starry) {
    for (let x = 1; x < COVER_SIZE - 3; x += 5)
      stamp(cells, ['#'], x + upTo(3), 1 + upTo(8), light);
  }

  const [L, M, D] = oneOf(mood.accents);
  const motif = oneOf(motifs[kind]);
  const { width, height } = gridSize(motif);
  const top = Math.min(GROUND + 1 - height, 9);
  stamp(cells, motif, Math.floor((COVER_SIZE - width) / 2), top, { L, M, D });
  return cells.map((row) => row.join(''));
}
