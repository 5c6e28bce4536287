import type { Tier } from '@/domain/trophies/trophies';
import { emblems, type EmblemName } from './emblems';
import type { Grid } from './pixels';

/** L, M and D are the metal's light, middle and dark. The emblem goes on the field of `_`. */
// prettier-ignore
const MEDAL = [
  '.......kkkkkkkkkk.......',
  '.....kkLLLLLLLLLMkk.....',
  '...kkLLLMMMMMMMMMMMkk...',
  '..kLLLMD________DMMMDk..',
  '..kLLD____________DMDk..',
  '.kLLD______________DMDk.',
  '.kLM________________MDk.',
  'kLLD________________DMDk',
  'kLM__________________MDk',
  'kLM__________________MDk',
  'kLM__________________MDk',
  'kLM__________________MDk',
  'kLM__________________MDk',
  'kLM__________________MDk',
  'kLMD________________LMDk',
  '.kMM________________MDk.',
  '.kMMD______________LMDk.',
  '..kMMD____________LMDk..',
  '..kMMMML________LMMDDk..',
  '..kkkDDMMMMMMMMMMDDkkk..',
  '..kRRkkDDDDDDDDDDkkRRk..',
  '.kRRRRSkkkkkkkkkkSRRRRk.',
  '.kRkRSk..........kSRkRk.',
  '.kk.kk............kk.kk.',
];

const inks: Record<Tier | 'unearned', Record<string, string>> = {
  bronze: { L: 'p', M: 'o', D: 'n', R: '2', S: '1', _: 'm' },
  silver: { L: 'j', M: 'i', D: 'h', R: 'v', S: 'B', _: 'g' },
  gold: { L: 'z', M: 'y', D: 'x', R: 'r', S: 'q', _: 'q' },
  platinum: { L: 'w', M: 'U', D: 'u', R: '8', S: '7', _: '6' },
  unearned: { L: 'h', M: 'g', D: '6', R: 'g', S: '6', _: 'K' },
};

const drawn = new Map<string, Grid>();

/** A medal of the tier's metal around an emblem. An unearned one shows only the emblem's shape. */
export function badgeGrid(metal: keyof typeof inks, emblem: EmblemName): Grid {
  const key = `${metal}:${emblem}`;
  const inkAt = (ink: string, x: number, y: number): string => {
    const motif = emblems[emblem][y - 3]?.[x - 4] ?? '.';
    if (motif === '.') return inks[metal][ink] ?? ink;
    return metal === 'unearned' ? 'g' : motif;
  };
  const grid =
    drawn.get(key) ?? MEDAL.map((row, y) => [...row].map((ink, x) => inkAt(ink, x, y)).join(''));
  drawn.set(key, grid);
  return grid;
}
