// Draws every creature on one sheet: npx tsx scripts/art/contactSheet.ts
// Given a path, it also writes every stage and frame there, with a dot where a hat sits.
import { creatureFrames, headTop, silhouette, SPRITE_SIZE, type Stage } from '@/art/creatures';
import { palette } from '@/art/palette';
import type { Grid } from '@/art/pixels';
import { speciesIds, type SpeciesId } from '@/domain/creatures/speciesIds';
import { Picture } from './picture';

const GROUND = '#4f4a6b';
const CARD = '#5a5579';
const STAGES: readonly Stage[] = [0, 1, 2, 3];
const CELL = SPRITE_SIZE + 2;
const GAP = 6;

type DrawCard = (sheet: Picture, species: SpeciesId, left: number, top: number) => void;

function sheetOfCards(columns: number, width: number, height: number, draw: DrawCard): Picture {
  const rows = Math.ceil(speciesIds.length / columns);
  const sheet = new Picture(columns * (width + GAP) + GAP, rows * (height + GAP) + GAP, GROUND);
  speciesIds.forEach((species, index) => {
    const left = GAP + (index % columns) * (width + GAP);
    const top = GAP + Math.floor(index / columns) * (height + GAP);
    sheet.fill(left, top, width, height, CARD);
    draw(sheet, species, left, top);
  });
  return sheet;
}

function atRest(species: SpeciesId, stage: Stage): Grid {
  return creatureFrames(species, stage).idle[0] ?? [];
}

/** Enlarged beside its silhouette, over its four stages at the size that a phone shows. */
const drawPortrait: DrawCard = (sheet, species, left, top) => {
  sheet.draw(atRest(species, 1), left + 20, top + 6, 4);
  sheet.draw(silhouette(species), left + CELL * 5, top + 38, 3);
  for (const stage of STAGES) {
    sheet.draw(atRest(species, stage), left + stage * CELL * 2 + 2, top + CELL * 4 + 4, 2);
  }
};

/** A row for each stage: the idle loop, then the blink. */
const drawFrames: DrawCard = (sheet, species, left, top) => {
  for (const stage of STAGES) {
    const { idle, blink } = creatureFrames(species, stage);
    [...idle, blink].forEach((grid, frame) => {
      const x = left + frame * CELL * 2;
      const y = top + stage * CELL * 2;
      const head = headTop(species, stage, frame % idle.length);
      sheet.draw(grid, x, y, 2);
      sheet.fill(x + head.x * 2, y + head.y * 2, 2, 2, palette.K);
    });
  }
};

sheetOfCards(6, CELL * 8, CELL * 6 + 4, drawPortrait).save('docs/images/creatures.png');

const framesPath = process.argv[2];
if (framesPath) sheetOfCards(6, CELL * 10, CELL * 8, drawFrames).save(framesPath);
