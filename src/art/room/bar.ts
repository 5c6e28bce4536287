import { gridSize } from '../pixels';
import { scatter, type Canvas } from './canvas';
import { washes } from './inks';
import { HEARTH_HALF, type RoomLayout } from './layout';
import {
  banner,
  barrel,
  bottles,
  crate,
  herbs,
  keg,
  lantern,
  logs,
  mug,
  sack,
  stool,
} from './props';

/** A case of shelves `pitch` apart. Returns the height at which things stand on each. */
function drawShelves(
  canvas: Canvas,
  { x, y, width }: { x: number; y: number; width: number },
  count: number,
  pitch: number,
): number[] {
  const shelves = Array.from({ length: count }, (_, index) => y + (index + 1) * pitch);
  canvas.rect('A', x, y, width, count * pitch + 3);
  canvas.rect('F', x + 1, y + 1, width - 2, count * pitch + 1);
  canvas.rect('G', x + 1, y + 1, width - 2, 1);
  for (const shelf of shelves) {
    canvas.rect('C', x + 3, shelf - pitch + 3, width - 6, pitch - 3);
    canvas.rect('#2c1923', x + 3, shelf - pitch + 3, width - 6, 3);
    canvas.rect('H', x + 2, shelf, width - 4, 1);
  }
  canvas.layer();
  return shelves;
}

function drawCounter(canvas: Canvas, x: number, width: number, floorTop: number): void {
  const top = floorTop - 13;
  canvas.rect(washes.shadow, x, top + 24, width, 4);
  canvas.rect('A', x, top, width, 10);
  canvas.rect('A', x + 1, top, width - 2, 25);
  canvas.rect('F', x + 2, top + 10, width - 4, 14);
  canvas.rect('F', x + 1, top + 7, width - 2, 2);
  canvas.rect('G', x + 1, top + 1, width - 2, 6);
  canvas.rect('H', x + 1, top + 6, width - 2, 1);
  canvas.rect('H', x + 4, top + 2, width >> 2, 1);
  canvas.rect('C', x + 2, top + 10, width - 4, 1);
  const panels = Math.round((width - 6) / 14);
  const pitch = Math.floor((width - 6) / panels);
  for (let panel = 0; panel < panels; panel++) {
    const left = x + ((width - panels * pitch) >> 1) + 1 + panel * pitch;
    canvas.rect('C', left, top + 13, pitch - 2, 8);
    canvas.rect('D', left + 1, top + 14, pitch - 3, 7);
  }
  canvas.rect('x', x + 1, top + 22, width - 2, 1);
  canvas.layer();
}

export function drawBar(canvas: Canvas, { middle, core, wallTop, floorTop }: RoomLayout): void {
  const left = middle + HEARTH_HALF + 4;
  const width = core.right - left - 1;
  const shelves = drawShelves(canvas, { x: left + 1, y: wallTop + 52, width: width - 3 }, 2, 14);
  shelves.forEach((shelf, index) => {
    for (let x = left + 5, next = index * 4; ; next++) {
      const bottle = bottles[next % bottles.length] ?? [];
      const size = gridSize(bottle);
      if (x + size.width > left + width - 5) break;
      canvas.stamp(bottle, x, shelf - size.height);
      x += size.width + 1 + scatter(next, index, 2);
    }
  });
  canvas.layer();
  drawCounter(canvas, left, width, floorTop);
  canvas.stand(keg, left + width - 10, floorTop - 8);
  canvas.stand(mug, left + width - 23, floorTop - 8);
  canvas.layer();
  for (let x = left + width - 11; x > left + 26; x -= 17) canvas.stand(stool, x, floorTop + 18);
  canvas.layer();
}

const boxColours = [
  ['r', 'Z'],
  ['v', 'B'],
  ['2', '1'],
  ['y', 'x'],
  ['8', '7'],
  ['e', 'E'],
] as const;

function drawGameShelves(canvas: Canvas, x: number, floorTop: number): void {
  const shelves = drawShelves(canvas, { x: x - 21, y: floorTop - 42, width: 42 }, 3, 14);
  shelves.forEach((shelf, level) => {
    const stackLeft = level % 2 ? x + 2 : x - 17;
    const spinesLeft = level % 2 ? x - 17 : x;
    const drawBox = (
      index: number,
      left: number,
      top: number,
      across: number,
      up: number,
    ): void => {
      const [light, dark] =
        boxColours[(index * 5 + level * 2) % boxColours.length] ?? boxColours[0];
      canvas.rect(light, left, top, across - 1, up - 1);
      canvas.rect(dark, left + across - 1, top, 1, up);
      canvas.rect(dark, left, top + up - 1, across - 1, 1);
    };
    for (let box = 0; box < 3; box++) {
      drawBox(box, stackLeft + (box % 2), shelf - 3 - box * 3, 15 - box * 2, 3);
    }
    for (let box = 0; box < 5; box++) {
      const height = 7 + scatter(box, level, 4);
      drawBox(box + 3, spinesLeft + box * 3 + (box >> 2), shelf - height, 3, height);
    }
  });
}

/** Where the lantern between the door and the hearth hangs. */
export function lanternAt({ door, middle, wallTop }: RoomLayout): { x: number; y: number } {
  return { x: (door.x + 17 + middle - HEARTH_HALF) >> 1, y: wallTop + 68 };
}

export function drawClutter(canvas: Canvas, layout: RoomLayout): void {
  const { floorTop, wallTop, bays } = layout;
  const light = lanternAt(layout);
  for (const bay of bays) canvas.oval(washes.shadow, bay.x, floorTop + 4, 24, 4);
  canvas.oval(washes.shadow, light.x, floorTop + 4, 9, 3);
  canvas.layer();
  canvas.rect('A', light.x, wallTop + 52, 1, 11);
  canvas.stand(lantern, light.x, light.y + 5);
  canvas.stand(logs, light.x - 1, floorTop + 5);
  for (const { x, kind } of bays) {
    if (kind === 'games') canvas.stand(banner, x, wallTop + 34);
    else {
      canvas.stand(herbs, x, wallTop + 60);
      canvas.stand(barrel, x - 15, floorTop + 5);
      canvas.stand(barrel, x + 1, floorTop + 5);
      canvas.stand(crate, x + 18, floorTop + 6);
    }
  }
  canvas.layer();
  for (const { x, kind } of bays) {
    if (kind === 'games') drawGameShelves(canvas, x, floorTop);
    else {
      canvas.stand(keg, x - 7, floorTop - 10);
      canvas.stand(sack, x + 9, floorTop + 10);
    }
    canvas.layer();
  }
}
