import type { Grid } from '../pixels';

/** Bold figures for the faces of dice. The 1 is narrow so that 100 fits. */
const figures: Record<string, string> = {
  0: '.###. ##.## ##.## ##.## ##.## ##.## .###.',
  1: '.## ### .## .## .## .## .##',
  2: '####. ...## ...## .###. ##... ##... #####',
  3: '####. ...## ...## .###. ...## ...## ####.',
  4: '##.## ##.## ##.## ##### ...## ...## ...##',
  5: '##### ##... ####. ...## ...## ...## ####.',
  6: '.###. ##... ####. ##.## ##.## ##.## .###.',
  7: '##### ...## ...## ..##. ..##. .##.. .##..',
  8: '.###. ##.## ##.## .###. ##.## ##.## .###.',
  9: '.###. ##.## ##.## ##.## .#### ...## .###.',
};

/** A number as rows of `#` and `.`. */
export function numberGrid(value: number): Grid {
  const digits = [...String(value)].map((digit) => figures[digit]!.split(' '));
  return digits[0]!.map((_, row) => digits.map((digit) => digit[row]).join('.'));
}
