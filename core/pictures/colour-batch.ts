import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { LightHint, LightReport, Rgb } from '../base/colour';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';

/** This many sheets either side of one may share its light. */
const NEIGHBOURS = 3;
/** Two photos show one table in one light if no channel differs by more than this, as a logarithm. */
const SAME_TABLE = 0.12;

const warmthOf = ([red, , blue]: Rgb): number => (red + 1) / (blue + 1);

const shareTable = ({ table: a }: LightReport, { table: b }: LightReport): boolean =>
  a && b
    ? a.every((value, channel) => Math.abs(Math.log((value + 20) / (b[channel] + 20))) <= SAME_TABLE)
    : a === b;

/** For sheets in the order they were shot: how white paper looked on the neighbours that were sure of theirs. */
export function lightHintsFor(reports: LightReport[]): (LightHint | null)[] {
  return reports.map((report, index) => {
    const whites = reports
      .slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1)
      .flatMap((other) =>
        other !== report && other.white && !other.unsure && shareTable(report, other) ? [other.white] : [],
      );
    return sortBy(whites, warmthOf)[Math.floor(whites.length / 2)] ?? null;
  });
}

/** A sheet that is sure of its own white needs no hint, and a hint once given stays, so no card keeps changing. */
function newHints({ drafts, pictures }: Snapshot): [id: string, hint: LightHint][] {
  const measured = sortBy([...drafts.values()], 'position').flatMap((draft) => {
    const picture: { id: string; light?: LightReport | null } | undefined = pictures.get(draft.id);
    return picture?.light && draft.source === 'scan' && !draft.binned
      ? [{ draft, report: picture.light }]
      : [];
  });
  return lightHintsFor(measured.map(({ report }) => report)).flatMap((hint, index) => {
    const { draft, report } = measured[index];
    const wanted = !draft.lightHint && (report.unsure || !report.white);
    return hint && wanted && !isEqual(hint, draft.lightHint) ? [[draft.id, hint]] : [];
  });
}

/** Tells the batch's doubtful sheets the light that their neighbours were shot in. Writes nothing if there is no news. */
export async function shareLight({ store }: Storage): Promise<void> {
  if (newHints(store.getState()).length === 0) return;
  await store.write((tx) => {
    for (const [id, lightHint] of newHints(tx.before)) tx.update('drafts', id, { lightHint });
  });
}
