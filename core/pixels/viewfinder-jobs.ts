import { distance, WHOLE_PHOTO, type Quad, type Size } from '../base/geometry';
import { fingerprintOf } from './checks/fingerprint';
import { hasFingers } from './checks/fingers';
import { forGlances, glanceAt } from './checks/glance';
import { findSheet, type Effort, type Finding } from './finder/find-sheet';
import { forFinder } from './finder/for-finder';
import { sketch } from './resample';
import { open, sizeOf, withScope, type SkiaApi } from './skia';

const OVERVIEW = { width: 12, height: 12 };
/** An outline whose corners all stay this near, as a fraction of the frame, has only wavered. */
const WAVER = 0.015;

/** What lies within an outline. */
export interface Seen {
  quad: Quad;
  fingerprint: string;
  fingers: boolean;
}

export interface Sighting extends Size {
  finding: Finding;
  pieces: Seen[];
  /** What lies now within the earlier outlines that weren't found again. */
  lost: Seen[];
  /** With several pieces, whose live outlines are rough, the fingerprint of the whole frame. */
  group: string | null;
  /** The whole frame in a few RGBA pixels, to tell whether anything moves. */
  overview: Uint8Array;
}

interface LookInput {
  photo: Uint8Array;
  effort: Effort;
  /** The outlines that were found last. */
  earlier?: Quad[];
  /** Follows those, which is quicker than a search but sees no new piece. */
  track?: boolean;
}

export function staysWithin(from: Quad, to: Quad, reach: number): boolean {
  'worklet';
  return from.every((corner, index) => distance(corner, to[index]) <= reach);
}

/** A camera frame → the pieces in it. */
function look(skia: SkiaApi, { photo, effort, earlier = [], track }: LookInput): Sighting {
  'worklet';
  return withScope(skia, (scope) => {
    const image = open(scope, photo);
    const frame = forFinder(scope, image, effort);
    const finding = findSheet(frame, effort, track ? earlier : []);
    const source = forGlances(scope, frame);
    const several = finding.pieces.length > 1;
    const see = (quad: Quad): Seen => {
      const glance = glanceAt(scope, source, quad);
      return { quad, fingerprint: fingerprintOf(glance), fingers: hasFingers(glance, { rough: several }) };
    };
    return {
      finding,
      pieces: finding.pieces.map(see),
      lost: earlier.filter((old) => !finding.pieces.some((quad) => staysWithin(old, quad, WAVER))).map(see),
      group: several ? fingerprintOf(glanceAt(scope, source, WHOLE_PHOTO)) : null,
      overview: sketch(scope, source, OVERVIEW).data,
      ...sizeOf(image),
    };
  });
}

export const VIEWFINDER_JOBS = { look };
