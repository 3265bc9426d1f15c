import { button, expect, openApp, sheet, test } from '../support/browser';
import { card, draftsIn, scanPieces } from '../support/scanning';

test('the chooser shows each choice, and the camera’s colours while it is held', async ({ page }) => {
  await openApp(page);
  await scanPieces(page, 1);
  await button(card(page, 1), 'Colour').click();
  const large = button(sheet(page), /^(Hold to compare|Showing)/);
  const option = (name) => sheet(page).getByRole('radio', { name });
  const expectShown = async (name) =>
    expect(large.locator('img').last()).toHaveAttribute(
      'src',
      (await option(name).locator('img').getAttribute('src'))!,
    );

  await expect(option('Auto')).toBeChecked();
  await expectShown('Auto');
  await large.hover();
  await page.mouse.down();
  await expect(large).toContainText('Showing As shot');
  await expectShown('As shot');
  await page.mouse.up();
  await expectShown('Auto');

  await option('Coloured paper').click();
  await expectShown('Coloured paper');
  await button(sheet(page), 'Done').click();
  expect(await draftsIn(page)).toMatchObject([{ colour: 'coloured' }]);
});
