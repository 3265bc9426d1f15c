import { urlOf } from '../server/server';
import { serveWebBuild } from '../server/web-build';
import { command } from './command';

command(async () =>
  console.log(`A production build is at ${urlOf(await serveWebBuild(Number(process.argv[2] ?? 0)))}`),
);
