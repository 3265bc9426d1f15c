import { scaleQuad, WHOLE_PHOTO, type Size } from '../base/geometry';
import { findSheet, type Effort, type Finding } from './finder/find-sheet';
import { forFinder } from './finder/for-finder';
import { probe, sketch } from './resample';
import { fromPixels, open, sizeOf, withScope, type SkiaApi } from './skia';

const GLANCE = { width: 12, height: 12 };
const GLANCE_SAMPLES = { width: 96, height: 96 };

export interface Sighting extends Size {
  finding: Finding;
  /** The sheet, or the whole frame where there is none, as 12 × 12 RGBA pixels. */
  glance: Uint8Array;
}

/** A camera frame → the sheet in it. */
function look(skia: SkiaApi, input: { photo: Uint8Array; effort: Effort }): Sighting {
  'worklet';
  return withScope(skia, (scope) => {
    const photo = open(scope, input.photo);
    const frame = forFinder(scope, photo, input.effort);
    const finding = findSheet(frame, input.effort);
    const corners = scaleQuad(finding.quad ?? WHOLE_PHOTO, frame);
    const sheet = probe(scope, fromPixels(scope, frame), corners, GLANCE_SAMPLES);
    return { finding, glance: sketch(scope, fromPixels(scope, sheet), GLANCE).data, ...sizeOf(photo) };
  });
}

export const VIEWFINDER_JOBS = { look };
