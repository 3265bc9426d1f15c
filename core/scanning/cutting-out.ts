import pick from 'lodash/pick';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { cutOutFrom, FRACTIONS, type CutOut } from '../base/cut-out';
import { UserError } from '../base/errors';
import { WHOLE_PHOTO, type Point } from '../base/geometry';
import { createQueue, type Queue } from '../base/queue';
import type { Recipe } from '../base/recipe';
import type { FoundCraft } from '../pixels/cut-out/find-craft';
import type { Mark, Stroke } from '../pixels/cut-out/marks';
import { OUTLINE_LONG_SIDE } from '../pixels/cut-out/study';
import type { Storage } from '../storage/storage';
import { adjustPiece } from './adjustments';

/** All marks are laid on `start` afresh each time, since tracing an outline over and over would wear it away. */
interface Step {
  start: CutOut | null;
  marks: Mark[];
  result: CutOut | null;
}

interface CuttingState {
  /** The first is the piece as it was. */
  steps: Step[];
  /** Null until the photo has been searched. */
  found: FoundCraft | null;
  /** How many changes are under way. */
  waiting: number;
}

/** One visit to the cut-out editor. Each change waits for those before it, and is saved as it is made. */
export interface CuttingOut {
  state: StoreApi<CuttingState>;
  /** Resolves with false, and changes nothing, where no craft can be told from its ground. */
  auto(): Promise<boolean>;
  /** Null gives the piece its crop back. */
  startFrom(cutOut: CutOut | null): Promise<void>;
  /** Resolves with false where that place is already as the tap wants it. */
  tap(point: Point, keep: boolean): Promise<boolean>;
  brush(stroke: Stroke, keep: boolean): Promise<void>;
  undo(): Promise<void>;
  cancel(): Promise<void>;
  finish(): Promise<void>;
}

const EVERYTHING = cutOutFrom([WHOLE_PHOTO], FRACTIONS);

const freshStep = (cutOut: CutOut | null): Step => ({ start: cutOut, marks: [], result: cutOut });

export function startCuttingOut(storage: Storage, piece: Recipe & { id: string }): CuttingOut {
  const { files, pixels } = storage.services;
  const shape = { width: piece.originalWidth, height: piece.originalHeight };
  const state = createStore<CuttingState>(() => ({
    steps: [freshStep(piece.cutOut)],
    found: null,
    waiting: 0,
  }));
  const enqueue = createQueue();
  const count = (by: number): void => state.setState(({ waiting }) => ({ waiting: waiting + by }));
  const inTurn: Queue = (change) => {
    count(1);
    return enqueue(change).finally(() => count(-1));
  };
  const steps = (): Step[] => state.getState().steps;
  const latest = (): Step => steps()[steps().length - 1];
  const card = storage.store.getState().drafts.get(piece.id);
  let smallCopy: Uint8Array | undefined;

  async function save(next: Step[]): Promise<void> {
    await adjustPiece(storage, piece.id, () => ({ cutOut: next[next.length - 1].result }));
    state.setState({ steps: next });
  }

  /** With no cut-out yet, keeping starts from nothing and removing from the whole photo. */
  const stepToMark = (keep: boolean): Step =>
    latest().result ? latest() : freshStep(keep ? null : EVERYTHING);

  async function add(mark: Mark): Promise<void> {
    const { start, marks: earlier } = stepToMark(mark.keep);
    const marks = [...earlier, mark];
    const result = await pixels.run('applyMarks', { shape, start, marks });
    if (result) await save([...steps(), { start, marks, result }]);
    else if (!mark.keep) throw new UserError('That would remove it all. Try the brush for a smaller part.');
  }

  return {
    state,
    auto: () =>
      inTurn(async () => {
        const found =
          state.getState().found ??
          (await pixels.run('findCraft', {
            photo: await files.read(piece.originalPath),
            crop: piece.cropQuad,
          }));
        if (found.cutOut && found.cutOut !== latest().result)
          await save([...steps(), freshStep(found.cutOut)]);
        state.setState({ found });
        return !!found.cutOut;
      }),
    startFrom: (cutOut) =>
      inTurn(async () => {
        if (cutOut !== latest().result) await save([...steps(), freshStep(cutOut)]);
      }),
    tap: (point, keep) =>
      inTurn(async () => {
        smallCopy ??= (
          await pixels.run('resize', {
            picture: await files.read(piece.originalPath),
            longSide: OUTLINE_LONG_SIDE,
          })
        ).bytes;
        const kept = stepToMark(keep).result;
        const area = await pixels.run('findTapped', { photo: smallCopy, kept, point, keep });
        if (area) await add({ keep, area });
        return !!area;
      }),
    brush: (stroke, keep) => inTurn(() => add({ keep, ...stroke })),
    undo: () => inTurn(() => save(steps().slice(0, Math.max(1, steps().length - 1)))),
    cancel: () =>
      inTurn(async () => {
        if (steps().length > 1) await save(steps().slice(0, 1));
        if (card)
          await storage.store.write((tx) =>
            tx.update('drafts', card.id, pick(card, 'doubtful', 'cropChosen')),
          );
      }),
    finish: () =>
      inTurn(async () => {
        if (latest().result) await adjustPiece(storage, piece.id, () => ({ doubtful: false }));
      }),
  };
}
