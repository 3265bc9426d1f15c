import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';
import { createProxyServer } from 'httpxy';

import { spawnExpo } from '../server/expo';
import { isOwnRequest, startServer, urlOf } from '../server/server';
import { command } from './command';

command(async () => {
  const metroPort = await getPort({ host: '127.0.0.1' });
  const target = `http://localhost:${metroPort}`;
  const proxy = createProxyServer({ target });

  const server = await startServer(Number(process.env.PORT ?? 8081), (request, response) => {
    // A tab gets the phone frame and its panel; the frame inside it gets the app.
    if (request.url === '/' && request.headers['sec-fetch-dest'] === 'document') request.url = '/phone.html';
    return proxy.web(request, response);
  });
  server.on('upgrade', (request, socket, head) => {
    if (isOwnRequest(request)) proxy.ws(request, socket as Socket, {}, head).catch(() => socket.destroy());
    else socket.destroy();
  });

  const metro = spawnExpo(['start', 'dev/web', '--web', '--localhost', '--port', String(metroPort)]);
  metro.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));

  while (!(await fetch(`${target}/status`).catch(() => null))) await sleep(250);
  console.log(`\nPegline is running. Open ${urlOf(server)}\n`);
});
