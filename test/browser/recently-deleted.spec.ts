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

async function deleteHouse(page) {
  await button(page, /^Our house,/).click({ delay: 1500 });
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(artCells(page)).toHaveCount(2);
}

async function openRecentlyDeleted(page) {
  await openTab(page, 'Settings');
  await button(page, /^Recently Deleted/).click();
}

test('undo brings a deleted piece back', async ({ page }) => {
  await openApp(page, { samples: { pieces: 3 } });
  await deleteHouse(page);
  await button(page, 'Undo').click();
  await expect(artCells(page)).toHaveCount(3);
});

test('recently deleted keeps a piece through a restart, with its days left, and restores it', async ({
  page,
}) => {
  await openApp(page, { samples: { pieces: 3 } });
  await deleteHouse(page);
  await relaunch(page);
  await openRecentlyDeleted(page);
  await expect(page.getByRole('group', { name: /^Our house/ })).toContainText('30 days left');
  await button(page, 'Restore').click();
  await expect(heading(page, 'Nothing deleted')).toBeVisible();
  await relaunch(page);
  await expect(artCells(page)).toHaveCount(3);
});

test('recently deleted asks before Delete now, which then frees the files', async ({ page }) => {
  await openApp(page, { samples: { pieces: 3 } });
  await deleteHouse(page);
  await openRecentlyDeleted(page);
  await button(page, 'Delete now').click();
  await button(sheet(page), 'Delete').click();
  await expect
    .poll(() => page.evaluate(() => window.dev.pegline.services.files.list('originals')))
    .toHaveLength(2);
});

test('recently deleted opens Upgrade over a free limit, and keeps the item', async ({ page }) => {
  await openApp(page, { samples: { pieces: 0, children: 2 } });
  await openTab(page, 'Settings');
  await button(page, /^Children/).click();
  await button(page, 'Delete Søren').click();
  await button(sheet(page), 'Delete').click();
  await button(page, 'Back').click();
  await button(page, /^Recently Deleted/).click();
  await button(page, 'Restore').click();
  await expect(page.getByText('The free version holds 1 child.')).toBeVisible();
  expect(await page.evaluate(() => window.dev.pegline.store.getState().deleted.size)).toBe(1);
});

test('photos that the database doesn’t know are offered in the Library, and recovered', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    window.dev.pegline.services.files.adopt('/dev/samples/drawing/1.jpg', 'originals/unknown.jpg'),
  );
  await relaunch(page);
  await expect(page.getByText('Pegline found 1 photo that isn’t in your Library.')).toBeVisible();
  await button(page, 'Recover').click();
  await expect(artCells(page)).toHaveCount(1);
  await expect(button(page, 'Recover')).toBeHidden();
});
