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

export type Trial = Match & { doubtful: boolean };

/** Runs the finder on new scenes of one kind. */
export async function tryScenes(seed: string, kind: KindName, count: number): Promise<Trial[]> {
  const trials: Trial[] = [];
  for (let index = 0; index < count; index++) {
    const { jpeg, corners } = await makeScene(`${seed} ${kind} ${index}`, kind);
    const { quad, doubtful } = findSheet(await pixelsOf(jpeg, Infinity), 'still');
    trials.push({ ...compare(corners, quad), doubtful });
  }
  return trials;
}
