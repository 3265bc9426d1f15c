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

async function openBackup(page) {
  await openTab(page, 'Settings');
  await button(page, /^Backup/).click();
}

async function withFolder(page, action) {
  await button(page, action).click();
  await button(sheet(page), 'In this browser').click();
}

/** Backs up three pieces, and then deletes them. */
async function backUpAndLose(page) {
  const ids = await openApp(page, { samples: { pieces: 3, albums: 0 } });
  await openBackup(page);
  await expect(heading(page, 'No backup yet')).toBeVisible();
  await withFolder(page, 'Back up now');
  await expect(page.getByText('3 pieces backed up')).toBeVisible();
  await page.evaluate(
    (ids) => window.dev.pegline.store.write((tx) => ids.forEach((id) => tx.purge('artworks', id))),
    ids,
  );
}

test('a backup brings deleted pieces back, and Settings shows its date', async ({ page }) => {
  await backUpAndLose(page);
  await withFolder(page, 'Restore a backup');
  await expect(heading(page, 'Restore 3 pieces?')).toBeVisible();
  await button(sheet(page), 'Restore').click();
  await expect(page.getByText('3 pieces restored')).toBeVisible();

  await relaunch(page);
  await expect(artCells(page)).toHaveCount(3);
  await openTab(page, 'Settings');
  await expect(button(page, /^Backup/)).toContainText('Last made');
});

test('a missing original is named, and its picture stands in', async ({ page }) => {
  await backUpAndLose(page);
  const lost = await page.evaluate(async () => {
    let folder = await navigator.storage.getDirectory();
    for (const name of ['drive', 'Pegline Backup', 'Originals'])
      folder = await folder.getDirectoryHandle(name);
    const [year] = await Array.fromAsync(folder.values());
    const [name] = await Array.fromAsync(year.keys());
    await year.removeEntry(name);
    return name;
  });
  await withFolder(page, 'Restore a backup');
  await button(sheet(page), 'Restore').click();
  await expect(sheet(page)).toContainText(lost);
  await expect(sheet(page)).toContainText('the finished picture stands in');
  await expect(heading(page, '3 pieces restored')).toBeVisible();
});

test('onboarding offers Restore, which leads straight to the Library', async ({ page }) => {
  await backUpAndLose(page);
  await page.evaluate(() => window.dev.pegline.settings.update({ onboarded: false }));
  await relaunch(page);
  await expect(heading(page, 'Welcome to Pegline')).toBeVisible();
  await withFolder(page, 'Restore a backup');
  await button(sheet(page), 'Restore').click();
  await expect(artCells(page)).toHaveCount(3);
});

test('a folder with no backup in it is refused', async ({ page }) => {
  await openApp(page);
  await openBackup(page);
  await withFolder(page, 'Restore a backup');
  await expect(page.getByText('There is no Pegline backup in this folder.')).toBeVisible();
});

test('a backup shows its progress, and Cancel stops it', async ({ page }) => {
  await openApp(page, { samples: { pieces: 2 } });
  await page.evaluate(() => {
    const { files } = window.dev.pegline.services;
    const { read } = files;
    const { originalPath } = [...window.dev.pegline.store.getState().artworks.values()][1];
    const released = new Promise((resolve) => (window.release = resolve));
    files.read = (path) => (path === originalPath ? released.then(() => read(path)) : read(path));
  });
  await openBackup(page);
  await withFolder(page, 'Back up now');
  await expect(button(page, 'Backing up… 50%')).toBeVisible();
  await button(page, 'Cancel').click();
  await page.evaluate(() => window.release());
  await expect(button(page, 'Back up now')).toBeVisible();
  await expect(heading(page, 'No backup yet')).toBeVisible();
});

test('the Library suggests a backup at the fiftieth piece, once', async ({ page }) => {
  const suggestion = page.getByText('aren’t in a backup yet');
  await openApp(page, { samples: { pieces: 49 } });
  await expect(artCells(page).first()).toBeVisible();
  await expect(suggestion).toBeHidden();
  await page.evaluate(() => window.dev.loadSamples({ pieces: 1 }));
  await expect(suggestion).toBeVisible();
  await button(page, 'Back up').click();
  await expect(heading(page, 'No backup yet')).toBeVisible();

  await relaunch(page);
  await expect(artCells(page).first()).toBeVisible();
  await expect(suggestion).toBeHidden();
});
