// Puts a known sheet through the app's own correction.
import type { LightHint, LightReport } from '@/core/base/colour';
import { scaleQuad } from '@/core/base/geometry';
import { UNTOUCHED } from '@/core/base/recipe';
import { hintFrom } from '@/core/pictures/colour-batch';
import { measureLight } from '@/core/pixels/light/measure';
import { sketch } from '@/core/pixels/resample';
import { sheetIn } from '@/core/pixels/sheet';
import { decode, paint, sizeOf, withScope } from '@/core/pixels/skia';
import { asLit, straighten } from '@/core/pixels/straighten';

import { nodeSkia } from '../node/pixels';
import { colourError, type ColourError } from './colour-error';
import { JPEG_QUALITY, photograph, type Setting } from './scene';
import { SHEET } from './sheets';

export interface Trial extends ColourError {
  report: LightReport;
}

export async function tryScene(setting: Setting, lightHint: LightHint | null = null): Promise<Trial> {
  const scene = photograph(setting);
  return withScope(await nodeSkia(), (scope) => {
    const photo = decode(scope, scene.photo);
    const corners = scaleQuad(scene.corners, sizeOf(photo));
    // Cut out pixel for pixel, since the least trimming would move thin lines off their truth.
    const cut = paint(scope, SHEET, (canvas) =>
      canvas.drawImage(photo, -Math.round(corners[0].x), -Math.round(corners[0].y)),
    );
    const sheet = sheetIn(scope, cut, UNTOUCHED);
    const light = measureLight(
      scope,
      { ...asLit(scope, sheet), photo, corners },
      { colour: 'auto', lightHint, cutOut: null },
    );
    const picture = straighten(scope, sheet, { rotation: 0, longSide: SHEET.height, light });
    // JPEG dulls a thin coloured line in any light, so the truth goes through it too.
    const truth = decode(scope, scene.truth.canvas.encodeSync('jpeg', JPEG_QUALITY));
    const [got, real] = [picture, truth].map((image) => sketch(scope, image, SHEET).data);
    return { ...colourError(got, real, scene.truth.parts), report: light.report };
  });
}

/** The hint that a sheet gets in a batch, between two white ones shot in the same light. */
export async function hintInBatch(setting: Setting, own: LightReport): Promise<LightHint | null> {
  const { report } = await tryScene({ ...setting, sheet: 'felt-tip' });
  return hintFrom(own, [report, report]);
}
