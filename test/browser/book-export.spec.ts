import { exportAs, exportPdf, makeBook, textbox } from '../support/books';
import { button, expect, openApp, openTab, sharedFile, sheet, test } from '../support/browser';
import { stored } from '../support/grid';
import { readPdf } from '../support/pdf';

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
