import { is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as schema from '@/db/schema';
import { blankGameForm } from '@/domain/games/gameForm';
import type { StoredPicture } from '@/domain/photos/picture';
import { keepDraft } from '@/journal/drafts/drafts';
import type { Journal } from '@/journal/journal';
import { takeInPhoto } from '@/journal/photos/pictureFiles';
import { fillJournal } from '@/journal/sample/fillJournal';
import { changeSettings } from '@/journal/settings/settings';
import { startTimer } from '@/journal/timer/timerCommands';
import { roll } from '@/journal/tools/rolls';
import { logPlay, testJournal, type TestJournal, type TestWorld } from './testJournal';

/** A photo whose bytes are made up. They hold zip signatures, which must not mislead a reader. */
export function madeUpPhoto(journal: Journal, size = 600): Promise<StoredPicture> {
  const scale = async (): Promise<{ bytes: Uint8Array; width: number; height: number }> => {
    const bytes = Uint8Array.from({ length: size }, () => journal.random());
    bytes.set([0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4], 10);
    return { bytes, width: 4, height: 3 };
  };
  return takeInPhoto(journal, scale, { uri: '', takenAt: null, origin: 'gallery' });
}

/** Every row of every table, found from the schema so that a new table cannot be forgotten. */
export async function allRows({ db }: Journal): Promise<Record<string, unknown[]>> {
  const rows: Record<string, unknown[]> = {};
  for (const [name, table] of Object.entries(schema)) {
    if (is(table, SQLiteTable)) rows[name] = await db.select().from(table);
  }
  return rows;
}

export async function allPictures({ files }: Journal): Promise<Record<string, string>> {
  const pictures: Record<string, string> = {};
  for (const path of (await files.list('pictures')).sort())
    pictures[path] = Buffer.from(await files.read(path)).toString('base64');
  return pictures;
}

/** A journal with something in every table. */
export async function fullJournal(world: TestWorld = {}, sessions = 60): Promise<TestJournal> {
  const journal = await testJournal(world);
  const { games } = await fillJournal(journal, {
    sessions,
    games: 4,
    players: 3,
    days: 200,
    seed: 5,
  });
  const gameId = games[0]?.id ?? '';
  await logPlay(journal, gameId, {
    minutes: 20 + 1 / 60,
    note: 'Ёлки, "quotes", \\ and 🎲\nnext line',
    moments: [{ kind: 'custom', label: '=1+1' }],
    photos: [await madeUpPhoto(journal)],
  });
  await roll(journal, { count: 2, sides: 20, modifier: 0 });
  await changeSettings(journal, { language: 'ru' });
  await keepDraft(journal, 'game:', { ...blankGameForm(journal.newId()), title: 'Half typed' });
  await journal.write(async ({ db }) => {
    await db.insert(schema.gameTags).values({ gameId, tag: 'cosy' });
    await db
      .insert(schema.stretches)
      .values({ androidPackage: 'a.b', startedAt: 1, durationMs: 2, state: 'new' });
    await db.insert(schema.imports).values({ id: 'first', fileName: 'plays.csv', importedAt: 1 });
    await db
      .insert(schema.outsideIds)
      .values({ subject: 'game', source: 'bgg', outsideId: '1', localId: gameId });
  });
  await startTimer(journal, { gameId });
  return journal;
}
