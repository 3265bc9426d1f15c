import { expose } from 'comlink';
import once from 'lodash/once';

import { capped } from '@/core/base/geometry';
import { runPixelJob, type PixelRunner } from '@/core/pixels/jobs';
import { JPEG_QUALITY } from '@/core/pixels/picture-jobs';
import type { Decoder } from '@/core/services';

import { loadSkia } from '../load-skia';

export interface PixelWorker extends PixelRunner {
  decode(file: Blob, options: Parameters<Decoder['decode']>[1]): Promise<Uint8Array>;
}

const skia = once(() => loadSkia(`${self.origin}/dev/skia/canvaskit.wasm`));

const worker: PixelWorker = {
  run: async (name, input) => runPixelJob(await skia(), name, input),
  async decode(file, { longSide, keepTransparency }) {
    const bitmap = await createImageBitmap(file);
    const { width, height } = capped(bitmap, longSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('The browser gave no canvas.');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const type = keepTransparency ? 'image/png' : 'image/jpeg';
    const encoded = await canvas.convertToBlob({ type, quality: JPEG_QUALITY / 100 });
    return new Uint8Array(await encoded.arrayBuffer());
  },
};

expose(worker);
