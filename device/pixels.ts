import { Skia } from '@shopify/react-native-skia';
import once from 'lodash/once';
import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';

import { laneOf, runPixelJob, type Lane, type PixelRunner } from '@/core/pixels/jobs';
import type { SkiaApi } from '@/core/pixels/skia';

/**
 * Each worklet, and each of Skia's shared objects, notes a runtime without a lock when that runtime first uses it.
 * Doing so on one runtime at a time, before any job runs, keeps two threads from meeting there.
 */
function introduce(skia: SkiaApi): boolean {
  'worklet';
  return [runPixelJob, skia.Data.fromBytes, skia.Image.MakeImage, skia.Surface.Make].every(Boolean);
}

async function startRuntime(name: Lane): Promise<WorkletRuntime> {
  const runtime = createWorkletRuntime({ name });
  await runOnRuntimeAsync(runtime, introduce, Skia);
  return runtime;
}

// Only the first runtime keeps its unpacked worklets between jobs, so the lane with the most jobs goes first.
const runtimes = once(async (): Promise<Record<Lane, WorkletRuntime>> => ({
  viewfinder: await startRuntime('viewfinder'),
  previews: await startRuntime('previews'),
  pictures: await startRuntime('pictures'),
}));

/** Skia's calls are synchronous, so they get threads of their own. */
export const pixels: PixelRunner = {
  run: async (name, input) =>
    runOnRuntimeAsync((await runtimes())[laneOf(name)], runPixelJob, Skia, name, input),
};
