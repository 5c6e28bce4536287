/** Language-neutral families. They are stored in journals, so they never change. */
export const genres = [
  'action',
  'adventure',
  'rpg',
  'strategy',
  'roguelike',
  'cards',
  'platformer',
  'puzzle',
  'simulation',
  'shooter',
  'fighting',
  'racing',
  'sports',
  'horror',
  'survival',
  'sandbox',
  'music',
  'party',
  'casual',
  'coop',
  'dice',
] as const;

export type Genre = (typeof genres)[number];
