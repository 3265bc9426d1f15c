import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SAMPLE_KINDS, type SampleKind } from '../art/catalogue';
import { sampleJpeg } from '../art/samples';
import { tableSceneSchema } from '../art/table-scene';
import { createChromiumPrinter } from '../node/printer';

const SAMPLE = new RegExp(`^/dev/samples/(${SAMPLE_KINDS.join('|')})/(\\d{1,4})\\.jpg$`);

/** Other sites open in the same browser must not reach the printer, by a form or by a rebound name. */
export function isOwnRequest({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return /^(localhost|127\.0\.0\.1):\d+$/.test(host) && (origin === undefined || origin === `http://${host}`);
}

export const urlOf = (server: Server): string => `http://localhost:${(server.address() as AddressInfo).port}`;

/** Serves, on loopback, the stand-ins that need Node: the printer, sample art and Skia. `app` gets the rest. */
export async function startServer(port: number, app: RequestListener): Promise<Server> {
  const printer = createChromiumPrinter();

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const send = (type: string, body: Uint8Array): unknown =>
      response.writeHead(200, { 'content-type': type }).end(body);
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const sample = SAMPLE.exec(pathname);
    if (!isOwnRequest(request)) return response.writeHead(403).end('This server answers only its own pages.');
    if (sample) {
      const scene = tableSceneSchema.parse(JSON.parse(searchParams.get('scene') ?? '{}'));
      return send('image/jpeg', await sampleJpeg(sample[1] as SampleKind, Number(sample[2]), scene));
    }
    if (pathname === '/dev/skia/canvaskit.wasm') {
      return send(
        'application/wasm',
        await readFile(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
      );
    }
    if (pathname === '/dev/print' && request.method === 'POST') {
      const page = { width: Number(searchParams.get('width')), height: Number(searchParams.get('height')) };
      return send('application/pdf', await printer.print(await text(request), page));
    }
    return app(request, response);
  }

  const server = createServer((request, response) => {
    answer(request, response).catch((error: unknown) => {
      response.statusCode = 500;
      response.end(String(error));
    });
  });
  server.on('close', () => void printer.close());
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
