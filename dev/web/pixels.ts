import { wrap } from 'comlink';
import once from 'lodash/once';

import type { PixelRunner } from '@/core/pictures/jobs';

const worker = once(
  () => wrap<PixelRunner>(new Worker(new URL('./pixel-worker', window.location.href))) as PixelRunner,
);

/** A web worker stands in for the phone's worklet thread. */
export const pixels: PixelRunner = { run: (name, input) => worker().run(name, input) };
