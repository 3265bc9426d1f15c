import { artCells, button, expect, heading, openApp, openTab, sheet, test } from '../support/browser';
import { doubleTap } from '../support/fingers';
import { piece, stored } from '../support/grid';
import { WALKS } from '../support/tour';
import { visitorOf } from '../support/walks/in-browser';

/** Two taps on one of these are meant to count twice. */
const INSTANT = /Take photo|Rotate|Next piece|Previous piece|Next page|Previous page/;

for (const [name, { start, walk }] of Object.entries(WALKS)) {
  test(`a double tap at every step of ${name} does what a single tap does`, async ({ page }) => {
    await openApp(page, start);
    const visitor = visitorOf(page);
    await walk({
      ...visitor,
      tap: (label, role = 'button') =>
        INSTANT.test(String(label)) || ['checkbox', 'switch'].includes(role)
          ? visitor.tap(label, role)
          : doubleTap(page.getByRole(role, { name: label, exact: true }).last()),
    });
  });
}

test('a double tap deletes one piece after one question, removes one tag, and still rotates twice', async ({
  page,
}) => {
  await openApp(page, { samples: { pieces: 5 } });
  await piece(page, 'Our house').click();
  await page.getByLabel('Tags', { exact: true }).fill('same, size');
  await page.keyboard.press('Enter');
  await doubleTap(button(page, 'Remove tag home'));
  await expect(button(page, /^Remove tag/)).toHaveCount(2);
  await doubleTap(button(page, 'Rotate'));
  expect(await stored(page, 'artworks')).toContainEqual(expect.objectContaining({ rotation: 180 }));

  await doubleTap(button(page, 'Delete'));
  expect(await stored(page, 'artworks')).toHaveLength(5);
  await doubleTap(button(sheet(page), 'Delete'));
  await expect(heading(page, 'Rocket to the moon')).toBeVisible();
  expect(await stored(page, 'artworks')).toHaveLength(4);
});

test('a double tap on “Add 1 piece” makes no book', async ({ page }) => {
  await openApp(page, { samples: { pieces: 2, albums: 1 } });
  await openTab(page, 'Albums');
  await button(page, /^Fridge door/).click();
  await button(page, 'Add artwork').click();
  await piece(sheet(page), 'Rocket to the moon', 'checkbox').click();
  await doubleTap(button(page, 'Add 1 piece'));
  await expect(artCells(page)).toHaveCount(2);
  expect(await stored(page, 'books')).toEqual([]);
});
