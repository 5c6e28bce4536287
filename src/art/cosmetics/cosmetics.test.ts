import { cosmeticIds, cosmetics } from '@/domain/shop/cosmetics';
import { emblems } from '../emblems';
import { icons } from '../icons';
import { palette } from '../palette';
import { gridSize } from '../pixels';
import { HAT_SIZE, places } from '../room/places';
import { cosmeticArt } from '.';

const inks = Object.keys(palette).join('');
const rowsOf = (letters, width, height) =>
  Array(height).fill(expect.stringMatching(new RegExp(`^[.${letters}]{${width}}$`)));

test.each(cosmeticIds)('%s fits its place and keeps to the palette', (id) => {
  const room = { ...places, hat: HAT_SIZE }[cosmetics[id].slot];
  const { width, height } = gridSize(cosmeticArt[id]);
  expect(width).toBeLessThanOrEqual(room.width);
  expect(height).toBeLessThanOrEqual(room.height);
  expect(cosmeticArt[id]).toEqual(rowsOf(inks, width, height));
});

test('no two cosmetics share a drawing', () => {
  expect(new Set(Object.values(cosmeticArt).map(String)).size).toBe(48);
});

test('icons are 12x12 in one ink, and emblems 16x16 in the palette', () => {
  for (const icon of Object.values(icons)) expect(icon).toEqual(rowsOf('#', 12, 12));
  for (const emblem of Object.values(emblems)) expect(emblem).toEqual(rowsOf(inks, 16, 16));
});
