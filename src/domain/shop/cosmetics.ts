/** Where a cosmetic goes: a place in the room, or a creature's head. */
export const slots = [
  'hat',
  'wallLeft',
  'wallRight',
  'ceiling',
  'mantel',
  'bar',
  'sill',
  'rug',
  'floorLeft',
  'floorRight',
] as const;

export type Slot = (typeof slots)[number];

export const prices = [100, 400, 1000, 3000] as const;

export type Price = (typeof prices)[number];

/** In the order of the shelves. These ids are stored in journals, so they never change. */
export const cosmetics = {
  partyHat: { slot: 'hat', price: 100 },
  cactus: { slot: 'sill', price: 100 },
  dartboard: { slot: 'wallRight', price: 100 },
  cheeseBoard: { slot: 'bar', price: 100 },
  potions: { slot: 'mantel', price: 100 },
  ragRug: { slot: 'rug', price: 100 },
  herbs: { slot: 'ceiling', price: 100 },
  fern: { slot: 'floorRight', price: 100 },
  bobbleHat: { slot: 'hat', price: 100 },
  snowGlobe: { slot: 'mantel', price: 100 },
  sprout: { slot: 'hat', price: 100 },
  tulips: { slot: 'sill', price: 100 },
  strawHat: { slot: 'hat', price: 100 },
  lemonade: { slot: 'bar', price: 100 },
  toadstoolCap: { slot: 'hat', price: 100 },
  pumpkin: { slot: 'sill', price: 100 },
  hornedHelmet: { slot: 'hat', price: 400 },
  lute: { slot: 'wallLeft', price: 400 },
  fishbowl: { slot: 'sill', price: 400 },
  diceTower: { slot: 'bar', price: 400 },
  crystalBall: { slot: 'mantel', price: 400 },
  chessRug: { slot: 'rug', price: 400 },
  spareLives: { slot: 'wallRight', price: 400 },
  topHat: { slot: 'hat', price: 400 },
  antlers: { slot: 'hat', price: 400 },
  wreath: { slot: 'wallLeft', price: 400 },
  flowerCrown: { slot: 'hat', price: 400 },
  meadowRug: { slot: 'rug', price: 400 },
  shipInBottle: { slot: 'mantel', price: 400 },
  watermelonRug: { slot: 'rug', price: 400 },
  witchHat: { slot: 'hat', price: 400 },
  applePie: { slot: 'bar', price: 400 },
  crown: { slot: 'hat', price: 1000 },
  armour: { slot: 'floorRight', price: 1000 },
  heroSword: { slot: 'wallLeft', price: 1000 },
  summoningCircle: { slot: 'rug', price: 1000 },
  iceChandelier: { slot: 'ceiling', price: 1000 },
  firTree: { slot: 'floorLeft', price: 1000 },
  cuckooClock: { slot: 'wallRight', price: 1000 },
  cherryTree: { slot: 'floorRight', price: 1000 },
  pirateHat: { slot: 'hat', price: 1000 },
  paperLanterns: { slot: 'ceiling', price: 1000 },
  harvestMoon: { slot: 'wallRight', price: 1000 },
  cauldron: { slot: 'floorLeft', price: 1000 },
  arcade: { slot: 'floorLeft', price: 3000 },
  portal: { slot: 'floorRight', price: 3000 },
  orrery: { slot: 'ceiling', price: 3000 },
  dragonHoard: { slot: 'rug', price: 3000 },
} as const satisfies Record<string, { slot: Slot; price: Price }>;

export type CosmeticId = keyof typeof cosmetics;

export const cosmeticIds = Object.keys(cosmetics) as CosmeticId[];

/** Each calendar quarter's rewards, for levels 5, 10, 15, 20, 25 and 30. */
export const seasonCosmetics: Record<1 | 2 | 3 | 4, readonly CosmeticId[]> = {
  1: ['bobbleHat', 'snowGlobe', 'antlers', 'wreath', 'iceChandelier', 'firTree'],
  2: ['sprout', 'tulips', 'flowerCrown', 'meadowRug', 'cuckooClock', 'cherryTree'],
  3: ['strawHat', 'lemonade', 'shipInBottle', 'watermelonRug', 'pirateHat', 'paperLanterns'],
  4: ['toadstoolCap', 'pumpkin', 'witchHat', 'applePie', 'harvestMoon', 'cauldron'],
};
