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
import { expectTitles, pick, piece, stored } from '../support/grid';
import { readPdf } from '../support/pdf';

test('the first launch tells of privacy, takes the first child, and never comes back', async ({ page }) => {
  await openApp(page, { firstLaunch: true });
  await expect(page.getByText('No account, no uploads')).toBeVisible();
  await button(page, 'Continue').click();
  await page.getByLabel('Birth year').fill('19');
  await button(page, 'Start').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter a name.', /four digits/]);
  await page.getByLabel('Name').fill('Zoë');
  await page.getByLabel('Birth year').fill('2019');
  await button(page, 'Start').click();
  await expect(heading(page, 'No artwork yet')).toBeVisible();

  await relaunch(page);
  await expect(button(page, 'Scan')).toBeVisible();
  expect(await stored(page, 'children')).toMatchObject([{ name: 'Zoë', birthYear: 2019 }]);
});

test('the first child can be skipped', async ({ page }) => {
  await openApp(page, { firstLaunch: true });
  await button(page, 'Continue').click();
  await button(page, 'Skip').click();
  await expect(heading(page, 'No artwork yet')).toBeVisible();
  expect(await stored(page, 'children')).toEqual([]);
});

test('check 2: a second child on the free tier opens Upgrade, and none is created', async ({ page }) => {
  await openApp(page, { samples: { pieces: 1 } });
  await openTab(page, 'Settings');
  await button(page, /^Children/).click();
  await button(page, 'Add child').click();
  await expect(heading(page, 'Upgrade')).toBeVisible();
  expect(await stored(page, 'children')).toHaveLength(1);
});

test('a child is edited, and deleted with or without the art', async ({ page }) => {
  await openApp(page, { pro: true, samples: { pieces: 3 } });
  await openTab(page, 'Settings');
  await button(page, /^Children/).click();
  await button(page, 'Edit Zoë').click();
  await page.getByLabel('Name').fill('Zo');
  await button(page, 'Save').click();
  await button(page, 'Delete Zo').click();
  await button(page, /^Keep the artwork 2 pieces/).click();
  await button(page, 'Delete Søren').click();
  await button(page, /^Delete the artwork too 1 piece/).click();
  await expect(sheet(page)).toContainText('It is in 1 album');
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'Who’s the artist?')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Library');
  await expectTitles(page, ['Our house', 'After the rain']);
});

test('check 9: the favourites filter shows exactly the two pieces marked', async ({ page }) => {
  await openApp(page, { samples: { pieces: 6, favourites: false } });
  const titles = ['Rocket to the moon', 'The cat next door'];
  for (const title of titles) {
    await piece(page, title).click();
    await page.getByRole('checkbox', { name: 'Favourite', exact: true }).click();
    await button(page, 'Back').click();
  }
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expectTitles(page, titles);
});

test('check 10: a word from one note finds only that piece', async ({ page }) => {
  await openApp(page, { samples: { pieces: 6 } });
  await piece(page, 'After the rain').click();
  await page.getByLabel('Note', { exact: true }).fill('Painted at the Crèche.');
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('creche');
  await expectTitles(page, ['After the rain']);
});

test('filters and sorts work together, and Clear brings everything back', async ({ page }) => {
  await openApp(page, { pro: true, samples: { pieces: 4 } });
  await pick(page, /^Child filter/, 'Søren');
  await pick(page, /^Sort by/, 'Date added, oldest first');
  await expectTitles(page, ['The cat next door', 'Rocket to the moon']);
  await pick(page, /^Sort by/, 'Album');
  await expectTitles(page, ['Rocket to the moon', 'The cat next door']);
  await expect(heading(page, 'No album')).toBeVisible();
  await pick(page, /^Album filter/, 'Fridge door');
  await expect(heading(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(artCells(page)).toHaveCount(4);
});

test('a long press selects pieces, to edit or delete together', async ({ page }) => {
  await openApp(page, { pro: true, samples: { pieces: 4, favourites: false } });
  await piece(page, 'Our house').hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await piece(page, 'After the rain', 'checkbox').click();

  await pick(page, 'Child', 'Søren');
  await pick(page, 'Date', 'Year');
  await button(page, 'Set date').click();
  await page.getByRole('checkbox', { name: 'Favourite', exact: true }).click();
  await expect(page.getByRole('checkbox', { name: /Søren.* · \d{4}, favourite$/ })).toHaveCount(2);
  await button(page, 'Album').click();
  await page.getByRole('checkbox', { name: 'Kindergarten' }).click();
  await expect(page.getByRole('checkbox', { name: 'Kindergarten' })).toBeChecked();
  await button(page, 'Done').click();

  await button(page, 'Delete').click();
  await expect(sheet(page)).toContainText('Delete 2 pieces?They are in 3 albums.');
  await button(sheet(page), 'Delete').click();
  await expectTitles(page, ['Rocket to the moon', 'The cat next door']);
});

test('the Library mounts only part of itself, and keeps its place', async ({ page }) => {
  await openApp(page, { samples: { pieces: 120, small: true } });
  const grid = page.getByTestId('art-grid');
  await piece(page, 'Our house').hover();
  await page.mouse.wheel(0, 3800);
  const target = piece(page, 'Our house 5');
  await target.hover();
  const offset = await grid.evaluate((list) => list.scrollTop);
  expect(offset).toBeGreaterThan(1500);

  await target.click();
  await page.getByLabel('Note', { exact: true }).fill('Edited');
  await button(page, 'Back').click();
  await openTab(page, 'Albums');
  await openTab(page, 'Library');
  await expect(target).toBeInViewport();
  expect(await grid.evaluate((list) => list.scrollTop)).toBe(offset);
  expect(await artCells(page).count()).toBeLessThan(90);

  await page.getByRole('searchbox').fill('zoe');
  await expect(piece(page, 'Our house')).toBeInViewport();
});

test('art covers half of the Library’s screen, each piece in its own shape', async ({ page }) => {
  await openApp(page, { samples: { pieces: 18 } });
  const covered = () =>
    page.getByTestId('art-grid').evaluate((grid) => {
      const boxes = [...grid.querySelectorAll('img')].map((image) => image.getBoundingClientRect());
      const seen = ({ top, bottom }) =>
        Math.max(0, Math.min(bottom, grid.getBoundingClientRect().bottom) - top);
      return boxes.reduce((area, box) => area + box.width * seen(box), 0) / (innerWidth * innerHeight);
    });
  await expect.poll(covered).toBeGreaterThan(0.5);
  const { width, height } = await piece(page, 'Our house').locator('img').boundingBox();
  expect(width / height).toBeCloseTo(1.4, 1);
});

test('pieces saved on another screen are not hidden by an old search', async ({ page }) => {
  await openApp(page, { samples: { pieces: 2 } });
  await page.getByRole('searchbox').fill('rocket');
  await openTab(page, 'Albums');
  await page.evaluate(() => window.dev.loadSamples({ pieces: 1 }));
  await openTab(page, 'Library');
  await expect(artCells(page)).toHaveCount(3);
});

test('a selection is shared as one PDF, which is no book', async ({ page }) => {
  await openApp(page, { samples: { pieces: 3 } });
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'More').click();
  const { bytes } = await sharedFile(page, () => button(page, /^Share/).click());
  expect((await readPdf(bytes)).flatMap(({ pictures }) => pictures)).toHaveLength(3);
  expect(await stored(page, 'books')).toEqual([]);
});
