import sortBy from 'lodash/sortBy';

import type { LightHint, LightReport } from '../base/colour';
import { sameHue, toneOf } from '../pixels/light/tone';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';

/** This many sheets either side of one may share its light. */
const NEIGHBOURS = 3;
/** Two photos of one table were exposed alike if its level differs by less than this. */
const SAME_EXPOSURE = 0.08;
/** This many doubtful sheets of one hue outweigh the doubt. */
const AGREEING = 2;

/** A table that has changed colour means that the light has, or the camera's answer to it. */
function shareTable(one: LightReport, other: LightReport): boolean {
  if (!one.table || !other.table) return one.table === other.table;
  const [a, b] = [toneOf(one.table), toneOf(other.table)];
  return sameHue(a, b) && Math.abs(a[0] - b[0]) < SAME_EXPOSURE;
}

/** How white paper looked on a sheet's neighbours, if they show it and the sheet isn't sure of its own. */
export function hintFrom(report: LightReport, neighbours: LightReport[]): LightHint | null {
  if (report.white && !report.unsure) return null;
  const whites = neighbours.flatMap((other) =>
    other.white && shareTable(report, other) ? [{ ...other, tone: toneOf(other.white) }] : [],
  );
  const trusted = whites.filter(
    ({ unsure, tone }) => !unsure || whites.filter((other) => sameHue(tone, other.tone)).length >= AGREEING,
  );
  return sortBy(trusted, ({ tone: [, warmth] }) => warmth)[trusted.length >> 1]?.white ?? null;
}

/** A hint once given stays, so no card keeps changing. */
function newHints({ drafts, pictures }: Snapshot): { id: string; lightHint: LightHint }[] {
  const measured = sortBy([...drafts.values()], 'position').flatMap((draft) => {
    const report = pictures.get(draft.id)?.light;
    return report && draft.source === 'scan' && !draft.binned ? [{ draft, report }] : [];
  });
  return measured.flatMap(({ draft, report }, index) => {
    if (draft.lightHint || draft.colourChosen) return [];
    const near = measured.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);
    // Pieces from one photo share their light, whatever lies round each.
    const neighbours = near
      .filter((other) => other.draft !== draft)
      .map((other) =>
        other.draft.originalPath === draft.originalPath
          ? { ...other.report, table: report.table }
          : other.report,
      );
    const lightHint = hintFrom(report, neighbours);
    return lightHint ? { id: draft.id, lightHint } : [];
  });
}

/** Tells the batch's doubtful sheets the light that their neighbours were shot in. Writes only if there is news. */
export async function shareLight({ store }: Storage): Promise<void> {
  if (newHints(store.getState()).length === 0) return;
  await store.write((tx) => {
    for (const { id, lightHint } of newHints(tx.before)) tx.update('drafts', id, { lightHint });
  });
}
