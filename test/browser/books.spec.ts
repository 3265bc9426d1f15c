import { createCanvas } from '@napi-rs/canvas';

import { exportPdf, makeBook } from '../support/books';
import {
  artCells,
  button,
  expect,
  heading,
  openApp,
  openTab,
  relaunch,
  sharedFile,
  sheet,
  test,
} from '../support/browser';
import { middleOf, stored } from '../support/grid';
import { readPdf } from '../support/pdf';

const rows = (page) => page.getByTestId('piece-row');
const textbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });
/** Waits until what the screen shows is also in the database. */
const saved = (page) => page.evaluate(() => window.dev.pegline.store.write(() => null));

async function exportAs(page, name) {
  await button(page, /^Export as/).click();
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

const sizesOf = async (page, label) =>
  (await readPdf((await sharedFile(page, () => button(page, label).click())).bytes)).map(
    ({ width, height }) => [width, height],
  );

/** Starts an export whose printer waits until `window.release()` is called. */
async function startHeldExport(page) {
  await page.evaluate(() => {
    const { printer } = window.dev.pegline.services;
    const { print } = printer;
    printer.print = (...job) => {
      printer.print = print;
      return new Promise((release) => Object.assign(window, { release })).then(() => print(...job));
    };
  });
  await button(page, 'Export PDF').click();
  await page.waitForFunction('!!window.release');
}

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

test('the 201st page blocks the export, with the reason and the grid beside the button', async ({ page }) => {
  await openApp(page, { samples: { pieces: 200, small: true } });
  await makeBook(page);
  await expect(button(page, 'Export PDF')).toBeEnabled();
  await page.getByRole('switch', { name: /^Title page/ }).click();
  await expect(page.getByText('201 pages, and the most is 200')).toBeInViewport();
  await expect(button(page, 'Export PDF')).toBeDisabled();

  await button(page, 'Preview').click();
  await expect(button(page, /^Page 1\. Our art book/)).toBeInViewport();
  expect(await page.getByTestId('preview-page').count()).toBeLessThan(40);
  await button(page, 'Make it shorter').click();
  await button(page, /^Use the grid/).click();
  await expect(button(page, 'Export PDF')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(page.getByText('200 pieces, 51 pages')).toBeVisible();
});

test('a ready-made book is a hardcover’s two files in five taps', async ({ page }) => {
  await openApp(page, { samples: { pieces: 5 } });
  await page.evaluate(() => window.dev.pegline.settings.update({ defaultPaper: 'letter' }));
  await openTab(page, 'Books');
  await button(page, /^The art of Zoë/).click();
  expect(await stored(page, 'books')).toEqual([]);
  await button(page, 'Make this book').click();
  await button(page, 'Export PDF').click();
  expect(await sizesOf(page, 'Share the pages')).toEqual(Array(24).fill([810, 630]));
  expect(await sizesOf(page, 'Share the cover')).toEqual([[24 * 72, 10.25 * 72]]);
  await expect(page.getByText('Choose Hardcover (casewrap)')).toBeVisible();
});

test('a short paperback is made longer, previewed as it will be bound, and takes a typed spine', async ({
  page,
}) => {
  await openApp(page, { pro: true, samples: { pieces: 3 } });
  await makeBook(page, { paper: 'Letter' });
  await exportAs(page, 'Paperback');
  await expect(page.getByRole('alert')).toHaveText('This book has 3 pages, and a paperback needs 32.');
  await button(page, 'Make it longer').click();
  await button(page, /^Add pages for new drawings/).click();
  await button(page, /^Spine: 0.132 in/).click();
  const spine = textbox(page, 'Spine width, in inches');
  await spine.fill('wide');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('from 0 to 3');
  await spine.fill('0,5');
  await button(sheet(page), 'Save').click();

  await button(page, 'Preview').click();
  await expect(page.getByText('Cover: back, 0.5 in spine and front')).toBeVisible();
  const [left, right] = [
    await button(page, /^Page 2\./).boundingBox(),
    await button(page, /^Page 3\./).boundingBox(),
  ];
  expect([left.x + left.width, left.y]).toEqual([right.x, right.y]);
  await button(page, /^Page 4, to draw on/).click();
  await button(page, 'Previous page').click();
  await button(page, 'Zoom in').click();
  await expect
    .poll(
      async () =>
        (
          await sheet(page)
            .getByText(/^Zoë, about/)
            .boundingBox()
        ).height,
    )
    .toBeGreaterThan(24);
  await button(page, 'Close').click();

  await button(page, 'Export PDF').click();
  expect(await sizesOf(page, 'Share the pages')).toEqual(Array(32).fill([630, 810]));
  expect(await sizesOf(page, 'Share the cover')).toEqual([[17.75 * 72, 810]]);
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

test('Cancel stops an export whose printer hangs, and the next one works', async ({ page }) => {
  await openApp(page, { samples: { pieces: 1 } });
  await makeBook(page);
  await startHeldExport(page);
  await button(page, 'Cancel').click();
  expect(await readPdf((await exportPdf(page)).bytes)).toHaveLength(1);
  expect(await stored(page, 'books')).toMatchObject([{ exportCount: 1 }]);
});

test('an export follows a tap on A4, and goes on when its screen is left', async ({ page }) => {
  await openApp(page, { samples: { pieces: 1 } });
  await makeBook(page, { paper: 'Letter' });
  await expect
    .poll(() => page.evaluate(() => window.dev.pegline.services.files.list('print-sizes')))
    .not.toEqual([]);
  await startHeldExport(page);
  await page.getByRole('radio', { name: 'A4' }).click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('book')).toContainText('Being made');
  await page.evaluate('window.release()');
  await button(page.getByRole('status'), 'Open').click();
  await expect(page.getByText(/^Pages only · 1 page · A4/)).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Share Our art book').click();
  expect(await sizesOf(page, 'Share PDF')).toEqual([[595.28, 841.89]]);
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
