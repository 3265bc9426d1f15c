import { artCells, button, expect, heading, openApp, relaunch, sheet, test } from '../support/browser';
import { card, draftsIn, dragHandle, handleCentre, savePieces, scanPieces } from '../support/scanning';

const radio = (page, name) => page.getByRole('radio', { name });

/** From the first card in Review, through the editor, and back. Gives the draft as it then is. */
async function crop(page, edit, leaveBy = 'Done') {
  await button(card(page, 1), 'Crop').click();
  await edit();
  await button(page, leaveBy).click();
  await expect(heading(page, 'Review')).toBeVisible();
  return (await draftsIn(page))[0];
}

const savedPieces = (page) =>
  page.evaluate(() => {
    const { store, pictureMaker } = window.dev.pegline;
    const pieces = [...store.getState().artworks.values()];
    return Promise.all(pieces.map(async (piece) => ({ ...piece, ...(await pictureMaker.finish(piece.id)) })));
  });

test('corners keep clear of the screen’s edge, can be nudged, can’t cross, and are kept only by Done', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await scanPieces(page, 1);
  const [before] = await draftsIn(page);
  const meddle = async () => {
    await dragHandle(page, 'Top left corner', 30, 30);
    await button(page, 'Rotate').click();
  };
  expect(await crop(page, meddle, 'Cancel')).toEqual(before);
  expect(await crop(page, meddle, 'Back')).toEqual(before);

  const nudged = await crop(page, async () => {
    await radio(page, 'Whole photo').click();
    await radio(page, 'Top left corner').click();
    expect((await handleCentre(page, 'Top left corner')).x).toBeGreaterThanOrEqual(24);
    expect((await handleCentre(page, 'Top right corner')).x).toBeLessThanOrEqual(320 - 24);
    await button(page, 'Move right').click({ clickCount: 4 });
  });
  expect(nudged.cropQuad[0]).toEqual({ x: expect.closeTo(0.02, 6), y: 0 });

  const { cropQuad } = await crop(page, () =>
    dragHandle(page, 'Top left corner', 200, 280, () =>
      expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1'),
    ),
  );
  // The line between its neighbours is x + y = 1.
  expect(cropQuad[0].x + cropQuad[0].y).toBeCloseTo(0.95, 1);
});

test('the outline shows a curled sheet’s curves, and a side can be bent or straightened', async ({
  page,
}) => {
  await openApp(page);
  await scanPieces(page, 1);
  const [before] = await draftsIn(page);
  const { bends, colour } = await crop(page, async () => {
    await expect(page.getByTestId('outline').first()).toHaveAttribute('d', /(L[^L]+){12}/);
    await button(page, 'Rotate').click();
    await page.getByRole('checkbox', { name: 'Bend the sides' }).click();
    await dragHandle(page, 'Right curve, middle', 20, 0);
    await radio(page, 'Top curve, middle').click();
    await button(page, 'Straighten this side').click();
    await button(page, 'Colour').click();
    await radio(sheet(page), 'As shot').click();
    await button(sheet(page), 'Done').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.locator('img[src^="data:image/jpeg"]')).toBeVisible();
  });
  // Turned, the photo's top is on the right, and its left on top.
  expect(Math.max(...bends[0])).toBeGreaterThan(0.04);
  expect(bends.slice(1)).toEqual([before.bends[1], before.bends[2], []]);
  expect(colour).toBe('asShot');
});

test('Re-crop widens a saved piece, finds its sheet again, and says so when the disk is full', async ({
  page,
}) => {
  const recrop = async (name) => {
    await button(page, 'Re-crop').click();
    await radio(page, name).click();
    await expect(radio(page, name)).toBeChecked();
    await button(page, 'Done').click();
  };
  const setFreeSpace = (quota) =>
    page.evaluate((quota) => void (navigator.storage.estimate = async () => ({ quota })), quota);
  await openApp(page);
  await scanPieces(page, 1);
  await savePieces(page, 1);
  const [cropped] = await savedPieces(page);
  await relaunch(page);
  await artCells(page).click();

  await setFreeSpace(0);
  await recrop('Whole photo');
  await expect(page.getByRole('alert')).toContainText('Not enough space');
  expect(await savedPieces(page)).toEqual([cropped]);
  await button(page, 'Dismiss').click();
  await setFreeSpace(1e9);
  await button(page, 'Done').click();
  await expect(button(page, 'Re-crop')).toBeVisible();
  expect((await savedPieces(page))[0].width).toBe(cropped.originalWidth);

  await recrop('Auto');
  await expect(button(page, 'Re-crop')).toBeVisible();
  expect((await savedPieces(page))[0]).toMatchObject({ width: cropped.width, bends: cropped.bends });
});

test('another piece is taken from the same photo, in Review and from Re-crop', async ({ page }) => {
  const another = () => button(page, 'Another piece from this photo').click();
  await openApp(page);
  await scanPieces(page, 1);
  await crop(page, () => another().then(() => button(page, 'Add piece').waitFor()), 'Cancel');
  expect(await draftsIn(page)).toHaveLength(1);
  await crop(page, another, 'Add piece');
  await savePieces(page, 2);

  await artCells(page).first().click();
  await button(page, 'Re-crop').click();
  await another();
  await button(page, 'Add piece').click();
  await button(page, 'Re-crop').click();
  const photos = (await savedPieces(page)).map(({ originalPath }) => originalPath);
  expect(photos).toEqual(Array(3).fill(photos[0]));
  await button(page, 'Cut out').click();
  await expect(heading(page, 'Cut out')).toBeVisible();
});
