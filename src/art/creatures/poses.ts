import type { Grid } from '../pixels';
import type { CreatureArt, Growth, Patch, Point } from './creatureArt';
import {
  columnAfterDrop,
  drawBehind,
  drawOver,
  dropColumns,
  dropRows,
  rowAfterDrop,
  swapInks,
} from './gridEdits';

/** Young, full size, grown and master. */
export type Stage = 0 | 1 | 2 | 3;

/** The idle loop: the gesture comes on every other frame, and a breath takes all four. */
export const IDLE_FRAMES = [0, 1, 2, 3] as const;

const gestures = (frame: number): boolean => frame % 2 === 1;
const breathesOut = (frame: number): boolean => frame % IDLE_FRAMES.length >= 2;

const BRIGHT_GLINT = '..y.. ..z.. yzwzy ..z.. ..y..';
const FAINT_GLINT = '..... ..y.. .yzy. ..y.. .....';

function grow(grid: Grid, { behind = [], over = [], inks }: Growth): Grid {
  return drawOver(drawBehind(inks ? swapInks(grid, inks) : grid, behind), over);
}

function twinkle(grid: Grid, glints: readonly Point[], frame: number): Grid {
  const stars = glints.map(({ x, y }, index) => ({
    x: x - 2,
    y: y - 2,
    pixels: (frame + index) % 2 === 0 ? BRIGHT_GLINT : FAINT_GLINT,
  }));
  return drawBehind(grid, stars);
}

function waistAt(art: CreatureArt, stage: Stage): number {
  return stage === 0 ? rowAfterDrop(art.waist, art.young.rows) : art.waist;
}

function pose(art: CreatureArt, stage: Stage, frame: number, patches: readonly Patch[]): Grid {
  let grid = drawOver(art.grid, patches);
  if (stage === 0) {
    grid = dropRows(grid, art.young.rows, art.outline);
    grid = dropColumns(grid, art.young.columns, art.outline);
  }
  if (stage >= 2) grid = grow(grid, art.grown);
  if (stage === 3) grid = grow(grid, art.master);
  if (breathesOut(frame)) grid = dropRows(grid, [waistAt(art, stage)], art.outline);
  return stage === 3 ? twinkle(grid, art.glints, frame) : grid;
}

export function idlePose(art: CreatureArt, stage: Stage, frame: number): Grid {
  return pose(art, stage, frame, gestures(frame) ? art.gesture : []);
}

export function blinkPose(art: CreatureArt, stage: Stage): Grid {
  return pose(art, stage, 0, art.blink);
}

export function headInPose({ head, young }: CreatureArt, stage: Stage, frame: number): Point {
  const x = stage === 0 ? columnAfterDrop(head.x, young.columns) : head.x;
  const y = stage === 0 ? rowAfterDrop(head.y, young.rows) : head.y;
  return { x, y: breathesOut(frame) ? y + 1 : y };
}
