import { Skia } from '@shopify/react-native-skia';
import once from 'lodash/once';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  runOnRuntimeSync,
  type WorkletRuntime,
} from 'react-native-worklets';

import { laneOf, runJob, type Lane, type PixelRunner } from '@/core/pictures/jobs';
import type { SkiaApi } from '@/core/pictures/skia';

/**
 * Each of Skia's shared objects notes a runtime, without a lock, when that runtime first looks up a method on it.
 * Doing so before any job runs keeps two threads from meeting there.
 */
function introduce(skia: SkiaApi): boolean {
  'worklet';
  return [skia.Data.fromBytes, skia.Image.MakeImage, skia.Surface.Make].every(Boolean);
}

function startRuntime(name: Lane): WorkletRuntime {
  const runtime = createWorkletRuntime({ name });
  runOnRuntimeSync(runtime, introduce, Skia);
  return runtime;
}

const runtimes = once((): Record<Lane, WorkletRuntime> => ({
  viewfinder: startRuntime('viewfinder'),
  darkroom: startRuntime('darkroom'),
}));

/** Skia's calls are synchronous, so they get threads of their own. */
export const pixels: PixelRunner = {
  run: async (name, input) => runOnRuntimeAsync(runtimes()[laneOf(name)], runJob, Skia, name, input),
};
