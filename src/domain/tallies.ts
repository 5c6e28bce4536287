/** Things that are counted as they happen, because they leave nothing to count later. */
export const tallyNames = [
  'diceRolled',
  'natural20',
  'natural1',
  'firstPlayerPicked',
  'turnsPassed',
  'scoreSheetSaved',
  'cardShared',
  'backupMade',
] as const;

export type TallyName = (typeof tallyNames)[number];
