import { colourOf, gridSize, type Grid } from '../pixels';
import { roomInks } from './inks';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** SVG paths to fill in order. */
export type Drawing = readonly { colour: string; d: string }[];

/**
 * Gathers rectangles into one path per colour and layer, which keeps a whole room to a few hundred
 * paths. Within a layer, colours are painted in the order of their first use.
 */
export class Canvas {
  private readonly finished: { colour: string; d: string }[] = [];
  private paths = new Map<string, string>();

  /** `ink` is a letter of the room's inks or of the shared palette, or a `#` colour. */
  rect(ink: string, x: number, y: number, width: number, height: number): void {
    if (width <= 0 || height <= 0) return;
    this.paths.set(ink, `${this.paths.get(ink) ?? ''}M${x} ${y}h${width}v${height}h-${width}z`);
  }

  /** What is drawn next covers everything drawn so far. */
  layer(): void {
    for (const [ink, d] of this.paths) {
      this.finished.push({ colour: ink.length > 1 ? ink : colourOf(ink, roomInks), d });
    }
    this.paths = new Map();
  }

  stamp(grid: Grid, x: number, y: number): void {
    grid.forEach((row, down) => {
      let across = 0;
      for (const run of row.match(/(.)\1*/g) ?? []) {
        if (run[0] !== '.') this.rect(run.charAt(0), x + across, y + down, run.length, 1);
        across += run.length;
      }
    });
  }

  /** Stamps a grid with the middle of its lower edge at this point. */
  stand(grid: Grid, x: number, y: number): void {
    const { width, height } = gridSize(grid);
    this.stamp(grid, x - (width >> 1), y - height);
  }

  oval(ink: string, x: number, y: number, radiusX: number, radiusY: number): void {
    for (const row of ovalRows(radiusX, radiusY)) {
      this.rect(ink, x - row.half, y + row.y, row.half * 2, row.height);
    }
  }

  /** A round-topped opening that stands with the middle of its foot at this point. */
  arch(ink: string, x: number, y: number, half: number, height: number): void {
    const rise = Math.min(half, 11);
    this.oval(ink, x, y - height + rise, half, rise);
    this.rect(ink, x - half, y - height + rise, half * 2, height - rise);
  }

  drawing(): Drawing {
    this.layer();
    return this.finished;
  }
}

/** An oval as a stack of centred slabs, from the top down. */
export function ovalRows(
  radiusX: number,
  radiusY: number,
): { y: number; height: number; half: number }[] {
  const rows: { y: number; height: number; half: number }[] = [];
  for (let y = -radiusY; y < radiusY; y++) {
    const half = Math.round(radiusX * Math.sqrt(1 - ((y + 0.5) / radiusY) ** 2));
    const last = rows[rows.length - 1];
    if (last?.half === half) last.height++;
    else rows.push({ y, height: 1, half });
  }
  return rows;
}

/** A whole number below `count` that looks random and is always the same for the same spot. */
export function scatter(a: number, b: number, count: number): number {
  const mixed = Math.imul(a + 101, 374761393) ^ Math.imul(b + 57, 668265263);
  return (Math.imul(mixed ^ (mixed >>> 13), 1274126177) >>> 12) % count;
}
