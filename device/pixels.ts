import { Skia } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { runJob, type PixelRunner } from '@/core/pictures/jobs';

const runtime = createWorkletRuntime({ name: 'pixels' });

/** Skia's calls are synchronous, so they get a thread of their own. */
export const pixels: PixelRunner = {
  run: (name, input) => runOnRuntimeAsync(runtime, runJob, Skia, name, input),
};
