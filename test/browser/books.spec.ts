import { createCanvas } from '@napi-rs/canvas';

import { exportAs, exportPdf, makeBook, textbox } from '../support/books';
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
import { middleOf, stored } from '../support/grid';
import { readPdf } from '../support/pdf';

const rows = (page) => page.getByTestId('piece-row');
/** Waits until what the screen shows is also in the database. */
const saved = (page) => page.evaluate(() => window.dev.pegline.store.write(() => null));

for (const [title, pro] of [
  ['check 5: a free 5-piece grid book is two A4 pages, each with the watermark', false],
  ['check 6: the same book on Pro is two pages with no watermark', true],
] as const) {
  test(title, async ({ page }) => {
    await openApp(page, { pro, samples: { pieces: 5 } });
    await makeBook(page, { template: 'Grid', paper: 'A4' });
    await expect(page.getByText('5 pieces, 2 pages')).toBeVisible();
    await expect(page.getByText(/watermark/)).toHaveCount(pro ? 0 : 1);
    const { name, bytes } = await exportPdf(page);

    expect(name).toBe('Our art book.pdf');
    const pages = await readPdf(bytes);
    expect(
      pages.map(({ width, height, text }) => [width, height, text.includes('Made with Pegline')]),
    ).toEqual(Array(2).fill([595.28, 841.89, !pro]));
    expect(pages.map(({ pictures }) => pictures.length)).toEqual([4, 1]);

    await expect(heading(page, 'Your book is ready')).toBeVisible();
    await expect(page.getByTestId('first-page')).toBeVisible();
    await button(page, 'Done').click();
    await expect(page.getByTestId('book')).toContainText(/2 pages · A4Exported \d/);
  });
}

test('check 7: a third book on the free tier opens Upgrade', async ({ page }) => {
  await openApp(page, { samples: { pieces: 2 } });
  for (let made = 0; made < 2; made++) {
    await makeBook(page);
    await button(page, 'Back').click();
  }
  await button(page, 'New book').click();
  await expect(page.getByText('The free version holds 2 art books.')).toBeVisible();
  expect(await page.evaluate(() => window.dev.pegline.store.getState().books.size)).toBe(2);
});

test('edits are saved at once, and a hidden caption follows its piece into the PDF', async ({ page }) => {
  const ids = await openApp(page, { samples: { pieces: 4 } });
  await makeBook(page, { paper: 'Letter' });
  await expect(rows(page)).toHaveText([/The cat/, /After the rain/, /Rocket/, /Our house/]);
  await textbox(page, 'Title').fill('x'.repeat(81));
  await expect(page.getByRole('alert')).toContainText('80 characters');
  await button(page, 'Back').click();
  await button(sheet(page), 'Keep editing').click();
  await textbox(page, 'Title').fill('Art 2023/24: <A & B>?');
  await button(page, 'Change cover').click();
  await artCells(page)
    .and(page.getByLabel(/^Rocket/))
    .last()
    .click();
  await page.getByRole('switch', { name: 'Caption for Our house' }).click();
  await button(rows(page), /^Our house/).click();
  await button(sheet(page), 'Move to the start').click();
  await button(rows(page), /^After the rain/).click();
  await button(sheet(page), /^Remove/).click();
  await expect(page.getByText('3 pieces, 3 pages')).toBeVisible();

  await exportAs(page, 'With cover');

  await saved(page);
  await relaunch(page);
  const [book] = await page.evaluate(() => [...window.dev.pegline.store.getState().books.values()]);
  expect(book.coverArtworkId).toBe(ids[1]);
  await openTab(page, 'Books');
  await button(page, /^Open Art 2023/).click();
  const { name, bytes } = await exportPdf(page);

  expect(name).toBe('Art 2023 24 A & B.pdf');
  expect((await readPdf(bytes)).map(({ text }) => text)).toEqual([
    expect.stringContaining('Art 2023/24'),
    expect.not.stringContaining('Our house'),
    expect.stringContaining('The cat next door'),
    expect.stringContaining('Rocket to the moon'),
  ]);
});

test('a book starts from albums, and takes more pieces without repeats', async ({ page }) => {
  await openApp(page, { samples: { pieces: 8 } });
  await openTab(page, 'Books');
  await button(page, 'New book').click();
  await button(sheet(page), /^Albums/).click();
  await page.getByRole('checkbox', { name: 'Fridge door' }).click();
  await button(page, 'Add 2 pieces').click();
  await expect(textbox(page, 'Title')).toHaveValue('Fridge door');

  await button(page, 'Add pieces').click();
  await button(sheet(page), 'Favourites 1 piece').click();
  await expect(rows(page)).toHaveText([/Our house/, /Big fish/, /Flowers/]);
  await button(page, 'Add pieces').click();
  await button(sheet(page), /^Choose pieces/).click();
  await page.getByRole('checkbox', { name: /^Rocket/ }).click();
  await button(page, 'Add 1 piece').click();
  await page.getByRole('radio', { name: 'Timeline' }).click();
  await expect(rows(page)).toHaveText([/Flowers/, /Big fish/, /Rocket/, /Our house/]);
  await page.getByRole('radio', { name: 'Minimal' }).click();
  await expect(rows(page)).toHaveText([/Our house/, /Big fish/, /Flowers/, /Rocket/]);
});

