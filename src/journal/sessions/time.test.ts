import { withEnd, withStart } from '@/domain/sessions/timing';
import { HOUR, MINUTE } from '@/domain/time/clock';
import { timeOfDayAt, today } from '@/domain/time/days';
import { periodRange } from '@/domain/time/periods';
import { bringIn } from '@/testing/importing';
import { firstPage, logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { listResidents } from '../creatures/residents';
import { addGame } from '../games/addGame';
import { finishTimer, pauseTimer, resumeTimer, startTimer } from '../timer/timerCommands';
import { upkeep } from '../upkeep';
import { listSessions, overlappingGame, sessionTotals } from './listSessions';
import { newDraft } from './newDraft';
import { saveSession } from './saveSession';
import { openEdit } from './sessionDrafts';

async function withGame(now, zone?) {
  const journal = await testJournal({ now, zone });
  return { journal, game: await addGame(journal, { title: 'Ember Road', kind: 'video' }) };
}

const hours = async (journal, range) => (await sessionTotals(journal, range)).activeMs / HOUR;
const only = async (journal) => (await listSessions(journal, {}, firstPage))[0];
const xp = async (journal) => (await listResidents(journal))[0].xp;

test('Bangkok, 05:00-06:00 and 09:00-10:00, is 2 h on that day', async () => {
  const { journal, game } = await withGame('2026-05-10T12:00', 'Asia/Bangkok');
  await logPlay(journal, game, { start: '2026-05-10T05:00' });
  await logPlay(journal, game, { start: '2026-05-10T09:00' });
  expect(await hours(journal, { from: '2026-05-10', to: '2026-05-10' })).toBe(2);
});

test('São Paulo, 30 September 22:16, stays in September and the third season after flying to Tokyo', async () => {
  const { journal, game } = await withGame('2026-10-02T12:00', 'America/Sao_Paulo');
  const { sessionId } = await logPlay(journal, game, { start: '2026-09-30T22:16', minutes: 30 });
  journal.clock.flyTo('Asia/Tokyo');
  const { draft } = await openEdit(journal, sessionId);
  const timing = withEnd(draft.timing, { hour: 22, minute: 46 }, journal.clock.zone());
  await mustSave(journal, { ...draft, timing, note: 'Edited in Tokyo' });
  for (const period of ['month', 'season'] as const) {
    expect(await hours(journal, periodRange(period, '2026-09-15'))).toBe(0.5);
    expect(await hours(journal, periodRange(period, today(journal.clock)))).toBe(0);
  }
});

test('Berlin, 01:30 to 03:30 on the night that clocks go forward, is 1 h', async () => {
  const { journal, game } = await withGame('2026-03-29T12:00');
  const zone = journal.clock.zone();
  const draft = await newDraft(journal, game);
  const started = withStart(draft.timing, '2026-03-29', { hour: 1, minute: 30 }, zone);
  await mustSave(journal, { ...draft, timing: withEnd(started, { hour: 3, minute: 30 }, zone) });
  expect((await only(journal)).activeMs).toBe(HOUR);
});

test('Berlin, 23:10 on the 25-hour day, is on that day and in hour 23', async () => {
  const { journal, game } = await withGame('2025-10-27T12:00');
  await logPlay(journal, game, { start: '2025-10-26T23:10', minutes: 40 });
  const { day, startedAt, utcOffset } = await only(journal);
  expect([day, timeOfDayAt(startedAt, utcOffset).hour]).toEqual(['2025-10-26', 23]);
});

test('Helsinki, from the first 03:05 with the end edited to 06:00, is 3 h 55 min from the same start', async () => {
  const { journal, game } = await withGame('2022-10-30T12:00', 'Europe/Helsinki');
  const { sessionId } = await logPlay(journal, game, { start: '2022-10-30T03:05+03:00' });
  const { draft } = await openEdit(journal, sessionId);
  const timing = withEnd(draft.timing, { hour: 6, minute: 0 }, journal.clock.zone());
  await mustSave(journal, { ...draft, timing });
  expect(await only(journal)).toMatchObject({
    activeMs: 235 * MINUTE,
    startedAt: Date.parse('2022-10-30T03:05+03:00'),
  });
});

test('Sunday 23:30 to Monday 01:30 is one session, on Sunday', async () => {
  const { journal, game } = await withGame('2026-03-09T12:00');
  await logPlay(journal, game, { start: '2026-03-08T23:30', minutes: 120 });
  expect(await listSessions(journal, {}, firstPage)).toMatchObject([
    { day: '2026-03-08', activeMs: 2 * HOUR },
  ]);
  expect(await hours(journal, periodRange('week', today(journal.clock)))).toBe(2);
});

test('Los Angeles digests once over launches at 03:30, 04:01 and 05:01 and a zone change', async () => {
  const { journal, game } = await withGame('2026-10-31T22:00', 'America/Los_Angeles');
  await logPlay(journal, game, { minutes: 100 });
  const grown = [];
  for (const time of ['03:30', '04:01', '05:01']) {
    journal.clock.set(`2026-11-01T${time}`);
    await upkeep(journal);
    grown.push(await xp(journal));
  }
  journal.clock.flyTo('Pacific/Honolulu');
  await upkeep(journal);
  expect([...grown, await xp(journal)]).toEqual([0, 30, 30, 30]);
});

test('growth goes on after the clock was set a year ahead and corrected', async () => {
  const { journal, game } = await withGame('2027-03-11T20:00');
  await logPlay(journal, game, { minutes: 100 });
  journal.clock.set('2026-03-11T20:00');
  await logPlay(journal, game, { minutes: 10 });
  journal.clock.set('2026-03-12T09:00');
  await upkeep(journal);
  expect(await xp(journal)).toBe(33);
});

test.each([
  ['2026-03-11T10:00', 0.5, 'tooShort'],
  ['2026-03-09T10:00', 24 * 60 + 1, 'tooLong'],
  ['2026-03-11T19:30', 60, 'inFuture'],
])('a session typed as %s for %d minutes is refused as %s', async (start, minutes, problem) => {
  const { journal, game } = await withGame('2026-03-11T20:00');
  const draft = await newDraft(journal, game);
  const timing = {
    ...draft.timing,
    startedAt: journal.clock.at(start),
    activeMs: minutes * MINUTE,
  };
  expect(await saveSession(journal, { ...draft, timing })).toEqual({ status: 'refused', problem });
  expect(await only(journal)).toBeUndefined();
});

test('an overlap is pointed out and allowed', async () => {
  const { journal, game } = await withGame('2026-03-11T20:00');
  await logPlay(journal, game, { start: '2026-03-11T18:30' });
  const draft = await newDraft(journal, game);
  expect(await overlappingGame(journal, draft.sessionId, draft.timing)).toBe('Ember Road');
  await mustSave(journal, draft);
  expect((await sessionTotals(journal, {})).sessions).toBe(2);
});

test('editing an imported session forces neither a time nor a length, and earns nothing', async () => {
  const { journal, game } = await withGame('2026-03-11T20:00');
  const timing = { day: '2026-03-10', startedAt: null, utcOffset: 60, activeMs: null, pauses: [] };
  const { sessionId } = await logPlay(journal, game, {
    source: 'import',
    timing,
    knownTiming: timing,
  });
  await mustSave(journal, { ...(await openEdit(journal, sessionId)).draft, note: 'Close one' });
  expect(await only(journal)).toMatchObject({ startedAt: null, activeMs: null, note: 'Close one' });
  const { draft } = await openEdit(journal, sessionId);
  const { rewards } = await mustSave(journal, { ...draft, timing: { ...timing, activeMs: HOUR } });
  expect(rewards).toMatchObject({ meal: null, gold: { play: 0 } });
});

test('an imported 30 seconds can be edited as they are, while a timer of 30 seconds is refused', async () => {
  const { journal, game } = await withGame('2026-03-11T20:00');
  await bringIn(journal, 'Date,Game,Minutes\n2025-01-22,Ember Road,0.5\n');
  const { draft } = await openEdit(journal, (await only(journal)).id);
  const tooShort = { status: 'refused', problem: 'tooShort' };
  const timing = { ...draft.timing, activeMs: 0.75 * MINUTE };
  expect(await saveSession(journal, { ...draft, timing })).toEqual(tooShort);
  await mustSave(journal, { ...draft, note: 'Quick' });
  expect(await only(journal)).toMatchObject({ activeMs: 0.5 * MINUTE, note: 'Quick' });

  await startTimer(journal, { gameId: game });
  journal.clock.pass(0.5);
  expect(await saveSession(journal, await finishTimer(journal))).toEqual(tooShort);
});

test("19:00-20:00 and the next day's 19:30-21:00, with the end edited to 20:55, are 145 minutes", async () => {
  const { journal, game } = await withGame('2026-03-09T19:00');
  await startTimer(journal, { gameId: game });
  journal.clock.pass(60);
  await pauseTimer(journal);
  journal.clock.set('2026-03-10T19:30');
  await resumeTimer(journal);
  journal.clock.pass(90);
  const { sessionId } = await mustSave(journal, await finishTimer(journal));
  const { draft } = await openEdit(journal, sessionId);
  const zone = journal.clock.zone();
  const inThePause = withEnd(draft.timing, { hour: 18, minute: 0 }, zone);
  expect(inThePause.activeMs).toBe(HOUR);
  await mustSave(journal, {
    ...draft,
    timing: withEnd(inThePause, { hour: 20, minute: 55 }, zone),
  });
  expect((await only(journal)).activeMs).toBe(145 * MINUTE);
});
