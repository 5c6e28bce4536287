import { dayPicked, endPicked, lengthTyped, startPicked } from '@/domain/sessions/timeFields';
import { MINUTE } from '@/domain/time/clock';
import { mustSave, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { newDraft } from '../sessions/newDraft';
import { keepSessionDraft } from '../sessions/sessionDrafts';
import { readSession } from '../sessions/storedSession';
import { finishTimer, keepPlaying, pauseTimer, resumeTimer, startTimer } from './timerCommands';

const start = (hour, minute) => (draft, clock) => startPicked(draft, { hour, minute }, clock);
const end = (hour, minute) => (draft, clock) => endPicked(draft, { hour, minute }, clock);
const day = (picked) => (draft, clock) => dayPicked(draft, picked, clock);
const length = (minutes) => (draft, clock) =>
  lengthTyped(draft, minutes === null ? null : minutes * MINUTE, clock);

/** A timer that ran and paused for so many minutes in turn, on its finish form. */
async function finished(from, spells) {
  const journal = await testJournal({ now: `2026-03-${from}` });
  const gameId = await addGame(journal, { title: 'Ember Road', kind: 'video' });
  await startTimer(journal, { gameId });
  for (const [at, minutes] of spells.entries()) {
    if (at > 0) await (at % 2 ? pauseTimer : resumeTimer)(journal);
    journal.clock.pass(minutes);
  }
  return { journal, draft: await finishTimer(journal) };
}

const corrected = ({ clock }, draft, steps) =>
  steps.reduce((typed, step) => ({ ...typed, ...step(typed, clock) }), draft);

async function expectSaved(journal, draft, [from, to, minutes]) {
  const { sessionId } = await mustSave(journal, draft);
  expect((await readSession(journal, sessionId)).session).toMatchObject({
    day: `2026-03-${from.slice(0, 2)}`,
    startedAt: journal.clock.at(`2026-03-${from}`),
    endedAt: journal.clock.at(`2026-03-${to}`),
    activeMs: minutes * MINUTE,
  });
}

// prettier-ignore
test.each([
  ['an earlier start', '11T20:00', [30], [start(19, 0)], ['11T19:00', '11T20:30', 90]],
  ['a later start', '11T20:00', [30], [start(20, 10)], ['11T20:10', '11T20:30', 20]],
  ['a start that slipped past the end', '11T20:00', [30], [start(21, 0), start(19, 0)], ['11T19:00', '11T20:30', 90]],
  ['a start before midnight', '11T00:10', [20], [start(23, 30)], ['10T23:30', '11T00:30', 60]],
  ['the date and then the start', '11T00:10', [20], [day('2026-03-10'), start(23, 30)], ['10T23:30', '11T00:30', 60]],
  ['a date past the end and then the start', '10T23:30', [60], [day('2026-03-11'), start(0, 10)], ['11T00:10', '11T00:30', 20]],
  ['an earlier start, with a pause', '11T20:00', [10, 10, 10], [start(19, 0)], ['11T19:00', '11T20:30', 80]],
  ['a start after the pause', '11T20:00', [10, 10, 10], [start(20, 25)], ['11T20:25', '11T20:30', 5]],
  ['the end and then the start', '11T20:00', [780], [end(23, 0), start(19, 0)], ['11T19:00', '11T23:00', 240]],
  ['a shorter length', '11T20:00', [30], [length(20)], ['11T20:00', '11T20:20', 20]],
  ['a longer length, key by key', '11T20:00', [30], [length(null), length(9), length(90)], ['11T19:00', '11T20:30', 90]],
  ['hours and then minutes', '11T20:00', [10, 10, 10], [length(80), length(60)], ['11T19:20', '11T20:30', 60]],
  ['a forgotten timer, minutes first', '11T20:00', [780], [length(810), length(150)], ['11T20:00', '11T22:30', 150]],
])('on the finish form: %s', async (_, from, spells, steps, expected) => {
  const { journal, draft } = await finished(from, spells);
  await expectSaved(journal, corrected(journal, draft, steps), expected);
});

// prettier-ignore
test.each([
  ['a corrected start', [10, 10, 10], [start(19, 0)], ['11T19:00', '11T20:35', 85]],
  ['a corrected start of a paused timer', [10, 20], [start(19, 0)], ['11T19:00', '11T20:10', 70]],
  ['a corrected end', [30], [end(20, 20)], ['11T20:00', '11T20:35', 25]],
  ['the real end of a forgotten timer', [780], [end(23, 0)], ['11T20:00', '11T23:00', 180]],
  ['the measured time in place of a blank length', [30], [length(null)], ['11T20:00', '11T20:35', 35]],
])('going back for 5 more minutes keeps %s', async (_, spells, steps, expected) => {
  const { journal, draft } = await finished('11T20:00', spells);
  await keepSessionDraft(journal, corrected(journal, draft, steps));
  await keepPlaying(journal);
  journal.clock.pass(5);
  await expectSaved(journal, await finishTimer(journal), expected);
});

test('a logged session grows backwards, and once it has a start it keeps its length', async () => {
  const journal = await testJournal({ now: '2026-03-11T20:00' });
  const gameId = await addGame(journal, { title: 'Ember Road', kind: 'video' });
  const logged = async (...steps) => corrected(journal, await newDraft(journal, gameId), steps);
  await expectSaved(journal, await logged(length(null), length(90)), ['11T18:30', '11T20:00', 90]);
  await expectSaved(journal, await logged(start(10, 0)), ['11T10:00', '11T11:30', 90]);
  await expectSaved(journal, await logged(start(8, 0), length(30)), ['11T08:00', '11T08:30', 30]);
});
