import { button, expect, heading, openApp, relaunch, test } from '../support/browser';
import { card, counter, draftsIn, openScanner } from '../support/scanning';

const arrange = (page, changes) => page.evaluate((scene) => window.dev.table.arrange(scene), changes);
const expectHint = (page, words) => expect(page.getByText(words)).toBeVisible();
const turnAutoOn = (page) => page.getByRole('switch', { name: 'Auto shutter' }).click();

/** A batch scan of a table on which nothing moves by itself. */
async function scanTable(page, scene) {
  await openApp(page);
  await page.evaluate(() => window.dev.table.swapAfterShots(false));
  await arrange(page, scene);
  await openScanner(page);
}

test('pencil drawings are each taken once, through a hand, a shadow and an open sheet', async ({ page }) => {
  await scanTable(page, { kind: 'pencil', hand: 1 });
  await turnAutoOn(page);
  await expectHint(page, 'Fingers in the way?');
  expect(await draftsIn(page)).toEqual([]);
  await arrange(page, { hand: 0 });
  await expect(counter(page, 1)).toBeVisible();
  await arrange(page, { shadow: 0.4 });
  await expectHint(page, 'Got it');

  await button(page, /^Next:/).click();
  await arrange(page, { sheet: 2 });
  await expectHint(page, /^Ready$/);
  expect(await draftsIn(page)).toHaveLength(1);
  await button(page, 'Carry on').click();
  await expect(counter(page, 2)).toBeVisible();
});

test('the sheet on the table is not taken again after Import, Scan more or a kill, nor for a retake', async ({
  page,
}) => {
  await scanTable(page, { sheet: 1 });
  await turnAutoOn(page);
  await expect(counter(page, 1)).toBeVisible();
  await arrange(page, { sheet: 0 });
  await expect(counter(page, 2)).toBeVisible();

  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import from photos').click(),
  ]);
  await picker.element().dispatchEvent('cancel');
  await expectHint(page, 'Already scanned');
  await button(page, 'Done').click();
  await button(page, 'Scan more').click();
  await expectHint(page, 'Already scanned');
  await relaunch(page);
  await button(page, /^Finish your batch/).click();
  const before = await draftsIn(page);
  expect(before).toHaveLength(2);

  await button(card(page, 1), 'Retake').click();
  await expectHint(page, 'Show the piece to retake');
  await arrange(page, { sheet: 1 });
  await expect(heading(page, 'Review')).toBeVisible();
  expect(await draftsIn(page)).toMatchObject([{ replaces: before[0].id }, { id: before[1].id }]);
});

test('a blurred shot is retaken, and a repeat deleted, without leaving the batch', async ({ page }) => {
  await scanTable(page, { shaken: true });
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toContainText('Blurred');
  await arrange(page, { shaken: false });
  await button(page, 'Retake piece 1').click();
  await button(page, 'Take photo').click();
  await expect(counter(page, 1)).toBeVisible();
  expect(await draftsIn(page)).toMatchObject([{ blurred: false }]);

  await arrange(page, { shadow: 0.4 });
  await button(page, 'Take photo').click();
  await expect(button(page, /^Piece 2, likely repeat/)).toBeVisible();
  await button(page, 'Delete piece 2').click();
  await expect(counter(page, 1)).toBeVisible();
});

test('four pieces in view are all outlined, and one shot counts them all', async ({ page }) => {
  await scanTable(page, { kind: 'several' });
  await expectHint(page, '4 pieces · Ready');
  await expect(page.getByTestId('outline')).toHaveAttribute('d', /^(M[^M]+Z){4}$/);
  await turnAutoOn(page);
  await expect(counter(page, 4)).toBeVisible();
  await expect(button(page, /^Piece \d/)).toHaveCount(4);
});
