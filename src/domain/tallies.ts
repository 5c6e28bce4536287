/** Things that are counted as they happen, because they leave nothing to count later. */
export type Tally =
  | 'diceRolled'
  | 'natural20'
  | 'natural1'
  | 'firstPlayerPicked'
  | 'turnsPassed'
  | 'scoreSheetSaved'
  | 'phoneStretchAdded'
  | 'cardShared'
  | 'backupMade';
