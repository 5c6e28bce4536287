import { digestRipeFood } from './creatures/digest';
import { welcomeStarter } from './creatures/starter';
import type { Journal } from './journal';
import { seatMe } from './players/me';
import { turnWeek } from './quests/quests';
import { claimPastSeasons } from './seasons/seasons';

/**
 * Catches the journal up with the clock. It runs at every launch and return to the foreground,
 * and running it again changes nothing.
 */
export function upkeep(journal: Journal): Promise<void> {
  return journal.write(async (tx) => {
    await seatMe(tx);
    await welcomeStarter(tx);
    await digestRipeFood(tx);
    await turnWeek(tx);
    await claimPastSeasons(tx);
  });
}
