import { createCanvas, loadImage } from '@napi-rs/canvas';

import { button, expect, heading, openApp, relaunch, sharedFile, sheet, test } from '../support/browser';
import { expectTitles, middleOf, pick, piece, stored } from '../support/grid';

const stage = (page) => page.getByRole('img', { name: /Zoë/ }).last();
const pictureBox = (page) =>
  page
    .getByTestId('current-piece')
    .locator('img')
    .last()
    .evaluate((image) => image.getBoundingClientRect().toJSON());
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function openHouse(page) {
  await openApp(page, { samples: { pieces: 4 } });
  await piece(page, 'Our house').click();
}

async function dragBy(page, distance) {
  await stage(page).hover();
  const [x, y] = await middleOf(stage(page));
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 12 });
  await page.mouse.up();
}

test('check 4: Rotate turns the picture at once, and it is still turned after reopening', async ({
  page,
}) => {
  const shape = async () => {
    const { width, height } = await pictureBox(page);
    return (width / height).toFixed(1);
  };
  await openHouse(page);
  await expect.poll(shape).toBe('1.4');
  // With the rewrite held up for good, the turn on screen can't be waiting for it.
  await page.evaluate(() => void (window.dev.pegline.services.pixels.run = () => new Promise(() => {})));
  await button(page, 'Rotate').click();
  await expect.poll(shape).toBe('0.7');
  expect(await stored(page, 'artworks')).toContainEqual(expect.objectContaining({ rotation: 90 }));

  await relaunch(page);
  await piece(page, 'Our house').click();
  await expect.poll(() => stored(page, 'pictures')).toContainEqual(expect.objectContaining({ rotation: 90 }));
  await expect.poll(shape).toBe('0.7');
});

test('every field is saved as it changes, a tag that is still being typed too', async ({ page }) => {
  await openHouse(page);
  await field(page, 'Title').clear();
  await field(page, 'Title').pressSequentially('Home sweet home');
  await field(page, 'Note').fill('Two lines\nof note');
  await pick(page, /^Child:/, 'No child');
  await button(page, 'Remove tag home').click();
  await field(page, 'Tags').pressSequentially('wea');
  await button(page, 'Add tag weather').click();
  await expect(field(page, 'Tags')).toHaveValue('');
  await field(page, 'Tags').pressSequentially('crayon, red\n');
  await expect(button(page, 'Remove tag red')).toBeVisible();
  await expect(field(page, 'Tags')).toHaveValue('');
  await field(page, 'Tags').pressSequentially('redder');
  await stored(page, 'artworks');

  await relaunch(page);
  expect(await stored(page, 'artworks')).toContainEqual(
    expect.objectContaining({
      title: 'Home sweet home',
      note: 'Two lines\nof note',
      childId: null,
      tags: ['weather', 'crayon', 'red', 'redder'],
    }),
  );
});

test('text that could not be saved says why, and is not left without a question', async ({ page }) => {
  await openHouse(page);
  await field(page, 'Title').fill('x'.repeat(81));
  await expect(page.getByRole('alert')).toHaveText('Keep it to 80 characters.');
  for (const leave of [() => button(page, 'Back').click(), () => dragBy(page, -170)]) {
    await leave();
    await button(sheet(page), 'Keep editing').click();
  }
  await expect(field(page, 'Title')).toHaveValue('x'.repeat(81));

  await page.evaluate(() => {
    const { store } = window.dev.pegline;
    const { write } = store;
    store.write = async () => {
      store.write = write;
      throw new Error('SQLITE_FULL');
    };
  });
  await field(page, 'Title').fill('Short');
  await expect(page.getByRole('alert')).toContainText('Not enough space');
  await field(page, 'Title').blur();
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Back').click();
  await expect(piece(page, 'Short')).toBeVisible();
});

test('swiping follows the search, and each piece keeps its own text', async ({ page }) => {
  await openApp(page, { samples: { pieces: 8 } });
  await page.getByRole('searchbox').fill('garden');
  await piece(page, 'Flowers for Grandma').click();
  await field(page, 'Title').fill('Tulips');
  await dragBy(page, -170);
  await expect(field(page, 'Title')).toHaveValue('Butterfly');
  await expect(button(page, 'Next piece')).toBeDisabled();
  await button(page, 'Full screen').click();
  await button(sheet(page), 'Previous piece').click();
  await button(sheet(page), 'Close').click();
  await expect(field(page, 'Title')).toHaveValue('Tulips');
});

test('a double tap or a pinch zooms, and a drag then pans as far as the edge', async ({ page, context }) => {
  await openHouse(page);
  const whole = (await pictureBox(page)).width;
  const scale = async () => (await pictureBox(page)).width / whole;
  await stage(page).dblclick();
  await expect.poll(scale).toBeCloseTo(3);
  for (let drags = 0; drags < 3; drags++) await dragBy(page, 170);
  await expect
    .poll(async () => (await pictureBox(page)).x)
    .toBeCloseTo((await stage(page).boundingBox()).x, 0);
  await dragBy(page, -170);
  await button(page, 'Zoom out').click();
  await expect.poll(scale).toBeCloseTo(1);
  await expect(heading(page, 'Our house')).toBeVisible();

  const [x, y] = await middleOf(stage(page));
  const browser = await context.newCDPSession(page);
  const fingers = (type, reach) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { id: 0, x: x - reach, y },
        { id: 1, x: x + reach, y },
      ],
    });
  await fingers('touchStart', 30);
  for (let reach = 40; reach <= 140; reach += 10) await fingers('touchMove', reach);
  await expect.poll(scale).toBeGreaterThan(2);
});

test('a piece is shared as a named JPEG, and deleted only after a question', async ({ page }) => {
  await openHouse(page);
  const { name, bytes } = await sharedFile(page, () => button(page, 'Share').click());
  expect(name).toMatch(/^Our house by Zoë \(\d{4}-\d\d-\d\d\)\.jpg$/);
  expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);

  await button(page, 'Delete').click();
  await button(sheet(page), 'Cancel').click();
  expect(await stored(page, 'artworks')).toHaveLength(4);
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'Rocket to the moon')).toBeVisible();
  await button(page, 'Back').click();
  await expectTitles(page, ['Rocket to the moon', 'After the rain', 'The cat next door']);
});

test('a piece is shared as a card, with its picture above its caption', async ({ page }) => {
  await openHouse(page);
  await button(page, 'Card with its caption').click();
  const { name, bytes } = await sharedFile(page, () => button(page, 'Share card').click());
  expect(name).toMatch(/^Our house by Zoë .* card\.jpg$/);
  const image = await loadImage(bytes);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  const inkBetween = (top, bottom) =>
    data.subarray(4 * width * top, 4 * width * bottom).filter((value) => value < 150).length;
  expect(inkBetween(0, height - 400)).toBeGreaterThan(5000);
  expect(inkBetween(height - 340, height)).toBeGreaterThan(300);
});
