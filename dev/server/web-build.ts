import type { Server } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { ROOT, runExpo } from './expo';
import { startServer } from './server';

/** Makes a production build of the browser entry and serves it. Port 0 takes a free one. */
export async function serveWebBuild(port: number): Promise<Server> {
  const folder = join(ROOT, 'dev/web/.cache/build');
  await runExpo(['export', '--platform', 'web', '--output-dir', folder], join(ROOT, 'dev/web'));
  return startServer(port, sirv(folder, { single: true, dev: true }));
}
