// Puts a known sheet through the app's own picture making.
import { createCanvas, loadImage } from '@napi-rs/canvas';

import type { LightHint, LightReport } from '@/core/base/colour';
import { UNTOUCHED, type Look } from '@/core/base/recipe';
import { hintFrom } from '@/core/pictures/colour-batch';

import { pixels } from '../node/pixels';
import { colourError, type ColourError } from './colour-error';
import { JPEG_QUALITY, photograph, type Setting } from './scene';
import { SHEET } from './sheets';

export interface Trial extends ColourError {
  report: LightReport | null;
  picture: Uint8Array;
}

async function atSheetSize(jpeg: Uint8Array): Promise<Uint8ClampedArray> {
  const context = createCanvas(SHEET.width, SHEET.height).getContext('2d');
  context.drawImage(await loadImage(jpeg), 0, 0, SHEET.width, SHEET.height);
  return context.getImageData(0, 0, SHEET.width, SHEET.height).data;
}

export async function tryScene(setting: Setting, look: Partial<Look> = {}): Promise<Trial> {
  const { photo, corners, truth } = photograph(setting);
  const { image, light } = await pixels.run('render', {
    ...UNTOUCHED,
    original: photo,
    cropQuad: corners,
    colour: 'auto',
    ...look,
  });
  // JPEG dulls a thin coloured line in any light, so the truth goes through it too.
  const real = await atSheetSize(truth.canvas.encodeSync('jpeg', JPEG_QUALITY));
  return {
    ...colourError(await atSheetSize(image.bytes), real, truth.parts),
    report: light,
    picture: image.bytes,
  };
}

/** The hint that a sheet gets in a batch, between two white ones shot in the same light. */
export async function hintInBatch(setting: Setting, own: LightReport): Promise<LightHint | null> {
  const { report } = await tryScene({ ...setting, sheet: 'felt-tip' });
  return report && hintFrom(own, [report, report]);
}
