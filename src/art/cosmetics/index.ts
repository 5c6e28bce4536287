import type { CosmeticId } from '@/domain/shop/cosmetics';
import type { Grid } from '../pixels';
import { ceiling } from './ceiling';
import { floor } from './floor';
import { hats } from './hats';
import { ornaments } from './ornaments';
import { rugs } from './rugs';
import { walls } from './walls';

export const cosmeticArt: Record<CosmeticId, Grid> = {
  ...ceiling,
  ...floor,
  ...hats,
  ...ornaments,
  ...rugs,
  ...walls,
};
