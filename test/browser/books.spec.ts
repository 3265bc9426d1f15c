import { button, expect, openApp, openTab, sharedFile, test } from '../support/browser';
import { readPdf } from '../support/pdf';

for (const [title, pro] of [
  ['check 5: a free 5-piece grid book is two A4 pages, each with the watermark', false],
  ['check 6: the same book on Pro is two pages with no watermark', true],
] as const) {
  test(title, async ({ page }) => {
    await openApp(page, { pro, samples: { pieces: 5 } });
    await openTab(page, 'Books');
    await button(page, 'New book').click();
    await button(page, 'Select all').click();
    await button(page, 'Add 5 pieces').click();
    await page.getByRole('radio', { name: 'Grid' }).click();
    await page.getByRole('radio', { name: 'A4' }).click();
    const { bytes } = await sharedFile(page, () => button(page, 'Export PDF').click());

    const pages = await readPdf(bytes);
    expect(
      pages.map(({ width, height, text }) => [width, height, text.includes('Made with Pegline')]),
    ).toEqual(Array(2).fill([595.28, 841.89, !pro]));
  });
}
