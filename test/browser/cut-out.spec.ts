import AxeBuilder from '@axe-core/playwright';

import { button, expect, heading, openApp, test } from '../support/browser';
import { keptPlaces, maskPhoto, OFF_MASK, ON_MASK, rugPhoto } from '../support/crafts';
import { card, draftsIn, importPieces, jpegFile } from '../support/scanning';

const kept = (page) =>
  expect.poll(async () => keptPlaces((await draftsIn(page))[0].cutOut), { timeout: 60_000 });

async function openEditor(page, photo, { turned = false } = {}) {
  await openApp(page, { samples: { pieces: 0 } });
  await importPieces(page, [jpegFile('Craft.jpg', photo)]);
  if (turned) await button(card(page, 1), 'Rotate').click();
  await button(card(page, 1), 'Cut out').click();
  await expect(heading(page, 'Cut out')).toBeVisible();
}

/** Where a point, in fractions of the photo as it is shown, lies on the page. */
async function onPage(page, { x, y }) {
  const board = page.getByRole('img', { name: /^The (whole )?photo/ });
  await board.hover();
  const box = await board.locator('img').boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

async function brushFrom(page, point) {
  const [x, y] = await onPage(page, point);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 6, { steps: 5 });
  await page.mouse.up();
}

test('a turned mask is cut out, and corrected by taps and the brush, also when enlarged', async ({
  page,
}) => {
  const turned = ({ x, y }) => ({ x: 1 - y, y: x });
  await openEditor(page, maskPhoto(), { turned: true });
  await kept(page).toEqual(['ear', 'cheek']);
  await page.mouse.click(...(await onPage(page, turned(OFF_MASK.pot))));
  await kept(page).toEqual(['ear', 'cheek', 'pot']);
  await brushFrom(page, turned(OFF_MASK.table));
  await kept(page).toEqual(['ear', 'cheek', 'pot', 'table']);
  await button(page, 'Undo').dblclick();
  await kept(page).toEqual(['ear', 'cheek']);

  await page.getByRole('radio', { name: 'Remove' }).click();
  await page.getByRole('switch', { name: 'Zoom' }).click();
  await button(page, 'Look left').click();
  await brushFrom(page, turned(ON_MASK.cheek));
  await kept(page).toEqual(['ear']);
  await button(page, 'Done').click();
  await expect(heading(page, 'Review')).toBeVisible();
  await kept(page).toEqual(['ear']);
});

test('where it can’t, it says so and keeps the photo; Cancel takes back a cut by hand', async ({ page }) => {
  await openEditor(page, rugPhoto());
  await expect(page.getByText(/^The craft’s edge isn’t clear/).first()).toBeVisible({ timeout: 60_000 });
  await kept(page).toBeNull();
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  await brushFrom(page, ON_MASK.cheek);
  await kept(page).toEqual(['cheek']);
  await button(page, 'Cancel').click();
  await expect(heading(page, 'Review')).toBeVisible();
  await kept(page).toBeNull();
});
