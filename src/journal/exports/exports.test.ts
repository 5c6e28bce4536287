import Papa from 'papaparse';
import { ME } from '@/domain/players/player';
import { blankSeat } from '@/domain/sessions/draft';
import * as en from '@/i18n/en';
import * as ru from '@/i18n/ru';
import { bringIn, preview, sample } from '@/testing/importing';
import { logPlay, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { findGame } from '../games/gameChoices';
import { journalTotals } from '../imports/totals';
import { addPlayer } from '../players/playerCommands';
import { chronicle } from './chronicle';
import { history } from './history';
import { gamesCsv, sessionsCsv } from './spreadsheets';

async function awkwardJournal() {
  const journal = await testJournal();
  for (const name of ['bgstats.json', 'bgg-plays.xml', 'playnite.csv'])
    await bringIn(journal, sample(name));
  await addGame(journal, { title: 'Harbor Lights', kind: 'video', rating: 0 });
  const gameId = await addGame(journal, { title: '=SUM(A1), "Ёж"; <b>', kind: 'card' });
  const namesake = await addPlayer(journal, { name: 'Me' });
  await logPlay(journal, gameId, {
    minutes: 61.5,
    note: '@home\n=1+1\n# not a heading',
    location: "'+7",
    mood: 4,
    moments: [
      { kind: 'boss', label: null },
      { kind: 'custom', label: 'Won, at last' },
    ],
    seats: [
      { ...blankSeat(ME), scoreText: '-5.5' },
      { ...blankSeat(namesake), scoreText: '-12', role: '-x' },
      blankSeat(null, 'Zoë (guest)'),
    ],
  });
  return { journal, gameId };
}

const facts = async (journal) =>
  (await history(journal))
    .map(
      ({
        title,
        day,
        activeMs,
        mode,
        outcome,
        played,
        leftOut,
        note,
        location,
        mood,
        moments,
        seats,
      }) =>
        JSON.stringify([
          title,
          day,
          activeMs,
          mode,
          outcome,
          played,
          leftOut,
          note,
          location,
          mood,
          moments,
          seats.map((seat) => ({ ...seat, playerId: seat.playerId && seat.playerId === ME })),
        ]),
    )
    .sort();

test.each([
  ['English, games first', en, [gamesCsv, sessionsCsv]],
  ['Russian, sessions first', ru, [sessionsCsv, gamesCsv]],
])('the CSV in %s runs no formula and imports back to the same', async (_, t, writers) => {
  const { journal } = await awkwardJournal();
  const copy = await testJournal({ zone: 'Asia/Tokyo' });
  for (const write of writers) {
    const csv = await write(journal, t);
    const cells = Papa.parse(csv).data.flat();
    expect(csv[0]).toBe('\ufeff');
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell) && !/^-[\d.,]+$/.test(cell))).toEqual([]);
    expect((await preview(copy, csv)).flaws).toEqual([]);
    await bringIn(copy, csv);
    expect((await bringIn(journal, csv)).importId).toBeNull();
  }
  expect(await journalTotals(copy)).toEqual(await journalTotals(journal));
  expect(await facts(copy)).toEqual(await facts(journal));
});

test('a chronicle tells the sessions, and the user’s text stays text', async () => {
  const { journal, gameId } = await awkwardJournal();
  expect((await chronicle(journal, await findGame(journal, gameId), en)).split('\n\n')).toEqual([
    '# \\=SUM(A1), "Ёж"; \\<b\\>',
    'Card',
    '1 session · 1 h 2 min',
    '## 11 Mar 2026, 18:58',
    "1 h 2 min · Win · Good · Boss · Won, at last · '+7",
    '- Me · -5.5 · Winner\n- Me · -x · -12\n- Zoë (guest)',
    '> @home  \n> \\=1+1  \n> \\# not a heading\n',
  ]);
});
