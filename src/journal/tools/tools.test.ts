import { sessions, tallies } from '@/db/schema';
import { ME } from '@/domain/players/player';
import { blankSeat } from '@/domain/sessions/draft';
import { MINUTE } from '@/domain/time/clock';
import {
  firstInvalidCell,
  hasScores,
  standings,
  withCell,
  withoutRound,
  withRound,
  withRoundNamed,
  withScoring,
} from '@/domain/tools/scoreSheet';
import { myTable, withSeatEarlier, withSitter } from '@/domain/tools/table';
import { runTurn, secondsLeft } from '@/domain/tools/turnTimer';
import { logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { findGame } from '../games/gameChoices';
import { keepSessionDraft, openLog } from '../sessions/sessionDrafts';
import { readSession } from '../sessions/storedSession';
import { discardTimer, finishTimer, startTimer } from '../timer/timerCommands';
import { finishWithSheet, handOverSheet, logFromSheet, openSheetLog } from './handOverSheet';
import { roll, rollHistory } from './rolls';
import { saveSheet } from './saveSheet';
import { getTable, keepTable } from './table';
import { changeTurnTimer, claimZero, getTurnTimer, passTheTurn, pickFirstPlayer } from './turns';

const names = ['Me', 'Ann'];
const counts = async ({ db }) =>
  Object.fromEntries((await db.select().from(tallies)).map(({ name, count }) => [name, count]));

/** Me and a guest, one row of `rounds` a round. */
function sheet(rounds, scoring = 'high', now = 0) {
  let table = { ...withSitter(myTable, { playerId: null, guestName: 'Ann' }), scoring };
  rounds.forEach((texts, round) => {
    texts.forEach((text, seat) => (table = withCell(table, { round, seat }, text, now)));
    table = withRound(table);
  });
  return table;
}
const winners = (table) => standings(table).map(({ winner }) => winner);

describe('the score sheet', () => {
  test('rounds 0.1 and 0.2 against 0.3 are a tie', () => {
    const table = sheet([
      ['0.1', '0,3'],
      ['0.2', ''],
    ]);
    expect(standings(table)).toEqual(Array(2).fill({ total: 0.3, winner: true }));
  });

  test('low wins credits 10 against 20, -5 beats -12, and a blank beats nobody', () => {
    expect(winners(sheet([['10', '20']], 'low'))).toEqual([true, false]);
    expect(winners(sheet([['-12', '-5']]))).toEqual([false, true]);
    expect(winners(sheet([['', '20']], 'low'))).toEqual([false, true]);
    expect(winners(sheet([['', '']]))).toEqual([false, false]);
  });

  test('scores follow their seat and round, and a mistyped one is found', () => {
    const table = withSeatEarlier(
      withoutRound(
        sheet([
          ['1', '2'],
          ['10', '12+8'],
        ]),
        0,
      ),
      1,
    );
    expect(table.seats[0].guestName).toBe('Ann');
    expect(standings(table).map(({ total }) => total)).toEqual([20, 10]);
    expect(firstInvalidCell(table)).toBeNull();
    expect(
      firstInvalidCell(
        sheet([
          ['1', '2'],
          ['3', '1.2.3'],
        ]),
      ),
    ).toEqual({ round: 1, seat: 1 });
  });

  test('40 and 40 save into a new session as a draw, and only then is the sheet wiped', async () => {
    const journal = await testJournal();
    const gameId = await addGame(journal, { title: 'Star Drift', kind: 'video' });
    const scored = sheet(
      [
        ['15', '40'],
        ['25', ''],
      ],
      'high',
      journal.clock.now(),
    );
    const table = withRoundNamed(scored, 0, 'Birds');
    journal.clock.pass(45);
    await logFromSheet(journal, { table, names }, gameId);
    const draft = await logFromSheet(journal, { table, names }, gameId);
    expect(hasScores(await getTable(journal))).toBe(true);

    const { session, seats } = await readSession(
      journal,
      (await mustSave(journal, draft)).sessionId,
    );
    expect(session).toMatchObject({ outcome: 'draw', activeMs: 45 * MINUTE });
    expect(seats).toMatchObject(Array(2).fill({ score: 40, winner: true }));
    expect(session.scoreSheet.rounds).toEqual([
      { name: 'Birds', scores: [15, 40] },
      { name: '', scores: [25, null] },
    ]);
    expect(await getTable(journal)).toMatchObject({
      rounds: ['Birds'],
      seats: [{ cells: [] }, { guestName: 'Ann', cells: [] }],
    });
    expect(await counts(journal)).toEqual({ scoreSheetSaved: 1 });
  });

  test.each([
    ['low wins', { scoring: 'low' }, null, ['competitive', 'low', 'win'], ['competitive', 'low']],
    ['co-op', { usualMode: 'coop' }, null, ['coop', 'high', 'none'], ['coop', 'high']],
    ['teams', { usualMode: 'teams' }, null, ['competitive', 'high', 'loss'], ['teams', 'high']],
    ['no points', { kind: 'video' }, null, ['competitive', 'high', 'loss'], ['solo', 'none']],
    ['high wins, toggled', {}, 'low', ['competitive', 'low', 'win'], ['competitive', 'low']],
  ])('10 against 20 in a game picked afterwards: %s', async (_, game, toggle, result, rules) => {
    const journal = await testJournal();
    const gameId = await addGame(journal, { title: 'Golf', kind: 'card', ...game });
    const scored = sheet([['10', '20']]);
    const table = toggle ? withScoring(scored, toggle) : scored;
    const draft = await logFromSheet(journal, { table, names }, gameId);
    const { session } = await readSession(journal, (await mustSave(journal, draft)).sessionId);
    const { usualMode, scoring } = await findGame(journal, gameId);
    expect([session.mode, session.scoring, session.outcome]).toEqual(result);
    expect([usualMode, scoring]).toEqual(rules);
    expect((await getTable(journal)).scoringChosen).toBe(false);
  });

  test.each([
    ['a plain game is saved at once', {}, null, 1],
    ['a game with no points is saved at once', { kind: 'video' }, null, 1],
    ['a timed game is saved at once', {}, 30, 1],
    ['a game that scores the other way waits', { scoring: 'low' }, null, 0],
    ['a team game waits', { usualMode: 'teams' }, null, 0],
    ['a co-op game waits', { usualMode: 'coop' }, null, 0],
    ['a timer under a minute waits', {}, 0, 0],
    ['a forgotten timer waits', {}, 7 * 60, 0],
  ])('Save on the sheet: %s', async (_, game, timedMinutes, saved) => {
    const journal = await testJournal();
    const gameId = await addGame(journal, { title: 'Golf', kind: 'card', ...game });
    const table = sheet([['10', '20']]);
    if (timedMinutes !== null) await startTimer(journal, { gameId, agoMs: timedMinutes * MINUTE });
    const draft =
      (await finishWithSheet(journal, { table, names })) ??
      (await logFromSheet(journal, { table, names }, gameId, 30 * MINUTE));
    await saveSheet(journal, draft, table);
    expect(await journal.db.select().from(sessions)).toMatchObject(
      Array(saved).fill({ outcome: 'loss', activeMs: 30 * MINUTE }),
    );
    expect(hasScores(await getTable(journal))).toBe(saved === 0);
  });

  test('Save on the sheet waits when the session would overlap another', async () => {
    const journal = await testJournal();
    const gameId = await addGame(journal, { title: 'Golf', kind: 'card' });
    await logPlay(journal, gameId);
    journal.clock.pass(20);
    const table = sheet([['10', '20']]);
    const save = async (lengthMs) =>
      saveSheet(journal, await logFromSheet(journal, { table, names }, gameId, lengthMs), table);
    expect(await save(null)).toBeNull();
    expect(await save(15 * MINUTE)).toMatchObject({ status: 'saved' });
  });

  test('its form is its own: kept for a corrected sheet, and apart from any abandoned one', async () => {
    const journal = await testJournal();
    const gameId = await addGame(journal, { title: 'Golf', kind: 'card' });
    const log = (scores, startedAt) =>
      logFromSheet(journal, { table: sheet([scores], 'high', startedAt), names }, gameId);
    await keepSessionDraft(journal, { ...(await openLog(journal, gameId)).draft, note: 'Old' });

    const first = await log(['1', '2'], 1);
    expect(first.note).toBe('');
    await keepSessionDraft(journal, { ...first, note: 'Typed' });
    expect((await log(['1', '3'], 1)).note).toBe('Typed');
    const next = await log(['5', '6'], 2);
    expect(next.note).toBe('');
    expect((await openSheetLog(journal, gameId)).draft).toEqual(next);

    await mustSave(journal, next);
    expect(await openLog(journal, gameId)).toMatchObject({
      restored: true,
      draft: { note: 'Old' },
    });
  });

  test('a timer brings its company, but never over a sheet, which outlives a discarded timer', async () => {
    const journal = await testJournal();
    const gameId = await addGame(journal, { title: 'Golf', kind: 'card' });
    const seats = [blankSeat(ME), { ...blankSeat(null, 'Ann'), role: 'Dealer' }];
    await logPlay(journal, gameId, { seats, scoring: 'low' });
    await startTimer(journal, { gameId });
    expect(await getTable(journal)).toMatchObject({
      scoring: 'low',
      seats: [{ playerId: ME }, { guestName: 'Ann' }],
    });

    const table = sheet([['10', '20']], 'low');
    await keepTable(journal, table);
    await handOverSheet(journal, { table, names }, await finishTimer(journal));
    await discardTimer(journal);
    await startTimer(journal, { gameId });
    expect((await getTable(journal)).seats).toEqual(table.seats);

    journal.clock.pass(30);
    await handOverSheet(journal, { table, names }, await finishTimer(journal));
    const { sessionId } = await mustSave(journal, await finishTimer(journal));
    expect(await readSession(journal, sessionId)).toMatchObject({
      session: { outcome: 'win', source: 'live' },
      seats: [{ winner: true }, { winner: false, role: 'Dealer' }],
    });
  });
});

test('the latest 100 rolls are kept, and every die and natural is counted', async () => {
  const journal = await testJournal();
  const rolled = [];
  for (let times = 0; times < 103; times++) {
    rolled.unshift(await roll(journal, { count: 2, sides: 20, modifier: 1 }));
  }
  expect(await rollHistory(journal)).toEqual(rolled.slice(0, 100));
  const showing = (face) => rolled.flatMap(({ values }) => values).filter((v) => v === face).length;
  expect(await counts(journal)).toEqual({
    diceRolled: 206,
    natural20: showing(20),
    natural1: showing(1),
  });
});

test('the picked player starts, a double tap passes once, and a zero is signalled once', async () => {
  const journal = await testJournal();
  const first = await pickFirstPlayer(journal, 4);
  await changeTurnTimer(journal, runTurn);
  await Promise.all([passTheTurn(journal, 1, 4), passTheTurn(journal, 1, 4)]);
  expect(await claimZero(journal)).toBe(false);
  journal.clock.pass(1.5);
  expect(await Promise.all([claimZero(journal), claimZero(journal)])).toEqual([true, false]);
  const timer = await getTurnTimer(journal);
  expect([timer.seat, secondsLeft(timer, journal.clock.now())]).toEqual([(first + 1) % 4, 0]);
  expect(await counts(journal)).toEqual({ firstPlayerPicked: 1, turnsPassed: 1 });
});
