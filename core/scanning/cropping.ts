import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { bendsFrom, STRAIGHT } from '../base/bends';
import { distance } from '../base/geometry';
import { cropOf, type Crop, type Look, type Recipe } from '../base/recipe';
import { createWorker } from '../base/worker';
import { sharedArea } from '../pixels/finder/overlap';
import type { Storage } from '../storage/storage';
import type { Outline } from './corners';
import { findBendsIn, findPiecesIn } from './outline-search';

/** A recipe that is being edited. Nothing is saved. */
export interface Cropping {
  /** `found` has the pieces in the photo, once they are known. */
  state: StoreApi<{ recipe: Recipe; found: Crop[] | undefined }>;
  change(look: Partial<Look>): void;
  /** A side whose corner moves is traced again, unless the user has bent or straightened it. */
  reshape(move: (outline: Outline) => Outline): void;
  /** Takes the found piece that the outline covers most. False if there is none. */
  cropToSheet(): Promise<boolean>;
  /** The recipe, once any search or tracing has ended. */
  settled(): Promise<Recipe>;
}

/** Turning an outline there and back leaves an error far below this. */
const UNMOVED = 1e-9;

export function createCropping(storage: Storage, start: Recipe, known?: Crop[]): Cropping {
  const state: Cropping['state'] = createStore(() => ({ recipe: start, found: known }));
  const current = (): Recipe => state.getState().recipe;
  const update = (look: Partial<Look>): void => state.setState({ recipe: { ...current(), ...look } });
  const shapedByHand = new Set<number>();
  const untraced = new Set<number>();
  let search: Promise<unknown> | undefined;

  const trace = createWorker(async () => {
    if (untraced.size === 0) return false;
    const asked = current();
    // An original that can't be read is reported when the picture is made.
    const traced = (await findBendsIn(storage, asked).catch(() => asked.bends)) ?? STRAIGHT;
    if (current().cropQuad !== asked.cropQuad) return true;
    const sides = (current().bends ?? STRAIGHT).map((bend, side) =>
      untraced.has(side) ? traced[side] : bend,
    );
    untraced.clear();
    update({ bends: bendsFrom(sides) });
    return true;
  });

  const change: Cropping['change'] = (look) => {
    if (look.cropQuad) [shapedByHand, untraced].forEach((sides) => sides.clear());
    update(look);
  };

  const reshape: Cropping['reshape'] = (move) => {
    const before = current();
    const { cropQuad, bends } = move(before);
    const hasMoved = (corner: number): boolean =>
      distance(cropQuad[corner], before.cropQuad[corner]) > UNMOVED;
    (bends ?? STRAIGHT).forEach((bend, side) => {
      if (!isEqual(bend, before.bends?.[side] ?? [])) shapedByHand.add(side);
      if (shapedByHand.has(side)) untraced.delete(side);
      else if (hasMoved(side) || hasMoved((side + 1) % 4)) untraced.add(side);
    });
    update({ cropQuad, bends, cutOut: null });
    void trace();
  };

  async function cropToSheet(): Promise<boolean> {
    const asked = cropOf(current());
    const found = state.getState().found ?? (await findPiecesIn(storage, start));
    state.setState({ found });
    const sheet = maxBy(found, ({ cropQuad }) => sharedArea(cropQuad, asked.cropQuad));
    // Whatever the user did during the search stands.
    if (sheet && current().cropQuad === asked.cropQuad) change(sheet);
    return !!sheet;
  }

  return {
    state,
    change,
    reshape,
    cropToSheet: () => (search = cropToSheet()),
    settled: () => Promise.allSettled([search, trace()]).then(current),
  };
}
