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
import { readPdf } from '../support/pdf';

const rows = (page) => page.getByTestId('piece-row');
const textbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });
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

  await saved(page);
  await relaunch(page);
  const [book] = await page.evaluate(() => [...window.dev.pegline.store.getState().books.values()]);
  expect(book.coverArtworkId).toBe(ids[1]);
  await openTab(page, 'Books');
  await button(page, /^Open Art 2023/).click();
  await button(page, /^Export as/).click();
  await page.getByRole('radio', { name: 'With cover' }).click();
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

test('201 pages block the export and offer the grid; Preview mounts only the near pages', async ({
  page,
}) => {
  await openApp(page, { samples: { pieces: 201 } });
  await makeBook(page);
  await expect(page.getByRole('alert')).toContainText('201 pages, and the most is 200');
  await expect(button(page, 'Export PDF')).toBeDisabled();

  await button(page, 'Preview').click();
  await button(page, 'Last page').click();
  await expect(page.getByRole('img', { name: /^Our house\. Zoë/ })).toBeInViewport();
  await button(page, 'Previous page').click();
  await expect(page.getByText('Page 200 of 201')).toBeVisible();
  await expect(page.getByTestId('preview-page')).toHaveCount(4);

  await button(page, 'Back').click();
  await button(page, 'Use the grid').click();
  await expect(page.getByText('201 pieces, 51 pages')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeEnabled();
});

test('a print service gets two files, with the spine as typed', async ({ page }) => {
  await openApp(page, { pro: true, samples: { pieces: 3 } });
  await makeBook(page, { paper: 'Letter' });
  await button(page, /^Export as/).click();
  await page.getByRole('radio', { name: 'For a print service' }).click();
  const spine = textbox(page, 'Spine width, in inches');
  await expect(spine).toHaveValue('0.069');
  await spine.fill('wide');
  await button(sheet(page), 'Done').click();
  await expect(sheet(page).getByRole('alert')).toContainText('from 0 to 3');
  await spine.fill('0,5');
  await button(sheet(page), 'Done').click();
  await button(page, 'Export PDF').click();

  const sizesOf = async (label) =>
    (await readPdf((await sharedFile(page, () => button(page, label).click())).bytes)).map(
      ({ width, height }) => [width, height],
    );
  expect(await sizesOf('Share the pages')).toEqual(Array(4).fill([630, 810]));
  expect(await sizesOf('Share the cover')).toEqual([[17.75 * 72, 810]]);
});

test('Cancel stops an export whose printer hangs, and the next one works', async ({ page }) => {
  await openApp(page, { samples: { pieces: 1 } });
  await makeBook(page);
  await page.evaluate(() => {
    const { printer } = window.dev.pegline.services;
    const { print } = printer;
    printer.print = () => new Promise(() => Object.assign(printer, { print, hung: true }));
  });
  await button(page, 'Export PDF').click();
  await page.waitForFunction('window.dev.pegline.services.printer.hung');
  await button(page, 'Cancel').click();
  expect(await readPdf((await exportPdf(page)).bytes)).toHaveLength(1);
  const [book] = await page.evaluate(() => [...window.dev.pegline.store.getState().books.values()]);
  expect(book.exportCount).toBe(1);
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
