import type { Page } from '@playwright/test';

import { createCloudKitStandIn } from './cloudkit-stand-in';

/** Hands the page a stand-in for the iCloud module, to upload to. Call it before the app opens. */
export async function connectCloud(page: Page) {
  const read = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());
  const { cloudKit, server } = createCloudKitStandIn({ read: (uri) => page.evaluate(read, uri) });
  await page.exposeFunction('callCloudKit', (name, args) => cloudKit[name](...args));
  await page.addInitScript(
    'window.cloudKit = new Proxy({}, { get: (_, name) => (...args) => callCloudKit(name, args) })',
  );
  return server;
}
