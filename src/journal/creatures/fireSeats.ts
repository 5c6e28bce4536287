import { eq } from 'drizzle-orm';
import { creatures } from '@/db/schema';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { Journal } from '../journal';

export const fireSeats = [1, 2, 3] as const;
export type FireSeat = (typeof fireSeats)[number];

/** Whoever had the seat takes the one that this creature leaves, if it leaves one. */
export function seatByFire(
  journal: Journal,
  species: SpeciesId,
  seat: FireSeat | null,
): Promise<void> {
  return journal.write(async ({ db }) => {
    const itself = eq(creatures.speciesId, species);
    const mover = await db.select().from(creatures).where(itself).get();
    if (!mover || mover.fireSeat === seat) return;
    await db.update(creatures).set({ fireSeat: null }).where(itself);
    if (seat === null) return;
    await db
      .update(creatures)
      .set({ fireSeat: mover.fireSeat })
      .where(eq(creatures.fireSeat, seat));
    await db.update(creatures).set({ fireSeat: seat }).where(itself);
  });
}
