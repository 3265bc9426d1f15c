import { exportPdf } from '../support/books';
import {
  artCells,
  button,
  expect,
  heading,
  openApp,
  openTab,
  relaunch,
  sheet,
  test,
} from '../support/browser';
import { readPdf } from '../support/pdf';
import { savePieces, scanPieces } from '../support/scanning';

// The browser resolves no host but the dev server's, and the `test` fixture fails on any attempt at another.
test('check 11: with no network, scanning, making an album and exporting a PDF all succeed', async ({
  page,
}) => {
  await openApp(page);
  await scanPieces(page, 2);
  await savePieces(page, 2);

  await openTab(page, 'Albums');
  await button(page, 'New album').click();
  await page.getByLabel('Album name').fill('On the plane');
  await button(page, 'Create').click();
  await button(page, /^On the plane/).click();
  await button(page, 'Add artwork').click();
  await button(sheet(page), 'Select all').click();
  await button(sheet(page), 'Add 2 pieces').click();

  await button(page, 'Make a book').click();
  const { name, bytes } = await exportPdf(page);
  expect(name).toBe('On the plane.pdf');
  expect((await readPdf(bytes)).map(({ pictures }) => pictures.length)).toEqual([1, 1]);
});

test('a screen that throws shows a way back to the Library', async ({ page }) => {
  await openApp(page, { samples: { pieces: 2 } });
  await expect(artCells(page)).toHaveCount(2);
  await page.evaluate(() => {
    const { files } = window.dev.pegline.services;
    const { uri } = files;
    files.uri = (path) => {
      if (path.startsWith('pictures/')) throw new Error('broken');
      return uri(path);
    };
  });
  await artCells(page).first().click();
  await expect(heading(page, 'Something slipped')).toBeVisible();
  await button(page, 'Back to the Library').click();
  await expect(artCells(page)).toHaveCount(2);
});

test('a database that won’t open is explained, and whole once it can be opened', async ({
  page,
  context,
}) => {
  await openApp(page, { samples: { pieces: 2 } });
  // In a browser, one tab holds the database and a second can't open it.
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Your library didn’t open')).toBeVisible();
  await second.close();
  await relaunch(page);
  await expect(artCells(page)).toHaveCount(2);
});

test('the dev server prints only for its own pages', async ({ request, baseURL }) => {
  const print = (origin) =>
    request.post('/dev/print?width=100&height=100', { data: 'Hello', headers: { origin } });
  expect((await print('null')).status()).toBe(403);
  expect((await print(baseURL)).status()).toBe(200);
});
