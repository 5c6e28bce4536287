import * as fc from 'fast-check';
import { eventTypes } from './events';
import { inOrder, isAlreadyLogged, newStretches } from './stretches';

const GAME = 'org.example.game';
const MINUTE = 60_000;
const at = (clock) => Date.parse(`2026-03-02T${clock.padEnd(8, ':00')}Z`);
const event = (type, time, packageName = GAME, className = 'Main') => ({
  packageName,
  className,
  type: eventTypes[type] ?? type,
  time: typeof time === 'string' ? at(time) : time,
});
const system = (type, time) => event(type, time, 'android', null);
const span = (from, to) => ({ startedAt: at(from), endedAt: at(to) });
const found = (events, latest) => newStretches(GAME, inOrder(events), latest);

describe('stretches from usage events', () => {
  test('pause 09:00 with no resume, resume 09:05, pause 09:35 is one 30 min stretch, once', () => {
    const events = [event('paused', '09:00'), event('resumed', '09:05'), event('paused', '09:35')];
    const [stretch, ...rest] = found(events);
    expect([stretch, rest]).toEqual([span('09:05', '09:35'), []]);
    expect(found(events, { ...stretch, waiting: true })).toEqual([]);
    expect(found(events, { ...stretch, waiting: false })).toEqual([]);
  });

  const start = event('resumed', '09:00');
  test.each([
    ['the game now in front is held back', [], []],
    ['under a minute is dropped', [event('paused', '09:00:59')], []],
    [
      'the late stop of the screen behind an ad does not end it',
      [
        event('paused', '09:10'),
        event('resumed', '09:10', GAME, 'Ad'),
        event('stopped', '09:10:01'),
        event('paused', '09:15', GAME, 'Ad'),
      ],
      [span('09:00', '09:15')],
    ],
    [
      'nor does the stop of an earlier copy of the same screen',
      [
        event('paused', '09:10'),
        event('resumed', '09:10'),
        event('stopped', '09:10:01'),
        event('paused', '09:40'),
      ],
      [span('09:00', '09:40')],
    ],
    [
      'a dark screen ends it before the pause arrives',
      [system('screenOff', '09:20'), event('paused', '09:20:02')],
      [span('09:00', '09:20')],
    ],
    [
      'a flat battery ends it at the last sign of life',
      [event(10, '09:25', 'org.example.mail'), system('startup', '13:00')],
      [span('09:00', '09:25')],
    ],
    [
      'a crash ends it when the next app comes forward',
      [event('resumed', '09:12', 'launcher'), system('screenOff', '11:00')],
      [span('09:00', '09:12')],
    ],
    ['a crash that logs a stop ends it', [event('stopped', '09:12')], [span('09:00', '09:12')]],
    [
      'a split screen counts in full',
      [
        event('resumed', '09:12', 'chat'),
        system('screenOff', '10:00'),
        event('paused', '10:00:01'),
      ],
      [span('09:00', '10:00')],
    ],
    [
      'a gap under two minutes is joined, and one of two minutes is not',
      ['09:10', '09:11:59', '09:20', '09:22', '09:30'].map((time, index) =>
        event(index % 2 ? 'resumed' : 'paused', time),
      ),
      [span('09:00', '09:20'), span('09:22', '09:30')],
    ],
  ])('%s', (_, rest, expected) => {
    expect(found([start, ...rest])).toEqual(expected);
  });

  test('a game left on for 30 hours becomes stretches that fit a session, with nothing lost', () => {
    const stretches = found([start, event('paused', at('09:00') + 30 * 60 * MINUTE)]);
    expect(stretches.map((s) => (s.endedAt - s.startedAt) / MINUTE / 60)).toEqual([24, 6]);
  });

  test('going back to the game grows a waiting stretch, and starts anew after an added one', () => {
    const events = [
      start,
      event('paused', '09:30'),
      event('resumed', '09:31'),
      event('paused', '09:50'),
    ];
    const first = span('09:00', '09:30');
    expect(found(events, { ...first, waiting: true })).toEqual([span('09:00', '09:50')]);
    expect(found(events, { ...first, waiting: false })).toEqual([span('09:31', '09:50')]);
  });

  test('a session that covers a stretch marks it, and one that only brushes it does not', () => {
    const ride = span('09:00', '09:30');
    expect(isAlreadyLogged(ride, [span('08:59', '09:31')])).toBe(true);
    expect(isAlreadyLogged(ride, [span('09:20', '10:00')])).toBe(true);
    expect(isAlreadyLogged(ride, [span('08:00', '09:00:20'), span('09:30', '10:00')])).toBe(false);
  });
});

