import { eq, isNotNull, notInArray, sql } from 'drizzle-orm';
import { games, stretches } from '@/db/schema';
import { fold } from '@/domain/text/fold';
import { DAY } from '@/domain/time/clock';
import type { InstalledApp, UsageSource } from '@/platform/usage/UsageSource';
import { removeDraft } from '../drafts/drafts';
import { insertGame } from '../games/addGame';
import { gameLabel, type GameLabel } from '../games/gameChoices';
import type { Journal, Reader, Tx } from '../journal';

/** When the usage log was last read. Without it, all that Android still has is read. */
export const READ_AT_DRAFT = 'usageReadAt';
const RANKED_OVER_MS = 30 * DAY;

export type LinkedGame = GameLabel & { packageName: string };
export type LinkableApp = InstalledApp & { usedMs: number };

export function linkedGames({ db }: Reader): Promise<LinkedGame[]> {
  return db
    .select({ ...gameLabel, packageName: sql<string>`${games.androidPackage}` })
    .from(games)
    .where(isNotNull(games.androidPackage))
    .orderBy(games.searchKey);
}

/** The phone's apps that are not linked: games first, then by recent use. None of it is stored. */
export async function linkableApps(reader: Reader, usage: UsageSource): Promise<LinkableApp[]> {
  const now = reader.clock.now();
  const [apps, totals, linked] = await Promise.all([
    usage.launchableApps(),
    usage.totals(now - RANKED_OVER_MS, now),
    linkedGames(reader),
  ]);
  return apps
    .filter((app) => !linked.some((game) => game.packageName === app.packageName))
    .map((app) => ({ ...app, usedMs: totals[app.packageName] ?? 0 }))
    .sort(
      (a, b) =>
        Number(b.isGame) - Number(a.isGame) ||
        b.usedMs - a.usedMs ||
        (fold(a.label) < fold(b.label) ? -1 : 1),
    );
}

/** Also after a linked game was deleted or merged away. */
export async function forgetUnlinkedApps({ db }: Tx): Promise<void> {
  const linked = db
    .select({ packageName: games.androidPackage })
    .from(games)
    .where(isNotNull(games.androidPackage));
  await db.delete(stretches).where(notInArray(stretches.androidPackage, linked));
}

/** The unlinked game that has the app's name, a phone game before any other. */
export async function namesake({ db }: Reader, app: InstalledApp): Promise<GameLabel | null> {
  const game = await db
    .select(gameLabel)
    .from(games)
    .where(sql`${games.searchKey} = ${fold(app.label)} and ${games.androidPackage} is null`)
    .orderBy(sql`${games.kind} <> 'phone'`)
    .get();
  return game ?? null;
}

/** Links the app to a game, or to a new one named after it when `gameId` is null. */
export function linkApp(journal: Journal, app: InstalledApp, gameId: string | null): Promise<void> {
  return journal.write(async (tx) => {
    const androidPackage = app.packageName;
    if (await tx.db.$count(games, eq(games.androidPackage, androidPackage))) return;
    const title = app.label.trim() || androidPackage;
    const id = gameId ?? (await insertGame(tx, { title, kind: 'phone', platform: 'Android' }));
    await tx.db.update(games).set({ androidPackage }).where(eq(games.id, id));
    await forgetUnlinkedApps(tx);
    await removeDraft(tx, READ_AT_DRAFT);
  });
}

/** The game and its sessions stay. */
export function unlinkApp(journal: Journal, packageName: string): Promise<void> {
  return journal.write(async (tx) => {
    await tx.db
      .update(games)
      .set({ androidPackage: null })
      .where(eq(games.androidPackage, packageName));
    await forgetUnlinkedApps(tx);
  });
}
