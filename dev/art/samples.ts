import { createCanvas, loadImage, type Canvas } from '@napi-rs/canvas';
import memoize from 'lodash/memoize';

import { drawingSize, originalSize, type SampleKind } from './catalogue';
import { drawArt } from './drawing';
import { photographInKitchen } from './kitchen';
import { CLEAR_VIEW, type TableScene } from './table-scene';

const PHOTO = { width: 1500, height: 2000 };
const VIEW = { width: 600, height: 800 };

const RENDER: Record<SampleKind, (seed: number, scene: TableScene) => Canvas | Promise<Canvas>> = {
  drawing: (seed) => drawArt(seed),
  photo: (seed, scene) => photographInKitchen(seed, PHOTO, scene).photo,
  view: (seed, scene) => photographInKitchen(seed, VIEW, scene).photo,
  original: (seed) => photographInKitchen(seed, originalSize(seed)).photo,
  async thumb(seed) {
    const { width, height } = drawingSize(seed, 400);
    const thumb = createCanvas(width, height);
    const context = Object.assign(thumb.getContext('2d'), { imageSmoothingQuality: 'high' });
    context.drawImage(await loadImage(await sampleJpeg('drawing', seed)), 0, 0, width, height);
    return thumb;
  },
};

export const sampleJpeg = memoize(
  async (kind: SampleKind, seed: number, scene: TableScene = CLEAR_VIEW): Promise<Uint8Array> =>
    // The asynchronous encoder now and then crashes the process.
    new Uint8Array((await RENDER[kind](seed, scene)).encodeSync('jpeg', 85)),
  (kind, seed, scene = CLEAR_VIEW) => JSON.stringify([kind, seed, scene]),
);
