import { Canvas, type Drawing } from './canvas';

export const DOORWAY = { width: 24, height: 44 } as const;
export const DOORWAY_FRAMES = 4;

const glow = ['6', '7', '8', '9'];

/** The open door, with rings of light from the world that a newcomer has left. */
export function drawDoorway(frame: number): Drawing {
  const canvas = new Canvas();
  const half = DOORWAY.width / 2;
  for (let ring = 0; ring < 6; ring++) {
    const ink = glow[(ring + DOORWAY_FRAMES - frame) % glow.length] ?? '6';
    canvas.arch(ink, half, DOORWAY.height, half - ring * 2, DOORWAY.height - ring * 3);
    canvas.layer();
  }
  canvas.rect('w', 5, 22 - frame * 3, 1, 1);
  canvas.rect('w', 17, 18 - ((frame + 2) % DOORWAY_FRAMES) * 3, 1, 1);
  return canvas.drawing();
}
