import { formatMadeOn, toMadeOn } from '@/core/library/made-on';

import { artCells, button, expect, openApp, relaunch, sheet, test } from '../support/browser';

test('check 1: three pieces scanned in a batch for a child show in the Library, dated today', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Add').click();
  await button(page, /^Batch scan/).click();
  for (const count of ['1 piece', '2 pieces', '3 pieces']) {
    await button(page, 'Take photo').click();
    await expect(page.getByText(`${count} scanned`)).toBeVisible();
  }
  await button(page, 'Done').click();
  await button(page, 'Child: No child').click();
  await button(page, 'Add child').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoë');
  await button(sheet(page), 'Save').click();
  await button(page, 'Save 3 pieces').click();
  await expect(artCells(page)).toHaveCount(3);

  await relaunch(page);
  await expect(button(page, `Untitled, Zoë · ${formatMadeOn(toMadeOn(Date.now()))}`)).toHaveCount(3);
});
