import { expose } from 'comlink';

import { runJob, type PixelRunner } from '@/core/pictures/jobs';

import { loadSkia } from '../load-skia';

const skia = loadSkia(`${self.origin}/dev/skia/canvaskit.wasm`);
const pixels: PixelRunner = { run: async (name, input) => runJob(await skia, name, input) };

expose(pixels);
