import once from 'lodash/once';

import { runJob, type PixelRunner } from '@/core/pictures/jobs';

import { loadSkia } from '../load-skia';

export const nodeSkia = once(() => loadSkia());

export const pixels: PixelRunner = { run: async (name, input) => runJob(await nodeSkia(), name, input) };
