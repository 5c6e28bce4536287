import { watch } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { pickBackup } from './support/backups';
import { addGame, button, chooseFile, downloadFrom, field, press } from './support/controls';
import type { Profile } from './support/profile';
import { StoredDatabase } from './support/storedDatabase';

const KILLS = Number(process.env.KILLS ?? 3);
const PLAYS = 20_000;

test.skip(process.platform === 'win32', 'Windows has no process groups to kill');

/**
 * Kills the browser `lateMs` after `act` makes SQLite write to the database's own file, which is in
 * the middle of a commit. Then starts the app again and checks that the journal is whole.
 */
async function killDuring(profile: Profile, act: () => Promise<unknown>, lateMs = 0) {
  const { folder, kill } = await profile.process();
  const stored = new StoredDatabase(folder);
  await new Promise((resolve, reject) => {
    const watcher = watch(stored.file(), () => {
      // A timer is too coarse for a commit.
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, lateMs);
      resolve(kill());
      watcher.close();
    });
    act().catch(reject);
  });
  const torn = stored.needsRollback();

  const page = await profile.open('/games');
  await expect(page.getByTestId('game-row').first()).toBeVisible();
  await profile.close();
  expect(stored.needsRollback()).toBe(false);
  expect(stored.column('pragma integrity_check')).toEqual(['ok']);
  expect(stored.column('pragma foreign_key_check')).toEqual([]);
  return { stored, torn };
}

async function fillSession(page: Page, gameId: string, note: string) {
  await page.goto(`/play/log?game=${gameId}`);
  await field(page, 'Note').fill(note);
  // Reads queue behind writes, so the form is stored once the picker has its games.
  await press(page, /Change the game/);
  await expect(
    page
      .getByRole('dialog')
      .getByText(/^Game \d/)
      .first(),
  ).toBeVisible();
  await page.keyboard.press('Escape');
}

test(`${KILLS} kills of the browser in mid-save lose no save that it had acknowledged`, async ({
  profile,
}) => {
  test.setTimeout(KILLS * 60_000);
  const acknowledged = { games: [], notes: [] };
  let rollbacks = 0;
  for (let round = 0; round < KILLS; round++) {
    const page = await profile.open('/games');
    const gameId = await addGame(page, `Game ${round}`);
    acknowledged.games.push(gameId);
    await fillSession(page, gameId, `Saved ${round}`);
    await press(page, 'Save');
    await expect(page.getByTestId('reward-moment')).toBeVisible();
    acknowledged.notes.push(`Saved ${round}`);

    await fillSession(page, gameId, `Cut short ${round}`);
    const { stored, torn } = await killDuring(
      profile,
      () => press(page, 'Save'),
      (round % 5) ** 2 / 4,
    );
    rollbacks += Number(torn);
    expect(stored.column('select id from games order by rowid')).toEqual(acknowledged.games);
    expect(stored.column(`select note from sessions where note like 'Saved%'`)).toEqual(
      acknowledged.notes,
    );
    expect(stored.column('select session_id from meals order by 1')).toEqual(
      stored.column('select id from sessions order by 1'),
    );
    // What was being saved is in the journal or still on its form, and never in both.
    expect(
      stored.column(`select 1 from sessions where note = 'Cut short ${round}'
        union all select 1 from drafts where instr(value, '"Cut short ${round}"')`),
    ).toHaveLength(1);
  }
  console.log(`${rollbacks} of ${KILLS} kills left a transaction to roll back`);
});

test('a kill in the middle of a big import or restore leaves all of it or none', async ({
  page: other,
  profile,
}) => {
  test.slow();
  const rows = Array.from({ length: PLAYS }, (_, at) => `${40_000 + (at % 3000)},Go ${at % 99},30`);
  const choosePlays = async (page: Page) => {
    await page.goto('/import');
    await chooseFile(page, 'Choose a file', 'plays.csv', ['Date,Game,Minutes', ...rows].join('\n'));
    await expect(button(page, 'Import')).toBeEnabled({ timeout: 60_000 });
  };
  const counts = (stored: StoredDatabase) =>
    stored.column('select count(*) from games union all select count(*) from sessions');
  await choosePlays(other);
  await press(other, 'Import');
  await expect(other.getByTestId('import-summary')).toBeVisible({ timeout: 60_000 });
  await other.goto('/settings');
  const backup = await downloadFrom(other, 'Export backup');

  let page = await profile.open('/games');
  await addGame(page, 'Tower');
  await choosePlays(page);
  const importing = await killDuring(profile, () => press(page, 'Import'));
  const before = counts(importing.stored);
  expect([
    [1, 0],
    [100, PLAYS],
  ]).toContainEqual(before);

  page = await profile.open('/settings');
  await pickBackup(page, backup);
  const restoring = await killDuring(profile, () => press(page, 'Replace everything'));
  expect([before, [99, PLAYS]]).toContainEqual(counts(restoring.stored));
  console.log(`Rolled back: the import ${importing.torn}, the restore ${restoring.torn}`);
});

test('a first launch that was killed while SQLite made its files does not stop the next', async ({
  page,
}) => {
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await addGame(page, 'Tower');
  await page.goto('/games');
  await expect(page.getByTestId('game-row')).toContainText('Tower');
});
