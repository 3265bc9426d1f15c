import { WHOLE_PHOTO, type Quad } from '@/core/base/geometry';
import { findSheet } from '@/core/pixels/finder/find-sheet';
import { areaInView, sharedArea } from '@/core/pixels/finder/overlap';

import type { KindName } from './kinds';
import { makeScene, pixelsOf } from './scene';

interface Match {
  /** Intersection over union, within the photo. */
  overlap: number;
  /** The share of the real sheet that is in the crop. */
  kept: number;
  right: boolean;
  cutInto: boolean;
}

/** How well a found outline matches the real one. Null is the whole frame. */
export function compare(real: Quad | null, found: Quad | null): Match {
  const [a, b] = [real ?? WHOLE_PHOTO, found ?? WHOLE_PHOTO];
  const [shared, area] = [sharedArea(a, b), areaInView(a)];
  const [overlap, kept] = [shared / (area + areaInView(b) - shared), shared / area];
  return { overlap, kept, right: overlap >= 0.95, cutInto: kept < 0.95 };
}

/** A piece among others counts as found from this overlap. */
const FOUND = 0.8;

/** The `Match` is that of the largest piece found, and means little where there are several. */
export interface Trial extends Match {
  doubtful: boolean;
  /** How many pieces there are, how many of them were found, and how many outlines are none of them. */
  pieces: number;
  found: number;
  extra: number;
  /** It was taken for several. */
  split: boolean;
}

/** Runs the finder on new scenes of one kind. */
export async function tryScenes(seed: string, kind: KindName, count: number): Promise<Trial[]> {
  const trials: Trial[] = [];
  for (let index = 0; index < count; index++) {
    const scene = await makeScene(`${seed} ${kind} ${index}`, kind);
    const { quad, pieces, doubtful } = findSheet(await pixelsOf(scene.jpeg, Infinity), 'still');
    const found = scene.pieces.filter((real) =>
      pieces.some((piece) => compare(real, piece).overlap >= FOUND),
    ).length;
    trials.push({
      ...compare(scene.corners, quad),
      doubtful,
      pieces: scene.pieces.length,
      found,
      extra: pieces.length - found,
      split: pieces.length > 1,
    });
  }
  return trials;
}
