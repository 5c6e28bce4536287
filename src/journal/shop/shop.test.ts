import * as fc from 'fast-check';
import { creatures } from '@/db/schema';
import { cosmeticIds, cosmetics, prices, seasonCosmetics } from '@/domain/shop/cosmetics';
import { seasonRewardOf } from '@/domain/shop/shelf';
import { testJournal } from '@/testing/testJournal';
import { goldBalance, pay } from '../gold/ledger';
import { grantCosmetic } from './grantCosmetic';
import { buyCosmetic, placeCosmetic, removeCosmetic } from './shopCommands';
import { cosmeticsOnShow, readShop } from './shopQueries';

async function withGold(amount) {
  const journal = await testJournal({ now: '2026-03-11T20:00' });
  await journal.write((tx) => pay(tx, { key: 'saved', amount, reason: 'play', day: '2026-03-01' }));
  return journal;
}

const wareOf = async (journal, id) => (await readShop(journal)).wares.find((it) => it.id === id);

test('the shelves hold 16, 16, 12 and 4 wares, and each season has six of them', () => {
  const onShelf = (price) => cosmeticIds.filter((id) => cosmetics[id].price === price).length;
  expect(prices.map(onShelf)).toEqual([16, 16, 12, 4]);
  expect(new Set(Object.values(seasonCosmetics).flat()).size).toBe(24);
  for (const rewards of Object.values(seasonCosmetics)) {
    expect(rewards.map((id) => seasonRewardOf(id).level)).toEqual([5, 10, 15, 20, 25, 30]);
  }
});

test('a double tap buys once and puts the ware on show', async () => {
  const journal = await withGold(250);
  const taps = await Promise.all([buyCosmetic(journal, 'cactus'), buyCosmetic(journal, 'cactus')]);
  expect(taps.map((it) => it.status)).toEqual(['bought', 'alreadyOwned']);
  expect(await goldBalance(journal)).toBe(150);
  expect(await cosmeticsOnShow(journal)).toEqual({ sill: 'cactus' });
});

test('the last coin can be spent, and not twice', async () => {
  const journal = await withGold(100);
  const taps = await Promise.all([buyCosmetic(journal, 'cactus'), buyCosmetic(journal, 'fern')]);
  expect(taps).toMatchObject([{ status: 'bought' }, { status: 'tooDear', missing: 100 }]);
  expect(await goldBalance(journal)).toBe(0);
});

test('a missed season reward goes on sale at local midnight', async () => {
  const journal = await withGold(500);
  journal.clock.set('2026-03-31T23:59');
  expect(await buyCosmetic(journal, 'snowGlobe')).toEqual({ status: 'seasonReward' });
  expect(await buyCosmetic(journal, 'tulips')).toEqual({ status: 'seasonReward' });
  journal.clock.pass(1);
  expect((await buyCosmetic(journal, 'snowGlobe')).status).toBe('bought');
  expect((await wareOf(journal, 'tulips')).status).toBe('seasonReward');
});

test.each([
  ['2026-03-11', []],
  ['2026-04-01', [1]],
  ['2026-12-31', [1, 2, 3]],
  ['2027-01-01', [2, 3, 4]],
  ['2027-08-01', [1, 2, 4]],
  ['2025-08-01', []],
])('begun in March 2026, on %s the rewards of quarters %j are sold', async (day, quarters) => {
  const journal = await withGold(0);
  journal.clock.set(`${day}T12:00`);
  const sold = (await readShop(journal)).wares.filter((it) => it.status === 'forSale');
  expect(sold.map(({ id }) => id).sort()).toEqual(
    cosmeticIds
      .filter((id) => !seasonRewardOf(id) || quarters.includes(seasonRewardOf(id).quarter))
      .sort(),
  );
});

test('a granted reward is free, is given once and moves nothing in the room', async () => {
  const journal = await withGold(100);
  await buyCosmetic(journal, 'potions');
  const grant = (id) => journal.write((tx) => grantCosmetic(tx, id));
  expect(await grant('snowGlobe')).toBe(true);
  expect(await grant('snowGlobe')).toBe(false);
  expect(await grant('potions')).toBe(false);
  expect(await cosmeticsOnShow(journal)).toEqual({ mantel: 'potions' });

  await placeCosmetic(journal, 'snowGlobe');
  expect(await cosmeticsOnShow(journal)).toEqual({ mantel: 'snowGlobe' });
  await removeCosmetic(journal, 'snowGlobe');
  await placeCosmetic(journal, 'crystalBall');
  expect(await cosmeticsOnShow(journal)).toEqual({});
  expect(await wareOf(journal, 'potions')).toMatchObject({ status: 'owned', spot: null });
});

test('a hat sits on one resident, and a resident wears one hat', async () => {
  const journal = await withGold(500);
  await journal.write(({ db }) =>
    db.insert(creatures).values({ speciesId: 'owl', arrivedOn: '2026-03-11', firstMealId: 1 }),
  );
  await buyCosmetic(journal, 'partyHat');
  await buyCosmetic(journal, 'topHat', 'owl');
  await placeCosmetic(journal, 'topHat', 'dragon');
  expect(await cosmeticsOnShow(journal)).toEqual({ ember: 'partyHat', owl: 'topHat' });
  await placeCosmetic(journal, 'partyHat', 'owl');
  expect(await cosmeticsOnShow(journal)).toEqual({ owl: 'partyHat' });
});

test('whatever is tapped and whenever, gold pays for exactly what was bought', async () => {
  const step = fc.record({
    id: fc.constantFrom(...cosmeticIds),
    days: fc.integer({ min: -100, max: 100 }),
    commands: fc.array(fc.constantFrom(buyCosmetic, placeCosmetic, removeCosmetic), {
      maxLength: 4,
    }),
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(6000), fc.array(step, { minLength: 8 }), async (gold, steps) => {
      const journal = await withGold(gold);
      for (const { id, days, commands } of steps) {
        journal.clock.pass(days * 24 * 60);
        await Promise.all(commands.map((command) => command(journal, id)));
      }
      const shop = await readShop(journal);
      const owned = shop.wares.filter((it) => it.status === 'owned');
      expect(shop.gold).toBeGreaterThanOrEqual(0);
      expect(shop.gold).toBe(owned.reduce((left, it) => left - it.price, gold));
    }),
    { seed: 6, numRuns: 20 },
  );
});
