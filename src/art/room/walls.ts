import { scatter, type Box, type Canvas } from './canvas';
import { washes } from './inks';
import { BAY_WIDTH, WALL_HEIGHT, type RoomLayout } from './layout';

const WAINSCOT_HEIGHT = 24;

function drawBeam(canvas: Canvas, x: number, y: number, width: number, height: number): void {
  canvas.rect('A', x, y, width, height);
  canvas.rect('D', x, y + 1, width, height - 2);
  canvas.rect('F', x, y + 1, width, 1);
  for (let at = x + 3; at < x + width - 12; at += 19) {
    canvas.rect('C', at + scatter(at, y, 6), y + 2 + scatter(y, at, height - 3), 6, 1);
  }
}

function drawRoof(canvas: Canvas, { width, wallTop, middle }: RoomLayout): void {
  canvas.rect('A', 0, 0, width, wallTop);
  for (let y = wallTop - 12; y > -6; y -= 6) canvas.rect('#2c1923', 0, y, width, 5);
  for (let reach = 34; reach < middle + 30; reach += 30) {
    for (let y = wallTop - 8, lean = 0; y > -4; y -= 4, lean++) {
      for (const x of [middle - reach - 5 + lean, middle + reach - lean]) {
        canvas.rect('C', x, y, 5, 4);
        canvas.rect('D', x, y, 1, 4);
      }
    }
  }
  canvas.layer();
}

function drawPlaster(canvas: Canvas, { width, wallTop }: RoomLayout): void {
  canvas.rect('W', 0, wallTop, width, WALL_HEIGHT);
  for (let x = 2; x < width; x += 13) {
    for (let band = 0; band < 4; band++) {
      const left = x + scatter(x, band, 7);
      const y = wallTop + 6 + band * 18 + scatter(band, x, 14);
      if (scatter(x, y, 3) === 0) continue;
      canvas.rect('X', left, y, 5, 2);
      if (scatter(y, x, 2)) canvas.rect('X', left + 3, y + 3, 5, 2);
    }
  }
  canvas.rect('Y', 0, wallTop, width, 3);
  canvas.rect('Y', 0, wallTop + 52, width, 2);
  canvas.layer();
}

function drawWainscot(canvas: Canvas, { width, floorTop }: RoomLayout): void {
  const top = floorTop - WAINSCOT_HEIGHT;
  canvas.rect('A', 0, top, width, WAINSCOT_HEIGHT);
  canvas.rect('D', 0, top + 4, width, WAINSCOT_HEIGHT - 5);
  for (let x = 0; x < width; x += 7) {
    canvas.rect('C', x, top + 4, 1, WAINSCOT_HEIGHT - 8);
    canvas.rect('F', x + 1, top + 6, 1, 5 + scatter(x, 1, 8));
  }
  canvas.rect('C', 0, top + 4, width, 1);
  canvas.rect('C', 0, floorTop - 4, width, 3);
  canvas.rect('F', 0, top + 2, width, 1);
  canvas.rect('G', 0, top + 1, width, 1);
  canvas.layer();
}

function drawPosts(canvas: Canvas, { core, width, wallTop }: RoomLayout): void {
  for (let reach = 0; core.right + reach - 3 < width; reach += BAY_WIDTH) {
    for (const x of [core.left - reach, core.right + reach]) {
      canvas.rect('A', x - 3, wallTop, 6, WALL_HEIGHT + 1);
      for (let step = 0; step < 8; step++) {
        for (const side of [x - 13 + step, x + 8 - step]) {
          canvas.rect('A', side, wallTop + step, 5, 1);
          canvas.rect('D', side + 1, wallTop + step, 3, 1);
        }
      }
      canvas.rect('D', x - 2, wallTop, 4, WALL_HEIGHT);
      canvas.rect('F', x - 2, wallTop, 1, WALL_HEIGHT);
    }
  }
  canvas.layer();
}

