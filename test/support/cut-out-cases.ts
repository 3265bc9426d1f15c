import { partOf, WHOLE_PHOTO } from '@/core/base/geometry';

import { maskPhoto } from './crafts';

/** A triangle with a hole in it. */
export const SOME_CUT_OUT = {
  rings: [
    [5000, 200, 9000, 8000, 1000, 8000],
    [5000, 4000, 4000, 6000, 6000, 6000],
  ],
};

/** Small, since these also run in a slow interpreter. */
const photo = maskPhoto({ scale: 0.2 });
const PART = partOf(WHOLE_PHOTO, { left: 0.02, top: 0.02, right: 0.4, bottom: 0.3 });

/** Inputs that take each cut-out job through all that it calls. */
export const cutOutCases = () => ({
  findCraft: [
    { photo, sheet: PART },
    { photo, crop: PART },
  ],
  findTapped: [true, false].map((keep) => ({
    photo,
    kept: SOME_CUT_OUT,
    point: { x: 0.5, y: keep ? 0.97 : 0.7 },
    keep,
  })),
  applyMarks: [
    {
      shape: { width: 200, height: 150 },
      start: SOME_CUT_OUT,
      marks: [
        { keep: true, area: SOME_CUT_OUT },
        { keep: false, points: PART, width: 0.05 },
      ],
    },
  ],
});
