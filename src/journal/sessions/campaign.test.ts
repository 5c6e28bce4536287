import { madeUpPhoto } from '@/testing/fullJournal';
import { firstPage, logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { findGame } from '../games/gameChoices';
import { deletePhoto, listPhotos, restorePhoto } from '../photos/album';
import { listSessions } from './listSessions';
import { placeInGame } from './placeInGame';
import { openEdit } from './sessionDrafts';

async function campaign() {
  const journal = await testJournal();
  const game = await addGame(journal, { title: 'Drowned Kingdom', kind: 'ttrpg' });
  const other = await addGame(journal, { title: 'Golf', kind: 'card' });
  const play = async (fields, id = game) => (await logPlay(journal, id, fields)).sessionId;
  return { journal, game, other, play };
}

describe('searching the journal', () => {
  let journal;
  beforeAll(async () => {
    const made = await campaign();
    journal = made.journal;
    await made.play({
      note: `${'Große Straße.  '.repeat(200)}\n\nWe met the witch Зёльда, who had a key.`,
      location: 'The attic',
      moments: [{ kind: 'custom', label: 'Found the hammer' }],
    });
    await made.play({ note: 'A witch again' }, made.other);
    await made.play({ note: 'I´d say it´s Ann´s, isn´t it? Bob´s goblin ran' }, made.other);
  });

  test.each([
    ['ЗЕЛЬД', ['…met the witch [Зёльда,] who had a key.']],
    ['key  witch', ['…We met the [witch] Зёльда, who had a [key.]']],
    ['golf witch', ['A [witch] again']],
    ['goblin', ['…isn´t it? Bob´s [goblin] ran']],
    ['hammer', ['Found the [hammer]']],
    ['attic', ['The [attic]']],
    ['kingdom drowned', [undefined]],
    ['witch dragon', []],
    ['%', []],
  ])('"%s" shows %j', async (search, expected) => {
    const found = await listSessions(journal, { search }, firstPage);
    const shown = found.map(({ excerpt }) =>
      excerpt?.map((it) => (it.found ? `[${it.text}]` : it.text)).join(''),
    );
    expect(shown).toEqual(expected);
  });

  test('a pasted page finds nothing, and does not fail', async () => {
    const search = Array.from({ length: 2000 }, (_, at) => `word${at}`).join(' ');
    expect(await listSessions(journal, { search }, firstPage)).toEqual([]);
  });
});

test("a game's sessions are numbered as they were played, not as they were logged", async () => {
  const { journal, other, play } = await campaign();
  const last = await play({ start: '2026-03-03T18:00' });
  const first = await play({ start: '2026-03-01T10:00' });
  const alone = await play({ start: '2026-03-02T18:00' }, other);
  const middle = await play({ start: '2026-03-01T18:00' });
  const ids = [first, middle, last, alone, 'gone'];
  expect(await Promise.all(ids.map((id) => placeInGame(journal, id)))).toEqual([
    { number: 1, total: 3, previousId: null, nextId: middle },
    { number: 2, total: 3, previousId: first, nextId: last },
    { number: 3, total: 3, previousId: middle, nextId: null },
    { number: 1, total: 1, previousId: null, nextId: null },
    null,
  ]);
});

test('the credits finish the game on their own day, and 0 is a rating', async () => {
  const { journal, game, play } = await campaign();
  await play({
    start: '2026-03-01T18:00',
    moments: [{ kind: 'credits', label: null }],
    gameChanges: { finished: true, rating: 0 },
  });
  expect(await findGame(journal, game)).toMatchObject({
    status: 'finished',
    finishedOn: '2026-03-01',
    rating: 0,
  });
});

test("a photo follows its session into another game's album, and comes back with undo", async () => {
  const { journal, game, other, play } = await campaign();
  const photo = await madeUpPhoto(journal);
  const id = await play({ photos: [photo] });
  const album = (of) => listPhotos(journal, of, firstPage);
  await mustSave(journal, { ...(await openEdit(journal, id)).draft, gameId: other });
  expect(await album(game)).toEqual([]);
  const deleted = await deletePhoto(journal, photo.path);
  expect(await album(null)).toEqual([]);
  await restorePhoto(journal, deleted);
  expect(await album(other)).toMatchObject([{ ...photo, sessionId: id }]);
});
