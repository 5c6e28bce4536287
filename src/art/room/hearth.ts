import { Canvas, scatter, type Box, type Drawing } from './canvas';
import { washes } from './inks';
import { HEARTH_HALF, type RoomLayout } from './layout';
import { books, candlestick } from './props';

const MANTEL_HEIGHT = 47;
const CANDLE_ACROSS = -23;

function drawStonework(canvas: Canvas, { x, y, width, height }: Box): void {
  canvas.rect('I', x, y, width, height);
  const stones: Box[] = [];
  for (let bottom = y + height, course = 0; bottom > y; bottom -= 6, course++) {
    for (let left = x + 1; left < x + width - 1;) {
      const room = x + width - left;
      const wanted = 7 + scatter(course, left - x, 6);
      const length = room - wanted < 5 ? room : wanted;
      const top = Math.max(y, bottom - 6);
      stones.push({ x: left, y: top, width: length - 1, height: bottom - top - 1 });
      left += length;
    }
  }
  for (const stone of stones) canvas.rect('J', stone.x, stone.y, stone.width, stone.height);
  for (const stone of stones) {
    const face = ['L', 'L', 'M', '#6b5460'][scatter(stone.x - x, y + height - stone.y, 4)] ?? 'L';
    canvas.rect(face, stone.x, stone.y, stone.width - 1, stone.height - 1);
  }
  for (const stone of stones) canvas.rect('#8a7986', stone.x + 1, stone.y, stone.width - 4, 1);
  canvas.layer();
}

function drawFirebox(canvas: Canvas, x: number, y: number): void {
  canvas.arch('I', x, y, 22, 38);
  canvas.arch('N', x, y, 21, 37);
  canvas.layer();
  for (let up = 6; up < 30; up += 7) canvas.rect('J', x - 21, y - up, 42, 1);
  for (const across of [-13, -4, 3, 12]) {
    canvas.rect('J', x + across, y - (Math.abs(across) > 5 ? 35 : 37), 1, 6);
  }
  canvas.arch('d', x, y, 18, 32);
  canvas.arch('K', x, y, 17, 32);
  canvas.arch('m', x, y, 15, 26);
  canvas.arch('a', x, y, 13, 21);
  canvas.layer();
  for (let up = 4, course = 0; up < 24; up += 4, course++) {
    canvas.rect('C', x - 15, y - up, 30, 1);
    for (let across = -12 + (course % 2) * 4; across < 14; across += 8) {
      canvas.rect('C', x + across, y - up, 1, 4);
    }
  }
  canvas.layer();
}

export function drawHearth(canvas: Canvas, { middle, floorTop }: RoomLayout): void {
  const mantel = floorTop - MANTEL_HEIGHT;
  const left = middle - HEARTH_HALF;
  const width = HEARTH_HALF * 2;
  canvas.rect(washes.shadow, middle - 22, 0, 44, mantel);
  canvas.rect(washes.shadow, left - 2, mantel + 4, width + 4, MANTEL_HEIGHT - 4);
  canvas.rect(washes.shadow, left - 3, floorTop + 3, width + 6, 7);
  canvas.layer();
  drawStonework(canvas, { x: middle - 20, y: 0, width: 40, height: mantel });
  drawStonework(canvas, { x: left, y: mantel, width, height: MANTEL_HEIGHT + 1 });
  drawFirebox(canvas, middle, floorTop);

  canvas.rect(washes.shadow, left, mantel + 6, width, 2);
  canvas.rect('A', left - 3, mantel - 1, width + 6, 7);
  canvas.rect('F', left - 2, mantel, width + 4, 5);
  canvas.rect('G', left - 2, mantel + 2, width + 4, 1);
  canvas.rect('H', left - 2, mantel, width + 4, 2);
  canvas.layer();
  canvas.rect('I', left - 2, floorTop, width + 4, 8);
  canvas.rect('L', left - 1, floorTop, width + 2, 7);
  canvas.rect('N', left - 1, floorTop, width + 2, 4);
  canvas.oval('e', middle, floorTop + 2, 21, 2);
  canvas.rect('d', middle - 14, floorTop, 28, 2);
  for (const across of [-16, 0, 15]) canvas.rect('J', middle + across, floorTop + 4, 1, 3);
  canvas.layer();
  canvas.stand(candlestick, middle + CANDLE_ACROSS, mantel + 1);
  canvas.stand(books, middle - 10, mantel + 1);
  canvas.layer();
}

export const FIRE_FRAMES = 4;
const FIRE_SIZE = { width: HEARTH_HALF * 2, height: MANTEL_HEIGHT + 12 };

/** The part of the room that `drawFire` covers. */
export function fireBox({ middle, floorTop }: RoomLayout): Box {
  return { x: middle - HEARTH_HALF, y: floorTop - FIRE_SIZE.height, ...FIRE_SIZE };
}

const tongues = [
  { across: -7, half: 4.5, heights: [15, 19, 14, 11] },
  { across: 0, half: 6.5, heights: [26, 22, 24, 27] },
  { across: 7, half: 4.5, heights: [13, 12, 19, 16] },
];
const flameShells = [
  ['r', 1],
  ['c', 0.86],
  ['d', 0.68],
  ['z', 0.52],
  ['w', 0.3],
] as const;
const candleFlames = [
  ['.d.', '.z.', 'dwd', '.z.'],
  ['d..', '.z.', 'dwd', '.z.'],
  ['...', '.d.', 'dwd', '.z.'],
  ['..d', '.z.', 'dwd', '.z.'],
];
const burningLogs = [
  '....AAAAA........AAAAA....',
  '..AADFFDDAAAccAAADDFFDAA..',
  '.AHGADDDDCCAzdACCDDDDAGHA.',
  '.AGFACCbcCCAdcACcbCCCAFGA.',
  '..AAbcdzdcbcddcbcdzdcbAA..',
];

/** One frame of the fire and of the candle on the mantel. */
export function drawFire(frame: number): Drawing {
  const canvas = new Canvas();
  const x = HEARTH_HALF;
  const base = FIRE_SIZE.height - 2;
  for (const [ink, scale] of flameShells) {
    for (const tongue of tongues) {
      const height = Math.round((tongue.heights[frame] ?? 0) * scale);
      for (let up = 0; up < height; up++) {
        const rise = up / height;
        const half = tongue.half * Math.sqrt(scale) * Math.cos((rise - 0.15) * 1.8) + 0.2;
        const sway = Math.sin(up / 3.5 - (frame * Math.PI) / 2 + tongue.across) * (up / 14);
        const left = Math.round(x + tongue.across * (0.5 + scale / 2) + sway - half);
        canvas.rect(ink, left, base - up - 1, Math.max(1, Math.round(half * 2)), 1);
      }
    }
  }
  canvas.rect('d', x - 9 + (frame % 2), base - 19 - frame * 2, 1, 1);
  canvas.rect('z', x + 8 - (frame % 2), base - 19 - ((frame + 2) % 4) * 2, 1, 1);
  canvas.layer();
  canvas.stand(burningLogs, x, FIRE_SIZE.height);
  canvas.stand(candleFlames[frame] ?? [], x + CANDLE_ACROSS, 6);
  return canvas.drawing();
}
