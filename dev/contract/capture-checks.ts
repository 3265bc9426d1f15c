import { turnedSize } from '@/core/base/geometry';
import { checkCopy } from '@/core/merge/copies';
import { identify } from '@/core/pixels/formats';
import { readPhoto } from '@/core/scanning/read-photo';
import type { CoreServices } from '@/core/services';
import type { PickedPhoto } from '@/hooks/capture-services';

import { must, needed, type Check } from './check';

const FRAMES = 10;
const LARGEST_FRAME_SIDE = 800;
const RECORDING = { ms: 2000, toleranceMs: 1000 };

/** Returns the size of its original. */
async function takeIn(services: CoreServices, { uri, name }: PickedPhoto): Promise<string> {
  const path = `inbox/${services.newId()}.photo`;
  await services.files.adopt(uri, path);
  const { original } = await readPhoto(services, { path, name });
  return `${original.width} × ${original.height}`;
}

export const CAPTURE_CHECKS: Check[] = [
  {
    name: 'The camera gives small frames, before and after a photo',
    run: async ({ services, withCamera }) =>
      needed(
        withCamera,
        'No camera',
      )(async (camera) => {
        async function nextFrame(): Promise<string> {
          const { photo, turn } = await camera.sample();
          const { width, height } = turnedSize(identify(photo) ?? { width: NaN, height: NaN }, turn);
          must(Math.max(width, height) <= LARGEST_FRAME_SIDE, `A frame is ${width} × ${height}.`);
          return `${width} × ${height}`;
        }
        const size = await nextFrame();
        const photo = await takeIn(services, { uri: await camera.capture(), name: 'The photo' });
        const started = Date.now();
        for (let count = 0; count < FRAMES; count++) await nextFrame();
        return `A frame of ${size} every ${Math.round((Date.now() - started) / FRAMES)} ms, and a photo of ${photo}`;
      }),
  },
  {
    name: 'A recording is whole, and plays for as long as it took',
    async run({ services, sound }) {
      const { record, play } = needed(sound, 'No microphone');
      const [{ files }, path] = [services, 'voice/check.m4a'];
      const { uri, durationMs } = await record(RECORDING.ms);
      await files.adopt(uri, path);
      const { condition } = await checkCopy(services, path, await files.read(path));
      must(condition !== 'damaged', 'Backup and sync would take the recording for a damaged one.');
      const playedMs = await play(files.uri(path));
      must(
        Math.abs(playedMs - durationMs) < RECORDING.toleranceMs,
        `${durationMs} ms played for ${playedMs} ms.`,
      );
    },
  },
  {
    name: 'Picked photos open',
    asks: 'Pick your largest photo, and one that is only in the cloud.',
    async run({ services, pickPhotos }) {
      const photos = await needed(pickPhotos, 'No photo library')();
      const sizes: string[] = [];
      for (const photo of photos) sizes.push(await takeIn(services, photo));
      return needed(sizes.join(', '), 'No photo was picked');
    },
  },
];
