import { walkBox } from '@/dev/bench/batch/box';

import { button, expect, heading, openApp, relaunch, test } from '../support/browser';
import { artworksIn, card, counter, draftsIn, savePieces, scanPieces } from '../support/scanning';

const FAMILY = { pro: true, samples: { pieces: 0 } };
const titleField = (page) => page.getByRole('textbox', { name: 'Title' });
const radio = (page, name) => page.getByRole('radio', { name });
/** The sample children are 8 and 7. */
const yearWhen = (now, age) => String(new Date().getFullYear() - now + age);

test('with the keyboard up on a small phone, the picture stays in view and Next moves on', async ({
  page,
}) => {
  await openApp(page);
  await scanPieces(page, 3);
  await button(card(page, 1), /^Label: Add a title/).click();
  await titleField(page).click();
  // What a keyboard leaves of 568 points.
  await page.setViewportSize({ width: 320, height: 308 });
  await page.keyboard.type('Our house\n');
  await expect(heading(page, '2 of 3')).toBeVisible();
  const picture = page.getByTestId('label-picture').locator('img').last();
  await expect(picture).toBeInViewport({ ratio: 1 });
  expect((await picture.boundingBox()).height).toBeGreaterThan(100);
  await expect(titleField(page)).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('\nA cat\n');

  await expect(button(card(page, 1), /^Label: Our house/)).toBeAttached();
  await draftsIn(page);
  await relaunch(page);
  expect((await draftsIn(page)).map(({ title }) => title)).toEqual(['Our house', '', 'A cat']);
});

test('a title that is too long holds Next, and leaving asks first', async ({ page }) => {
  await openApp(page);
  await scanPieces(page, 2);
  await button(card(page, 1), /^Label/).click();
  await titleField(page).fill('a'.repeat(81));
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('Keep it to 80 characters.');
  await expect(heading(page, '1 of 2')).toBeVisible();
  await button(page, 'Back').last().click();
  await expect(heading(page, 'Leave without saving?')).toBeVisible();
});

test('a card’s own child and age count over the batch’s, and can be passed on to the rest', async ({
  page,
}) => {
  await openApp(page, FAMILY);
  await scanPieces(page, 3);
  await button(card(page, 2), /^Label/).click();
  await radio(page, 'Søren').click();
  await radio(page, 'Age 2,').click();
  await button(page, 'Same for the rest').click();
  await button(page, 'Back').last().click();

  await button(page, 'Child: No child').click();
  await radio(page, 'Zoë').click();
  await expect(page.getByText('2 pieces have their own child.', { exact: true })).toBeVisible();
  await button(page, /^Date made/).click();
  await radio(page, 'Age 5,').click();
  await expect(button(card(page, 1), /Zoë, about 5/)).toBeVisible();
  await savePieces(page, 3);
  const soren = { childId: 'sample-child-1', madeOn: yearWhen(7, 2) };
  expect(await artworksIn(page)).toMatchObject([
    { childId: 'sample-child-0', madeOn: yearWhen(8, 5) },
    soren,
    soren,
  ]);
});

test('ten piles of two children over five years are labelled rightly in 38 taps, the shutter aside', async ({
  page,
}) => {
  const { taps, saved, truth } = await walkBox(page, 1, async (until) => {
    await button(page, 'Take photo').click();
    await expect(counter(page, until)).toBeVisible();
  });
  expect(saved).toEqual(truth);
  expect(taps).toBe(38);
});
