import { loadExhibition } from '@/dev/node/sample-exhibition';

import { button, expect, heading, openApp, openTab, relaunch, test } from '../support/browser';

const setStore = (page, state) => page.evaluate((state) => window.dev.setStore(state), state);
const plan = (page) => button(page, /^Pegline Pro/);

test('a second free exhibition opens Upgrade, and a purchase leads back to it', async ({ page }) => {
  await openApp(page);
  await loadExhibition(page, 'Spring', []);
  await openTab(page, 'Exhibitions');
  await button(page, 'New exhibition').click();
  await expect(heading(page, 'Upgrade')).toBeVisible();
  await expect(page.getByText('The free version holds 1 exhibition.')).toBeVisible();
  await expect(page.getByText('$19.99 a year')).toBeVisible();

  for (const [answer, reason] of [
    ['cancelled', 'The purchase was cancelled.'],
    ['failed', 'The payment was declined.'],
    ['unreachable', 'The store can’t be reached.'],
  ]) {
    await setStore(page, { answer });
    await button(page, 'Purchase').click();
    await expect(page.getByRole('alert')).toContainText(reason);
    await expect(heading(page, 'Upgrade')).toBeVisible();
  }

  await setStore(page, { answer: 'purchased' });
  await button(page, 'Purchase').click();
  await expect(heading(page, 'Exhibitions')).toBeVisible();
  await expect(button(page, /, Empty$/)).toHaveCount(1);
  await button(page, 'New exhibition').click();
  await expect(page.getByLabel('Exhibition name')).toBeVisible();
});

test('the price can be asked for again, and a restored purchase outlasts an unreachable store', async ({
  page,
}) => {
  await openApp(page);
  await setStore(page, { answer: 'unreachable' });
  await openTab(page, 'Settings');
  await plan(page).click();
  await expect(page.getByRole('alert')).toContainText('The store can’t be reached.');
  await setStore(page, { answer: 'purchased' });
  await button(page, 'Try again').click();
  await expect(page.getByText('$19.99 a year')).toBeVisible();

  await button(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('no Pro purchase to restore');
  // Bought on another device: the store knows, and this one doesn't yet.
  await page.evaluate(() => window.dev.pegline.services.billing.purchase());
  await button(page, 'Restore').click();
  await expect(plan(page)).toContainText('Active');

  await setStore(page, { owned: false, answer: 'unreachable' });
  await relaunch(page);
  await openTab(page, 'Settings');
  await expect(plan(page)).toContainText('Active');
});
