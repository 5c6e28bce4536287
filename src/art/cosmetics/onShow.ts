import type { CosmeticId } from '@/domain/shop/cosmetics';
import type { Spot } from '@/domain/shop/shelf';
import type { Grid } from '../pixels';
import { cosmeticArt } from '.';

/** The drawings of what is on show: the room's decor by place, and each hat by its wearer. */
export function artOnShow(onShow: Partial<Record<Spot, CosmeticId>>): Partial<Record<Spot, Grid>> {
  return Object.fromEntries(Object.entries(onShow).map(([spot, id]) => [spot, cosmeticArt[id]]));
}
