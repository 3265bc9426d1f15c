import { squareToQuad, type Quad, type Size } from '../base/geometry';

/** A phone's main camera (26 mm equivalent), as a share of the photo's diagonal. */
export const TYPICAL_FOCAL_LENGTH = 0.6;
/** Cropping shortens the diagonal and leaves the focal length as it was. */
export const CROP_FACTOR = 1.2;

export interface SheetSeen {
  /** Its width over its height. */
  ratio: number;
  /** The cosine of the angle between its sides, which is 0 for a rectangle. */
  skew: number;
  /** How far it leans from facing the camera: the sines of its two sides' angles, added up. */
  tilt: number;
}

/** Corners in pixels → measured from the photo's middle, as shares of its diagonal. */
export function fromLensAxis(corners: Quad, { width, height }: Size): Quad {
  'worklet';
  const diagonal = Math.sqrt(width * width + height * height);
  return corners.map(({ x, y }) => ({
    x: (x - width / 2) / diagonal,
    y: (y - height / 2) / diagonal,
  })) as Quad;
}

/** The sheet that a camera of this focal length would see at these corners, which are measured `fromLensAxis`. */
export function sheetSeen(corners: Quad, focal: number): SheetSeen {
  'worklet';
  const m = squareToQuad(corners);
  const widthAway = focal * m[6];
  const heightAway = focal * m[7];
  const width = Math.sqrt(m[0] * m[0] + m[3] * m[3] + widthAway * widthAway);
  const height = Math.sqrt(m[1] * m[1] + m[4] * m[4] + heightAway * heightAway);
  return {
    ratio: width / height,
    skew: (m[0] * m[1] + m[3] * m[4] + widthAway * heightAway) / (width * height),
    tilt: Math.abs(widthAway) / width + Math.abs(heightAway) / height,
  };
}
