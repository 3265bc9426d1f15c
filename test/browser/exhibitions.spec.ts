import { loadExhibition } from '@/dev/node/sample-exhibition';

import { button, expect, heading, openApp, openTab, relaunch, sheet, test } from '../support/browser';
import { middleOf } from '../support/grid';

/** The exhibition's stored order, as places in `ids`. */
const storedOrder = (page, ids) =>
  page.evaluate(
    (ids) =>
      [...window.dev.pegline.store.getState().exhibitionItems.values()]
        .sort((a, b) => a.position - b.position)
        .map(({ artworkId }) => ids.indexOf(artworkId)),
    ids,
  );

const titleOf = (page, id) =>
  page.evaluate((id) => window.dev.pegline.store.getState().artworks.get(id).title, id);

async function openWithShow(page, pieces) {
  const ids = await openApp(page, { samples: { pieces } });
  await loadExhibition(page, 'Spring', ids);
  await openTab(page, 'Exhibitions');
  return ids;
}

async function swipe(page, [fromX, fromY], [toX, toY]) {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 8 });
  await page.mouse.up();
}

test('an exhibition is made, filled, set up, renamed and deleted', async ({ page }) => {
  await openApp(page, { samples: { pieces: 4 } });
  await openTab(page, 'Exhibitions');
  await button(page, 'New exhibition').click();
  await button(page, 'Create').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByLabel('Exhibition name').fill('Spring');
  await button(page, 'Create').click();
  await expect(heading(page, 'The walls are bare')).toBeVisible();
  await expect(button(page, 'Play')).toBeDisabled();

  await button(page, 'Add pieces').click();
  await button(page, /^Select all/).click();
  await button(page, 'Add 4 pieces').click();
  await expect(page.getByText('5 seconds')).toBeVisible();
  await button(page, 'One second less').click();
  await expect(page.getByText('4 seconds')).toBeVisible();
  await button(page, 'One second less').click();
  await expect(button(page, 'One second less')).toBeDisabled();
  await page.getByRole('switch', { name: 'Captions' }).click();
  await button(page, 'More').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Exhibition name').fill('Summer');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await relaunch(page);
  await openTab(page, 'Exhibitions');
  await button(page, 'Summer, 4 pieces · 12 s').click();
  await button(page, 'Play').click();
  await expect(page.getByTestId('slide')).toHaveText(['', '', '']);
  await swipe(page, [195, 300], [195, 600]);

  await button(page, 'More').click();
  await button(page, 'Delete exhibition').click();
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'No exhibitions yet')).toBeVisible();
  expect(await page.evaluate(() => window.dev.pegline.store.getState().artworks.size)).toBe(4);
});

test('pieces are moved by dragging with a finger and by their menu, and removed with an undo', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1000 });
  const ids = await openWithShow(page, 4);
  await button(page, /^Spring,/).click();
  const [rows, handles] = [page.getByTestId('piece-row'), page.getByTestId('piece-handle')];
  await handles.first().hover();
  const { width } = await rows.first().boundingBox();
  const [[x, from], [, to]] = [await middleOf(handles.first()), await middleOf(handles.nth(2))];
  const input = await page.context().newCDPSession(page);
  const finger = (type, y?) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x, y }] : [] });
  await finger('touchStart', from);
  // A lifted row grows a little.
  await expect.poll(async () => (await rows.first().boundingBox()).width).toBeGreaterThan(width);
  for (let y = from; y < to + 20; y += 6) await finger('touchMove', y);
  await expect.poll(async () => (await rows.nth(2).boundingBox()).y).toBeLessThan(to - 70);
  await finger('touchEnd');
  await expect.poll(() => storedOrder(page, ids)).toEqual([1, 2, 0, 3]);

  await rows.last().getByRole('button').click();
  await button(page, 'Move to the start').click();
  await expect.poll(() => storedOrder(page, ids)).toEqual([3, 1, 2, 0]);
  await rows.nth(1).getByRole('button').click();
  await button(page, /^Remove/).click();
  await expect(rows).toHaveCount(3);
  expect(await storedOrder(page, ids)).toEqual([3, 2, 0]);
  await button(page, 'Undo').click();
  await expect.poll(() => storedOrder(page, ids)).toEqual([3, 1, 2, 0]);
});

test('the slideshow advances on time, loops, pauses, swipes and exits', async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(`
    window.awake = 0;
    navigator.wakeLock.request = async () => (window.awake++, { release: () => window.awake-- });`);
  const ids = await openWithShow(page, 5);
  const awake = () => page.evaluate('window.awake');
  const showing = (place) => expect(page.getByText(new RegExp(`${place} of 5$`))).toBeAttached();
  // From here the page's time passes only as the test says.
  await page.clock.pauseAt(Date.now() + 600_000);

  await button(page, 'Play Spring').click();
  await expect(page.getByTestId('title-slide')).toContainText(/SpringZoë · \d{4}–\d{4}/);
  await page.clock.runFor(3000);
  await showing(1);
  await expect.poll(awake).toBe(1);
  await page.clock.runFor(4900);
  await showing(1);
  await expect(button(page, 'Pause')).toHaveCount(0);
  await page.clock.runFor(200);
  await showing(2);
  await expect(page.locator('[data-testid=slide]:not([aria-hidden=true])')).toContainText(
    await titleOf(page, ids[1]),
  );
  await expect(page.locator('img[src*="/pictures/"]')).toHaveCount(3);

  await page.mouse.click(195, 420);
  await button(page, 'Pause').click();
  await expect.poll(awake).toBe(0);
  await page.clock.fastForward(60_000);
  await showing('Paused · 2');

  await swipe(page, [320, 420], [60, 420]);
  await showing(3);
  for (const place of [2, 1, 5]) {
    await page.clock.runFor(500);
    await swipe(page, [60, 420], [320, 420]);
    await showing(place);
  }
  await button(page, 'Resume').click();
  await expect.poll(awake).toBe(1);
  await page.clock.runFor(5100);
  await showing(1);

  await page.mouse.click(195, 420);
  await button(page, 'Exit slideshow').click();
  await expect(heading(page, 'Exhibitions')).toBeVisible();
  await expect.poll(awake).toBe(0);
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test(`at ${viewport.width} wide a slide reaches the screen’s edges, with no button over its caption`, async ({
    page,
  }) => {
    await openWithShow(page, 2);
    await button(page, 'Play Spring').click();
    await button(page, 'Pause').click();
    await page.setViewportSize(viewport);
    const slide = page.locator('[data-testid=slide]:not([aria-hidden=true])');
    for (const place of [1, 2]) {
      await button(page, 'Next piece').click();
      await expect(page.getByText(`Paused · ${place} of 2`)).toBeVisible();
      const [art, caption, transport] = await Promise.all(
        [slide.locator('img').last(), slide.getByTestId('caption'), page.getByTestId('transport')].map(
          (part) => part.boundingBox(),
        ),
      );
      expect(caption.y + caption.height).toBeLessThanOrEqual(transport.y);
      expect(Math.min(art.x, art.y)).toBeLessThan(1);
    }
  });
}

test('a double tap on Create makes one exhibition', async ({ page }) => {
  await openApp(page, { pro: true });
  await openTab(page, 'Exhibitions');
  await button(page, 'New exhibition').click();
  await page.getByLabel('Exhibition name').fill('Spring');
  await button(page, 'Create').evaluate((create: HTMLElement) => [create.click(), create.click()]);
  await button(page, 'Back').click();
  await expect(button(page, 'Spring, Empty')).toHaveCount(1);
  await expect(button(page, 'Play Spring')).toHaveCount(0);
});
