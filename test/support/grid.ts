import type { Locator, Page } from '@playwright/test';

import { button, expect } from './browser';

/** A piece's thumbnail on the screen in front. It is a checkbox while pieces are being selected. */
export const piece = (scope: Page | Locator, title: string, role: 'button' | 'checkbox' = 'button') =>
  scope.getByRole(role, { name: new RegExp(`^${title},`) });

export const titlesShown = (page: Page, role: 'button' | 'checkbox' = 'button') =>
  page
    .getByRole(role)
    .and(page.getByTestId('art-cell'))
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel.split(',')[0]));

export const expectTitles = (page: Page, titles: string[], role?: 'checkbox') =>
  expect.poll(() => titlesShown(page, role)).toEqual(titles);

/** Opens a sheet of choices and picks one. */
export async function pick(page: Page, opener: string | RegExp, choice: string) {
  await button(page, opener).click();
  await page.getByRole('radio', { name: choice, exact: true }).click();
}

export async function middleOf(target: Locator): Promise<[number, number]> {
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** A table's records, once the writes under way have been committed. */
export const stored = (page: Page, table: string) =>
  page.evaluate((name) => window.dev.pegline.store.write((tx) => tx.all(name)), table);
