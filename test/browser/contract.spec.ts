import CARDS from '@/dev/contract/cards.json';
import { chromiumOptions } from '@/dev/node/chromium';

import { button, expect, test } from '../support/browser';

test.use({
  launchOptions: chromiumOptions('--use-fake-device-for-media-stream'),
  permissions: ['camera', 'microphone'],
});

test('the browser’s services keep the contract, on the screen that a phone shows', async ({ page }) => {
  await page.addInitScript(`localStorage['dev.camera'] = 'webcam'`);
  await page.goto('/?checks');
  const ended = (name) =>
    expect(button(page, name)).toContainText(/Passed|Failed|Skipped/, { timeout: 150_000 });

  await button(page, 'Run these').click();
  await ended(/^A recording/);
  await button(page, /^A picked folder/).click();
  await button(page, 'In this browser').click();
  await ended(/^A picked folder/);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Picked photos/).click(),
  ]);
  await chooser.setFiles({
    name: 'card.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(CARDS.sideways, 'base64'),
  });
  await ended(/^Picked photos/);
  await button(page, /^The cloud/).click();
  await ended(/^The cloud/);

  await expect(button(page, /Failed/)).toHaveText([]);
  await expect(button(page, /Skipped/)).toHaveText([/phone knows/, /HEIC/, /The cloud/]);
  await expect(page.getByText('Of 16: 13 passed, 0 failed, 3 skipped')).toBeVisible();
});
