import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import meanBy from 'lodash/meanBy';
import range from 'lodash/range';

import { chosenBy, describeChoice, LEAST_CHANCES, type CraftWeights } from '@/core/pixels/cut-out/choose';
import { chancesBy, type Features, type Network } from '@/core/pixels/cut-out/network';
import {
  describeBorders,
  describePatches,
  likenessToGround,
  type Round,
} from '@/core/pixels/cut-out/opinion';
import { surveyOf, type Survey } from '@/core/pixels/cut-out/survey';

import { createRandom } from '../art/random';
import { command } from '../commands/command';
import { kept } from '../training/scene-store';
import type { Score } from './accuracy';
import { addExample, fitNetwork, type Examples } from './fit';
import { makeLessons, scoreOf, type Lesson } from './lessons';

/** Holds the work so far, so that an interrupted run carries on. Delete it to start afresh. */
const FOLDER = join(__dirname, '../../.cache/crafts');
const WEIGHTS_FILE = join(__dirname, '../../core/pixels/cut-out/weights.ts');
const HEADER = `// Written by \`npx tsx dev/crafts/train.ts\`.
import type { CraftWeights } from './choose';

// prettier-ignore
export const CRAFT_WEIGHTS: CraftWeights = `;

const BATCHES = 12;
const ROUNDS = 3;
const STEPS = { borders: 1200, patches: 3000, trust: 1000 };
/** Cutting into a craft counts for this many other mistakes. */
const CUTTING_HARM = 3;

type Pupil = Lesson & { survey: Survey; opinions: Float32Array[] };

const random = createRandom('craft training');
const lastOpinion = ({ opinions, survey }: Pupil): Float32Array => opinions.at(-1) ?? survey.prior;

/** Takes a case with that chance, and makes it count the more for those left out. */
function sample(
  examples: Examples,
  features: Features,
  at: number,
  answer: number,
  weight: number,
  chance: number,
): void {
  if (random.chance(chance)) addExample(examples, features, at, answer, weight / Math.min(1, chance));
}

function trainRound(pupils: Pupil[]): { round: Round; opinions: Float32Array[] } {
  const grounds = pupils.map((pupil) => likenessToGround(pupil.survey, lastOpinion(pupil)));
  const steps: Examples = { names: [], rows: [] };
  pupils.forEach(({ survey, truth, patches: { borders } }, index) => {
    const features = describeBorders(survey, grounds[index]);
    borders.to.forEach((to, border) => {
      if (truth[borders.from[border]] < 0.3)
        sample(steps, features, border, truth[to], 0.02, truth[to] > 0.3 ? 0.15 : 0.02);
    });
  });
  const borders = fitNetwork(steps, [12], STEPS.borders);

  const places: Examples = { names: [], rows: [] };
  const described = pupils.map((pupil, index) => {
    const {
      survey,
      truth,
      patches: { area },
    } = pupil;
    const chances = lastOpinion(pupil);
    const edges = chancesBy(borders, describeBorders(survey, grounds[index]));
    const features = describePatches(survey, chances, grounds[index], edges);
    // A patch matters by its share of the craft, and those that were misjudged teach the most.
    const craftArea = area.reduce((sum, size, patch) => sum + size * truth[patch], 8000);
    truth.forEach((answer, patch) => {
      const weight = (400 * area[patch]) / craftArea;
      const interest = pupil.opinions.length > 0 ? 0.06 + 2 * Math.abs(chances[patch] - answer) : 0.15;
      sample(places, features, patch, answer, weight, weight * interest);
    });
    return features;
  });
  const patches = fitNetwork(places, [30, 12], STEPS.patches);
  return { round: { borders, patches }, opinions: described.map((features) => chancesBy(patches, features)) };
}

/** A little short of the product's own measure, since fitting the outline to the edges gains some more. */
const isRight = ({ overlap, kept }: Score): boolean => overlap >= 0.85 && kept >= 0.95;

function trainTrust(pupils: Pupil[]): Network {
  const choices: Examples = { names: [], rows: [] };
  for (const pupil of pupils) {
    for (const least of LEAST_CHANCES) {
      const chosen = chosenBy(pupil.patches, lastOpinion(pupil), least);
      const score = scoreOf(pupil, chosen);
      const weight = score.kept < 0.95 ? CUTTING_HARM : 1;
      addExample(
        choices,
        describeChoice(pupil.survey, pupil.opinions, chosen),
        0,
        Number(isRight(score)),
        weight,
      );
    }
  }
  return fitNetwork(choices, [8], STEPS.trust);
}

command(async () => {
  mkdirSync(FOLDER, { recursive: true });
  const pupils: Pupil[] = [];
  for (const batch of range(BATCHES)) {
    const lessons = await kept(join(FOLDER, `lessons-${batch}`), () => makeLessons(batch));
    pupils.push(...lessons.map((lesson) => ({ ...lesson, survey: surveyOf(lesson.patches), opinions: [] })));
    console.log(`${pupils.length} lessons`);
  }
  const rounds: Round[] = [];
  for (const index of range(ROUNDS)) {
    const { round, opinions } = await kept(join(FOLDER, `round-${index}`), async () => trainRound(pupils));
    rounds.push(round);
    pupils.forEach((pupil, at) => pupil.opinions.push(opinions[at]));
    const right = meanBy(pupils, (pupil) =>
      isRight(scoreOf(pupil, chosenBy(pupil.patches, lastOpinion(pupil), LEAST_CHANCES[0]))),
    );
    console.log(`round ${index + 1} of ${ROUNDS}: ${(100 * right).toFixed(1)}% right`);
  }
  const weights: CraftWeights = { rounds, trust: trainTrust(pupils) };
  writeFileSync(WEIGHTS_FILE, `${HEADER}${JSON.stringify(weights)};\n`);
});
