import { squashed, type Features } from './network';
import type { Patches } from './patches';
import { raysOf, type Ray } from './rays';
import { regionsOf, regionSums, type Regions } from './regions';
import { cheapestWalks, perBorder } from './walks';

/** All that can be said of a photo's patches before there is any opinion on where the craft is. */
export interface Survey {
  patches: Patches;
  rays: Ray[];
  fine: Regions;
  coarse: Regions;
  /** How far each border stands out from the grain on both its sides. */
  sharpness: Float32Array;
  ofPatches: Features;
  ofBorders: Features;
  /** A first chance for each patch, from its place alone. */
  prior: Float32Array;
}

const COARSENESSES = [1500, 15_000];
/** As a share of the photo: nearer to the frame than this is more and more likely to be ground. */
const FRAME_BAND = 0.22;

export function sharpnessOf(patches: Patches): Float32Array {
  'worklet';
  const { grain } = patches;
  return perBorder(patches, (a, b, slope) => Math.max(0, slope - 2.2 * Math.min(grain[a], grain[b])));
}

export function surveyOf(patches: Patches): Survey {
  'worklet';
  const { light, red, yellow, grain, area, onFrame, x, y, width, height, borders } = patches;
  const frameGrains = grain.filter((_, patch) => onFrame[patch] > 0).sort();
  const noise = frameGrains[frameGrains.length >> 1];
  const fromFrame = (tolls: Float32Array, pays: 'sum' | 'highest'): Float32Array =>
    squashed(cheapestWalks(patches, onFrame, tolls, pays));

  const sharpness = sharpnessOf(patches);
  const hue = perBorder(patches, (a, b) => Math.hypot(red[a] - red[b], yellow[a] - yellow[b]));
  const lighter = perBorder(patches, (a, b) => light[b] - light[a]);
  const vivid = red.map((value, patch) => Math.hypot(value, yellow[patch]));
  const texture = squashed(grain);
  const strengths = borders.slope.map((slope, at) => slope + 6 * hue[at] + 10 / borders.length[at]);
  const [fine, coarse] = regionsOf(patches, strengths, COARSENESSES);
  const inset = x.map(
    (across, patch) => 0.5 - Math.max(Math.abs(across / width - 0.5), Math.abs(y[patch] / height - 0.5)),
  );
  const steepest = fromFrame(borders.slope, 'highest');

  return {
    patches,
    rays: raysOf(patches),
    fine,
    coarse,
    sharpness,
    prior: inset.map((share, patch) => (onFrame[patch] ? 0 : Math.min(1, Math.sqrt(share / FRAME_BAND)))),
    ofPatches: {
      inset: inset.map(Math.sqrt),
      onFrame: onFrame.map(Math.sign),
      area: squashed(area),
      light,
      vivid: squashed(vivid.map((value) => value / 20)),
      texture,
      noise: area.map(() => Math.asinh(noise)),
      steepestFromFrame: steepest,
      sharpFromFrame: fromFrame(sharpness, 'sum'),
      hueFromFrame: fromFrame(hue, 'highest'),
      fineArea: squashed(regionSums(fine, area)),
      fineOnFrame: squashed(regionSums(fine, onFrame)),
      coarseArea: squashed(regionSums(coarse, area)),
      coarseOnFrame: squashed(regionSums(coarse, onFrame)),
    },
    ofBorders: {
      slope: squashed(borders.slope),
      length: squashed(borders.length),
      noise: new Float32Array(hue.length).fill(Math.asinh(noise)),
      hue: squashed(hue),
      lighter: squashed(lighter),
      step: squashed(lighter.map(Math.abs)),
      textureBefore: perBorder(patches, (a) => texture[a]),
      textureAfter: perBorder(patches, (_, b) => texture[b]),
      steeperFromFrame: perBorder(patches, (a, b) => steepest[b] - steepest[a]),
    },
  };
}
