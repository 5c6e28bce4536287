import { gridSize, type Grid } from '../pixels';
import { Canvas, type Box, type Drawing, type Point } from './canvas';
import { washes } from './inks';
import type { RoomLayout } from './layout';
import { places, type Place } from './places';

export type Decor = Partial<Record<Place, Grid>>;

const shield: Grid = [
  'ji..................ji',
  'ijh................jih',
  '.ijh..............jih.',
  '..iAAAAAAAAAAAAAAAAh..',
  '...AzyyyyyyyyyyyyxA...',
  '...AyrrrrrrZZZZZZxA...',
  '...AyrrrrrwfZZZZZxA...',
  '...AyrrrwwwfffZZZxA...',
  '...AyrrwfwwffefZZxA...',
  '...AyrrwwfeeeffZZxA...',
  '...AyrrwwewfeffZZxA...',
  '...AyrrwewwffeeZZxA...',
  '...AyrrfeeeeeeEZZxA...',
  '...AyrrrffeeeEZZZxA...',
  '..yAAyrrrrfeZZZZxAAy..',
  '...yAyrrrrrZZZZZxAx...',
  '..GFxAyrrrrZZZZxAxGF..',
  '.GF..xAyxrrZZxxAx..GF.',
  'yx.....AAxxxxAA.....yx',
  '.........AAAA.........',
];

const map: Grid = [
  'AAAAAAAAAAAAAAAAAAAAAA',
  'AHHHHHHHHHHHHHHHHHHHGA',
  'AHCCCCCCCCCCCCCCCCCCFA',
  'AHCffeeeeeeeeeTTTTTTFA',
  'AHCfeeeEeeeeeeeTTVVTFA',
  'AHCeeeEYEeEeeeeTTTTTFA',
  'AHCeeEYYYEYEeeeeeTTTFA',
  'AHCeeeeeeeeeeererTTTFA',
  'AHCe2eeeeeFeFeereeTTFA',
  'AHC222eeFeeeeerereTTFA',
  'AHCl2leeeeeeeeeeeTTTFA',
  'AHCeFeeFee22eeTTTTTTFA',
  'AHCeeFeee2l2leTTVVTTFA',
  'AHCEEEEEEEEEETTTTTTTFA',
  'AGFFFFFFFFFFFFFFFFFFDA',
  'AAAAAAAAAAAAAAAAAAAAAA',
];

const chandelier: Grid = [
  '............AA............',
  '............gA............',
  '............AA............',
  '............gA............',
  '...........AAAA...........',
  '..z.......A....A.......z..',
  '..w.....zA......Az.....w..',
  '.dzd....w........w....dzd.',
  '..f....dzd......dzd....f..',
  '.wfe..A.f........f.A..wfe.',
  '.wfe.A.wfe......wfe.A.wfe.',
  '.ffeA..wfe......wfe..Affe.',
  'AAAAAAAffeAAAAAAffeAAAAAAA',
  'AHHGGGAAAAAGGGGAAAAAGGFFDA',
  '.AAFFFFFFFFFFFFFFFDDDDDAA.',
  '...AAAAAAAAAAAAAAAAAAAA...',
];

const fern: Grid = [
  '....3...',
  '.3.32.3.',
  '232213.2',
  '.12s2221',
  '..1211..',
  '.AbbbaA.',
  '.AcbbaA.',
  '..AbaA..',
];

/** What hangs or stands in a place until a cosmetic takes it. */
const fixtures: Decor = { wallLeft: shield, wallRight: map, ceiling: chandelier };

function drawHearthRug(canvas: Canvas, { x, y, width, height }: Box): void {
  for (let down = 1; down < height - 1; down += 2) canvas.rect('E', x + 2, y + down, width - 4, 1);
  canvas.rect('q', x + 4, y, width - 8, height);
  canvas.rect('x', x + 6, y + 2, width - 12, height - 4);
  canvas.rect('Z', x + 7, y + 3, width - 14, height - 6);
  canvas.layer();
  const middle = { x: x + width / 2, y: y + height / 2 };
  const diamond = (ink: string, across: number, size: number): void => {
    for (let step = 0; step < size; step++) {
      const half = (size - step) * 2 - 1;
      canvas.rect(ink, middle.x + across - half, middle.y - step - 1, half * 2, step * 2 + 2);
    }
  };
  diamond('q', 0, 7);
  diamond('b', 0, 5);
  diamond('r', 0, 4);
  diamond('d', 0, 2);
  for (const across of [-19, 19]) diamond('b', across, 2);
}

function cornerOf(grid: Grid, place: Place, box: Box): Point {
  const { width, height } = gridSize(grid);
  const spare = box.height - height;
  const down = { top: 0, middle: spare >> 1, bottom: spare }[places[place].anchor];
  return { x: box.x + ((box.width - width) >> 1), y: box.y + down };
}

/** Fills the places with the chosen cosmetics, and with the tavern's own things where none is. */
export function drawFurnishings(canvas: Canvas, layout: RoomLayout, decor: Decor): void {
  if (!decor.rug) drawHearthRug(canvas, layout.places.rug);
  canvas.layer();
  for (const place of ['floorLeft', 'floorRight'] as const) {
    const { x, y, width, height } = layout.places[place];
    if (decor[place]) canvas.oval(washes.shadow, x + width / 2, y + height - 1, 12, 3);
  }
  canvas.layer();
  for (const place of Object.keys(places) as Place[]) {
    const grid = decor[place] ?? fixtures[place];
    if (!grid || place === 'sill') continue;
    const { x, y } = cornerOf(grid, place, layout.places[place]);
    canvas.stamp(grid, x, y);
  }
  canvas.layer();
}

/** What stands on the sill, drawn apart from the rest because the weather moves behind it. */
export function drawSill(decor: Decor): Drawing {
  const canvas = new Canvas();
  canvas.stand(decor.sill ?? fern, places.sill.width / 2, places.sill.height);
  return canvas.drawing();
}
