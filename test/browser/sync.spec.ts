import { button, expect, heading, openApp, openTab, relaunch, sheet, test } from '../support/browser';
import { connectCloud, connectDrive } from '../support/browser-cloud';

const toggle = (page) => page.getByRole('switch', { name: /iCloud sync/ });
const returnToApp = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function switchOn(page, conditions = {}) {
  const server = Object.assign(await connectCloud(page), conditions);
  await openApp(page, { pro: true, samples: { pieces: 2 } });
  await openTab(page, 'Settings');
  await expect(toggle(page)).not.toBeChecked();
  expect(server.requests).toBe(0);
  await toggle(page).click();
  return server;
}

test('without a cloud, Settings says that sync isn’t available and leads to Backup', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await button(page, /^Sync isn’t available/).click();
  await expect(heading(page, 'Backup')).toBeVisible();
});

test('on the free tier the sync switch opens Upgrade', async ({ page }) => {
  await connectCloud(page);
  await openApp(page);
  await openTab(page, 'Settings');
  await toggle(page).click();
  await expect(page.getByText('Sync is part of Pro.')).toBeVisible();
});

test('each pause has its notice, and sync tries again on request, on return and at launch', async ({
  page,
}) => {
  const server = await switchOn(page, { user: null, online: false, full: true });
  await expect(page.getByText('You’re signed out of iCloud.')).toBeVisible();
  server.user = 'owner';
  await button(page, 'Try again').click();
  await expect(page.getByText('iCloud can’t be reached.')).toBeVisible();
  server.online = true;
  await returnToApp(page);
  await expect(page.getByText('Your iCloud storage is full.')).toBeVisible();
  await expect(toggle(page)).toContainText('Not synced yet');

  server.full = false;
  await relaunch(page);
  await openTab(page, 'Settings');
  await expect(toggle(page)).toContainText('Last synced');
  expect(server.uploads).toBe(2);
});

test('a different iCloud account gets nothing until the owner agrees', async ({ page }) => {
  const server = await switchOn(page);
  await expect(toggle(page)).toContainText('Last synced');
  server.user = 'another';
  await returnToApp(page);
  await button(page, 'Sync with this account').click();
  await button(sheet(page), 'Cancel').click();
  expect(server.zones.has('another')).toBe(false);

  await button(page, 'Sync with this account').click();
  await button(sheet(page), 'Upload').click();
  await expect.poll(() => server.zones.get('another')?.size).toBe(server.zones.get('owner').size);
});

test('on Android, Upgrade and Settings name Google Drive, and sync asks for access', async ({ page }) => {
  const server = Object.assign(await connectDrive(page), { consent: 'willGive' });
  const driveToggle = page.getByRole('switch', { name: /Google Drive sync/ });
  await openApp(page, { samples: { pieces: 2 } });
  await openTab(page, 'Settings');
  await expect(page.getByText('a hidden folder in your own Google Drive')).toBeVisible();
  await driveToggle.click();
  await expect(page.getByText('Your Android devices, through your Google Drive')).toBeVisible();
  await expect(page.getByText('iCloud')).toHaveCount(0);

  await page.evaluate(() => window.dev.setStore({ owned: true }));
  await relaunch(page);
  await openTab(page, 'Settings');
  expect(server).toMatchObject({ requests: 0, consent: 'willGive' });
  await driveToggle.click();
  await expect(driveToggle).toContainText('Last synced');
  expect(server.uploads).toBe(2);

  server.consent = 'willGive';
  await returnToApp(page);
  await expect(page.getByText('Pegline has no access to its folder')).toBeVisible();
  await button(page, 'Allow access').click();
  await expect(button(page, 'Sync now')).toBeVisible();
});
