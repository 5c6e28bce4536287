/** In the order of the Bestiary. These ids are stored in journals, so they never change. */
export const speciesIds = [
  'ember',
  'slime',
  'mimic',
  'goblin',
  'd20',
  'meeple',
  'necroCat',
  'cardKnight',
  'golem',
  'ghost',
  'dragon',
  'mushroom',
  'robot',
  'rook',
  'skeleton',
  'saveCrystal',
  'phoenix',
  'kraken',
  'cartridge',
  'batteryImp',
  'corgi',
  'owl',
  'frog',
  'fox',
  'hedgehog',
  'rabbit',
  'capybara',
  'penguin',
  'raccoon',
  'axolotl',
  'turtle',
  'duck',
  'hamster',
  'otter',
  'parrot',
  'bear',
] as const;

export type SpeciesId = (typeof speciesIds)[number];

/** Lives in the tavern from the first launch. */
export const STARTER = 'ember' satisfies SpeciesId;
