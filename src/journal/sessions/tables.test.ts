import { ME } from '@/domain/players/player';
import { blankSeat } from '@/domain/sessions/draft';
import { withGame } from '@/domain/sessions/gameRules';
import { withWinnerToggled } from '@/domain/sessions/seating';
import { bringIn } from '@/testing/importing';
import { firstPage, logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { findGame } from '../games/gameChoices';
import { listSessions } from './listSessions';
import { newDraft, usualPlay } from './newDraft';
import { openEdit } from './sessionDrafts';
import { readSession } from './storedSession';

const duel = (mine = '', theirs = '') => [
  { ...blankSeat(ME), scoreText: mine },
  { ...blankSeat(null, 'Ann'), scoreText: theirs },
];
const saved = async (journal, draft) =>
  (await readSession(journal, (await mustSave(journal, draft)).sessionId)).session;

describe('changing the game on the form', () => {
  async function shelf() {
    const journal = await testJournal();
    const coop = await addGame(journal, { title: 'Flood', kind: 'board', usualMode: 'coop' });
    const golf = await addGame(journal, { title: 'Golf', kind: 'card', scoring: 'low' });
    const toGolf = async (draft) => withGame(draft, golf, await usualPlay(journal, golf));
    return { journal, coop, golf, toGolf };
  }
  const golfRules = { usualMode: 'competitive', scoring: 'low' };

  test("takes the new game's rules and keeps the seats", async () => {
    const { journal, coop, toGolf } = await shelf();
    const draft = await toGolf({ ...(await newDraft(journal, coop)), seats: duel() });
    expect(draft.seats).toEqual(duel());
    expect(await saved(journal, { ...draft, seats: duel('10', '20') })).toMatchObject({
      mode: 'competitive',
      scoring: 'low',
      outcome: 'win',
    });
  });

  test('keeps the rules of typed scores and of an edit, and the new game learns neither', async () => {
    const { journal, coop, golf, toGolf } = await shelf();
    const typed = { ...(await newDraft(journal, coop)), mode: 'teams', seats: duel('10', '20') };
    expect(await saved(journal, await toGolf(typed))).toMatchObject({
      mode: 'teams',
      scoring: 'high',
    });
    const { sessionId } = await logPlay(journal, coop, { seats: duel() });
    const { draft } = await openEdit(journal, sessionId);
    expect(await saved(journal, await toGolf(draft))).toMatchObject({ gameId: golf, mode: 'coop' });
    expect(await findGame(journal, golf)).toMatchObject(golfRules);
  });

  test('the game learns a rule chosen afterwards, and none from a draft of an older app', async () => {
    const { journal, coop, golf, toGolf } = await shelf();
    await logPlay(journal, golf, { seats: duel(), mode: 'coop', offeredRules: undefined });
    expect(await findGame(journal, golf)).toMatchObject(golfRules);
    const draft = await toGolf(await newDraft(journal, coop));
    await mustSave(journal, { ...draft, seats: duel(), mode: 'teams', scoring: 'none' });
    expect(await findGame(journal, golf)).toMatchObject({ usualMode: 'teams', scoring: 'none' });
  });
});

test.each(['loss', 'draw'])(
  'an imported %s with no winner outlives an edit, until a crown is tapped',
  async (outcome) => {
    const journal = await testJournal();
    await bringIn(journal, `Date,Game,Players,Result\n2025-01-20,Golf,"Me, Ann, Bob",${outcome}\n`);
    const [{ id }] = await listSessions(journal, {}, firstPage);
    const edited = async (change) =>
      (await saved(journal, change((await openEdit(journal, id)).draft))).outcome;
    expect(await edited((draft) => ({ ...draft, note: 'Close' }))).toBe(outcome);
    expect(await edited((draft) => withWinnerToggled(withWinnerToggled(draft, 0), 0))).toBe('none');
  },
);

test('I join the last table if I only watched it, unless that very session is repeated', async () => {
  const journal = await testJournal();
  const gameId = await addGame(journal, { title: 'Golf', kind: 'card' });
  const others = [blankSeat(null, 'Ann'), blankSeat(null, 'Bob')];
  const { sessionId } = await logPlay(journal, gameId, { seats: others });
  expect((await newDraft(journal, gameId)).seats).toEqual([blankSeat(ME), ...others]);
  expect((await newDraft(journal, gameId, sessionId)).seats).toEqual(others);
});
