/** The id of the reserved row that stands for the journal's owner. */
export const ME = 'me';

/** What an export writes for the id of a seat that has no player. */
export const GUEST_ID = 'guest';

export const playerColours = [
  'amber',
  'coral',
  'sky',
  'lime',
  'violet',
  'teal',
  'pink',
  'orange',
  'steel',
  'cream',
] as const;
export type PlayerColour = (typeof playerColours)[number];

/** Colours are handed out in turn, starting after mine. */
export function nthColour(playersSoFar: number): PlayerColour {
  return playerColours[playersSoFar % playerColours.length] ?? 'amber';
}
