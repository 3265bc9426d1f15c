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
import { expectTitles, middleOf, pick, piece, stored, titlesShown } from '../support/grid';

async function openFridge(page) {
  await openTab(page, 'Albums');
  await button(page, /^Fridge door/).click();
}

async function lift(page, title) {
  await piece(page, title).hover();
  await page.mouse.down();
  await expect(page.getByTestId('carried-piece')).toBeVisible();
}

async function fromMenu(page, command) {
  await button(page, 'Album options').click();
  await button(sheet(page), command).click();
}

test('check 3: an eleventh album on the free tier opens Upgrade', async ({ page }) => {
  await openApp(page, { samples: { pieces: 1, albums: 10 } });
  await openTab(page, 'Albums');
  await button(page, 'New album').click();
  await expect(heading(page, 'Upgrade')).toBeVisible();
  expect(await stored(page, 'albums')).toHaveLength(10);
});

test('an album is created, filled from the picker, given a cover, renamed and deleted', async ({ page }) => {
  const ids = await openApp(page, { samples: { pieces: 3, albums: 0 } });
  await openTab(page, 'Albums');
  await button(page, 'New album').click();
  await page.getByLabel('Album name').fill('Spring');
  await pick(page, /^Child:/, 'Zoë');
  await button(page, 'Create').click();
  await button(page, 'Spring, Zoë, Empty').click();

  // A tick outlasts the search that found it, and Select all adds the rest oldest first.
  await button(page, 'Add artwork').click();
  await sheet(page).getByRole('searchbox').fill('lemonade');
  await piece(sheet(page), 'Rocket to the moon', 'checkbox').click();
  await button(page, 'Erase search').click();
  await button(page, 'Select all').click();
  await button(page, 'Add 3 pieces').click();
  await expectTitles(page, ['Rocket to the moon', 'After the rain', 'Our house']);
  await button(page, 'Add artwork').click();
  await expect(heading(page, 'Nothing left to add')).toBeVisible();
  await button(page, 'Go back').click();

  await fromMenu(page, 'Choose cover');
  await piece(sheet(page), 'Our house').click();
  await expect(page.getByText('Cover changed')).toBeVisible();
  await fromMenu(page, /^Rename/);
  await page.getByLabel('Album name').fill('Summer');
  await button(page, 'Save').click();
  await expect(heading(page, 'Summer')).toBeVisible();
  expect(await stored(page, 'albums')).toMatchObject([{ name: 'Summer', coverArtworkId: ids[0] }]);

  await fromMenu(page, 'Delete album');
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'No albums yet')).toBeVisible();
  await openTab(page, 'Library');
  await expect(artCells(page)).toHaveCount(3);
});

test('pieces are moved by dragging or by buttons, and removed', async ({ page }) => {
  await openApp(page, { samples: { pieces: 8, albums: 1 } });
  await openFridge(page);
  const target = await middleOf(piece(page, 'A friendly dinosaur'));
  await lift(page, 'After the rain');
  await page.mouse.move(...target, { steps: 6 });
  await page.mouse.up();
  const dragged = ['Our house', 'Big fish', 'A friendly dinosaur', 'After the rain'];
  await expect(page.getByTestId('carried-piece')).toBeHidden();
  await expectTitles(page, dragged);
  await stored(page, 'albumItems');
  await relaunch(page);
  await openFridge(page);
  await expectTitles(page, dragged);

  await lift(page, 'Our house');
  await page.mouse.up();
  await button(page, 'Later').click();
  await expectTitles(page, ['Big fish', 'Our house', ...dragged.slice(2)], 'checkbox');
  await button(page, 'Remove').click();
  await expectTitles(page, dragged.slice(1));
  expect(await stored(page, 'artworks')).toHaveLength(8);
});

test('a piece carried to the edge scrolls a long album along', async ({ page }) => {
  await openApp(page, { samples: { pieces: 96, albums: 1, small: true } });
  await openFridge(page);
  const grid = await page.getByTestId('art-grid').last().boundingBox();
  await lift(page, 'Our house');
  await page.mouse.move(grid.width - 40, grid.y + grid.height - 4, { steps: 6 });
  await expect(piece(page, 'Sailing away 8')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await expect.poll(async () => (await titlesShown(page)).slice(-2)).toEqual(['Sailing away 8', 'Our house']);
});

test('an album becomes a book in three taps', async ({ page }) => {
  await openApp(page, { samples: { pieces: 5, albums: 1 } });
  await openFridge(page);
  await button(page, 'Make a book').click();
  await expect(button(page, 'Export PDF')).toBeVisible();
  expect(await stored(page, 'books')).toMatchObject([{ title: 'Fridge door' }]);
  expect(await stored(page, 'bookPages')).toHaveLength(3);
});
