// Everything that the networks are told about an outline. Each value is roughly between -1 and 1. The weights are
// stored under these names, so adding or renaming one fails the type check until `npm run train` has run.

/** Read on a line, and averaged along a side. */
const EDGE_NAMES = [
  'inView',
  'onLine',
  'runsItsWay',
  'steady',
  'strength',
  'unbroken',
  'blurredEdge',
  'step',
  'noStep',
  'wideStep',
  'hueStep', // a shadow leaves the hue alone
  'hairline', // the shade under paper
  'penStroke',
  'ridge',
  'lightStep',
  'inFocus',
  'lighterOutwards',
] as const;

/** Read beside a line, on either hand, and averaged along a side. "Far" is seven pixels off, and near is two. */
const FLANK_NAMES = [
  'light',
  'red',
  'yellow',
  'likePaper',
  'likeRim',
  'likeMiddle',
  'farLikePaper',
  'farLikeRim',
  'farLikeMiddle',
  'changeToFar',
  'changeBeyondFar',
  'changeToRim',
  'changeAlong',
  'grain',
  'holes',
  'nearShading',
  'farShading',
  'farLight',
  'colourful',
  'likeWood',
  'busy',
  'depth',
  'enclosed',
  'open',
] as const;

/** Of a side as a whole. Its two ends are given as the lesser and the greater, so a mirrored photo reads the same. */
const STRETCH_NAMES = [
  'closeRivalOutside',
  'nearRivalOutside',
  'anyRivalOutside',
  'closeRivalInside',
  'nearRivalInside',
  'anyRivalInside',
  'crowdedOutside',
  'borderOutside',
  'borderInside',
  'leastThird',
  'mostThird',
  'leastAtCorner',
  'mostAtCorner',
  'leastRunOn',
  'mostRunOn',
  'leastLongRunOn',
  'mostLongRunOn',
  'leastInnerChange',
  'mostInnerChange',
  'leastOuterChange',
  'mostOuterChange',
  'support',
  'weakestSpot',
  'lighterInside',
  'isFrame',
  'length',
  'margin',
  'hasMargin',
  'slant',
] as const;

/** Where a side's cross-section is read, in the small photo's pixels outwards. */
export const SECTION_OFFSETS = [-19, -14, -10, -7, -5, -3, -2, -1, 0, 1, 2, 3, 5, 7, 10, 14, 19];
/** Where the regular beat of a spiral binding is looked for, likewise. */
export const BEAT_OFFSETS = [-10, -6, -2, 2, 7];

/** The cross-section costs too much for the scout, so only the judge reads it. */
export const SECTION_FEATURES = [
  ...SECTION_OFFSETS.slice(1).flatMap((at) => [`lighter@${at}`, `change@${at}`, `texture@${at}`] as const),
  ...BEAT_OFFSETS.map((at) => `beat@${at}` as const),
];

/** How a side sits with the other three, and with all that is inside and outside the outline. */
export const RELATION_FEATURES = [
  'innerLikeOuter',
  'innerLikeInside',
  'innerLikeOutside',
  'outerLikeInside',
  'outerLikeOutside',
  'innerLikeAnInner',
  'innerLikeAnOuter',
  'outerLikeAnInner',
  'outerLikeAnOuter',
  'innerLikeAllInners',
  'outerLikeAllOuters',
  'skew',
  'taper',
  'neighboursArrive',
  'neighboursRunOn',
  'neighboursRunFar',
  'neighboursChange',
  'evenBorderOutside',
  'evenBorderInside',
  'toOppositeSide',
] as const;

export const WHOLE_FEATURES = [
  'skew',
  'tilt',
  'elongation',
  'diagonal',
  'area',
  'smallness',
  'offCentre',
  'wholePhoto',
  'oneSideInView',
  'allSidesInView',
  'insideLikeOutside',
  'shareOfDetail',
  'detailInside',
  'detailOutside',
  'enclosedInside',
  'enclosedOutside',
  'shareOfEnclosed',
  'fineness',
] as const;

export const SIDE_FEATURES = [
  ...EDGE_NAMES.map((name) => `edge.${name}` as const),
  ...FLANK_NAMES.map((name) => `inner.${name}` as const),
  ...FLANK_NAMES.map((name) => `outer.${name}` as const),
  ...STRETCH_NAMES,
];

type Places<Name extends string> = Record<Name | 'count', number>;

const placesOf = <Name extends string>(names: readonly Name[]): Places<Name> =>
  Object.fromEntries([...names, 'count'].map((name, place) => [name, place])) as Places<Name>;

export const EDGE = placesOf(EDGE_NAMES);
export const FLANK = placesOf(FLANK_NAMES);
export const STRETCH = placesOf(STRETCH_NAMES);
export const RELATION = placesOf(RELATION_FEATURES);
export const WHOLE = placesOf(WHOLE_FEATURES);

/** A list for features to be written into. Engines store one that has only ever held fractions most compactly. */
export function blankFeatures(count: number): number[] {
  'worklet';
  const features: number[] = [];
  for (let place = 0; place < count; place++) features[place] = 1e-9;
  return features;
}
