import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { colourOf, type Grid, type Inks } from '@/art/pixels';

/** A PNG that pixel grids are drawn on. Without a ground it is transparent. */
export class Picture {
  private readonly png: PNG;

  constructor(width: number, height: number, ground?: string) {
    this.png = new PNG({ width, height });
    if (ground) this.fill(0, 0, width, height, ground);
  }

  fill(left: number, top: number, width: number, height: number, colour: string): void {
    const rgba = Buffer.from(colour.slice(1).padEnd(8, 'f'), 'hex');
    const from = Math.max(0, left);
    const to = Math.min(this.png.width, left + width);
    if (to <= from) return;
    for (let y = Math.max(0, top); y < Math.min(this.png.height, top + height); y++) {
      this.png.data.fill(rgba, (y * this.png.width + from) * 4, (y * this.png.width + to) * 4);
    }
  }

  draw(grid: Grid, left: number, top: number, scale: number, inks?: Inks): void {
    grid.forEach((row, y) => {
      [...row].forEach((ink, x) => {
        if (ink === '.') return;
        this.fill(left + x * scale, top + y * scale, scale, scale, colourOf(ink, inks));
      });
    });
  }

  save(path: string): void {
    writeFileSync(path, PNG.sync.write(this.png));
  }
}
