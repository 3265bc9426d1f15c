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
import { expectTitles, pick, piece, stored } from '../support/grid';

test('ticking and unticking a partly filled album leaves it as it was', async ({ page }) => {
  await openApp(page, { samples: { pieces: 4, albums: 1 } });
  const items = await stored(page, 'albumItems');
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Album').click();
  const album = page.getByRole('checkbox', { name: 'Fridge door' });
  for (const checked of [true, false]) {
    await album.click();
    await expect(album).toBeChecked({ checked });
  }
  expect(await stored(page, 'albumItems')).toEqual(items);
});

test('a tag that is too long is not stored, even in part, and the field says that commas separate', async ({
  page,
}) => {
  await openApp(page, { samples: { pieces: 1 } });
  await piece(page, 'Our house').click();
  await page.getByLabel('Tags', { exact: true }).pressSequentially(`sea, ${'long '.repeat(9)}\n`);
  await expect(page.getByRole('alert')).toContainText('Commas separate tags.');
  expect(await stored(page, 'artworks')).toMatchObject([{ tags: ['home', 'sea'] }]);
});

test('the selection is what was ticked, and Delete counts the pieces that a search hides', async ({
  page,
}) => {
  await openApp(page, { samples: { pieces: 4 } });
  await button(page, 'Select').click();
  for (const title of ['Rocket to the moon', 'The cat next door']) {
    await page.getByRole('searchbox').fill(title);
    await piece(page, title, 'checkbox').click();
  }
  await expect(page.getByText('2 selected, 1 hidden')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(sheet(page)).toContainText('Delete 2 pieces?1 is hidden');
  await button(sheet(page), 'Delete').click();
  await button(page, 'Clear').click();
  await expectTitles(page, ['Our house', 'After the rain']);
});

test('a form is kept while Upgrade is open over it', async ({ page }) => {
  await openApp(page, { samples: { pieces: 0, albums: 0 } });
  await openTab(page, 'Albums');
  await button(page, 'New album').click();
  await page.getByLabel('Album name').fill('Year  2');
  await button(page, /^Child:/).click();
  await button(page, 'Add child').click();
  await expect(heading(page, 'Upgrade')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Create').click();
  await expect.poll(() => stored(page, 'albums')).toMatchObject([{ name: 'Year 2' }]);
});

test('a purchase that fails after the user has left Upgrade says why', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.dev.pegline.services.billing.purchase = () => new Promise((answer) => (window.answer = answer));
  });
  await openTab(page, 'Settings');
  await button(page, /^Pegline Pro/).click();
  await button(page, 'Purchase').click();
  await button(page, 'Back').click();
  await page.evaluate(() => window.answer({ outcome: 'failed', reason: 'The card has expired.' }));
  await expect(page.getByRole('alert')).toContainText('The card has expired.');
});

test('the sort is remembered, and a year filters the Library and fills an album', async ({ page }) => {
  const ids = await openApp(page, { samples: { pieces: 3, albums: 0 } });
  await page.evaluate(
    (all) =>
      window.dev.pegline.store.write((tx) =>
        all.forEach((id, index) => tx.update('artworks', id, { madeOn: index ? '2021' : '2020' })),
      ),
    ids,
  );
  await pick(page, /^Sort by/, 'Date added, oldest first');
  await expectTitles(page, ['After the rain', 'Rocket to the moon', 'Our house']);
  await relaunch(page);
  await pick(page, /^Year filter/, '2021');
  await expectTitles(page, ['After the rain', 'Rocket to the moon']);

  await openTab(page, 'Albums');
  await button(page, 'New album').click();
  await page.getByLabel('Album name').fill('Nursery');
  await button(page, 'Create').click();
  await button(page, /^Nursery/).click();
  await button(page, 'Add a whole year').click();
  await button(page, /^2021/).click();
  await expect(artCells(page)).toHaveCount(2);
});
