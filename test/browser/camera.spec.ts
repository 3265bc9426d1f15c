import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import chunk from 'lodash/chunk';

import { distance } from '@/core/base/geometry';
import { photographOnTable } from '@/dev/art/table-photo';
import { chromiumOptions } from '@/dev/node/chromium';

import { button, expect, heading, openApp, test } from '../support/browser';
import { counter, draftsIn, openScanner, pickFiles, tablePhotos } from '../support/scanning';

// These go through expo-camera itself, to Chromium's fake camera, which plays this file.
const FILM = join(tmpdir(), `pegline-camera-${process.pid}.mjpeg`);
const FRAMES_A_SCENE = 120;

test.use({
  launchOptions: chromiumOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${FILM}`,
  ),
});
test.afterAll(() => rmSync(FILM, { force: true }));

/** Films each seed's sheet in turn, and returns their true corners. */
function film(...seeds) {
  const scenes = seeds.map((seed) => photographOnTable(seed, { width: 480, height: 640 }));
  const frames = scenes.flatMap(({ photo }) => Array(FRAMES_A_SCENE).fill(photo.encodeSync('jpeg', 85)));
  writeFileSync(FILM, Buffer.concat(frames));
  return scenes.map(({ corners }) => corners);
}

const farthest = (a, b) => Math.max(...a.map((corner, index) => distance(corner, b[index])));

async function drawnOutline(page) {
  const view = page.getByTestId('live-outline');
  const { width, height } = await view.boundingBox();
  const numbers = (await view.getByTestId('outline').getAttribute('d')).match(/-?[\d.]+(e-\d+)?/g);
  return chunk(numbers, 2).map(([x, y]) => ({ x: x / width, y: y / height }));
}

test('check 12: with the camera refused, the Scanner explains and offers Import and Settings', async ({
  page,
}) => {
  film(0);
  await openApp(page, { webcam: true });
  await page.context().grantPermissions([]);
  await openScanner(page, 'Scan');
  await expect(heading(page, 'Pegline can’t use the camera')).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(page.getByText('allow access from the address bar')).toBeVisible();
  await pickFiles(page, await tablePhotos(1));
  await expect(button(page, 'Save 1 piece')).toBeVisible();
});

test('the camera starts on return from allowing it in Settings', async ({ page, context }) => {
  film(0);
  await openApp(page, { webcam: true });
  await context.grantPermissions([]);
  await openScanner(page);
  await expect(button(page, 'Open Settings')).toBeVisible();
  await context.grantPermissions(['camera']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, 'Take photo')).toBeEnabled();
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('the outline follows the sheet', async ({ page }) => {
    const [wide, tall] = film(0, 3);
    expect(farthest(wide, tall)).toBeGreaterThan(0.1);
    await openApp(page, { webcam: true });
    await openScanner(page);
    for (const corners of [wide, tall]) {
      await expect
        .poll(async () => farthest(await drawnOutline(page), corners), { intervals: [200] })
        .toBeLessThan(0.05);
    }
    await expect(page.getByTestId('live-outline')).toHaveCSS('opacity', '1');

    await page.locator('video').evaluate((video) => (video.srcObject = null));
    await expect(page.getByTestId('live-outline')).toHaveCSS('opacity', '0');
  });

  test('the auto shutter takes a sheet once, and the camera is off in Review', async ({ page }) => {
    const [corners] = film(0);
    await openApp(page, { webcam: true });
    await openScanner(page);
    await page.getByRole('switch', { name: 'Auto shutter' }).click();
    await expect(counter(page, 1)).toBeVisible();
    await expect(page.getByText('Got it. Next piece')).toBeVisible();
    const stream = await page.locator('video').evaluateHandle((video) => video.srcObject);
    await button(page, 'Done').click();

    await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
    const drafts = await draftsIn(page);
    expect(drafts).toHaveLength(1);
    expect(farthest(drafts[0].cropQuad, corners)).toBeLessThan(0.03);
  });
});
