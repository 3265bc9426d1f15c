import type { Page } from '@playwright/test';

import { button, expect, heading, openTab, sharedFile, sheet } from './browser';

interface Design {
  template?: 'Minimal' | 'Gallery' | 'Grid' | 'Timeline';
  paper?: 'Letter' | 'A4';
}

/** From any tab, makes a book of all pieces and stays in its editor. */
export async function makeBook(page: Page, { template, paper }: Design = {}) {
  await openTab(page, 'Books');
  await button(page, 'New book').click();
  await button(sheet(page), /^All pieces/).click();
  await expect(heading(page, 'Your book')).toBeVisible();
  for (const name of [template, paper]) if (name) await page.getByRole('radio', { name }).click();
}

/** From the editor or Preview, exports one file. It ends on the ready screen, whose Done leads to the tabs. */
export const exportPdf = (page: Page) => sharedFile(page, () => button(page, 'Export PDF').click());

export const textbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export async function exportAs(page, name) {
  await button(page, /^Export as/).click();
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}
