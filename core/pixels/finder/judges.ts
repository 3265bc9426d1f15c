import { readCrossSection } from './cross-section';
import type { Evidence } from './evidence';
import { WHOLE } from './feature-names';
import { createDescriber, type Description } from './features';
import { createRunner, toNetwork, type Verdict } from './network';
import type { Outline } from './outlines';
import { WEIGHTS } from './weights';

/** The scout is small enough to try many outlines quickly. The judge is larger, reads more and has the last word. */
export type Judges = Record<'scout' | 'judge', (outline: Outline) => Verdict>;

const SCOUT = toNetwork(WEIGHTS.scout);
const JUDGE = toNetwork(WEIGHTS.judge);
/** The networks seldom meet a clear shape that no rectangle could make, and would trust one. */
const IMPOSSIBLE_SKEW = { from: 0.72, cost: 30 };

export function createJudges(evidence: Evidence): Judges {
  'worklet';
  const describe = createDescriber(evidence);
  const ask = (run: (description: Description) => Verdict, outline: Outline): Verdict => {
    const description = describe(outline);
    const { whole } = description;
    const { score, piece, exact } = run(description);
    const cost =
      whole[WHOLE.allSidesInView] *
      IMPOSSIBLE_SKEW.cost *
      Math.max(0, whole[WHOLE.skew] - IMPOSSIBLE_SKEW.from);
    return { score: score - cost, piece: piece - cost, exact };
  };
  const runScout = createRunner(SCOUT, (side) => side.features);
  const runJudge = createRunner(JUDGE, (side) => side.features.concat(readCrossSection(evidence, side)));
  return { scout: (outline) => ask(runScout, outline), judge: (outline) => ask(runJudge, outline) };
}
