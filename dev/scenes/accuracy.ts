import { WHOLE_PHOTO, type Quad } from '@/core/pictures/geometry';
import { areaInView, sharedArea } from '@/core/scanning/finder/overlap';

export interface Match {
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
