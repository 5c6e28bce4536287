import { gameGenres, games } from '@/db/schema';
import { defaultRules, type GameKind } from '@/domain/games/game';
import type { Genre } from '@/domain/games/genres';
import { fold } from '@/domain/text/fold';
import type { Journal, Tx } from '../journal';

export type NewGame = { title: string; kind: GameKind; genres?: Genre[] } & Partial<
  Omit<typeof games.$inferInsert, 'id' | 'searchKey' | 'createdAt'>
>;

export async function insertGame(tx: Tx, { genres = [], ...game }: NewGame): Promise<string> {
  const id = tx.newId();
  const title = game.title.trim();
  const { mode, scoring } = defaultRules(game.kind);
  await tx.db.insert(games).values({
    status: 'backlog',
    usualMode: mode,
    scoring,
    ...game,
    id,
    title,
    searchKey: fold(title),
    createdAt: tx.clock.now(),
  });
  if (genres.length > 0) {
    await tx.db.insert(gameGenres).values(genres.map((genre) => ({ gameId: id, genre })));
  }
  return id;
}

export function addGame(journal: Journal, game: NewGame): Promise<string> {
  return journal.write((tx) => insertGame(tx, game));
}
