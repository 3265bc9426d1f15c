import { wrap } from 'comlink';
import memoize from 'lodash/memoize';

import { laneOf, type Lane, type PixelRunner } from '@/core/pixels/jobs';
import type { Decoder } from '@/core/services';

import { fileAt } from './files';
import type { PixelWorker } from './pixel-worker';

const workerFor = memoize(
  (_thread: Lane | 'decoder') =>
    wrap<PixelWorker>(new Worker(new URL('./pixel-worker', window.location.href))) as PixelWorker,
);

/** Web workers stand in for the phone's worklet threads. */
export const pixels: PixelRunner = { run: (name, input) => workerFor(laneOf(name)).run(name, input) };

/** The browser's own decoder stands in for the phone's. */
export const decoder: Decoder = {
  decode: async (path, options) => workerFor('decoder').decode(await fileAt(path), options),
};
