import { passTurn, pauseTurn, reachZero, readyTurnTimer, runTurn, secondsLeft } from './turnTimer';

const running = runTurn(readyTurnTimer(60), 0);

test('a 60 s turn timer, phone locked for 90 s, shows 0 and signals once', () => {
  expect(reachZero(running, 59_999)).toBeNull();
  expect(secondsLeft(running, 59_999)).toBe(1);
  expect(secondsLeft(running, 90_000)).toBe(0);
  const signalled = reachZero(running, 90_000);
  expect(secondsLeft(signalled, 91_000)).toBe(0);
  expect(reachZero(signalled, 91_000)).toBeNull();
  expect(reachZero(runTurn(signalled, 92_000), 93_000)).toBeNull();
});

test('a pause keeps the time left, however long it lasts', () => {
  const paused = pauseTurn(running, 20_000);
  expect(secondsLeft(paused, 900_000)).toBe(40);
  expect(reachZero(paused, 900_000)).toBeNull();
  expect(secondsLeft(runTurn(paused, 900_000), 910_000)).toBe(30);
});

test('passing goes round the table and gives a full turn', () => {
  const second = passTurn(running, 2, 70_000);
  expect([second.seat, second.turn, secondsLeft(second, 70_000)]).toEqual([1, 2, 60]);
  expect(passTurn(second, 2, 75_000)).toMatchObject({ seat: 0, turn: 3 });
});

test('a clock set back never shows more than a whole turn', () => {
  expect(secondsLeft(running, -3_600_000)).toBe(60);
});

test.each([4, 3601, 7.5])('a turn of %d seconds is refused', (seconds) => {
  expect(() => readyTurnTimer(seconds)).toThrow(RangeError);
});
