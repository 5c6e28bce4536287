import { TIMER_DRAFT } from '@/domain/sessions/draft';
import { activeMs, isRunning, looksForgotten } from '@/domain/sessions/timer';
import { withEnd } from '@/domain/sessions/timing';
import { HOUR, MINUTE } from '@/domain/time/clock';
import { nodeDriver } from '@/testing/nodeDriver';
import { firstPage, mustSave, testJournal } from '@/testing/testJournal';
import { readDraft } from '../drafts/drafts';
import { addGame } from '../games/addGame';
import { findGame } from '../games/gameChoices';
import { goldBalance } from '../gold/ledger';
import { listSessions } from '../sessions/listSessions';
import { saveSession } from '../sessions/saveSession';
import { keepSessionDraft } from '../sessions/sessionDrafts';
import { readSession } from '../sessions/storedSession';
import { getTimer } from './storedTimer';
import {
  discardTimer,
  finishTimer,
  keepPlaying,
  noteWhilePlaying,
  pauseTimer,
  restoreTimer,
  resumeTimer,
  startTimer,
} from './timerCommands';

async function playing(minutes, start = {}) {
  const driver = nodeDriver();
  const journal = await testJournal({ driver, now: '2026-03-11T20:00' });
  const gameId = await addGame(journal, { title: 'Ember Road', kind: 'video' });
  await startTimer(journal, { gameId, ...start });
  journal.clock.pass(minutes);
  return { journal, gameId, driver };
}

const shown = async (journal) => activeMs(await getTimer(journal), journal.clock.now()) / MINUTE;
const saved = (journal) => listSessions(journal, {}, firstPage);

test('starting takes a game out of the backlog, can be back-dated, and never replaces a timer', async () => {
  const { journal, gameId } = await playing(5, { agoMs: 30 * MINUTE });
  expect(await startTimer(journal, { gameId })).toBe(false);
  expect(await shown(journal)).toBe(35);
  expect((await findGame(journal, gameId)).status).toBe('playing');
});

test('paused at 20 minutes, it is still there 10 minutes later in a new launch', async () => {
  const { journal, driver } = await playing(20);
  await pauseTimer(journal);
  const later = await testJournal({ driver, now: '2026-03-11T20:30' });
  expect([await shown(later), isRunning(await getTimer(later))]).toEqual([20, false]);
});

test('pauses are not play, and the session ends when play did', async () => {
  const { journal } = await playing(20);
  await pauseTimer(journal);
  journal.clock.pass(3);
  await resumeTimer(journal);
  journal.clock.pass(10);
  await pauseTimer(journal);
  journal.clock.pass(2);
  const { sessionId } = await mustSave(journal, await finishTimer(journal));
  expect((await readSession(journal, sessionId)).session).toMatchObject({
    activeMs: 30 * MINUTE,
    endedAt: journal.clock.at('2026-03-11T20:33'),
    source: 'live',
  });
});

test('killed on the finish form, the text is back and the end has not moved', async () => {
  const { journal, driver } = await playing(40);
  await noteWhilePlaying(journal, { note: 'Found the' });
  const draft = await finishTimer(journal);
  await keepSessionDraft(journal, { ...draft, note: `${draft.note} key` });
  const later = await testJournal({ driver, now: '2026-03-12T09:00' });
  expect(await finishTimer(later)).toMatchObject({
    note: 'Found the key',
    timing: { activeMs: 40 * MINUTE },
  });
});

test('going back from the form resumes the timer without the time spent there', async () => {
  const { journal } = await playing(40);
  await finishTimer(journal);
  journal.clock.pass(2);
  await keepPlaying(journal);
  journal.clock.pass(5);
  expect(await shown(journal)).toBe(45);
});

test('a timer left for 26 hours asks for the real end, and is saved with it or without', async () => {
  for (const [end, hours] of [
    [{ hour: 23, minute: 0 }, 3],
    [null, 26],
  ] as const) {
    const { journal } = await playing(26 * 60);
    const draft = await finishTimer(journal);
    expect(looksForgotten(draft.timing)).toBe(true);
    await mustSave(journal, {
      ...draft,
      timing: end ? withEnd(draft.timing, end, journal.clock.zone()) : draft.timing,
    });
    expect(await saved(journal)).toMatchObject([{ activeMs: hours * HOUR }]);
  }
});

test('a clock that is set back never shows a negative time', async () => {
  const { journal } = await playing(-90);
  expect(await shown(journal)).toBe(0);
  await pauseTimer(journal);
  expect(await shown(journal)).toBe(0);
});

test('a double tap on Save saves once, and a late keystroke brings no draft back', async () => {
  const { journal } = await playing(30);
  const draft = await finishTimer(journal);
  const [first, second] = await Promise.all([
    saveSession(journal, draft),
    saveSession(journal, draft),
    keepSessionDraft(journal, draft),
  ]);
  expect([first.status, second.status]).toEqual(['saved', 'closed']);
  expect(await saved(journal)).toHaveLength(1);
  expect([await getTimer(journal), await readDraft(journal, TIMER_DRAFT)]).toEqual([null, null]);
});

test('a save that fails at its last step keeps the timer and the draft, and pays nothing', async () => {
  const { journal, driver } = await playing(30);
  const draft = await finishTimer(journal);
  await driver.exec(
    `create trigger no_room before delete on timer begin select raise(abort, 'disk is full'); end`,
  );
  await expect(saveSession(journal, draft)).rejects.toThrow();
  expect([await saved(journal), await goldBalance(journal), await finishTimer(journal)]).toEqual([
    [],
    0,
    draft,
  ]);
  await driver.exec('drop trigger no_room');
  await mustSave(journal, draft);
  expect(await goldBalance(journal)).toBe(16);
});

test('a discarded timer comes back whole with undo', async () => {
  const { journal } = await playing(30);
  await noteWhilePlaying(journal, { note: 'Keep me' });
  const discarded = await discardTimer(journal);
  expect(await getTimer(journal)).toBeNull();
  await restoreTimer(journal, discarded);
  expect(await finishTimer(journal)).toMatchObject({
    note: 'Keep me',
    timing: { activeMs: 30 * MINUTE },
  });
});

test('a pause of 5 minutes earns 10 gold, five times a day', async () => {
  const { journal } = await playing(1);
  const earned = [];
  for (const minutes of [4, 5, 6, 5, 5, 5, 5]) {
    await pauseTimer(journal);
    journal.clock.pass(minutes);
    earned.push(await resumeTimer(journal));
  }
  expect(earned).toEqual([0, 10, 10, 10, 10, 10, 0]);
});
