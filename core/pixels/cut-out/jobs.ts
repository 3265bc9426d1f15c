import type { CutOut } from '../../base/cut-out';
import { capped, type Point, type Size } from '../../base/geometry';
import { decode, withScope, type SkiaApi } from '../skia';
import { findCraft } from './find-craft';
import { maskOf, type Mark } from './marks';
import { traceRings } from './rings';
import { ringsRound } from './snap';
import { OUTLINE_LONG_SIDE, sharesInside, studyOf, tidied } from './study';
import { tappedPatches } from './tap';

/** The area that a tap means. Null if that place is already as the tap wants it. */
function findTapped(
  skia: SkiaApi,
  { photo, kept, point, keep }: { photo: Uint8Array; kept: CutOut | null; point: Point; keep: boolean },
): CutOut | null {
  'worklet';
  return withScope(skia, (scope) => {
    const { pixels, patches } = studyOf(scope, decode(scope, photo));
    const tapped = tappedPatches(patches, sharesInside(scope, patches, kept), point, keep);
    return tidied(ringsRound(patches, tapped, pixels), pixels);
  });
}

/** Null if the marks leave nothing. */
function applyMarks(
  skia: SkiaApi,
  { shape, start, marks }: { shape: Size; start: CutOut | null; marks: Mark[] },
): CutOut | null {
  'worklet';
  const size = capped(shape, OUTLINE_LONG_SIDE);
  return tidied(traceRings(withScope(skia, (scope) => maskOf(scope, size, start, marks))), size);
}

export const CUT_OUT_JOBS = { findCraft, findTapped, applyMarks };
