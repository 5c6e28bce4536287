import type { Ink } from '../palette';
import type { Grid } from '../pixels';
import type { Patch } from './creatureArt';

/** The dark tints that may stand at a creature's edge. */
export const OUTLINE_INKS = 'kKam1q6gB';

function stamp(grid: Grid, patches: readonly Patch[], covers: (under: string) => boolean): Grid {
  const rows = [...grid];
  for (const { x, y, pixels } of patches) {
    for (const [down, line] of pixels.trim().split(/\s+/).entries()) {
      const row = rows[y + down] ?? '';
      const painted = row.slice(x, x + line.length).replace(/./g, (under, across: number) => {
        const ink = line.charAt(across);
        if (ink === '.' || !covers(under)) return under;
        return ink === '_' ? '.' : ink;
      });
      rows[y + down] = row.slice(0, x) + painted + row.slice(x + line.length);
    }
  }
  return rows;
}

export function drawOver(grid: Grid, patches: readonly Patch[]): Grid {
  return stamp(grid, patches, () => true);
}

export function drawBehind(grid: Grid, patches: readonly Patch[]): Grid {
  return stamp(grid, patches, (under) => under === '.');
}

export function swapInks(grid: Grid, inks: Partial<Record<Ink, Ink>>): Grid {
  const swapped = new RegExp(`[${Object.keys(inks).join('')}]`, 'g');
  return grid.map((row) => row.replace(swapped, (ink) => inks[ink as Ink] ?? ink));
}

/** Outlines the empty pixels of `row` that now touch bare colour in `neighbour`. */
function mend(row: string, neighbour: string, outline: Ink): string {
  return row.replace(/\./g, (empty, x: number) => {
    const ink = neighbour.charAt(x);
    return ink === empty || OUTLINE_INKS.includes(ink) ? empty : outline;
  });
}

function without(lines: Grid, dropped: readonly number[], outline: Ink): Grid {
  const kept: string[] = [];
  lines.forEach((line, index) => {
    if (dropped.includes(index)) return;
    const before = dropped.includes(index - 1) ? kept.pop() : undefined;
    if (before === undefined) kept.push(line);
    else kept.push(mend(before, line, outline), mend(line, before, outline));
  });
  return kept;
}

function transpose(grid: Grid): Grid {
  return [...(grid[0] ?? '')].map((_, x) => grid.map((row) => row.charAt(x)).join(''));
}

/** What is above a dropped row sinks, so the feet stay on the floor. */
export function dropRows(grid: Grid, rows: readonly number[], outline: Ink): Grid {
  const empty = '.'.repeat(grid[0]?.length ?? 0);
  return [...rows.map(() => empty), ...without(grid, rows, outline)];
}

/** Both sides move in, so the creature stays in the middle. */
export function dropColumns(grid: Grid, columns: readonly number[], outline: Ink): Grid {
  const left = '.'.repeat(Math.floor(columns.length / 2));
  return transpose(without(transpose(grid), columns, outline)).map((row) =>
    (left + row).padEnd(row.length + columns.length, '.'),
  );
}

export function rowAfterDrop(y: number, rows: readonly number[]): number {
  return y + rows.filter((row) => row > y).length;
}

export function columnAfterDrop(x: number, columns: readonly number[]): number {
  return x + Math.floor(columns.length / 2) - columns.filter((column) => column < x).length;
}
