import { firstPage, logPlay, testJournal } from '@/testing/testJournal';
import { keepDraft } from '../drafts/drafts';
import { goldBalance } from '../gold/ledger';
import { listPhotos } from '../photos/album';
import { sweepPictures } from '../photos/pictureFiles';
import { keepSessionDraft, openEdit } from '../sessions/sessionDrafts';
import { getTimer } from '../timer/storedTimer';
import { startTimer } from '../timer/timerCommands';
import { addGame } from './addGame';
import { findGame, gameChoices } from './gameChoices';
import { listGames, tagsOf } from './library';
import { deleteGame, mergeGames } from './removeGame';
import { openGameForm, saveGame } from './saveGame';

const photo = {
  path: 'pictures/1.jpg',
  thumbPath: 'pictures/1-small.jpg',
  width: 4,
  height: 3,
  takenAt: null,
  origin: 'camera',
};

let journal;
beforeEach(async () => {
  journal = await testJournal();
});

async function save(gameId, typed) {
  const { key, draft } = await openGameForm(journal, gameId);
  expect(await saveGame(journal, key, { ...draft, ...typed })).toEqual([]);
  return draft.gameId;
}

const titles = async (filter) =>
  (await listGames(journal, filter, firstPage)).map((game) => game.title);

test.each([
  ['pokemon', ['Pokémon Go']],
  ['ЕЖИК', ['Ёжик в тумане']],
  ['wild  zelda', ['Zelda: Breath of the Wild']],
  ['%', ['100% Juice']],
  ['zelda go', []],
  ['x '.repeat(2000), []],
])('search %#, in the list and in the picker', async (search, found) => {
  for (const title of ['Pokémon Go', 'Ёжик в тумане', 'Zelda: Breath of the Wild', '100% Juice']) {
    await addGame(journal, { title, kind: 'video' });
  }
  expect(await titles({ search })).toEqual(found);
  expect((await gameChoices(journal, search, firstPage)).map((game) => game.title)).toEqual(found);
});

test.each(['left open', 'reopened'])(
  'an edit that is %s keeps what changed meanwhile',
  async (how) => {
    const id = await save(null, { title: 'Tower', stopNote: 'Floor 1' });
    const { key, draft } = await openGameForm(journal, id);
    const typed = { ...draft, maker: 'Gull Studio' };
    await keepDraft(journal, key, typed);
    await logPlay(journal, id, { gameChanges: { stopNote: 'Floor 9' } });
    await mergeGames(
      journal,
      await save(null, { title: 'Twin', priorHours: '5', tags: 'old' }),
      id,
    );

    await saveGame(
      journal,
      key,
      how === 'reopened' ? (await openGameForm(journal, id)).draft : typed,
    );

    expect(await findGame(journal, id)).toMatchObject({
      maker: 'Gull Studio',
      stopNote: 'Floor 9',
      status: 'playing',
      priorMinutes: 300,
    });
    expect(await tagsOf(journal, id)).toEqual(['old']);
  },
);

test('deleting a game takes its timer and frees its pictures, and the gold stays', async () => {
  const id = await save(null, { title: 'Gone' });
  await journal.files.write(photo.path, Uint8Array.of(1));
  const { sessionId } = await logPlay(journal, id, { photos: [photo] });
  await keepSessionDraft(journal, (await openEdit(journal, sessionId)).draft);
  await startTimer(journal, { gameId: id });
  const gold = await goldBalance(journal);

  await deleteGame(journal, id);

  expect(await getTimer(journal)).toBeNull();
  expect(await listPhotos(journal, null, firstPage)).toEqual([]);
  await sweepPictures(journal, journal.clock.now(), [], () => true);
  expect(await journal.files.list('pictures')).toEqual([]);
  expect(gold).toBeGreaterThan(0);
  expect(await goldBalance(journal)).toBe(gold);
});
