import { readFileSync } from 'node:fs';
import { expect, test } from './support';
import { chooseFile, downloadFrom, press } from './support/controls';

test('import, see the statistics, export and undo', async ({ page }) => {
  await page.goto('/import');
  await chooseFile(page, 'Choose a file', 'plays.xlsx', 'PK\x03\x04');
  await expect(page.getByRole('alert')).toContainText('Save the sheet as CSV');

  await chooseFile(
    page,
    'Choose a file',
    'BGStatsExport.json',
    readFileSync('src/testing/importSamples/bgstats.json'),
  );
  await press(page, /^You are Owner/);
  await expect(page.getByRole('radio', { name: 'Owner' })).toBeChecked();
  await press(page, 'Import');
  await expect(page.getByTestId('import-summary')).toContainText('8Sessions');

  await chooseFile(
    page,
    'Choose a file',
    'ours.csv',
    'Date,Game,Took,Players\n2/3/23,Go,40,"Ann, Kim"\nsoon,Go,5,',
  );
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await page.getByRole('radio', { name: 'Month first' }).click();
  await page.getByRole('radio', { name: 'Kim' }).click();
  await press(page, 'Columns');
  await press(page, /^Took/);
  await page.getByRole('radio', { name: 'Minutes', exact: true }).click();
  await expect(page.getByText('3 Feb 2023 · Go · 40 min')).toBeVisible();
  await expect(page.getByText('No. 3: skipped, its date cannot be read.')).toBeVisible();
  await press(page, 'Import');
  await press(page, 'See statistics');
  // One play of ten minutes is left out of statistics.
  await expect(page.getByTestId('total-time')).toHaveText('5 h');
  await expect(page.getByText('2 sessions with no length add no time')).toBeVisible();

  await page.goto('/import');
  expect(String(await downloadFrom(page, /^Sessions as CSV/))).toContain('Ёлки и зёрна');
  await press(page, 'Undo import: BGStatsExport.json');
  await press(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await page.goto('/journal');
  await expect(page.getByTestId('session-row')).toHaveCount(1);
});
