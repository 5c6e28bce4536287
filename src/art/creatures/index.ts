import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { Grid } from '../pixels';
import type { Point } from './creatureArt';
import { blinkPose, headInPose, IDLE_FRAMES, idlePose, type Stage } from './poses';
import { speciesArt } from './species';

export { SPRITE_SIZE } from './creatureArt';
export type { Stage } from './poses';

export interface CreatureFrames {
  idle: readonly Grid[];
  /** The first idle frame with its eyes shut. */
  blink: Grid;
}

// Paths are traced once per Grid object, so the same objects must come back.
const builtFrames = new Map<string, Grid>();
const builtSilhouettes = new Map<SpeciesId, Grid>();

/** One idle frame, or the blink. Each is built when it is first shown. */
export function creatureFrame(species: SpeciesId, stage: Stage, frame: number | 'blink'): Grid {
  const key = `${species} ${stage} ${frame}`;
  const art = speciesArt[species];
  const grid =
    builtFrames.get(key) ??
    (frame === 'blink' ? blinkPose(art, stage) : idlePose(art, stage, frame));
  builtFrames.set(key, grid);
  return grid;
}

export function creatureFrames(species: SpeciesId, stage: Stage): CreatureFrames {
  return {
    idle: IDLE_FRAMES.map((frame) => creatureFrame(species, stage, frame)),
    blink: creatureFrame(species, stage, 'blink'),
  };
}

/** The pixel where the bottom centre of a hat sits. For the blink, ask for frame 0. */
export function headTop(species: SpeciesId, stage: Stage, frame: number): Point {
  return headInPose(speciesArt[species], stage, frame);
}

/** The full-size creature with every drawn pixel as `k`. */
export function silhouette(species: SpeciesId): Grid {
  const grid =
    builtSilhouettes.get(species) ??
    speciesArt[species].grid.map((row) => row.replace(/[^.]/g, 'k'));
  builtSilhouettes.set(species, grid);
  return grid;
}
