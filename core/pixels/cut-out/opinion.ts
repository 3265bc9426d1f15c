import { LIGHT_WEIGHT, likenessTo } from './likeness';
import { chancesBy, squashed, type Features, type Network } from './network';
import type { Patches } from './patches';
import { DOWN, firstAlong, highestAlong, overRays, UP } from './rays';
import { meansRound, regionSums, type Regions } from './regions';
import type { Survey } from './survey';
import { cheapestWalks } from './walks';

/** One round of judging: first the borders, then the patches. */
export interface Round {
  /** The chance that a step from the ground over this border lands on the craft. A shadow's edge gets a low one. */
  borders: Network;
  /** The chance that this patch is craft. */
  patches: Network;
}

const SURELY_GROUND = 0.04;
const LIKELY_CRAFT = 0.9;

function named(prefix: string, features: Features): Features {
  'worklet';
  return Object.fromEntries(Object.entries(features).map(([name, values]) => [`${prefix}.${name}`, values]));
}

function gathered(values: Float32Array, places: Int32Array): Float32Array {
  'worklet';
  const found = new Float32Array(places.length);
  for (let at = 0, end = places.length; at < end; at++) found[at] = values[places[at]];
  return found;
}

/** Each patch takes its neighbours' values so many times over, the less the sharper the border between them. */
function spread(
  { count, borders: { first, to, length, slope } }: Patches,
  values: Float32Array,
  times: number,
): Float32Array {
  'worklet';
  const ease = slope.map((steepness, border) => length[border] / (20 + steepness * steepness));
  let current = values;
  for (let time = 0; time < times; time++) {
    const next = new Float32Array(count);
    for (let patch = 0; patch < count; patch++) {
      let sum = 0;
      let total = 1e-12;
      for (let border = first[patch], end = first[patch + 1]; border < end; border++) {
        sum += ease[border] * current[to[border]];
        total += ease[border];
      }
      next[patch] = sum / total;
    }
    current = next;
  }
  return current;
}

export function likenessToGround({ patches }: Survey, chances: Float32Array): Features {
  'worklet';
  return likenessTo(
    patches,
    chances.map((chance) => 1 - chance),
  );
}

export function describeBorders({ ofBorders, patches: { borders } }: Survey, ground: Features): Features {
  'worklet';
  const features = { ...ofBorders };
  for (const name of ['shaded', 'nearAlike', 'lighter', 'otherHue']) {
    features[`before.${name}`] = gathered(ground[name], borders.from);
    features[`after.${name}`] = gathered(ground[name], borders.to);
  }
  return features;
}

/** `edges` are this round's chances for the borders, and `chances` the last round's for the patches. */
export function describePatches(
  survey: Survey,
  chances: Float32Array,
  ground: Features,
  edges: Float32Array,
): Features {
  'worklet';
  const { patches, rays, sharpness } = survey;
  const { area, light, red, yellow, onFrame, borders } = patches;
  const walk = (starts: Float32Array, tolls: Float32Array, pays: 'sum' | 'highest'): Float32Array =>
    cheapestWalks(patches, starts, tolls, pays);
  const tolls = edges.map((edge) => -Math.log(1.001 - edge) + 0.001);
  const highest = chances.reduce((most, chance) => Math.max(most, chance), 0);
  const lowest = chances.reduce((least, chance) => Math.min(least, chance), 1);
  const isGround = chances.map((chance) => (chance <= lowest + SURELY_GROUND ? 1 : 0));
  const isCraft = chances.map((chance) => (chance >= LIKELY_CRAFT * highest ? 1 : 0));
  const [before, after] = [gathered(chances, borders.from), gathered(chances, borders.to)];
  const craftArea = chances.map((chance, patch) => chance * area[patch]);
  const ofRegions = (regions: Regions): Features => {
    const sizes = regionSums(regions, area);
    return {
      chance: regionSums(regions, craftArea).map((sum, patch) => sum / sizes[patch]),
      chanceRound: meansRound(patches, regions, before),
      edgeRound: meansRound(patches, regions, edges),
      slopeRound: meansRound(patches, regions, survey.ofBorders.slope),
      lighterThanRound: meansRound(patches, regions, survey.ofBorders.lighter),
    };
  };
  const craftAlong = rays.map((ray) => highestAlong(patches, ray, after));
  const unlikeAlong = rays.map((ray) => {
    const met = firstAlong(patches, ray, isGround);
    return light.map((own, at) =>
      Math.sqrt(
        LIGHT_WEIGHT * (own - light[met[at]]) ** 2 +
          (red[at] - red[met[at]]) ** 2 +
          (yellow[at] - yellow[met[at]]) ** 2,
      ),
    );
  });
  const unlike = overRays(unlikeAlong);
  const near = spread(patches, chances, 2);

  return {
    ...survey.ofPatches,
    ...named('ground', ground),
    ...named('craft', likenessTo(patches, chances)),
    ...named('own', ofRegions(survey.fine.map((_, patch) => patch))),
    ...named('fine', ofRegions(survey.fine)),
    ...named('coarse', ofRegions(survey.coarse)),
    ...named('edgeOnRays', overRays(rays.map((ray) => highestAlong(patches, ray, edges)))),
    ...named('craftOnRays', overRays(craftAlong)),
    craftAbove: craftAlong[UP],
    craftBelow: craftAlong[DOWN],
    leastUnlikeOnRays: squashed(unlike.least),
    meanUnlikeOnRays: squashed(unlike.mean),
    edgesFromFrame: squashed(walk(onFrame, tolls, 'sum').map((cost) => 5 * cost)),
    edgeFromFrame: walk(onFrame, edges, 'highest').map(Math.sqrt),
    edgesFromGround: squashed(walk(isGround, tolls, 'sum').map((cost) => 5 * cost)),
    sharpFromGround: squashed(walk(isGround, sharpness, 'sum')),
    sharpFromCraft: squashed(walk(isCraft, sharpness, 'sum')),
    steepestFromGround: squashed(walk(isGround, borders.slope, 'highest')),
    steepestFromCraft: squashed(walk(isCraft, borders.slope, 'highest')),
    chanceNear: near,
    chanceFar: spread(patches, near, 10),
  };
}

/** A better chance for each patch, from the last. */
export function judgeAgain(survey: Survey, chances: Float32Array, round: Round): Float32Array {
  'worklet';
  const ground = likenessToGround(survey, chances);
  const edges = chancesBy(round.borders, describeBorders(survey, ground));
  return chancesBy(round.patches, describePatches(survey, chances, ground, edges));
}