function drawWindowFrame(canvas: Canvas, { x, y, width, height }: Box): void {
  canvas.rect('A', x - 3, y - 3, width + 6, height + 6);
  canvas.rect('F', x - 2, y - 2, width + 4, height + 4);
  canvas.rect('G', x - 2, y - 2, width + 4, 1);
  canvas.layer();
  canvas.rect('A', x - 11, y - 5, width + 22, 2);
  for (let down = 0; down < height + 4; down++) {
    // The curtain is gathered by its cord two thirds of the way down.
    const full = down < 24 ? 9 - Math.floor(down ** 2 / 130) : Math.min(7, 4 + ((down - 23) >> 1));
    for (const left of [x - 9, x + width + 9 - full]) {
      canvas.rect('q', left, y - 4 + down, full, 1);
      canvas.rect('Z', left + 1, y - 4 + down, full - 2, 1);
      canvas.rect('r', left + 1, y - 4 + down, 1, 1);
      if (full > 5) canvas.rect('r', left + full - 4, y - 4 + down, 1, 1);
    }
  }
  for (const left of [x - 9, x + width + 4]) canvas.rect('y', left, y + 19, 5, 1);
  canvas.layer();
  canvas.rect('A', x - 6, y + height + 1, width + 12, 6);
  canvas.rect('F', x - 5, y + height + 2, width + 10, 4);
  canvas.rect('H', x - 5, y + height + 2, width + 10, 2);
  canvas.layer();
}

function drawDoor(canvas: Canvas, { door: { x, y } }: RoomLayout): void {
  canvas.arch('I', x, y, 17, 49);
  canvas.arch('L', x, y, 16, 48);
  canvas.rect('M', x - 3, y - 49, 6, 5);
  canvas.layer();
  for (let up = 6; up < 42; up += 7) {
    canvas.rect('I', x - 16, y - up, 32, 1);
    canvas.rect('M', x - 16, y - up + 1, 32, 1);
  }
  canvas.layer();
  canvas.arch('A', x, y, 13, 45);
  canvas.arch('F', x, y, 12, 44);
  for (const [across, height] of [
    [-7, 41],
    [-1, 44],
    [5, 42],
  ] as const) {
    canvas.rect('D', x + across, y - height, 1, height);
    canvas.rect('G', x + across + 1, y - height + 1, 1, height - 6);
  }
  for (const up of [11, 27]) {
    canvas.rect('g', x - 12, y - up, 17, 3);
    canvas.rect('h', x - 12, y - up, 17, 1);
    for (const across of [-10, -4, 2]) canvas.rect('i', x + across, y - up + 1, 1, 1);
  }
  canvas.layer();
  canvas.stamp(
    ['..AAAA..', '.A8899A.', 'A78w889A', 'A778888A', 'A67778wA', '.A6677A.', '..AAAA..'],
    x - 4,
    y - 38,
  );
  canvas.stamp(['.AA.', 'AzyA', 'y..x', 'y..x', '.xx.'], x + 6, y - 22);
  canvas.rect('A', x - 12, y - 1, 24, 1);
  // Light from the other worlds leaks under the door.
  canvas.rect('8', x - 10, y, 20, 1);
  canvas.layer();
  canvas.oval('#a06ad82e', x, y + 3, 16, 4);
  canvas.layer();
}

/** Swags of pennants along the top beam. */
function drawBunting(canvas: Canvas, { width, wallTop, middle }: RoomLayout): void {
  for (let x = (middle % 36) - 36, flag = 0; x < width; x += 6, flag++) {
    const y = wallTop - 7 + ([0, 1, 2, 2, 1, 0][flag % 6] ?? 0);
    const ink = 'ZxT'.charAt(flag % 3);
    canvas.rect('E', x, y, 6, 1);
    canvas.rect(ink, x, y + 1, 5, 2);
    canvas.rect(ink, x + 1, y + 3, 3, 2);
    canvas.rect(ink, x + 2, y + 5, 1, 1);
  }
  canvas.layer();
}

export function drawWalls(canvas: Canvas, layout: RoomLayout): void {
  const { width, wallTop, floorTop } = layout;
  drawRoof(canvas, layout);
  drawPlaster(canvas, layout);
  drawWainscot(canvas, layout);
  drawBeam(canvas, 0, wallTop - 7, width, 7);
  drawBeam(canvas, 0, wallTop + 46, width, 6);
  canvas.rect(washes.shadow, 0, floorTop, width, 3);
  canvas.layer();
  drawPosts(canvas, layout);
  for (const glass of layout.windows) drawWindowFrame(canvas, glass);
  drawDoor(canvas, layout);
  drawBunting(canvas, layout);
}
