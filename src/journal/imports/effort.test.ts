import { DateTime } from 'luxon';
import { sessions } from '@/db/schema';
import { HOUR } from '@/domain/time/clock';
import { countingDriver } from '@/testing/countingDriver';
import { bringIn } from '@/testing/importing';
import { testJournal } from '@/testing/testJournal';

const sheetOf = (starts) =>
  ['Date,Game,Minutes', ...starts.map((start, at) => `${start},Game ${at % 50},90`)].join('\n');

test('2,400 plays in 100 days take few statements, and ask the time zone about once a day', async () => {
  const driver = countingDriver();
  const journal = await testJournal({ driver });
  const asked = jest.spyOn(journal.clock.zone(), 'offset');
  const starts = Array.from({ length: 2400 }, (_, hour) =>
    new Date(Date.UTC(2025, 4, 1) + hour * HOUR).toISOString().slice(0, 16),
  );
  const statements = await driver.during(() => bringIn(journal, sheetOf(starts)));
  expect(await journal.db.$count(sessions)).toBe(2400);
  expect(statements.length).toBeLessThan(25);
  expect(asked.mock.calls.length).toBeLessThan(110);
});

test.each([
  ['Europe/Berlin', '2025-03-30T01:30'],
  ['Europe/Berlin', '2025-03-30T03:30'],
  ['Europe/Berlin', '2025-10-26T01:45'],
  ['Europe/Berlin', '2025-10-26T23:10'],
  ['Australia/Lord_Howe', '2025-10-05T01:00'],
  ['America/Los_Angeles', '2025-11-02T00:45'],
])('in %s, a play at %s has the offsets of its own hours', async (zone, local) => {
  const journal = await testJournal({ zone });
  await bringIn(journal, sheetOf([local]));
  const start = DateTime.fromISO(local, { zone });
  expect(await journal.db.select().from(sessions)).toMatchObject([
    {
      startedAt: start.toMillis(),
      utcOffset: start.offset,
      endUtcOffset: start.plus({ minutes: 90 }).offset,
    },
  ]);
});
