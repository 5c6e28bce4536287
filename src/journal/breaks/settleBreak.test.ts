import { MINUTE } from '@/domain/time/clock';
import { notificationsStandIn } from '@/testing/phoneStandIns';
import { mustSave, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { changeSettings } from '../settings/settings';
import { finishTimer, pauseTimer, resumeTimer, startTimer } from '../timer/timerCommands';
import { settleBreak } from './settleBreak';

const notice = { title: 'Ember', body: 'A break?', channelName: 'Breaks' };

async function playing({ allowed = true } = {}) {
  const journal = await testJournal();
  const tray = Object.assign(notificationsStandIn(journal.clock), { allowed });
  const gameId = await addGame(journal, { title: 'Harbor Lights', kind: 'board' });
  await startTimer(journal, { gameId });
  /** The app looks at the timer after this many more minutes. */
  const after = async (minutes, inFront = true) => {
    journal.clock.pass(minutes);
    return (await settleBreak(journal, tray, notice, inFront)).step;
  };
  await after(0);
  return { journal, tray, after, gameId };
}

test('an open app prompts at 90 minutes, once, and the notification never comes', async () => {
  const { journal, tray, after, gameId } = await playing();
  expect([await after(89), await after(1), await after(1)]).toEqual(['wait', 'prompt', 'none']);
  tray.deliver();
  expect(tray.breaksShown).toBe(0);

  await pauseTimer(journal);
  await after(10);
  await resumeTimer(journal);
  expect(await after(200)).toBe('none');

  await mustSave(journal, await finishTimer(journal));
  await startTimer(journal, { gameId });
  expect(await after(90)).toBe('prompt');
});

test('after a kill the notification is the one prompt, and Save removes it', async () => {
  const { journal, tray, after } = await playing();
  journal.clock.pass(95);
  tray.deliver();
  expect([await after(0), await after(100), tray.breaksShown]).toEqual(['none', 'none', 1]);
  expect(tray.shown).not.toBeNull();
  await mustSave(journal, await finishTimer(journal));
  await after(0);
  expect([tray.shown, tray.waiting]).toEqual([null, null]);
});

test('the pet speaks itself when the system is late, but not to an empty room', async () => {
  const { tray, after } = await playing();
  expect([await after(100, false), await after(1)]).toEqual(['none', 'prompt']);
  expect(tray.waiting).toBeNull();
});

test.each([
  ['from the start', false],
  ['after it was scheduled', true],
])('with notifications refused %s, the app prompts on return', async (_, allowed) => {
  const { journal, tray, after } = await playing({ allowed });
  tray.allowed = false;
  journal.clock.pass(120);
  tray.deliver();
  expect([await after(0), await after(0)]).toEqual(['prompt', 'none']);
});

test.each([
  [4, 30],
  [5, 90],
])('after an hour and a pause of %i minutes it is %i minutes away', async (pause, away) => {
  const { journal, tray, after } = await playing();
  await after(60);
  await pauseTimer(journal);
  await after(pause);
  expect(tray.waiting).toBeNull();
  await resumeTimer(journal);
  await after(0);
  expect(Math.floor((tray.waiting.at - journal.clock.now()) / MINUTE)).toBe(away);
});

test('the setting turns off both', async () => {
  const { journal, tray, after } = await playing();
  await changeSettings(journal, { breakReminder: false });
  expect([await after(1), tray.waiting, await after(200)]).toEqual(['none', null, 'none']);
});
