import { artCells, button, expect, heading, openApp, test } from '../support/browser';
import { artworksIn, card, draftsIn, openScanner, savePieces } from '../support/scanning';

const arrange = (page, scene) => page.evaluate((scene) => window.dev.table.arrange(scene), scene);

/** From any tab to Review, with a shot of each scene. */
async function scanScenes(page, scenes) {
  await openScanner(page);
  for (const scene of scenes) {
    await arrange(page, scene);
    const before = (await draftsIn(page)).length;
    await button(page, 'Take photo').click();
    await expect(button(page, new RegExp(`^Piece ${before + 1}`))).toBeAttached();
    await draftsIn(page);
  }
  await button(page, 'Done').click();
}

test('four drawings in one shot are four cards, until the user says that they are one piece', async ({
  page,
}) => {
  await openApp(page);
  await scanScenes(page, [{ kind: 'several' }]);
  await expect(button(page, 'Save 4 pieces')).toBeVisible();
  await button(card(page, 1), 'It’s one piece').click();
  await expect(button(page, 'Save 1 piece')).toBeVisible();
  await button(card(page, 1), 'Split into 4 pieces').click();
  await savePieces(page, 4);
  await expect(artCells(page)).toHaveCount(4);
  expect(new Set((await artworksIn(page)).map(({ originalPath }) => originalPath)).size).toBe(1);
});

test('another piece is taken from a card’s photo by hand', async ({ page }) => {
  await openApp(page);
  await scanScenes(page, [{}]);
  await button(card(page, 1), 'More for this photo').click();
  await button(page, 'Another piece from this photo').click();
  await button(page, 'Add piece').click();
  await expect(button(page, 'Save 2 pieces')).toBeVisible();
});

test('a craft is kept whole, with Cut out on offer', async ({ page }) => {
  await openApp(page);
  await scanScenes(page, [{ kind: 'craft' }]);
  await button(card(page, 1), 'Cut out').click();
  await expect(heading(page, 'Cut out')).toBeVisible();
});

test('a repeat, blur and glare are marked, and each mark leads to its remedy', async ({ page }) => {
  await openApp(page);
  await scanScenes(page, [
    { sheet: 0 },
    { sheet: 0, shadow: 0.4 },
    { sheet: 2, shadow: null, shaken: true },
    { sheet: 1, shaken: false, glare: true },
  ]);
  await button(page, 'Likely repeat · 1').click();
  await button(page, 'Delete repeat').click();
  await expect(button(page, 'Save 3 pieces')).toBeVisible();

  await button(page, 'Glare · 1').click();
  await button(page, 'Keep it').click();
  await expect(button(page, /^Glare/)).toHaveCount(0);

  await button(card(page, 2), 'Blurred').click();
  await arrange(page, { sheet: 2, glare: false });
  await button(page.getByRole('dialog'), 'Retake').click();
  await button(page, 'Take photo').click();
  await expect(button(card(page, 2), 'Undo retake')).toBeVisible();
  await expect(button(page, /^(Blurred|Likely repeat)/)).toHaveCount(0);
});
