import { palette } from './palette';

/** Rows of letters of equal length, one letter a pixel and `.` for nothing. */
export type Grid = readonly string[];

/** Letter to colour. */
export type Inks = Readonly<Record<string, string>>;

export interface PixelPath {
  ink: string;
  d: string;
}

export function gridSize(grid: Grid): { width: number; height: number } {
  return { width: grid[0]?.length ?? 0, height: grid.length };
}

/** A letter's colour: from `inks` where it has one, otherwise from the shared palette. */
export function colourOf(ink: string, inks?: Inks): string {
  const colour = inks?.[ink] ?? (palette as Inks)[ink];
  if (colour === undefined) throw new Error(`No colour for the letter "${ink}"`);
  return colour;
}

const traced = new WeakMap<Grid, PixelPath[]>();

/** One SVG path per letter, made of horizontal runs. */
export function trace(grid: Grid): PixelPath[] {
  const known = traced.get(grid);
  if (known) return known;
  const runs = new Map<string, string>();
  grid.forEach((row, y) => {
    for (let x = 0; x < row.length;) {
      const ink = row.charAt(x);
      let length = 1;
      while (row.charAt(x + length) === ink) length++;
      if (ink !== '.') runs.set(ink, `${runs.get(ink) ?? ''}M${x} ${y}h${length}v1h-${length}z`);
      x += length;
    }
  });
  const paths = [...runs].map(([ink, d]) => ({ ink, d }));
  traced.set(grid, paths);
  return paths;
}
