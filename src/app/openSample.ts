import { COVER_SIZE, drawCover } from '@/art/covers/cover';
import { colourOf, trace } from '@/art/pixels';
import { openDatabase } from '@/db/database';
import { photos } from '@/db/schema';
import { createJournal, type Journal } from '@/journal/journal';
import { fillJournal, SAMPLE } from '@/journal/sample/fillJournal';
import { listSessions } from '@/journal/sessions/listSessions';
import { changeSettings, getSettings } from '@/journal/settings/settings';
import { upkeep } from '@/journal/upkeep';
import { openSqlite } from '@/platform/sqlite';
import { deviceLanguage } from '@/platform/system';
import { deviceWorld, openJournal } from './openJournal';

const PHOTO = { width: 480, height: 480, origin: 'screenshot' } as const;

/** A drawn scene for each of the latest wonderful evenings, so that the album is not empty. */
async function addPhotos(journal: Journal): Promise<void> {
  const evenings = await listSessions(journal, { mood: '5' }, { offset: 0, limit: 12 });
  const rows = await Promise.all(
    evenings.map(async ({ id, game, day }, at) => {
      const path = `pictures/${at}.svg`;
      const shapes = trace(drawCover(`${at} ${game.title}`, game.kind)).map(
        ({ ink, d }) => `<path fill="${colourOf(ink)}" d="${d}"/>`,
      );
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO.width}" height="${PHOTO.height}"
        viewBox="0 0 ${COVER_SIZE} ${COVER_SIZE}" shape-rendering="crispEdges">${shapes.join('')}</svg>`;
      await journal.files.write(path, new TextEncoder().encode(svg));
      return { ...PHOTO, path, thumbPath: path, sessionId: id, gameId: game.id, day };
    }),
  );
  await journal.db.insert(photos).values(rows);
}

/** A made-up journal in memory, with files of its own. It never touches the device's. */
export async function openSample(): Promise<Journal> {
  const { language } = await getSettings(await openJournal());
  const journal = createJournal(
    await openDatabase(await openSqlite(async () => ':memory:')),
    deviceWorld('sample'),
  );
  await upkeep(journal);
  await changeSettings(journal, { language });
  await fillJournal(journal, { ...SAMPLE, language: language ?? deviceLanguage() });
  await addPhotos(journal);
  return journal;
}
