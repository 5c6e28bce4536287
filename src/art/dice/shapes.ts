import type { Sides } from '@/domain/tools/dice';

export const DIE_SIZE = 32;

/** A face as seen from the front: a tone from 0 (in shadow) to 3 (lit), then its corners as x, y. */
export type Facet = readonly [tone: number, ...corners: number[]];

export interface DieShape {
  /** Four palette letters, from shadow to light. */
  tones: string;
  /** The row through the middle of the number. */
  numberRow: number;
  /** The column through it, where the front face is off centre. */
  numberColumn?: number;
  /** Earlier facets lie in front of later ones. */
  facets: readonly Facet[];
}

function ring(corners: number, radius: number): number[] {
  return Array.from({ length: corners }, (_, corner) => {
    const angle = (2 * Math.PI * (corner + 0.5)) / corners;
    return [16 + radius * Math.sin(angle), 16 - radius * Math.cos(angle)];
  }).flat();
}

function ballFacets(): Facet[] {
  const rim = ring(12, 15.4);
  const tones = [2, 1, 1, 0, 0, 0, 1, 1, 2, 3, 3, 3];
  return tones.map((tone, index) => {
    const next = ((index + 1) % tones.length) * 2;
    return [tone, 16, 16, ...rim.slice(index * 2, index * 2 + 2), ...rim.slice(next, next + 2)];
  });
}

export const dieShapes: Record<Sides, DieShape> = {
  4: {
    tones: '1234',
    numberRow: 17,
    facets: [
      [2, 16, 2, 27, 25, 5, 25],
      [3, 16, 1, 16, 25, 5, 25, 0.5, 29],
      [1, 16, 1, 31.5, 29, 27, 25, 16, 25],
      [0, 5, 25, 27, 25, 31.5, 29, 0.5, 29],
    ],
  },
  6: {
    tones: 'qrst',
    numberRow: 18,
    numberColumn: 13.5,
    facets: [
      [2, 3, 8, 24, 8, 24, 29, 3, 29],
      [3, 3, 8, 8, 3, 29, 3, 24, 8],
      [1, 24, 8, 29, 3, 29, 24, 24, 29],
    ],
  },
  8: {
    tones: 'BvuU',
    numberRow: 15,
    facets: [
      [2, 16, 1, 29, 22, 3, 22],
      [3, 16, 1, 3, 22, 3, 9],
      [1, 16, 1, 29, 9, 29, 22],
      [1, 3, 22, 29, 22, 16, 31],
    ],
  },
  10: {
    tones: '1TVU',
    numberRow: 15,
    facets: [
      [2, 16, 1, 25, 19, 16, 24, 7, 19],
      [3, 16, 1, 7, 19, 1, 19, 1, 14],
      [1, 16, 1, 31, 14, 31, 19, 25, 19],
      [1, 1, 19, 7, 19, 16, 24, 16, 31],
      [0, 31, 19, 25, 19, 16, 24, 16, 31],
    ],
  },
  12: {
    tones: '6789',
    numberRow: 16,
    facets: [
      [2, 16, 6, 26, 13, 22, 25, 10, 25, 6, 13],
      [3, 16, 1, 16, 6, 6, 13, 1, 11, 7, 4],
      [1, 16, 1, 25, 4, 31, 11, 26, 13, 16, 6],
      [0, 31, 11, 31, 21, 25, 28, 22, 25, 26, 13],
      [0, 25, 28, 16, 31, 7, 28, 10, 25, 22, 25],
      [1, 1, 11, 6, 13, 10, 25, 7, 28, 1, 21],
    ],
  },
  20: {
    tones: 'abcd',
    numberRow: 18,
    facets: [
      [2, 16, 5, 27, 23, 5, 23],
      [3, 16, 5, 5, 23, 2, 8],
      [1, 16, 5, 30, 8, 27, 23],
      [1, 5, 23, 27, 23, 16, 31],
      [3, 16, 0.5, 16, 5, 2, 8],
      [2, 16, 0.5, 30, 8, 16, 5],
      [1, 2, 8, 5, 23, 2, 24],
      [0, 30, 8, 30, 24, 27, 23],
      [0, 2, 24, 5, 23, 16, 31],
      [0, 30, 24, 16, 31, 27, 23],
    ],
  },
  100: { tones: 'ghij', numberRow: 15, facets: [[2, ...ring(12, 11)], ...ballFacets()] },
};
