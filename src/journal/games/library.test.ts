import {
  blankGameForm,
  readPriorMinutes,
  withFound,
  withOwn,
  writePriorHours,
} from '@/domain/games/gameForm';
import { blankSeat } from '@/domain/sessions/draft';
import { HOUR } from '@/domain/time/clock';
import { allRows, madeUpPhoto } from '@/testing/fullJournal';
import { firstPage, logPlay, testJournal } from '@/testing/testJournal';
import { keepDraft } from '../drafts/drafts';
import { listPhotos } from '../photos/album';
import { sweepPictures } from '../photos/pictureFiles';
import { getTimer } from '../timer/storedTimer';
import { startTimer } from '../timer/timerCommands';
import { fillInGame, keepCover } from './covers';
import { findGame } from './gameChoices';
import { chronicle, gameRecord } from './gameRecord';
import { libraryWords, listGames, namesake } from './library';
import { deleteGame, gameContents, mergeGames } from './removeGame';
import { saveGame, storedGameForm } from './saveGame';

async function add(journal, fields) {
  const form = { ...blankGameForm(journal.newId()), ...fields };
  expect(await saveGame(journal, 'game:', form)).toEqual([]);
  return form.gameId;
}

test('the library searches without case, accents or ё, filters and sorts', async () => {
  const journal = await testJournal();
  await add(journal, { title: 'Ёлки и зёрна', kind: 'board', rating: 0, tags: 'Cosy, family' });
  const cafe = await add(journal, {
    title: 'Café Émeraude',
    platform: 'Switch',
    status: 'finished',
    tags: 'cosy',
  });
  await add(journal, { title: '100% Moth', platform: ' switch', rating: 9, priorHours: '2,5' });
  journal.clock.pass(120);
  await logPlay(journal, cafe);
  const titles = async (filter) =>
    (await listGames(journal, filter, firstPage)).map(({ title }) => title[0]).join('');
  const filters = [
    { search: 'ЕЛКИ' },
    { search: 'cafe' },
    { search: '%' },
    { kind: 'board' },
    { status: 'finished' },
    { platform: 'Switch' },
    { tag: 'Cosy' },
    { sort: 'hours' },
    { sort: 'rating' },
    { sort: 'title' },
  ];
  expect(await Promise.all(filters.map(titles))).toEqual([
    'Ё',
    'C',
    '1',
    'Ё',
    'C',
    'C1',
    'CЁ',
    '1CЁ',
    '1ЁC',
    '1CЁ',
  ]);
  expect(await libraryWords(journal)).toEqual({ platforms: ['Switch'], tags: ['Cosy', 'family'] });
  expect(await namesake(journal, 'new', ' cafe  emeraude ')).toMatchObject({ id: cafe });
});

test('a form with problems names them and saves nothing, and a double tap adds one game', async () => {
  const journal = await testJournal();
  const form = blankGameForm('one');
  expect(
    await saveGame(journal, 'game:', { ...form, title: ' ', year: '19x', priorHours: 'lots' }),
  ).toEqual(['title', 'year', 'priorHours']);
  await Promise.all([1, 2].map(() => saveGame(journal, 'game:', { ...form, title: 'Once' })));
  expect(await listGames(journal, {}, firstPage)).toHaveLength(1);
  expect([0, 59, 1880].map((minutes) => readPriorMinutes(writePriorHours(minutes)))).toEqual([
    0, 59, 1880,
  ]);
});

test('the catalogue fills only what the user has not set, also after Save', async () => {
  const typed = withOwn(blankGameForm('g'), { year: '1999' });
  expect(withFound(typed, { year: '2019', maker: 'Forge' })).toMatchObject({
    year: '1999',
    maker: 'Forge',
  });
  const journal = await testJournal();
  const id = await add(journal, { title: 'Harbor Lights', maker: 'Mine', catalogueId: 'Q1' });
  await fillInGame(journal, id, 'Q1', {
    maker: 'Theirs',
    genres: ['party'],
    cover: { path: null, source: 'cover' },
  });
  await keepCover(journal, id, async () => ({ bytes: Uint8Array.of(1, 2), extension: 'png' }));
  const { maker, genres, cover } = await storedGameForm(journal, id);
  expect([maker, genres, [...(await journal.files.read(cover.path))]]).toEqual([
    'Mine',
    ['party'],
    [1, 2],
  ]);
});

test('when low wins, my best score is the lowest, and the chronicle reads from the first note', async () => {
  const journal = await testJournal();
  const id = await add(journal, { title: 'Golf', kind: 'card', scoring: 'low' });
  const against15 = (scoreText) => [
    { ...blankSeat('me'), scoreText },
    { ...blankSeat(null), scoreText: '15' },
  ];
  await logPlay(journal, id, { seats: against15('10'), note: 'Second' });
  await logPlay(journal, id, { seats: against15('20'), note: 'First', start: '2026-03-01T10:00' });
  await logPlay(journal, id, { seats: against15('1'), leftOut: true });
  expect(await gameRecord(journal, id)).toEqual({
    sessions: 2,
    activeMs: 2 * HOUR,
    wins: 1,
    decided: 2,
    bestScore: 10,
    averageScore: 15,
  });
  expect((await chronicle(journal, id, firstPage)).map(({ note }) => note)).toEqual([
    'First',
    'Second',
  ]);
});

test('a merge moves sessions, photos and the timer, and fills blanks', async () => {
  const journal = await testJournal();
  const gone = await add(journal, {
    title: 'Twin',
    year: '2019',
    genres: ['rpg', 'party'],
    priorHours: '1',
  });
  const kept = await add(journal, { title: 'Kept', rating: 0, genres: ['rpg'], priorHours: '2' });
  await logPlay(journal, gone, { photos: [await madeUpPhoto(journal)] });
  await startTimer(journal, { gameId: gone });
  await mergeGames(journal, gone, kept);
  expect(await gameContents(journal, kept)).toEqual({ sessions: 1, photos: 1, timerRunning: true });
  expect(await findGame(journal, kept)).toMatchObject({
    year: 2019,
    rating: 0,
    priorMinutes: 180,
    genres: ['party', 'rpg'],
    status: 'playing',
  });
  expect(await findGame(journal, gone)).toBeNull();
});

test('deleting a game keeps what was earned, and the sweep takes only files that nothing names', async () => {
  const journal = await testJournal();
  const id = await add(journal, { title: 'Gone' });
  await logPlay(journal, id, { photos: [await madeUpPhoto(journal)] });
  await startTimer(journal, { gameId: id });
  const inDraft = await madeUpPhoto(journal);
  await keepDraft(journal, 'log:', { photos: [inDraft] });
  const { meals, gold, trophies, creatures } = await allRows(journal);
  await deleteGame(journal, id);
  expect(await allRows(journal)).toMatchObject({
    meals,
    gold,
    trophies,
    creatures,
    sessions: [],
    seats: [],
  });
  expect([await getTimer(journal), await listPhotos(journal, null, firstPage)]).toEqual([null, []]);
  journal.clock.pass(1);
  const justTaken = await madeUpPhoto(journal);
  await sweepPictures(journal, journal.clock.now(), [], () => true);
  expect((await journal.files.list('pictures')).sort()).toEqual(
    [inDraft, justTaken].flatMap((it) => [it.path, it.thumbPath]).sort(),
  );
});
