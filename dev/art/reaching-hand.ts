import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from '@/core/base/geometry';

export const SKINS = ['#F0C4A8', '#E0A583', '#C68863', '#96603F', '#63402C'];

/** From base to tip, and how thick: in widths of the palm, with the longest finger's tip at 0, 0 and the arm along x. */
const FINGERS = [
  [1.55, -0.4, 0.9, -0.85, 0.25],
  [1.05, -0.35, 0.2, -0.38, 0.22],
  [1, -0.1, 0.1, -0.08, 0.23],
  [1.05, 0.14, 0.18, 0.2, 0.22],
  [1.1, 0.37, 0.45, 0.5, 0.19],
];
const PALM = [1.3, 0, 1.6, 0, 1];
const ARM = [1.8, 0, 9, 0.5, 0.72];

export interface Reach {
  /** In pixels. */
  fingertip: Point;
  /** From the fingertip towards the elbow, in radians. */
  angle: number;
  palmWidth: number;
  skin: string;
}

/** A parent's hand and forearm, seen from above. */
export function drawHand(context: SKRSContext2D, { fingertip, angle, palmWidth, skin }: Reach): void {
  const strokeLimbs = (limbs: number[][], colour: string, thickness: number): void => {
    for (const [x0, y0, x1, y1, width] of limbs) {
      Object.assign(context, { strokeStyle: colour, lineWidth: width * thickness, lineCap: 'round' });
      context.beginPath();
      context.moveTo(x0, y0);
      context.lineTo(x1, y1);
      context.stroke();
    }
  };
  const limbs = [ARM, PALM, ...FINGERS];
  const shadows = limbs.map(([x0, y0, x1, y1, width]) => [x0, y0 + 0.05, x1, y1 + 0.05, width]);
  const nails = FINGERS.map(([x0, y0, x, y, width]) => [x, y, x + (x0 - x) / 20, y + (y0 - y) / 20, width]);
  context.save();
  context.translate(fingertip.x, fingertip.y);
  context.rotate(angle);
  context.scale(palmWidth, palmWidth);
  for (const spread of [1.3, 1.1]) strokeLimbs(shadows, 'rgba(20,10,0,0.09)', spread);
  strokeLimbs(limbs, skin, 1);
  strokeLimbs(limbs, 'rgba(70,20,0,0.12)', 1);
  strokeLimbs(limbs, skin, 0.8);
  strokeLimbs(nails, 'rgba(255,225,220,0.45)', 0.6);
  context.restore();
}
