import { creatures } from '@/db/schema';
import { logPlay, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { upkeep } from '../upkeep';
import { seatByFire } from './fireSeats';
import { closeMorningReport, greet } from './news';
import { getResident, listResidents } from './residents';

async function tavernWith(...species) {
  const journal = await testJournal();
  const rows = species.map((speciesId) => ({ speciesId, arrivedOn: '2026-03-11', firstMealId: 1 }));
  await journal.write(({ db }) => db.insert(creatures).values(rows));
  return journal;
}

const byResident = async (journal, field) =>
  Object.fromEntries((await listResidents(journal)).map((it) => [it.speciesId, it[field]]));

test('taking an occupied seat swaps two sitters, or makes the sitter stand', async () => {
  const journal = await tavernWith('slime', 'corgi');
  await seatByFire(journal, 'ember', 1);
  await seatByFire(journal, 'slime', 2);
  await seatByFire(journal, 'slime', 1);
  expect(await byResident(journal, 'fireSeat')).toEqual({ ember: 2, slime: 1, corgi: null });
  await seatByFire(journal, 'corgi', 1);
  await seatByFire(journal, 'ember', null);
  expect(await byResident(journal, 'fireSeat')).toEqual({ ember: null, slime: null, corgi: 1 });
});

test('a creature that has not arrived takes nobody’s seat', async () => {
  const journal = await tavernWith('slime');
  await seatByFire(journal, 'slime', 3);
  await seatByFire(journal, 'dragon', 3);
  expect(await byResident(journal, 'fireSeat')).toEqual({ ember: null, slime: 3 });
});

test('greeting one newcomer leaves the others at the door', async () => {
  const journal = await tavernWith('slime', 'corgi');
  await greet(journal, ['slime']);
  expect(await byResident(journal, 'greeted')).toEqual({ ember: false, slime: true, corgi: false });
});

test('growth that comes while the report is open is kept for the next report', async () => {
  const journal = await testJournal();
  const game = await addGame(journal, { title: 'Harbor Lights', kind: 'board' });
  await logPlay(journal, game, { start: '2026-03-10T10:00', minutes: 60 });
  await logPlay(journal, game, { minutes: 120 });
  await upkeep(journal);
  const shown = await getResident(journal, 'ember');
  expect(shown).toMatchObject({ xp: 18, ripening: 36 });

  journal.clock.set('2026-03-12T04:00');
  await upkeep(journal);
  await closeMorningReport(journal, [shown]);
  expect(await getResident(journal, 'ember')).toMatchObject({
    xp: 54,
    reportedXp: 18,
    ripening: 0,
  });
});
