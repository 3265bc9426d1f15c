import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** The machine's own Chromium, for which no host but this machine exists. */
export function chromiumOptions(...args: string[]): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its path.');
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1', ...args],
  };
}

/** Left to handle these signals, Playwright would close the browser and keep the process alive. */
export const launchChromium = async (): Promise<Browser> =>
  chromium.launch({ ...chromiumOptions(), handleSIGTERM: false, handleSIGHUP: false });
