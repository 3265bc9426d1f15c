import range from 'lodash/range';

import { WHOLE_PHOTO } from '@/core/base/geometry';

import { artCells, button, expect, heading, openApp, relaunch, sheet, test } from '../support/browser';
import {
  artworksIn,
  card,
  draftsIn,
  importPieces,
  jpegFile,
  openScanner,
  pickFiles,
  savePieces,
  scanPieces,
  tablePhotos,
} from '../support/scanning';

const idsIn = async (page) => (await draftsIn(page)).map(({ id }) => id);

test('a deleted card comes back with Undo, and a retake keeps its place and can be undone', async ({
  page,
}) => {
  await openApp(page);
  await scanPieces(page, 2);
  const [first, second] = await idsIn(page);
  await button(card(page, 1), 'Delete').click();
  await expect(button(page, 'Save 1 piece')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Save 2 pieces')).toBeVisible();

  await button(card(page, 1), 'Retake').click();
  await button(page, 'Cancel retake').click();
  expect(await idsIn(page)).toEqual([first, second]);

  await button(card(page, 1), 'Retake').click();
  await button(page, 'Take photo').click();
  await expect(heading(page, 'Review')).toBeVisible();
  expect(await idsIn(page)).toEqual([expect.not.stringContaining(first), second]);
  await button(card(page, 1), 'Undo retake').click();
  await expect.poll(() => idsIn(page)).toEqual([first, second]);
});

test('with the camera refused, a photo imported from Retake takes the card’s place', async ({ page }) => {
  await openApp(page, { webcam: true });
  await page.context().grantPermissions([]);
  const [old, better] = await tablePhotos(2);
  await importPieces(page, [old]);
  await button(card(page, 1), 'Retake').click();
  await expect(heading(page, 'Pegline can’t use the camera')).toBeVisible();
  await pickFiles(page, [better]);
  await expect(button(card(page, 1), 'Undo retake')).toBeVisible();
  await expect(button(page, 'Save 1 piece')).toBeVisible();
});

test('Add asks before it joins a kept batch', async ({ page }) => {
  await openApp(page);
  await scanPieces(page, 1);
  await relaunch(page);
  await openScanner(page, 'Scan');
  await expect(heading(page, '1 piece not saved yet')).toBeVisible();
  await button(page, /^Finish that batch first/).click();
  await expect(button(page, 'Save 1 piece')).toBeVisible();

  await relaunch(page);
  await openScanner(page, 'Scan');
  await button(page, /^Add to that batch/).click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Save 2 pieces')).toBeVisible();
});

test('photos that came in before are skipped in one tap', async ({ page }) => {
  await openApp(page);
  const [saved, fresh] = await tablePhotos(2);
  await importPieces(page, [saved]);
  await savePieces(page, 1);
  await importPieces(page, [saved, fresh, fresh, fresh]);
  await button(page, '2 already in this batch: Skip').click();
  await button(card(page, 1), 'Already in your Library: Skip').click();
  await savePieces(page, 1);
  await expect(artCells(page)).toHaveCount(2);
});

test('after a kill just after picking, Review names the photos that didn’t arrive', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    const { files } = window.dev.pegline.services;
    const { adopt } = files;
    files.adopt = (...first) => {
      files.adopt = () => new Promise(() => (document.title = 'stalled'));
      return adopt(...first);
    };
  });
  const [{ buffer }] = await tablePhotos(1);
  await importPieces(
    page,
    range(27).map((index) => jpegFile(`IMG_${index}.jpg`, buffer)),
  );
  await expect(page).toHaveTitle('stalled');

  await relaunch(page);
  await button(page, /^Finish your batch.*27 pieces/).click();
  await expect(page.getByRole('alert')).toContainText(/26 photos didn’t arrive: “IMG_1.jpg”.* and 21 others/);
  await button(page, 'Leave out').click();
  await savePieces(page, 1);
});