describe('messy event streams', () => {
  const settings = { seed: 4, numRuns: 300 };
  const endings = {
    pause: (t) => [
      event('paused', t),
      event('resumed', t + 5, 'launcher'),
      event('stopped', t + 700),
    ],
    swappedPause: (t) => [event('resumed', t - 5, 'launcher'), event('paused', t)],
    screenOff: (t) => [system('screenOff', t), event('paused', t + 300)],
    lock: (t) => [system('keyguardShown', t)],
    lostPause: (t) => [event('resumed', t, 'launcher')],
    shutdown: (t) => [system('shutdown', t), system('startup', t + MINUTE)],
    flatBattery: (t) => [event(10, t, 'mail'), system('startup', t + 2 * MINUTE)],
  };
  const ad = (t) => [
    event('paused', t),
    event('resumed', t + 20, GAME, 'Ad'),
    event('stopped', t + 600),
    event('paused', t + 20_000, GAME, 'Ad'),
    event('resumed', t + 20_020),
    event('stopped', t + 20_600, GAME, 'Ad'),
  ];
  const plays = fc.array(
    fc.record({
      restMinutes: fc.integer({ min: 3, max: 600 }),
      minutes: fc.integer({ min: 2, max: 180 }),
      hasAd: fc.boolean(),
      strayPause: fc.boolean(),
      ending: fc.constantFrom(...Object.keys(endings)),
    }),
    { maxLength: 8 },
  );

  test('the real play is recovered through ads, dark screens, reboots and lost events', async () => {
    await fc.assert(
      fc.property(plays, (day) => {
        let time = at('00:00');
        const truth = [];
        const events = [];
        for (const { restMinutes, minutes, hasAd, strayPause, ending } of day) {
          const startedAt = time + restMinutes * MINUTE;
          time = startedAt + minutes * MINUTE;
          truth.push({ startedAt, endedAt: time });
          if (strayPause) events.push(event('paused', startedAt - 9_000, GAME, 'Splash'));
          events.push(event('resumed', startedAt));
          if (hasAd) events.push(...ad(startedAt + MINUTE));
          events.push(...endings[ending](time));
        }
        events.push(system('screenOff', time + 60 * MINUTE));
        expect(found(events.reverse())).toEqual(truth);
      }),
      settings,
    );
  });

  const noise = fc
    .array(
      fc.record({
        after: fc.oneof(fc.nat(2_000), fc.nat(3 * MINUTE), fc.nat(90 * MINUTE)),
        type: fc.constantFrom('resumed', 'resumed', 'paused', 10, ...Object.keys(eventTypes)),
        app: fc.constantFrom(GAME, GAME, GAME, 'launcher'),
        screen: fc.constantFrom('Main', 'Main', 'Ad', null),
        refresh: fc.boolean(),
        handle: fc.boolean(),
      }),
      { maxLength: 60, size: 'max' },
    )
    .map((steps) => {
      let time = at('00:00');
      return steps.map((step) => ({
        ...step,
        event: event(step.type, (time += step.after), step.app, step.screen),
      }));
    });

  function refreshAlong(steps, handles) {
    const stored = [];
    const events = [];
    const refresh = () => {
      for (const stretch of found(events, stored.at(-1))) {
        if (stored.at(-1)?.startedAt === stretch.startedAt) stored.pop();
        stored.push({ ...stretch, waiting: true });
      }
    };
    for (const step of steps) {
      events.push(step.event);
      if (step.refresh) refresh();
      if (handles && step.handle && stored.length > 0) stored.at(-1).waiting = false;
    }
    refresh();
    return { stored, events };
  }

  test('refreshing at any moments gives what one reading at the end gives', async () => {
    await fc.assert(
      fc.property(noise, (steps) => {
        const { stored, events } = refreshAlong(steps, false);
        expect(stored).toEqual(found(events).map((stretch) => ({ ...stretch, waiting: true })));
      }),
      settings,
    );
  });

  test('whatever is added in between, no minute is offered twice and each stretch fits a session', async () => {
    await fc.assert(
      fc.property(noise, (steps) => {
        const { stored, events } = refreshAlong(steps, true);
        stored.forEach(({ startedAt, endedAt }, index) => {
          expect(startedAt).toBeGreaterThanOrEqual(stored[index - 1]?.endedAt ?? events[0].time);
          expect(endedAt).toBeLessThanOrEqual(events.at(-1).time);
          expect(endedAt - startedAt).toBeGreaterThanOrEqual(MINUTE);
          expect(endedAt - startedAt).toBeLessThanOrEqual(24 * 60 * MINUTE);
        });
        expect(found(events, stored.at(-1))).toEqual([]);
      }),
      settings,
    );
  });
});
