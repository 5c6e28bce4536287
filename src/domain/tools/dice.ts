import { drawBelow, type Random } from './chance';

export const dieSides = [4, 6, 8, 10, 12, 20, 100] as const;
export type Sides = (typeof dieSides)[number];

export const MAX_DICE = 10;
export const MAX_MODIFIER = 99;

/** The dice in the hand, such as 3d6+2. */
export interface Dice {
  count: number;
  sides: Sides;
  modifier: number;
}

export interface Roll {
  sides: Sides;
  modifier: number;
  values: number[];
}

export function rollDice({ count, sides, modifier }: Dice, random: Random): Roll {
  if (!dieSides.includes(sides)) throw new RangeError(`There is no d${sides}`);
  if (!Number.isInteger(count) || count < 1 || count > MAX_DICE) {
    throw new RangeError(`Roll 1 to ${MAX_DICE} dice, not ${count}`);
  }
  if (!Number.isInteger(modifier) || Math.abs(modifier) > MAX_MODIFIER) {
    throw new RangeError(`A modifier is a whole number up to ±${MAX_MODIFIER}, not ${modifier}`);
  }
  const values = Array.from({ length: count }, () => drawBelow(sides, random) + 1);
  return { sides, modifier, values };
}

export function diceOf({ sides, modifier, values }: Roll): Dice {
  return { count: values.length, sides, modifier };
}

export function rollTotal({ values, modifier }: Roll): number {
  return values.reduce((sum, value) => sum + value, modifier);
}

/** How many d20s of a roll show this face. Other dice have no naturals. */
export function naturals({ sides, values }: Roll, face: 1 | 20): number {
  return sides === 20 ? values.filter((value) => value === face).length : 0;
}

export function signed(modifier: number): string {
  return modifier > 0 ? `+${modifier}` : String(modifier);
}

/** `3d6`, `1d20+5`, `2d8-1`. */
export function notation({ count, sides, modifier }: Dice): string {
  return `${count}d${sides}${modifier === 0 ? '' : signed(modifier)}`;
}

/** `3d100: 12 + 87 + 40 = 139`. The modifier is bracketed so that it does not read as a die. */
export function describeRoll(roll: Roll): string {
  const modifier = roll.modifier === 0 ? '' : ` (${signed(roll.modifier)})`;
  return `${notation(diceOf(roll))}: ${roll.values.join(' + ')}${modifier} = ${rollTotal(roll)}`;
}