test('a card is turned, uncropped and given its colour, and so is the whole batch', async ({ page }) => {
  await openApp(page);
  await scanPieces(page, 2);
  await button(card(page, 1), 'Rotate').click({ clickCount: 2 });
  for (const [opener, name] of [
    [button(page, 'Colour: Auto'), 'White paper'],
    [button(card(page, 1), 'Colour'), 'As shot'],
  ]) {
    await opener.click();
    await page.getByRole('radio', { name }).click();
    await button(sheet(page), 'Close').click();
  }
  await button(card(page, 1), 'Whole photo').click();
  await button(page, 'More').click();
  await button(page, 'Rotate all right').click();
  await savePieces(page, 2);
  expect(await artworksIn(page)).toMatchObject([
    { rotation: 270, colour: 'asShot', cropQuad: WHOLE_PHOTO },
    { rotation: 90, colour: 'white' },
  ]);
});

test('Check edges leads through the doubtful cards alone', async ({ page }) => {
  await openApp(page);
  await scanPieces(page, 3);
  await draftsIn(page);
  await page.evaluate(() =>
    window.dev.pegline.store.write((tx) =>
      tx.all('drafts').forEach(({ id, position }) => tx.update('drafts', id, { doubtful: position !== 1 })),
    ),
  );
  await expect(card(page, 1).getByText('Check edges')).toBeVisible();
  await button(page, 'Check edges · 2').click();
  await button(page, 'Next').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await button(page, 'Done').click();
  await expect(card(page, 1)).toBeVisible();
  await expect(page.getByText('Check edges')).toHaveCount(0);
});

test('a long batch draws only the cards in view, and keeps its place across an edit', async ({ page }) => {
  await openApp(page);
  await importPieces(page, Array(20).fill((await tablePhotos(1))[0]));
  await expect(button(page, 'Save 20 pieces')).toBeVisible();
  expect(await page.getByRole('group', { name: /^Piece/ }).count()).toBeLessThan(10);
  await button(page, 'Show overview').click();
  await button(page, /^Piece 12/).click();
  await button(card(page, 12), 'Crop').click();
  await button(page, 'Done').click();
  await expect(card(page, 12)).toBeInViewport();
});

test('imports arrive untouched, one tap tidies or dates them all, and a bad file is named', async ({
  page,
}) => {
  await openApp(page);
  const [photo] = await tablePhotos(1);
  await importPieces(page, [photo, jpegFile('torn.jpg', photo.buffer.subarray(0, 9000)), photo]);
  await expect(page.getByRole('alert')).toContainText('torn.jpg');
  await expect(card(page, 1).getByTestId('outline')).toBeVisible();
  const drafts = await draftsIn(page);
  expect(drafts.map(({ cropQuad }) => cropQuad)).toEqual([WHOLE_PHOTO, WHOLE_PHOTO]);

  await page.evaluate(
    (id) => window.dev.pegline.store.write((tx) => tx.update('drafts', id, { takenOn: '2019-12-31' })),
    drafts[0].id,
  );
  await button(page, /^Tidy all/).click();
  await page.getByRole('checkbox', { name: 'Photos’ own dates' }).click();
  await expect(page.getByText('1 piece with no date will get')).toBeVisible();
  await savePieces(page, 2);
  expect((await artworksIn(page))[0].madeOn).toBe('2019-12-31');
  expect(await artworksIn(page)).toMatchObject(
    drafts.map(({ foundQuad }) => ({ cropQuad: foundQuad, colour: 'auto', source: 'import' })),
  );
});

test('on a full disk Save says so and keeps the batch, which saves once there is room', async ({ page }) => {
  await openApp(page);
  await scanPieces(page, 2);
  await draftsIn(page);
  const setFreeSpace = (quota) =>
    page.evaluate((quota) => void (navigator.storage.estimate = async () => ({ quota })), quota);
  await setFreeSpace(0);
  await button(card(page, 1), 'Rotate').click();
  await button(page, 'Save 2 pieces').click();
  await expect(page.getByRole('alert').filter({ has: button(page, 'Dismiss') })).toContainText(
    'Not enough space',
  );
  expect(await artworksIn(page)).toEqual([]);

  await setFreeSpace(1e9);
  await savePieces(page, 2);
  await expect(artCells(page)).toHaveCount(2);
});
