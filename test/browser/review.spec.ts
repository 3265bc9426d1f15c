import { WHOLE_PHOTO } from '@/core/base/geometry';

import { artCells, button, expect, heading, openApp, relaunch, test } from '../support/browser';
import {
  card,
  draftsIn,
  dragHandle,
  handleCentre,
  importPieces,
  jpegFile,
  savePieces,
  scanPieces,
  tablePhotos,
} from '../support/scanning';

const idsIn = async (page) => (await draftsIn(page)).map(({ id }) => id);
const artworksIn = (page) => page.evaluate(() => [...window.dev.pegline.store.getState().artworks.values()]);

test('a deleted card comes back with Undo, and a retake keeps its place', async ({ page }) => {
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
});

test('a card is turned, brightened and uncropped with one tap each, and the batch is turned together', async ({
  page,
}) => {
  await openApp(page);
  await scanPieces(page, 2);
  await button(card(page, 1), 'Rotate').click({ clickCount: 2 });
  await card(page, 1).getByRole('switch', { name: 'Brighten paper' }).click();
  await button(card(page, 1), 'Whole photo').click();
  await button(page, 'More').click();
  await button(page, 'Rotate all right').click();
  await savePieces(page, 2);
  expect(await artworksIn(page)).toMatchObject([
    { rotation: 270, colour: 'auto', cropQuad: WHOLE_PHOTO },
    { rotation: 90, colour: 'asShot' },
  ]);
});

test('corners keep clear of the screen’s edge, can’t cross, can be nudged, and go back on Cancel', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await scanPieces(page, 1);
  const [before] = await draftsIn(page);
  await button(card(page, 1), 'Crop').click();
  await page.getByRole('radio', { name: 'Whole photo' }).click();
  await expect
    .poll(
      async () => (await handleCentre(page, 'Left edge')).x - (await handleCentre(page, 'Top left corner')).x,
    )
    .toBe(0);
  expect((await handleCentre(page, 'Top left corner')).x).toBeGreaterThanOrEqual(24);
  expect((await handleCentre(page, 'Top right corner')).x).toBeLessThanOrEqual(320 - 24);

  await page.getByRole('radio', { name: 'Top left corner' }).click();
  await button(page, 'Move right').click({ clickCount: 4 });
  const topLeft = async () => (await draftsIn(page))[0].cropQuad[0];
  await expect.poll(topLeft).toEqual({ x: expect.closeTo(0.02, 6), y: 0 });

  await dragHandle(page, 'Top left corner', 200, 280, () =>
    expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1'),
  );
  // The line between its neighbours is x + y = 1.
  const reached = () => topLeft().then(({ x, y }) => x + y);
  await expect.poll(reached).toBeGreaterThan(0.9);
  expect(await reached()).toBeLessThan(1);

  await button(page, 'Cancel').click();
  await expect(heading(page, 'Review')).toBeVisible();
  expect(await draftsIn(page)).toEqual([before]);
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
  await button(page, /^Check edges/).click();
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

test('imports arrive uncropped, one tap crops or dates them all, and a bad file is named', async ({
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
  await button(page, /^Crop all/).click();
  await page.getByRole('checkbox', { name: 'Photos’ own dates' }).click();
  await expect(page.getByText('1 piece with no date will get')).toBeVisible();
  await savePieces(page, 2);
  expect((await artworksIn(page))[0].madeOn).toBe('2019-12-31');
  expect(await artworksIn(page)).toMatchObject(
    drafts.map(({ foundQuad }) => ({ cropQuad: foundQuad, source: 'import' })),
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

test('Re-crop widens a saved piece to its whole photo, and Auto finds the sheet again', async ({ page }) => {
  const pictureWidth = () =>
    page.evaluate(async () => {
      const { store, pictureMaker } = window.dev.pegline;
      return (await pictureMaker.finish([...store.getState().artworks.keys()][0])).width;
    });
  const recrop = async (name) => {
    await relaunch(page);
    await artCells(page).click();
    await button(page, 'Re-crop').click();
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await button(page, 'Done').click();
    await expect(button(page, 'Re-crop')).toBeVisible();
  };
  await openApp(page);
  await scanPieces(page, 1);
  const [{ originalWidth }] = await draftsIn(page);
  await savePieces(page, 1);
  const cropped = await pictureWidth();
  expect(cropped).toBeLessThan(0.9 * originalWidth);

  await recrop('Whole photo');
  expect(await pictureWidth()).toBe(originalWidth);
  await recrop('Auto');
  expect((await pictureWidth()) / cropped).toBeCloseTo(1, 1);
});
