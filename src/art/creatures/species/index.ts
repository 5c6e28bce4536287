import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { CreatureArt } from '../creatureArt';
import { axolotl } from './axolotl';
import { batteryImp } from './batteryImp';
import { bear } from './bear';
import { capybara } from './capybara';
import { cardKnight } from './cardKnight';
import { cartridge } from './cartridge';
import { corgi } from './corgi';
import { d20 } from './d20';
import { dragon } from './dragon';
import { duck } from './duck';
import { ember } from './ember';
import { fox } from './fox';
import { frog } from './frog';
import { ghost } from './ghost';
import { goblin } from './goblin';
import { golem } from './golem';
import { hamster } from './hamster';
import { hedgehog } from './hedgehog';
import { kraken } from './kraken';
import { meeple } from './meeple';
import { mimic } from './mimic';
import { mushroom } from './mushroom';
import { necroCat } from './necroCat';
import { otter } from './otter';
import { owl } from './owl';
import { parrot } from './parrot';
import { penguin } from './penguin';
import { phoenix } from './phoenix';
import { rabbit } from './rabbit';
import { raccoon } from './raccoon';
import { robot } from './robot';
import { rook } from './rook';
import { saveCrystal } from './saveCrystal';
import { skeleton } from './skeleton';
import { slime } from './slime';
import { turtle } from './turtle';

export const speciesArt: Record<SpeciesId, CreatureArt> = {
  ember,
  slime,
  mimic,
  goblin,
  d20,
  meeple,
  necroCat,
  cardKnight,
  golem,
  ghost,
  dragon,
  mushroom,
  robot,
  rook,
  skeleton,
  saveCrystal,
  phoenix,
  kraken,
  cartridge,
  batteryImp,
  corgi,
  owl,
  frog,
  fox,
  hedgehog,
  rabbit,
  capybara,
  penguin,
  raccoon,
  axolotl,
  turtle,
  duck,
  hamster,
  otter,
  parrot,
  bear,
};
