import { isWholePhoto } from '@/core/base/geometry';
import { formatMadeOn, toMadeOn } from '@/core/base/made-on';

import { artCells, button, expect, heading, openApp, relaunch, sheet, test } from '../support/browser';
import {
  card,
  counter,
  draftsIn,
  dragHandle,
  openScanner,
  savePieces,
  scanPieces,
} from '../support/scanning';

test('check 1: three pieces scanned in a batch for a child show in the Library, dated today', async ({
  page,
}) => {
  await openApp(page);
  await openScanner(page, 'Scan');
  await page.getByRole('radio', { name: 'Batch' }).click();
  for (const count of [1, 2, 3]) {
    await button(page, 'Take photo').click();
    await expect(counter(page, count)).toBeVisible();
  }
  await expect(button(page, /^Piece \d/)).toHaveCount(3);
  await button(page, 'Done').click();
  await button(page, 'Child: No child').click();
  await button(page, 'Add child').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoë');
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Child: Zoë')).toBeVisible();
  await savePieces(page, 3);
  await expect(artCells(page)).toHaveCount(3);

  await relaunch(page);
  await expect(button(page, `Untitled, Zoë · ${formatMadeOn(toMadeOn(Date.now()))}`)).toHaveCount(3);
});

test('twelve quick shots, one adjusted, are all offered in order with their crops after a kill', async ({
  page,
}) => {
  await openApp(page, { samples: { pieces: 1 } });
  await openScanner(page);
  await button(page, 'Take photo').click({ clickCount: 12 });
  await button(page, 'Done').click();
  await button(page, 'Album: No album').click();
  await page.getByRole('radio', { name: 'Fridge door' }).click();
  const found = await draftsIn(page);
  expect(found).toHaveLength(12);

  await button(card(page, 1), 'Crop').click();
  await dragHandle(page, 'Top left corner', 40, 30);
  await button(page, 'Done').click();
  await expect(heading(page, 'Review')).toBeVisible();
  const adjusted = await draftsIn(page);
  expect(adjusted[0].cropQuad[0].x).toBeGreaterThan(found[0].cropQuad[0].x + 0.1);

  await relaunch(page);
  await button(page, /^Finish your batch.*12 pieces/).click();
  await expect(button(page, 'Save 12 pieces')).toBeVisible();
  await expect(button(page, 'Album: Fridge door')).toBeVisible();
  expect(await draftsIn(page)).toEqual(adjusted);
});

test('a single scan goes straight to Review, and Scan more adds to it', async ({ page }) => {
  await openApp(page);
  await openScanner(page, 'Scan');
  await button(page, 'Take photo').click();
  await button(page, 'Scan more').click();
  await button(page, 'Take photo').click();
  await button(page, 'Close scanner').click();
  await savePieces(page, 2);
  await expect(artCells(page)).toHaveCount(2);
});

test('the auto shutter takes a sheet that holds still', async ({ page }) => {
  await openApp(page);
  await openScanner(page, 'Scan');
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  expect(await draftsIn(page)).toEqual([]);
  await page.getByRole('switch', { name: 'Auto shutter' }).click();
  await expect(button(page, 'Save 1 piece')).toBeVisible();
});

test('leaving a batch asks first, and discards it only when told twice', async ({ page }) => {
  await openApp(page);
  await openScanner(page);
  await button(page, 'Take photo').click();
  await button(page, 'Close scanner').click();
  await button(sheet(page), 'Close').click();
  await expect(counter(page, 1)).toBeVisible();

  await button(page, 'Close scanner').click();
  await button(page, /^Keep for later/).click();
  await button(page, /^Finish your batch/).click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Discard 1 piece?')).toBeVisible();
  expect(await draftsIn(page)).toHaveLength(1);
  await button(page, 'Discard').click();
  await expect(heading(page, 'No artwork yet')).toBeVisible();
  expect(await draftsIn(page)).toEqual([]);
});

test('opening Upgrade from Review keeps the batch', async ({ page }) => {
  await openApp(page, { samples: { pieces: 1 } });
  await scanPieces(page, 1);
  await button(page, 'Child: Zoë').click();
  await button(page, 'Add child').click();
  await expect(heading(page, 'Review')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'Save 1 piece')).toBeVisible();
});

test('the next batch is for the same child as the last', async ({ page }) => {
  await openApp(page, { pro: true, samples: { pieces: 2 } });
  await scanPieces(page, 1);
  await button(page, 'Child: No child').click();
  await page.getByRole('radio', { name: 'Søren' }).click();
  await savePieces(page, 1);
  await scanPieces(page, 1);
  await expect(button(page, 'Child: Søren')).toBeVisible();
});

test('pages from the system scanner join the batch as they are', async ({ page }) => {
  await page.addInitScript(`localStorage['dev.systemScanner'] = 'on'`);
  await openApp(page);
  await openScanner(page);
  await button(page, 'Take photo').click();
  await button(page, /^System scanner.*Colours may change/).click();
  await expect(button(page, 'Save 3 pieces')).toBeVisible();
  expect((await draftsIn(page)).map(({ cropQuad }) => isWholePhoto(cropQuad))).toEqual([false, true, true]);
});

test('photos picked after the system had closed the app open in Review at launch', async ({ page }) => {
  await page.addInitScript(`localStorage['dev.pendingPick'] = 'on'`);
  await openApp(page);
  await savePieces(page, 2);
  await expect(artCells(page)).toHaveCount(2);
});
