import { desc, gt, lte } from 'drizzle-orm';
import { rolls } from '@/db/schema';
import { naturals, rollDice, type Dice, type Roll } from '@/domain/tools/dice';
import type { Journal, Reader } from '../journal';
import { tally } from '../tallies/tally';

const KEPT_ROLLS = 100;

export type StoredRoll = Roll & { id: number; rolledAt: number };

/** The roll is stored before it is shown, so closing the app cannot take a bad one back. */
export function roll(journal: Journal, dice: Dice): Promise<StoredRoll> {
  return journal.write(async (tx) => {
    const rolled = { ...rollDice(dice, tx.random), rolledAt: tx.clock.now() };
    const { id } = await tx.db.insert(rolls).values(rolled).returning({ id: rolls.id }).get();
    await tx.db.delete(rolls).where(lte(rolls.id, id - KEPT_ROLLS));
    await tally(tx, 'diceRolled', dice.count);
    if (naturals(rolled, 20) > 0) await tally(tx, 'natural20', naturals(rolled, 20));
    if (naturals(rolled, 1) > 0) await tally(tx, 'natural1', naturals(rolled, 1));
    return { ...rolled, id };
  });
}

/** The latest first. */
export async function rollHistory({ db }: Reader): Promise<StoredRoll[]> {
  return (await db.select().from(rolls).orderBy(desc(rolls.id))) as StoredRoll[];
}

export function clearRolls(journal: Journal): Promise<void> {
  return journal.write(async ({ db }) => {
    await db.delete(rolls).where(gt(rolls.id, 0));
  });
}
