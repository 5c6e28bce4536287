// Makes the label font: Tiny5's Latin and Cyrillic with square digits, since its own 0, 6, 8 and 9
// are hard to tell apart.
import { readFileSync, writeFileSync } from 'node:fs';
import { Font, Glyph, loadSync, Path } from 'opentype.js';

const SOURCE = 'node_modules/@expo-google-fonts/tiny5';
const PIXELS_AN_EM = 8;

// prettier-ignore
const DIGITS = [
  '### .#. ### ### #.# ### ### ### ### ###',
  '#.# ##. ..# ..# #.# #.. #.. ..# #.# #.#',
  '#.# .#. ### .## ### ### ### ..# ### ###',
  '#.# .#. #.. ..# ..# ..# #.# .#. #.# ..#',
  '### ### ### ### ..# ### ### .#. ### ###',
].map((row) => row.split(' '));

const RANGES = [
  [0x20, 0x17f],
  [0x400, 0x45f],
  [0x2010, 0x2026],
  [0x2116, 0x2116],
  [0x2212, 0x2212],
] as const;

const tiny5 = loadSync(`${SOURCE}/400Regular/Tiny5_400Regular.ttf`);
const pixel = tiny5.unitsPerEm / PIXELS_AN_EM;

function digitPath(digit: number): Path {
  const path = new Path();
  DIGITS.forEach((row, y) => {
    for (const run of row[digit]?.matchAll(/#+/g) ?? []) {
      const [left, right] = [run.index * pixel, (run.index + run[0].length) * pixel];
      const top = (DIGITS.length - y) * pixel;
      path.moveTo(left, top);
      path.lineTo(left, top - pixel);
      path.lineTo(right, top - pixel);
      path.lineTo(right, top);
      path.close();
    }
  });
  return path;
}

const glyphs = [new Glyph({ name: '.notdef', advanceWidth: 4 * pixel, path: new Path() })];
for (const [first, last] of RANGES) {
  for (let unicode = first; unicode <= last; unicode++) {
    const letter = String.fromCodePoint(unicode);
    const { index, advanceWidth, path } = tiny5.charToGlyph(letter);
    const name = `uni${unicode.toString(16).toUpperCase().padStart(4, '0')}`;
    if (index > 0)
      glyphs.push(
        new Glyph({
          name,
          unicode,
          advanceWidth,
          path: /\d/.test(letter) ? digitPath(Number(letter)) : path,
        }),
      );
  }
}

const licence = readFileSync(`${SOURCE}/LICENSE_FONT`, 'utf8');
const { unitsPerEm, ascender, descender } = tiny5;
const font = new Font({
  familyName: 'Tavern Label',
  styleName: 'Regular',
  unitsPerEm,
  ascender,
  descender,
  glyphs,
  copyright: licence.split('\n')[0],
  license: 'SIL Open Font License 1.1',
});
writeFileSync('assets/fonts/TavernLabel.otf', Buffer.from(font.toArrayBuffer()));
writeFileSync('public/licences/Tiny5.txt', licence);
