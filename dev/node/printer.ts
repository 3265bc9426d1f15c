import { readFile } from 'node:fs/promises';

import type { Browser } from '@playwright/test';

import { withSerif } from '@/core/books/html';
import type { Printer } from '@/core/services';

import { launchChromium } from './chromium';

const SERIF_FILE = require.resolve('@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf');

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
        await page.setContent(withSerif(html, await readFile(SERIF_FILE, 'base64')));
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
