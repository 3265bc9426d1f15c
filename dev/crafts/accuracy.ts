import { createCanvas, Path2D } from '@napi-rs/canvas';

import { ringsOf, svgShape, type CutOut } from '@/core/base/cut-out';
import type { Mask } from '@/core/pixels/cut-out/rings';

import { pixels } from '../node/pixels';
import { canvasOf, CRAFT_NAMES, makeCraftScene, opacityOf, type GroundName } from './scene';

export type Verdict = 'right' | 'loose' | 'cut into' | 'declined';

export interface Score {
  overlap: number;
  /** The share of the craft that is kept. */
  kept: number;
}

const LONG_SIDE = 640;
const JPEG_QUALITY = 90;
const LEAST = { overlap: 0.9, kept: 0.95 };

export function scoreAgainst(truth: Mask, cutOut: CutOut): Score {
  const canvas = createCanvas(truth.width, truth.height);
  canvas.getContext('2d').fill(new Path2D(svgShape(ringsOf(cutOut, truth))));
  let [both, either, craft] = [0, 0, 0];
  opacityOf(canvas).forEach((cover, at) => {
    both += Math.min(cover, truth.cover[at]);
    either += Math.max(cover, truth.cover[at]);
    craft += truth.cover[at];
  });
  return { overlap: both / either, kept: both / craft };
}

/** Cuts out a generated craft that training has never seen. The kinds of craft take turns. */
export async function tryCraft(ground: GroundName, index: number): Promise<Verdict> {
  const craft = CRAFT_NAMES[index % CRAFT_NAMES.length];
  const { photo, truth } = await makeCraftScene(`trial ${ground} ${index}`, {
    craft,
    ground,
    longSide: LONG_SIDE,
  });
  const { cutOut } = await pixels.run('findCraft', {
    photo: canvasOf(photo).encodeSync('jpeg', JPEG_QUALITY),
  });
  if (!cutOut) return 'declined';
  const { overlap, kept } = scoreAgainst(truth, cutOut);
  if (kept < LEAST.kept) return 'cut into';
  return overlap >= LEAST.overlap ? 'right' : 'loose';
}
