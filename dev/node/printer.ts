import type { Browser } from '@playwright/test';

import type { Printer } from '@/core/services';

import { launchChromium } from './chromium';

export interface ChromiumPrinter extends Printer {
  close(): Promise<void>;
}

/** Stands in for expo-print: headless Chromium, with scripts and the network off. */
export function createChromiumPrinter(): ChromiumPrinter {
  let browser: Promise<Browser> | undefined;
  return {
    async print(html, { width, height }) {
      const page = await (
        await (browser ??= launchChromium())
      ).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.route('**', (route) => route.abort());
        await page.setContent(html);
        return new Uint8Array(
          await page.pdf({ width: `${width / 72}in`, height: `${height / 72}in`, printBackground: true }),
        );
      } finally {
        await page.close();
      }
    },
    close: async () => (await browser)?.close(),
  };
}
