import { chancesBy, type Features, type Network } from './network';
import { judgeAgain, type Round } from './opinion';
import type { Patches } from './patches';
import { surveyOf, type Survey } from './survey';
import { groupsOf } from './walks';

export interface CraftWeights {
  rounds: Round[];
  /** The chance that a choice is right, and cuts nothing off. */
  trust: Network;
}

/** Where the line between craft and ground may be drawn. A strip of table does less harm than a missing part. */
export const LEAST_CHANCES = [0.4, 0.2, 0.08];
/** How much more a more generous line must be trusted. */
const GENEROSITY_COST = 0.04;
/** A gap inside a craft is cut out only if its chance is lower than this. */
const SURELY_A_HOLE = 0.12;
/** A separate part must have this chance, and this share of the largest part's area. */
const LIKELY_A_PART = 0.6;
const LEAST_PART = 0.01;
/** A thing that runs along the frame for more than this share of its own width is half out of the photo. */
const MOST_ON_FRAME = 0.4;

function sumOver(group: number[], value: (patch: number) => number): number {
  'worklet';
  return group.reduce((sum, patch) => sum + value(patch), 0);
}

/** The craft's patches: the likeliest thing in the photo and any sure parts beside it, with doubtful holes filled. */
export function chosenBy(patches: Patches, chances: Float32Array, least: number): Uint8Array {
  'worklet';
  const { area, onFrame } = patches;
  const chosen = Uint8Array.from(chances, (chance) => (chance > least ? 1 : 0));
  const groups = groupsOf(patches, chosen).map((members) => ({
    members,
    isPart: chosen[members[0]] === 1,
    size: sumOver(members, (patch) => area[patch]),
    weight: sumOver(members, (patch) => area[patch] * chances[patch]),
    framed: sumOver(members, (patch) => onFrame[patch]),
  }));
  const heaviest = Math.max(0, ...groups.map(({ isPart, weight }) => (isPart ? weight : 0)));
  for (const { members, isPart, size, weight, framed } of groups) {
    const belongs = isPart
      ? weight > Math.max(LIKELY_A_PART * size, LEAST_PART * heaviest)
      : weight > SURELY_A_HOLE * size;
    const isInView = framed <= (isPart ? MOST_ON_FRAME * Math.sqrt(size) : 0);
    const keep = (isPart && weight === heaviest) || (belongs && isInView);
    for (const patch of members) chosen[patch] = keep ? 1 : 0;
  }
  return chosen;
}

/** The signs that a choice may be wrong. `opinions` are each round's chances. */
export function describeChoice(
  { patches, sharpness, ofPatches, ofBorders }: Survey,
  opinions: Float32Array[],
  chosen: Uint8Array,
): Features {
  'worklet';
  const { area, onFrame, grain, borders } = patches;
  const all = Array.from(chosen.keys());
  const [first, last] = [opinions[0], opinions[opinions.length - 1]];
  const size = 1 + sumOver(all, (patch) => chosen[patch] * area[patch]);
  const share = (inside: number, value: (patch: number) => number): number =>
    sumOver(all, (patch) => (chosen[patch] === inside ? area[patch] * value(patch) : 0)) / size;
  const outline = Array.from(borders.from.keys()).filter(
    (at) => chosen[borders.from[at]] < chosen[borders.to[at]],
  );
  const length = 1 + sumOver(outline, (at) => borders.length[at]);
  const along = (value: (border: number) => number): number =>
    sumOver(outline, (at) => borders.length[at] * value(at)) / length;
  const parts = groupsOf(patches, chosen).map((group) =>
    sumOver(group, (patch) => chosen[patch] * area[patch]),
  );
  const beside = new Uint8Array(chosen.length);
  for (const at of outline) beside[borders.from[at]] = 1;
  const inGround = Array.from(borders.from.keys()).filter(
    (at) => !chosen[borders.from[at]] && !chosen[borders.to[at]],
  );
  const meeting = inGround.filter((at) => beside[borders.from[at]]);
  const meanSharpness = (some: number[]): number =>
    sumOver(some, (at) => borders.length[at] * sharpness[at]) /
    (1 + sumOver(some, (at) => borders.length[at]));
  const signs = {
    size: size / patches.width / patches.height,
    ragged: length / Math.sqrt(size),
    scattered: 1 - Math.max(...parts) / size,
    onFrame: sumOver(all, (patch) => chosen[patch] * onFrame[patch]) / length,
    doubtOutside: share(0, (patch) => last[patch]),
    doubtInside: share(1, (patch) => 1 - last[patch]),
    firstDoubtOutside: share(0, (patch) => first[patch]),
    firstDoubtInside: share(1, (patch) => 1 - first[patch]),
    doubtAtOutline: along((at) => 1 - last[borders.to[at]] + last[borders.from[at]]),
    faintOutline: along((at) => (grain[borders.from[at]] + 3) / (borders.slope[at] + 3)),
    roughBeside: 1 + along((at) => grain[borders.from[at]]),
    busyGround: 1 + meanSharpness(inGround),
    busyBeside: 1 + meanSharpness(meeting),
    fencedBeside: 1 + along((at) => ofPatches.sharpFromFrame[borders.from[at]] ** 3),
    fencedOutside: 1 + share(0, (patch) => ofPatches.sharpFromFrame[patch] ** 3),
    sameHueBeside: along((at) => Math.exp(-ofBorders.hue[at])),
  };
  return Object.fromEntries(
    Object.entries(signs).map(([name, value]) => [name, Float32Array.of(Math.log(value + 0.003))]),
  );
}

export function chooseCraft(patches: Patches, weights: CraftWeights): { chosen: Uint8Array; trust: number } {
  'worklet';
  const survey = surveyOf(patches);
  const opinions: Float32Array[] = [];
  for (const round of weights.rounds)
    opinions.push(judgeAgain(survey, opinions[opinions.length - 1] ?? survey.prior, round));
  const choices = LEAST_CHANCES.map((least) => {
    const chosen = chosenBy(patches, opinions[opinions.length - 1], least);
    return { chosen, trust: chancesBy(weights.trust, describeChoice(survey, opinions, chosen))[0] };
  });
  return choices.reduce((best, next) => (next.trust > best.trust + GENEROSITY_COST ? next : best));
}
