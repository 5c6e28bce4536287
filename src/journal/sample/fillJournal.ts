import { isNotNull } from 'drizzle-orm';
import { insertMany } from '@/db/insertMany';
import {
  creatures,
  credits,
  gameGenres,
  games,
  gold,
  meals,
  moments,
  players,
  seats,
  sessions,
} from '@/db/schema';
import { flavoursOf } from '@/domain/creatures/food';
import { playGold } from '@/domain/gold/gold';
import { MINUTE } from '@/domain/time/clock';
import { today } from '@/domain/time/days';
import { bringArrivals } from '../creatures/arrivals';
import { digestRipeFood } from '../creatures/digest';
import { seatByFire } from '../creatures/fireSeats';
import { listResidents } from '../creatures/residents';
import type { Journal, Tx } from '../journal';
import { advanceQuests } from '../quests/quests';
import { addSeasonXp } from '../seasons/seasons';
import { buyCosmetic } from '../shop/shopCommands';
import { awardTrophies } from '../trophies/trophies';
import { madeUpRows, type JournalSize, type MadeUpRows } from './madeUpRows';

export const SAMPLE: JournalSize = { sessions: 260, games: 18, players: 6, days: 420, seed: 7 };

const FURNISHINGS = [
  'lute',
  'potions',
  'ragRug',
  'herbs',
  'fern',
  'cheeseBoard',
  'dartboard',
  'cactus',
  'partyHat',
] as const;

/** Food and gold roughly as saving each session would have given, at a fraction of the cost. */
async function reward({ db }: Tx, rows: MadeUpRows): Promise<void> {
  const gameOf = new Map(rows.games.map((game) => [game.id, game]));
  const genresOf = new Map(rows.genres.map(({ gameId, genre }) => [gameId, [genre]]));
  const played = rows.sessions.map(({ id: sessionId, gameId, day, activeMs, createdAt }) => {
    const { title = '', kind = 'video' } = gameOf.get(gameId) ?? {};
    return {
      sessionId,
      day,
      title,
      createdAt,
      minutes: activeMs / MINUTE,
      flavours: flavoursOf({ kind, genres: genresOf.get(gameId) ?? [] }),
    };
  });
  await insertMany(
    db,
    meals,
    played.map((it) => ({
      ...it,
      gameTitle: it.title,
      fullMinutes: it.minutes,
      halfMinutes: 0,
      favoured: [],
      ripeAt: it.createdAt,
    })),
  );
  await insertMany(
    db,
    credits,
    played.flatMap((it) =>
      (['food', 'gold'] as const).map((purse) => ({ ...it, purse, counted: it.minutes })),
    ),
  );
  await insertMany(
    db,
    gold,
    played.map(({ sessionId, day, title, minutes }) => ({
      key: `play:${sessionId}`,
      reason: 'play' as const,
      day,
      subject: title,
      amount: Math.floor(minutes / playGold.minutesPerCoin),
    })),
  );
}

/** Fills an empty journal with a made-up history and the tavern that goes with it. */
export async function fillJournal(journal: Journal, size: JournalSize): Promise<MadeUpRows> {
  const rows = madeUpRows(journal, size);
  await journal.write(async (tx) => {
    const { db } = tx;
    await insertMany(db, games, rows.games);
    await insertMany(db, gameGenres, rows.genres);
    await insertMany(db, players, rows.players);
    await insertMany(db, sessions, rows.sessions);
    await insertMany(db, seats, rows.seats);
    await insertMany(db, moments, rows.moments);
    await reward(tx, rows);
    await bringArrivals(tx, null, Math.floor(size.sessions / 3));
    await digestRipeFood(tx);
    await bringArrivals(tx, null);
    await db
      .update(creatures)
      .set({ greeted: true, reportedXp: creatures.xp })
      .where(isNotNull(creatures.speciesId));
    await addSeasonXp(tx, today(tx.clock), 1300);
    await advanceQuests(tx);
  });
  for (const id of FURNISHINGS) await buyCosmetic(journal, id);
  const [first, second, third] = await listResidents(journal);
  for (const [seat, resident] of [
    [2, first],
    [1, second],
    [3, third],
  ] as const) {
    if (resident) await seatByFire(journal, resident.speciesId, seat);
  }
  await journal.write((tx) => awardTrophies(tx, null));
  return rows;
}
