import type { Page } from '@playwright/test';

import { createCloudKitStandIn } from './cloudkit-stand-in';
import { startDriveStandIn } from './drive-stand-in';

const filesIn = (page: Page) => ({
  read: (uri) => page.evaluate(async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()), uri),
});

/** Returns code for the page that stands for a native module, whose calls run here. */
async function expose(page: Page, name: string, module: object) {
  await page.exposeFunction(name, (call, args) => module[call](...args));
  return `new Proxy({}, { get: (_, call) => (...args) => ${name}(call, args) })`;
}

/** Hands the page a stand-in for the iCloud module, to upload to. Call it before the app opens. */
export async function connectCloud(page: Page) {
  const { cloudKit, server } = createCloudKitStandIn(filesIn(page));
  await page.addInitScript(`window.cloudKit = ${await expose(page, 'callCloudKit', cloudKit)}`);
  return server;
}

/** The same for Google Drive. */
export async function connectDrive(page: Page) {
  const { auth, network, server, close } = await startDriveStandIn(filesIn(page));
  page.on('close', close);
  await page.exposeFunction('sendToDrive', (request) => network.send(request, {}));
  await page.addInitScript(`window.drive = {
    auth: ${await expose(page, 'callDriveToken', auth)},
    network: { origin: '${network.origin}', send: (request) => sendToDrive(request) },
  }`);
  return server;
}
