import once from 'lodash/once';

import { runPixelJob, type PixelRunner } from '@/core/pixels/jobs';

import { loadSkia } from '../load-skia';

export const nodeSkia = once(() => loadSkia());

export const pixels: PixelRunner = { run: async (name, input) => runPixelJob(await nodeSkia(), name, input) };
