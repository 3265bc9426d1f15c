import { readFile } from 'node:fs/promises';

import { expect, test as base, type Locator, type Page } from '@playwright/test';

export { openApp, relaunch } from '@/dev/node/open-app';
export { expect };

/** Any request that leaves the dev server, and any uncaught error, fails the test. */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) faults.push(`outside request: ${request.url()}`);
      });
      context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** A button by its whole name, or by a pattern. */
export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** The topmost sheet or dialog. */
export const sheet = (page: Page) => page.getByRole('dialog').last();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** The thumbnails on the screen in front. */
export const artCells = (page: Page) => page.getByRole('button').and(page.getByTestId('art-cell'));

/** The file that `act` hands to the share sheet, which in a browser is a download. */
export async function sharedFile(page: Page, act: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 150_000 }), act()]);
  return { name: download.suggestedFilename(), bytes: new Uint8Array(await readFile(await download.path())) };
}
