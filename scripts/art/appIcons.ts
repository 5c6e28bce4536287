// Draws the app's icons into assets/ and public/: npm run script -- scripts/art/appIcons.ts
import { mkdirSync } from 'node:fs';
import { creatureFrames } from '@/art/creatures';
import { drawOver, OUTLINE_INKS } from '@/art/creatures/gridEdits';
import { emblems } from '@/art/emblems';
import { gridSize, type Grid } from '@/art/pixels';
import { STARTER } from '@/domain/creatures/speciesIds';
import { Picture } from './picture';

const NIGHT = '#1b1226';
const WHITE = { '#': '#ffffff' };

/** Rings of firelight from the outside in, with radii in art pixels. */
const GLOW = [
  { radius: 29, colour: '#2a1c38' },
  { radius: 23, colour: '#382348' },
  { radius: 18, colour: '#4a2a5c' },
];

const [ember = []] = creatureFrames(STARTER, 1).idle;

/** The starter, with a die in front of it. */
const mascot = drawOver(Array<string>(34).fill('.'.repeat(38)), [
  { x: 7, y: 0, pixels: ember.join('\n') },
  { x: 0, y: 18, pixels: emblems.dice.join('\n') },
]);

/** Android tints these itself, so only the shape counts. Outlines and the face become holes. */
function stencil(grid: Grid): Grid {
  return grid.map((row) => row.replace(/[^.]/g, (ink) => (OUTLINE_INKS.includes(ink) ? '.' : '#')));
}

function glow(picture: Picture, size: number, scale: number): void {
  for (const { radius, colour } of GLOW) {
    for (let y = -radius; y < radius; y++) {
      const half = Math.round(Math.sqrt(radius ** 2 - (y + 0.5) ** 2)) * scale;
      picture.fill(size / 2 - half, size / 2 + y * scale, half * 2, scale, colour);
    }
  }
}

interface Icon {
  file: string;
  size: number;
  scale: number;
  grid: Grid;
  ground?: true;
}

// Launchers may crop an adaptive icon to a circle of 61% of its width, and a maskable one to 80%.
// The splash screen of Android 12 crops to a circle too.
const icons: Icon[] = [
  { file: 'assets/icon.png', size: 1024, scale: 23, grid: mascot, ground: true },
  { file: 'assets/adaptive-background.png', size: 1024, scale: 13, grid: [], ground: true },
  { file: 'assets/adaptive-foreground.png', size: 1024, scale: 13, grid: mascot },
  { file: 'assets/adaptive-monochrome.png', size: 1024, scale: 13, grid: stencil(mascot) },
  { file: 'assets/splash.png', size: 1024, scale: 20, grid: mascot },
  { file: 'assets/notification.png', size: 96, scale: 3, grid: stencil(ember) },
  { file: 'public/icons/favicon.png', size: 64, scale: 2, grid: ember },
  { file: 'public/icons/apple-touch.png', size: 180, scale: 4, grid: mascot, ground: true },
  { file: 'public/icons/192.png', size: 192, scale: 4, grid: mascot, ground: true },
  { file: 'public/icons/512.png', size: 512, scale: 11, grid: mascot, ground: true },
  { file: 'public/icons/maskable.png', size: 512, scale: 8, grid: mascot, ground: true },
];

mkdirSync('assets', { recursive: true });
mkdirSync('public/icons', { recursive: true });
for (const { file, size, scale, grid, ground } of icons) {
  const picture = new Picture(size, size, ground && NIGHT);
  const { width, height } = gridSize(grid);
  if (ground) glow(picture, size, scale);
  picture.draw(grid, (size - width * scale) / 2, (size - height * scale) / 2, scale, WHITE);
  picture.save(file);
}