test('a piece is retitled, turned and given its story from its page, and a text page has an undo', async ({
  page,
}) => {
  await openApp(page, { samples: { pieces: 1 } });
  await openTab(page, 'Books');
  await button(page, 'New book').click();
  await button(sheet(page), /^A year/).click();
  await button(sheet(page), /^\d{4} 1 piece/).click();
  await button(page, 'Edit Our house').click();
  await textbox(sheet(page), 'Title').fill('Home');
  await button(sheet(page), 'Rotate').click();
  await page.getByRole('switch', { name: 'Print its story' }).click();
  await button(sheet(page), 'Colour').click();
  await page.getByRole('radio', { name: 'White paper' }).click();
  await button(sheet(page), 'Close').click();
  await button(sheet(page), 'Done').click();
  expect(await stored(page, 'artworks')).toMatchObject([{ title: 'Home', rotation: 90, colour: 'white' }]);

  await button(page, 'Add a text page').click();
  await textbox(page, 'Heading').fill('The end');
  await button(page, 'Add page').click();
  await button(rows(page), /^The end/).click();
  await button(sheet(page), 'Remove').click();
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  expect((await readPdf((await exportPdf(page)).bytes)).map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Home.*“The smoke means pancakes are ready.”/),
    expect.stringMatching(/^The end/),
  ]);
});

test('a book whose pieces look dim offers to brighten them, with an undo', async ({ page }) => {
  const [id] = await openApp(page, { samples: { pieces: 1 } });
  const context = Object.assign(createCanvas(400, 283).getContext('2d'), { fillStyle: '#9C9488' });
  context.fillRect(0, 0, 400, 283);
  context.strokeRect(150, 100, 90, 70);
  const dim = context.canvas.encodeSync('jpeg');
  await page.evaluate(
    ([piece, bytes]) => {
      const { fileKeeper, store } = window.dev.pegline;
      return fileKeeper.withNewFiles(async (newFiles) => {
        const thumbPath = await newFiles.write('thumbs', 'jpg', new Uint8Array(bytes));
        await store.write((tx) => tx.update('pictures', piece, { thumbPath }));
      });
    },
    [id, [...dim]] as const,
  );
  await makeBook(page);
  await button(page, 'Brighten it').click();
  await expect(page.getByText(/looks dim/)).toBeHidden();
  expect(await stored(page, 'artworks')).toMatchObject([{ colour: 'auto' }]);
  await button(page, 'Undo').click();
  expect(await stored(page, 'artworks')).toMatchObject([{ colour: 'asShot' }]);
});

test('a title that is cleared, letter by letter, stays the old title', async ({ page }) => {
  await openApp(page, { samples: { pieces: 1 } });
  await makeBook(page);
  await textbox(page, 'Title').press('End');
  while (await textbox(page, 'Title').inputValue()) await page.keyboard.press('Backspace');
  await expect(page.getByRole('alert')).toHaveText('Enter a title.');
  expect((await exportPdf(page)).name).toBe('Our art book.pdf');
  await button(page, 'Done').click();
  await button(sheet(page), 'Leave').click();
  await expect(button(page, 'Open Our art book')).toBeVisible();
});

test('pages are swiped through, and dragged into order, with a finger', async ({ page }) => {
  await openApp(page, { samples: { pieces: 4 } });
  await makeBook(page);
  const input = await page.context().newCDPSession(page);
  const finger = (type, x?, y?) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y }] : [] });
  await page.getByTestId('page-strip').hover();
  await finger('touchStart', 360, 200);
  for (let x = 360; x > 20; x -= 20) await finger('touchMove', x, 200);
  await finger('touchEnd');
  await expect(button(page, 'Edit Our house')).toBeInViewport({ ratio: 0.9 });

  const handles = page.getByTestId('piece-handle');
  await button(page, 'Reorder').click();
  await expect(handles.nth(2)).toBeInViewport();
  await handles.first().hover();
  const { width } = await rows(page).first().boundingBox();
  const [[x, from], [, to]] = [await middleOf(handles.first()), await middleOf(handles.nth(2))];
  await finger('touchStart', x, from);
  // A lifted row grows a little.
  await expect.poll(async () => (await rows(page).first().boundingBox()).width).toBeGreaterThan(width);
  for (let y = from; y < to + 20; y += 8) await finger('touchMove', x, y);
  await expect.poll(async () => (await rows(page).nth(2).boundingBox()).y).toBeLessThan(to - 70);
  await finger('touchEnd');
  await expect(rows(page)).toHaveText([/After the rain/, /Rocket/, /Page 3The cat/, /Our house/]);
});

test('an emptied book stays on the shelf, where it can be renamed and deleted', async ({ page }) => {
  await openApp(page, { samples: { pieces: 1 } });
  await makeBook(page);
  await button(rows(page), /^Our house/).click();
  await button(sheet(page), /^Remove/).click();
  await expect(page.getByText('This book is empty.')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(page.getByTestId('book')).toContainText('Empty');

  await button(page, /^Rename or delete/).click();
  await button(sheet(page), 'Rename').click();
  await textbox(sheet(page), 'Title').fill('For Grandma');
  await button(sheet(page), 'Save').click();
  await button(page, 'Rename or delete For Grandma').click();
  await button(sheet(page), 'Delete book').click();
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'No books yet')).toBeVisible();
  await openTab(page, 'Library');
  await expect(artCells(page)).toHaveCount(1);
});
