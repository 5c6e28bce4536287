import { blankSeat } from '@/domain/sessions/draft';
import { addDays } from '@/domain/time/days';
import { exportBackup } from '@/journal/backup/exportBackup';
import { addGame as addGameTo } from '@/journal/games/addGame';
import { addPlayer } from '@/journal/players/playerCommands';
import { solidPng } from '@/testing/madeUpCatalogue';
import { logPlay, testJournal } from '@/testing/testJournal';
import { expect, setClock, test } from './support';
import { pickBackup } from './support/backups';
import { addGame, button, choosePictures, field, press, visit } from './support/controls';

test('a host splits guests into teams, keeps one as a player, and undoes a deletion', async ({
  page,
}) => {
  await addGame(page, 'Harbor Lights', 'Board');
  await press(page, 'Log past session');
  for (let guests = 0; guests < 3; guests++) await press(page, 'Add Guest');
  await press(page, /^Mode and scoring/);
  await page.getByRole('radio', { name: 'Teams' }).click();
  await page.getByRole('radio', { name: 'Low wins' }).click();
  await press(page, /^Guest 3, Team 2/);
  await press(page, /^Guest 1 Team 2/);
  await field(page, 'Name').fill('Ann');
  await press(page, 'Add to my players');
  await expect(field(page, 'Name')).toBeHidden();
  await press(page, 'Done');
  await field(page, 'Score: Me').fill('10');
  await field(page, 'Score: Guest 2').fill('12+3');
  await field(page, 'Score: Ann').fill('20');
  const buffer = solidPng(8, 6, 200);
  await choosePictures(
    page,
    ['a', 'b'].map((name) => ({ name, mimeType: 'image/png', buffer })),
  );
  await press(page, 'Photo 1');
  await expect(button(page, 'Next photo')).toBeEnabled();
  await page.keyboard.press('ArrowRight');
  await expect(button(page, 'Next photo')).toBeDisabled();
  await press(page, 'Close');
  await press(page, 'Save');
  await page.getByTestId('reward-moment').getByRole('button', { name: 'Close' }).click();

  await page.getByTestId('session-row').click();
  await expect(page.getByTestId('team')).toHaveCount(2);
  await press(page, 'Delete');
  await expect(page.getByTestId('session-row')).toHaveCount(0);
  await press(page, 'Undo');
  await page.getByTestId('session-row').click();
  await expect(page.getByTestId('team')).toHaveText([
    /^Team 220.*Ann/,
    /^Team 125.*Me.*Guest 1.*Guest 2/,
  ]);
  await press(page, /^Ann/);
  await expect(page.getByText('0–1–0')).toBeVisible();
});

/** A backup of weekly sessions with one party, of which the 7th met a witch deep in its note. */
async function campaign(sessions: number) {
  const journal = await testJournal({ zone: 'UTC' });
  const game = await addGameTo(journal, { title: 'The Drowned Kingdom', kind: 'ttrpg' });
  const seats = [
    { ...blankSeat('me'), role: 'Game master' },
    { ...blankSeat(await addPlayer(journal, { name: 'Bob' })), role: 'Dwarf cleric' },
  ];
  for (let week = 0; week < sessions; week++) {
    const note = 'The bard sang again. '.repeat(50) + (week === 6 ? 'We met Zéldra, a witch.' : '');
    const start = `${addDays('2023-11-03', 7 * week)}T18:00`;
    await logPlay(journal, game, { start, seats, note });
  }
  await exportBackup(journal, 'out/campaign.zip');
  return Buffer.from(await journal.files.read('out/campaign.zip'));
}

test('a game master finds a name in 100 long notes, leafs on, edits and seats the same party', async ({
  page,
}) => {
  await setClock(page, '2026-03-11T21:00:00Z');
  await page.goto('/settings');
  await pickBackup(page, await campaign(100));
  await press(page, 'Replace everything');
  await expect(page.getByText('The journal is restored').first()).toBeVisible();

  await visit(page, '/journal');
  const rows = page.getByTestId('session-row').filter({ visible: true });
  await press(page, 'Period');
  await page.getByRole('radio', { name: '2023' }).click();
  await expect(rows.filter({ hasText: '29 Dec 2023' })).toBeInViewport();
  await field(page, 'Search').fill('witch zeldra');
  await expect(rows).toHaveText([/We met Zéldra, a witch\.$/]);
  await rows.click();
  await press(page, 'Next session');
  await expect(page.getByText('Session 8 of 100')).toBeVisible();

  await press(page, 'Edit');
  await field(page, 'Note').fill('Zeldra the witch came back.');
  await press(page, 'Save');
  await press(page, 'Log another');
  await press(page, 'Bob Dwarf cleric');
  await press(page, 'Remove from the table');
  await press(page, 'Add Bob');
  await expect(page.getByTestId('seat-row')).toHaveText([/Game master/, /BobDwarf cleric/]);
  await press(page, 'Back');
  await expect(page.getByText('Session 8 of 100')).toBeVisible();
  await press(page, 'Back');
  await expect(rows).toHaveCount(2);
});
