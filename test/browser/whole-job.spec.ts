import {
  artCells,
  button,
  expect,
  heading,
  openApp,
  openTab,
  sharedFile,
  sheet,
  test,
} from '../support/browser';
import { piece } from '../support/grid';
import { readPdf } from '../support/pdf';
import { artworksIn, card, counter, draftsIn, openScanner, savePieces } from '../support/scanning';

const PATIENT = { timeout: 120_000 };

/** The files on the browser's stand-in for a drive, as paths and data addresses. */
const readDrive = (page) =>
  page.evaluate(async () => {
    const found = [];
    const queue = [[['drive'], await (await navigator.storage.getDirectory()).getDirectoryHandle('drive')]];
    for (const [path, handle] of queue) {
      if (handle.kind === 'directory') {
        for await (const [name, inner] of handle) queue.push([[...path, name], inner]);
        continue;
      }
      const reader = new FileReader();
      reader.readAsDataURL(await handle.getFile());
      found.push([path, await new Promise((done) => (reader.onload = () => done(reader.result)))]);
    }
    return found;
  });

const plugIn = (page, drive) =>
  page.evaluate(async (files) => {
    for (const [path, address] of files) {
      let folder = await navigator.storage.getDirectory();
      for (const name of path.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
      const file = await folder.getFileHandle(path.at(-1), { create: true });
      await (await fetch(address)).body.pipeTo(await file.createWritable());
    }
  }, drive);

const piecesIn = async (page) =>
  (await artworksIn(page)).map(({ updatedAt, updatedBy, stamps, ...fields }) => fields);

test('a mixed box goes from the first launch to a hardcover, an undo, and a new phone', async ({
  page,
  browser,
}) => {
  test.slow();
  await openApp(page, { firstLaunch: true });
  await button(page, 'Continue').click();
  await page.getByLabel('Name').fill('Zoë');
  await button(page, 'Start').click();

  await openScanner(page);
  await page.evaluate(() => window.dev.table.swapAfterShots(false));
  for (const [kind, count] of Object.entries({ craft: 1, drawing: 2, pencil: 3, several: 7 })) {
    await page.evaluate((kind) => window.dev.table.arrange({ kind }), kind);
    await button(page, 'Take photo').click();
    await expect.poll(() => draftsIn(page), PATIENT).toHaveLength(count);
  }
  await expect(counter(page, 7)).toBeVisible();
  await button(page, 'Done').click();
  await button(card(page, 1), 'Cut out').click();
  await expect.poll(async () => (await draftsIn(page))[0].cutOut, PATIENT).not.toBeNull();
  await button(page, 'Done').click();
  await button(card(page, 1), /^Label:/).click();
  await page.getByLabel('Title', { exact: true }).fill('Lion');
  await button(page, 'Back').click();
  await savePieces(page, 7);

  await openTab(page, 'Books');
  await button(page, /^Zoë, \d{4}/).click();
  await button(page, 'Make this book').click();
  await button(page, 'Export PDF').click();
  const { bytes } = await sharedFile(page, () => button(page, 'Share the pages').click(PATIENT));
  expect(await readPdf(bytes)).toHaveLength(24);
  await button(page, 'Done').click();

  await openTab(page, 'Library');
  await piece(page, 'Lion').click();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await button(page, 'Undo').click();
  await expect(heading(page, 'Lion')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Settings');
  await button(page, /^Backup/).click();
  await button(page, 'Back up now').click();
  await button(sheet(page), 'In this browser').click();
  await expect(heading(page, 'Backed up')).toBeVisible(PATIENT);

  const newPhone = await browser.newPage();
  await openApp(newPhone, { firstLaunch: true });
  await plugIn(newPhone, await readDrive(page));
  await button(newPhone, 'Restore a backup').click();
  await button(sheet(newPhone), 'In this browser').click();
  await button(sheet(newPhone), 'Restore').click();
  await expect(artCells(newPhone)).toHaveCount(7, PATIENT);
  expect(await piecesIn(newPhone)).toEqual(await piecesIn(page));
  await newPhone.close();
});
