import { drawBar, drawClutter, lanternAt } from './bar';
import { Canvas, ovalRows, type Drawing, type Point } from './canvas';
import { drawCarpets, drawFloor, drawFurniture, drawOuterWalls } from './floor';
import { drawFurnishings, type Decor } from './furnishings';
import { drawHearth } from './hearth';
import { washes } from './inks';
import type { RoomLayout } from './layout';
import { drawWalls } from './walls';

/** Darkens everything outside an oval round the hearth. */
function drawDusk(canvas: Canvas, layout: RoomLayout, radiusX: number, radiusY: number): void {
  const { width, height, middle } = layout;
  const centre = layout.floorTop + 20;
  canvas.rect(washes.dusk, 0, 0, width, centre - radiusY);
  canvas.rect(washes.dusk, 0, centre + radiusY, width, height - centre - radiusY);
  for (const row of ovalRows(radiusX, radiusY)) {
    canvas.rect(washes.dusk, 0, centre + row.y, middle - row.half, row.height);
    canvas.rect(
      washes.dusk,
      middle + row.half,
      centre + row.y,
      width - middle - row.half,
      row.height,
    );
  }
  canvas.layer();
}

/** Pools of light on the bare floor, under whatever stands on it. */
function lightFloor(canvas: Canvas, { middle, floorTop, furniture }: RoomLayout): void {
  for (const radius of [128, 102, 80, 60, 42]) {
    canvas.oval(washes.firelight, middle, floorTop + 10, radius, Math.round(radius * 0.78));
    canvas.layer();
  }
  for (const radius of [42, 30]) {
    for (const { x, y } of furniture) {
      canvas.oval(washes.firelight, x, y - 10, radius, Math.round(radius * 0.62));
    }
    canvas.layer();
  }
}

function lightWalls(canvas: Canvas, layout: RoomLayout): void {
  const { middle, floorTop, places, width } = layout;
  const lantern = lanternAt(layout);
  for (const radius of [50, 34]) {
    canvas.oval(washes.firelight, middle, floorTop - 14, radius, radius - 6);
    canvas.layer();
  }
  for (const radius of [15, 9]) {
    canvas.oval(washes.candlelight, lantern.x, lantern.y, radius, radius);
    canvas.oval(
      washes.candlelight,
      places.ceiling.x + 16,
      places.ceiling.y + 10,
      radius + 8,
      radius + 2,
    );
    canvas.layer();
  }
  drawDusk(canvas, layout, Math.round(width * 0.56), 122);
  drawDusk(canvas, layout, Math.round(width * 0.74), 140);
}

/** Everything in the room that never moves, with a shadow for each of the `feet` that stand in it. */
export function drawRoom(layout: RoomLayout, decor: Decor, feet: readonly Point[] = []): Drawing {
  const canvas = new Canvas();
  drawFloor(canvas, layout);
  drawCarpets(canvas, layout);
  lightFloor(canvas, layout);
  drawOuterWalls(canvas, layout);
  drawWalls(canvas, layout);
  drawHearth(canvas, layout);
  drawBar(canvas, layout);
  drawClutter(canvas, layout);
  lightWalls(canvas, layout);
  drawFurnishings(canvas, layout, decor);
  drawFurniture(canvas, layout);
  canvas.layer();
  for (const { x, y } of feet) canvas.oval(washes.shadow, x, y - 1, 12, 3);
  return canvas.drawing();
}
