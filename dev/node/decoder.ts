import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { wrap } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import minBy from 'lodash/minBy';

import type { Size } from '@/core/base/geometry';
import { jpegFrame } from '@/core/pixels/jpeg';
import { JPEG_QUALITY } from '@/core/pixels/picture-jobs';
import { open, withScope } from '@/core/pixels/skia';
import type { Decoder, FileStore } from '@/core/services';

import type { Shrink } from './decoder-thread';
import { nodeSkia } from './pixels';

const MOST_THREADS = Math.min(4, availableParallelism());

interface Thread {
  worker: Worker;
  shrink: Shrink;
  jobs: number;
}

const threads: Thread[] = [];

function leastBusyThread(): Thread {
  const quietest = minBy(threads, 'jobs');
  if (quietest && (quietest.jobs === 0 || threads.length === MOST_THREADS)) return quietest;
  const worker = new Worker(join(__dirname, 'decoder-thread.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
  const thread = { worker, shrink: wrap<Shrink>(nodeEndpoint(worker)), jobs: 0 };
  threads.push(thread);
  return thread;
}

/** A phone's decoder works on threads of its own, several pictures at a time, and so does this. */
async function shrinkOnThread(jpeg: Uint8Array, longSide: number): Promise<Uint8Array> {
  const thread = leastBusyThread();
  thread.jobs++;
  thread.worker.ref();
  try {
    return new Uint8Array(await thread.shrink(jpeg, longSide, JPEG_QUALITY));
  } finally {
    // An idle thread mustn't keep the process alive.
    if (--thread.jobs === 0) thread.worker.unref();
  }
}

const MAX_JPEG_SIDE = 65500;

/** A header that the native library can't read crashes the process, so CanvasKit tries it first, on one row. */
async function checkHeader(jpeg: Uint8Array, { width, height }: Size): Promise<void> {
  const oneRow = Buffer.from(jpeg);
  const precisionAndSize = Buffer.from([8, height >> 8, height, width >> 8, width]);
  if (height <= MAX_JPEG_SIDE) oneRow.writeUInt16BE(1, oneRow.indexOf(precisionAndSize) + 1);
  withScope(await nodeSkia(), (scope) => open(scope, oneRow));
}

/** Native code stands in for the phone's decoder. It leaves all but JPEGs to Skia. */
export const createNodeDecoder = (files: FileStore): Decoder => ({
  async decode(path, { longSide }) {
    const bytes = await files.read(path);
    const frame = jpegFrame(bytes);
    if (!frame) return bytes;
    await checkHeader(bytes, frame);
    return shrinkOnThread(bytes, longSide);
  },
});
