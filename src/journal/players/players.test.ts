import { blankSeat } from '@/domain/sessions/draft';
import { HOUR } from '@/domain/time/clock';
import { firstPage, logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { deleteSession, restoreSession } from '../sessions/deleteSession';
import { listSessions } from '../sessions/listSessions';
import { newDraft } from '../sessions/newDraft';
import { keepSessionDraft, openEdit, openLog } from '../sessions/sessionDrafts';
import { readSession } from '../sessions/storedSession';
import { findCompanion, listCompanions, sharedGames } from './company';
import { mergePlayers } from './mergePlayers';
import { addPlayer, archivePlayer, deletePlayer, editPlayer } from './playerCommands';

const seatsOf = (...sitting) =>
  sitting.map(([id, scoreText = '', team = null]) => ({ ...blankSeat(id), scoreText, team }));

async function atTable() {
  const journal = await testJournal();
  const game = await addGame(journal, { title: 'Harbor Lights', kind: 'board' });
  const ann = await addPlayer(journal, { name: 'Аня' });
  const bob = await addPlayer(journal, { name: 'Bob' });
  const play = (sitting, rules = {}) =>
    logPlay(journal, game, {
      mode: 'competitive',
      scoring: 'high',
      seats: seatsOf(...sitting),
      ...rules,
    });
  const record = async (id) => {
    const { wins, losses, draws, activeMs } = await findCompanion(journal, id);
    return `${wins}-${losses}-${draws} in ${activeMs / HOUR} h`;
  };
  return { journal, game, ann, bob, play, record };
}

test('head-to-head counts only sessions between opponents, and hours count every shared one', async () => {
  const { ann, bob, play, record } = await atTable();
  await play(
    [
      ['me', '10'],
      [ann, '20'],
    ],
    { scoring: 'low' },
  );
  await play([
    ['me', '1'],
    [ann, '2'],
  ]);
  await play([
    ['me', '2'],
    [ann, '2'],
  ]);
  await play([
    ['me', '1'],
    [ann, '1'],
    [bob, '9'],
  ]);
  await play([['me'], [ann]], { mode: 'coop', outcome: 'win' });
  await play(
    [
      ['me', '5', 0],
      [ann, '5', 0],
      [bob, '9', 1],
    ],
    { mode: 'teams' },
  );
  await play([
    [ann, '5'],
    [bob, '1'],
  ]);
  await play(
    [
      ['me', '9'],
      [ann, '1'],
    ],
    { leftOut: true },
  );
  expect([await record(ann), await record(bob)]).toEqual(['1-1-1 in 6 h', '1-1-0 in 2 h']);
});

test('a renamed player has the new name in every session, and the same record', async () => {
  const { journal, ann, play, record } = await atTable();
  for (let round = 0; round < 45; round++)
    await play([
      ['me', '2'],
      [ann, '1'],
    ]);
  await editPlayer(journal, ann, { name: 'Anna' });
  expect((await listSessions(journal, { player: ann }, firstPage)).map((it) => it.company)).toEqual(
    Array(45).fill(['Anna']),
  );
  expect(await record(ann)).toBe('45-0-0 in 45 h');
  expect(await sharedGames(journal, ann)).toMatchObject([{ title: 'Harbor Lights', sessions: 45 }]);
});

test('" аня " is found beside "Аня", and a merge sums hours and counts a shared session once', async () => {
  const { journal, game, ann, play, record } = await atTable();
  const twin = await addPlayer(journal, { name: ' аня ' });
  expect(await listCompanions(journal, 'АНЯ', firstPage)).toHaveLength(2);
  await play([['me'], [ann]]);
  const scoreSheet = { columns: [{ playerId: twin, name: 'аня' }], rounds: [] };
  const scored = await play([['me'], [twin]], { scoreSheet });
  const both = await play([['me'], [ann, '3'], [twin, '2']]);
  await keepSessionDraft(journal, { ...(await newDraft(journal, game)), seats: seatsOf([twin]) });
  await mergePlayers(journal, twin, ann);
  expect(await record(ann)).toBe('0-1-0 in 3 h');
  expect((await readSession(journal, both.sessionId)).seats[2]).toMatchObject({
    playerId: null,
    guestName: 'аня',
    score: 2,
  });
  expect((await openLog(journal, game)).draft.seats).toMatchObject([{ playerId: ann }]);
  const { session } = await readSession(journal, scored.sessionId);
  expect(session.scoreSheet.columns).toMatchObject([{ playerId: ann }]);
});

test('merging a player into me brings their sessions into my record', async () => {
  const { journal, ann, bob, play, record } = await atTable();
  const { sessionId } = await play([
    [ann, '5'],
    [bob, '1'],
  ]);
  await mergePlayers(journal, ann, 'me');
  expect((await readSession(journal, sessionId)).session).toMatchObject({
    outcome: 'win',
    played: true,
  });
  expect(await record(bob)).toBe('1-0-0 in 1 h');
});

test('a player with history cannot be deleted, and once archived is not seated again', async () => {
  const { journal, game, ann, bob, play } = await atTable();
  await play([['me', '1'], [ann, '2'], [null], [null]]);
  expect((await newDraft(journal, game)).seats).toEqual(seatsOf(['me'], [ann], [null], [null]));
  await deletePlayer(journal, ann);
  await deletePlayer(journal, bob);
  await archivePlayer(journal, ann, true);
  expect(await listCompanions(journal, '', firstPage)).toMatchObject([
    { id: ann, archived: true, sessions: 1 },
  ]);
  expect((await newDraft(journal, game)).seats).toEqual(seatsOf(['me'], [null], [null]));
});

test('stored winners survive an edit, a move to another game, and delete with undo', async () => {
  const { journal, ann, play } = await atTable();
  const seats = seatsOf(['me', '19'], [ann, '12']).map((seat) => ({
    ...seat,
    winner: seat.playerId === ann,
  }));
  const { sessionId } = await play([], { seats, winnersByHand: true, note: 'Ёлка на кухне' });
  const other = await addGame(journal, { title: 'Café Émeraude', kind: 'card' });
  await mustSave(journal, { ...(await openEdit(journal, sessionId)).draft, gameId: other });
  const moved = await readSession(journal, sessionId);
  await restoreSession(journal, await deleteSession(journal, sessionId));
  expect(await readSession(journal, sessionId)).toEqual(moved);
  expect(moved).toMatchObject({
    session: { outcome: 'loss', gameId: other },
    seats: [
      { score: 19, winner: false },
      { score: 12, winner: true },
    ],
  });
  const found = async (search) => (await listSessions(journal, { search }, firstPage)).length;
  expect([await found('ЕЛКА'), await found('cafe emer'), await found('%')]).toEqual([1, 1, 0]);
});
