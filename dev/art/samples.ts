import { createCanvas, loadImage, type Canvas } from '@napi-rs/canvas';
import memoize from 'lodash/memoize';

import type { SampleSource } from '../sample-library';
import { drawingSize, type SampleKind } from './catalogue';
import { drawArt } from './drawing';
import { photographOnTable } from './table-photo';

const RENDER: Record<SampleKind, (seed: number) => Canvas | Promise<Canvas>> = {
  drawing: (seed) => drawArt(seed),
  photo: (seed) => photographOnTable(seed).photo,
  async thumb(seed) {
    const { width, height } = drawingSize(seed, 400);
    const thumb = createCanvas(width, height);
    const context = Object.assign(thumb.getContext('2d'), { imageSmoothingQuality: 'high' });
    context.drawImage(await loadImage(await sampleJpeg('drawing', seed)), 0, 0, width, height);
    return thumb;
  },
};

export const sampleJpeg: SampleSource = memoize(
  async (kind: SampleKind, seed: number) =>
    // The asynchronous encoder now and then crashes the process.
    new Uint8Array((await RENDER[kind](seed)).encodeSync('jpeg', 85)),
  (kind, seed) => `${kind} ${seed}`,
);
