import type { Outlook, Sky } from '@/domain/weather/sky';
import { Canvas, scatter, type Drawing } from './canvas';
import { GLASS } from './layout';

export const VIEW_FRAMES = 16;

/** Three bands of sky from the top down, then clouds, far hills and near hills. */
type Tones = readonly [string, string, string, string, string, string];

const tones: Record<Sky, { day: Tones; night: Tones }> = {
  clear: {
    day: ['#4a9be0', '#6fbdf0', '#b0e4f5', '#ffffff', '#5a9fa8', '#3f9058'],
    night: ['#141a48', '#1d2a66', '#31468c', '#4a5a9c', '#1c2858', '#111a3a'],
  },
  cloud: {
    day: ['#7494c0', '#8fadd0', '#b9cfe0', '#eef2fa', '#628c9c', '#437c5c'],
    night: ['#171b3e', '#212850', '#313a68', '#535c8c', '#1e2548', '#131832'],
  },
  fog: {
    day: ['#a3aec4', '#b4bed0', '#c6cedb', '#e6eaf2', '#a3b1bf', '#7f969c'],
    night: ['#272c4c', '#333a5c', '#434b70', '#6c7498', '#394164', '#282f4e'],
  },
  rain: {
    day: ['#56688c', '#687ea2', '#8298b6', '#46547a', '#52708a', '#38625a'],
    night: ['#131733', '#1b2244', '#273158', '#323a62', '#19203e', '#0f142a'],
  },
  snow: {
    day: ['#7c90bc', '#92a6cc', '#adbedc', '#c8d3ea', '#ccd8ee', '#f2f6ff'],
    night: ['#1a2050', '#252e66', '#364280', '#454f88', '#5c6aa4', '#8f9cc6'],
  },
  storm: {
    day: ['#3a4064', '#4a5478', '#646e8e', '#2a2d4c', '#3c4c68', '#284648'],
    night: ['#14112e', '#1e1a42', '#2c2658', '#3a3364', '#191838', '#0e0e24'],
  },
};

const sun = ['..zzz..', '.zwwwz.', 'zwwwwzz', 'zwwwwzz', 'zwwwzzz', '.zzzzz.', '..zzz..'];
const moon = ['..wwf..', '.wwf...', 'wwf....', 'wwf....', 'wwwf..f', '.wwwff.', '..fff..'];
const bolt = ['...zw', '..zw.', '.zw..', 'zwwww', '..zw.', '..w..', '.zw..', '.w...', 'w....'];
const stars = [
  [3, 9],
  [7, 4],
  [12, 11],
  [13, 3],
  [19, 13],
  [29, 12],
  [5, 18],
  [26, 19],
] as const;

function drawCloud(canvas: Canvas, ink: string, x: number, y: number): void {
  canvas.rect(ink, x, y + 3, 14, 2);
  canvas.rect(ink, x + 1, y + 2, 11, 4);
  canvas.rect(ink, x + 3, y, 5, 2);
}

function drawHeavens(canvas: Canvas, { sky, isDay }: Outlook, frame: number, cloud: string): void {
  if (sky === 'clear' || sky === 'cloud') canvas.stamp(isDay ? sun : moon, 20, 4);
  if (sky === 'clear' && !isDay) {
    stars.forEach(([x, y], index) => {
      canvas.rect(((frame >> 1) + index) % 4 ? 'U' : 'h', x, y, 1, 1);
    });
  }
  canvas.layer();
  const drift = frame < VIEW_FRAMES / 2 ? 0 : 1;
  if (sky === 'clear' && isDay) drawCloud(canvas, cloud, drift, 8);
  if (sky === 'cloud') {
    drawCloud(canvas, cloud, drift, 4);
    drawCloud(canvas, cloud, 16 - drift, 8);
  }
  if (sky === 'rain' || sky === 'storm' || sky === 'snow') {
    for (const x of [-2, 9, 21]) drawCloud(canvas, cloud, x + drift, x === 9 ? 1 : -1);
  }
}

function drawLand(canvas: Canvas, far: string, near: string, isDay: boolean): void {
  canvas.oval(far, 6, 30, 14, 8);
  canvas.oval(far, 26, 31, 12, 7);
  canvas.rect(far, 23, 19, 4, 7);
  canvas.rect(far, 24, 17, 2, 2);
  canvas.oval(near, 22, 33, 18, 5);
  for (const [x, top] of [
    [3, 21],
    [9, 24],
  ] as const) {
    for (let down = 0; top + down < 32; down++) {
      const half = (down >> 1) - (down > 4 ? 1 : 0);
      canvas.rect(near, x - half, top + down, half * 2 + 1, 1);
    }
  }
  if (!isDay) canvas.rect('y', 24, 21, 1, 2);
}

function drawFalling(canvas: Canvas, { sky, isDay }: Outlook, frame: number, mist: string): void {
  for (let index = 0; index < 14; index++) {
    const x = (index * 7 + 2) % GLASS.width;
    const start = index * 12 + scatter(index, 3, 4);
    if (sky === 'snow') {
      const size = index % 3 ? 1 : 2;
      canvas.rect('w', x + (((frame >> 1) + index) % 2), (start + frame * 2) % 32, size, size);
    } else if (sky === 'rain' || sky === 'storm') {
      const y = (start + frame * 8) % 32;
      canvas.rect(isDay ? 'j' : 'i', x, y, 1, 2);
      canvas.rect(isDay ? 'j' : 'i', x - 1, y + 2, 1, 2);
    } else if (sky === 'fog' && index < 5) {
      const drift = Math.abs((frame >> 1) - 4) * (index % 2 ? 1 : -1);
      canvas.oval(`${mist}a0`, (index % 2 ? 22 : 9) + drift, 7 + index * 5, 14, 2);
    }
  }
}

/** One frame of what is seen through the glass, with the glazing bars over it. */
export function drawView(outlook: Outlook, frame: number): Drawing {
  const canvas = new Canvas();
  const [high, mid, low, cloud, far, near] = tones[outlook.sky][outlook.isDay ? 'day' : 'night'];
  const { width, height } = GLASS;
  canvas.rect(high, 0, 0, width, 10);
  canvas.rect(mid, 0, 10, width, 9);
  canvas.rect(low, 0, 19, width, height - 19);
  drawHeavens(canvas, outlook, frame, cloud);
  // The first frame is the one that stays under reduced motion, so it must look like a storm.
  if (outlook.sky === 'storm' && frame < 2) canvas.stamp(bolt, 6, 5);
  canvas.layer();
  drawLand(canvas, far, near, outlook.isDay);
  canvas.layer();
  drawFalling(canvas, outlook, frame, cloud);
  canvas.layer();
  canvas.rect('D', 15, 0, 2, height);
  canvas.rect('D', 0, 15, width, 1);
  canvas.rect('G', 15, 0, 1, height);
  [4, 2, 1, 1].forEach((length, down) => {
    canvas.rect('F', 0, down, length, 1);
    canvas.rect('F', width - length, down, length, 1);
  });
  return canvas.drawing();
}
