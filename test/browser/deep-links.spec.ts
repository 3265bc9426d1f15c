import { artCells, button, expect, heading, openApp, openTab, sheet, test } from '../support/browser';

const title = (page) => page.getByRole('textbox', { name: 'Title' });

/** In a browser, expo-linking reports the page's address whenever the window gets a message. */
const tapWidget = (page, id) =>
  page.evaluate((path) => {
    history.replaceState(null, '', path);
    postMessage('link');
  }, `/artwork/${id}`);

test('a deep link opens its piece from a cold start, and Back leads to the Library', async ({ page }) => {
  const ids = await openApp(page, { samples: { pieces: 3 } });
  await page.goto(`/artwork/${ids[1]}`);
  await expect(title(page)).toHaveValue('Rocket to the moon');
  await button(page, 'Back').click();
  await expect(artCells(page)).toHaveCount(3);
});

test('a deep link opens its piece with the app open, over a sheet or another piece', async ({ page }) => {
  const ids = await openApp(page, { samples: { pieces: 3 } });
  await openTab(page, 'Settings');
  await button(page, 'Add').click();
  await tapWidget(page, ids[2]);
  await expect(title(page)).toHaveValue('After the rain');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tapWidget(page, ids[0]);
  await expect(title(page)).toHaveValue('Our house');
});

test('a deep link to a deleted piece shows the Library with a notice', async ({ page }) => {
  const ids = await openApp(page, { samples: { pieces: 2 } });
  await artCells(page).first().click();
  await button(page, /^Delete/).click();
  await button(sheet(page), /^Delete/).click();
  await expect(title(page)).toHaveValue('Rocket to the moon');
  await button(page, 'Back').click();
  await openTab(page, 'Books');
  for (const follow of [() => tapWidget(page, ids[0]), () => page.reload()]) {
    await follow();
    await expect(page.getByText('That piece is no longer in your library.')).toBeVisible();
    await expect(heading(page, 'Library')).toBeVisible();
    await expect(artCells(page)).toHaveCount(1);
  }
});

test('a deep link leaves a half-typed form as it is', async ({ page }) => {
  const ids = await openApp(page, { samples: { pieces: 1 } });
  await openTab(page, 'Albums');
  await button(page, 'New album').click();
  await page.getByLabel('Album name').fill('Spr');
  await tapWidget(page, ids[0]);
  await expect(title(page)).toHaveValue('Our house');
  await expect(page.getByLabel('Album name')).toHaveValue('Spr');
});
