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
const builtFrames = new Map<string, CreatureFrames>();
const builtSilhouettes = new Map<SpeciesId, Grid>();

export function creatureFrames(species: SpeciesId, stage: Stage): CreatureFrames {
  const key = `${species} ${stage}`;
  const art = speciesArt[species];
  const frames = builtFrames.get(key) ?? {
    idle: IDLE_FRAMES.map((frame) => idlePose(art, stage, frame)),
    blink: blinkPose(art, stage),
  };
  builtFrames.set(key, frames);
  return frames;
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
