import type { Sides } from '@/domain/tools/dice';
import { gridSize, type Grid } from '../pixels';
import { numberGrid } from './digits';
import { DIE_SIZE, dieShapes, type Facet } from './shapes';

/** A facet's corners follow its tone. */
function covers(corners: Facet, x: number, y: number): boolean {
  let inside = false;
  for (let a = 1, b = corners.length - 2; a < corners.length; b = a, a += 2) {
    const ay = corners[a + 1]!;
    const by = corners[b + 1]!;
    if (ay > y === by > y) continue;
    if (x < corners[a]! + ((corners[b]! - corners[a]!) * (y - ay)) / (by - ay)) inside = !inside;
  }
  return inside;
}

function drawBody(sides: Sides): Grid {
  const { facets, tones } = dieShapes[sides];
  const places = Array.from({ length: DIE_SIZE }, (_, place) => place);
  const shown = places.map((y) =>
    places.map((x) => facets.find((facet) => covers(facet, x + 0.5, y + 0.5))),
  );
  const inkAt = (x: number, y: number): string => {
    const facet = shown[y]![x];
    const [above, left] = [shown[y - 1]?.[x], shown[y]![x - 1]];
    if (!facet) return above || left || shown[y + 1]?.[x] || shown[y]![x + 1] ? 'K' : '.';
    const front = facet === facets[0];
    if (front && (above !== facet || left !== facet)) return 'w';
    // Two facets of one tone would melt together without a crease.
    const creased = [above, left].some((other) => other !== facet && other?.[0] === facet[0]);
    return tones.charAt(creased ? Math.abs(facet[0] - 1) : facet[0]);
  };
  return places.map((y) => places.map((x) => inkAt(x, y)).join(''));
}

function withNumber(body: Grid, value: number, middleRow: number, middleColumn: number): Grid {
  const number = numberGrid(value);
  const { width, height } = gridSize(number);
  const left = Math.round(middleColumn - width / 2);
  const top = middleRow - Math.floor(height / 2);
  return body.map((row, y) =>
    [...row].map((ink, x) => (number[y - top]?.[x - left] === '#' ? 'K' : ink)).join(''),
  );
}

const drawn = new Map<string, Grid>();

/** A die showing `value`, or blank while it tumbles. */
export function dieGrid(sides: Sides, value?: number): Grid {
  const key = `${sides}:${value}`;
  let grid = drawn.get(key);
  if (!grid) {
    const { numberRow, numberColumn = DIE_SIZE / 2 } = dieShapes[sides];
    grid =
      value === undefined
        ? drawBody(sides)
        : withNumber(dieGrid(sides), value, numberRow, numberColumn);
    drawn.set(key, grid);
  }
  return grid;
}
