import type { Ink } from '../palette';
import type { Grid } from '../pixels';

export const SPRITE_SIZE = 32;

export interface Point {
  x: number;
  y: number;
}

/** A small drawing laid on a sprite, one row a line: `.` keeps a pixel and `_` erases it. */
export interface Patch extends Point {
  pixels: string;
}

/** What a creature gains at a stage and keeps from then on. */
export interface Growth {
  /** Shows only where the sprite is empty, as a cape does. */
  behind?: readonly Patch[];
  over?: readonly Patch[];
  /** Letters that become other letters, such as plastic turning to gold. */
  inks?: Partial<Record<Ink, Ink>>;
}

/** Everything that is drawn for one species. All positions are those of `grid`. */
export interface CreatureArt {
  /** The creature at rest at stage 1. */
  grid: Grid;
  /** Closes the gaps that a dropped row or column leaves in the outline. */
  outline: Ink;
  /** Where the bottom centre of a hat sits. */
  head: Point;
  /** The row dropped to breathe out. A creature that floats gives the empty row under it. */
  waist: number;
  blink: readonly Patch[];
  /** Its own movement, shown on every other frame. */
  gesture: readonly Patch[];
  /** The rows and columns that stage 0 goes without. They miss the eyes, so the face stays big. */
  young: { rows: readonly number[]; columns: readonly number[] };
  /** Stage 2. */
  grown: Growth;
  /** Stage 3. */
  master: Growth;
  /** The centres of the stars that twinkle around a master. */
  glints: readonly Point[];
}
