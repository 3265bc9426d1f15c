import { SUPPORT_ADDRESS } from '@/constants/publisher';

import { button, expect, openApp, openTab, relaunch, sheet, test } from '../support/browser';

for (const [locale, first, other] of [
  ['en-US', 'Letter', 'A4'],
  ['en-GB', 'A4', 'Letter'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`the default paper starts as ${first}, and a change is kept`, async ({ page }) => {
      const paper = (name) => page.getByRole('radio', { name });
      await openApp(page);
      await openTab(page, 'Settings');
      await expect(paper(first)).toBeChecked();
      await paper(other).click();
      await expect(paper(other)).toBeChecked();
      await relaunch(page);
      await openTab(page, 'Settings');
      await expect(paper(other)).toBeChecked();
    });
  });
}

test('storage used is measured afresh at each visit', async ({ page }) => {
  const pictures = page.getByRole('listitem').filter({ hasText: 'Pictures' });
  await openApp(page);
  await openTab(page, 'Settings');
  await expect(pictures).toHaveText('Pictures0 KB');
  await openTab(page, 'Library');
  await page.evaluate(() => window.dev.loadSamples({ pieces: 2 }));
  await openTab(page, 'Settings');
  await expect(pictures).toHaveText(/^Pictures[1-9][\d.]* [KM]B$/);
});

test('mail to support is marked priority for Pro only, and with no mail app the address shows', async ({
  page,
}) => {
  const contact = () => button(page, /^Contact support/).click();
  const subjects = () =>
    page.evaluate(`mails.map((mail) => [mail.pathname, mail.searchParams.get('subject')])`);
  await openApp(page);
  await page.evaluate(`window.mails = []; window.open = (url) => void mails.push(new URL(url)); 0`);
  await openTab(page, 'Settings');
  await contact();
  await page.evaluate(() => window.dev.setStore({ owned: true }));
  await contact();
  await expect.poll(subjects).toEqual([
    [SUPPORT_ADDRESS, 'Pegline support'],
    [SUPPORT_ADDRESS, '[Priority] Pegline support'],
  ]);

  await page.evaluate(`window.open = () => { throw new Error('No mail account') }; 0`);
  await contact();
  await expect(sheet(page)).toContainText(SUPPORT_ADDRESS);
});
