import type { Page } from '@playwright/test';

import type { SampleOptions } from '../sample-library';

export const PHONE = { width: 390, height: 844 };

export interface Start {
  pro?: boolean;
  samples?: SampleOptions;
  /** Leaves the onboarding in. */
  firstLaunch?: boolean;
  /** Uses expo-camera in place of the sample camera. */
  webcam?: boolean;
}

/** Starts the app afresh on what the page has stored, as after a kill. */
export async function relaunch(page: Page): Promise<void> {
  await page.goto('/');
  await page.waitForFunction('window.dev');
}

/** Opens the app in a page, for tests and benchmarks. Returns the ids of the sample pieces, newest first. */
export async function openApp(
  page: Page,
  { pro, samples, firstLaunch, webcam }: Start = {},
): Promise<string[]> {
  if (webcam) await page.addInitScript(`localStorage['dev.camera'] = 'webcam'`);
  if (!firstLaunch) await page.addInitScript(`localStorage['pegline.settings'] ??= '{"onboarded":true}'`);
  await relaunch(page);
  if (pro) await page.evaluate(() => window.dev.setStore({ owned: true }));
  return samples ? page.evaluate((options) => window.dev.loadSamples(options), samples) : [];
}
