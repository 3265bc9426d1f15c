import { createStore } from 'zustand/vanilla';

import type { TableScene } from '../art/table-scene';

/** The scene, and which of the numbered pile of pieces is in it. */
type Arrangement = Partial<TableScene> & { sheet: number };

/** The table under the sample camera, which the panel and the tests arrange. */
export interface SampleTable {
  /** Changes what is in view at once, as between two frames of a slow camera. */
  arrange(changes: Partial<Arrangement>): void;
  /** A hand takes the piece away and lays down the next. */
  swap(): void;
  /** Whether it does so after every shot. It does until told not to, so that a test's shots differ. */
  swapAfterShots(on: boolean): void;
}

const STEP_MS = 280;
/** What is seen at each step of a swap. `sheet` counts from the piece that it ends with. */
const SWAP: Arrangement[] = [
  { sheet: -1 },
  { sheet: -1 },
  { sheet: -1, hand: 1 },
  { sheet: -1, hand: 1, slid: 0.45 },
  { sheet: 0, hand: 1, slid: 0.25 },
  { sheet: 0, hand: 1 },
];

interface TableState {
  arrangement: Arrangement;
  stepsLeft: Arrangement[];
}

export const tableState = createStore<TableState>(() => ({ arrangement: { sheet: 0 }, stepsLeft: [] }));
let swapsAfterShots = true;
let timer: ReturnType<typeof setTimeout> | undefined;

function play(stepsLeft: Arrangement[], changes: Partial<Arrangement> = {}): void {
  clearTimeout(timer);
  tableState.setState(({ arrangement }) => ({ arrangement: { ...arrangement, ...changes }, stepsLeft }));
  if (stepsLeft.length > 0) timer = setTimeout(() => play(stepsLeft.slice(1)), STEP_MS);
}

export const sampleTable: SampleTable = {
  arrange: (changes) => play([], changes),
  swap: () => play(SWAP, { sheet: tableState.getState().arrangement.sheet + 1 }),
  swapAfterShots: (on) => void (swapsAfterShots = on),
};

function addressOf(kind: 'photo' | 'view', { sheet, ...scene }: Arrangement): string {
  const query = new URLSearchParams({ scene: JSON.stringify(scene) });
  return `${location.origin}/dev/samples/${kind}/${sheet}.jpg?${query}`;
}

export const viewAddress = ({ arrangement, stepsLeft: [step = { sheet: 0 }] }: TableState): string =>
  addressOf('view', { ...arrangement, ...step, sheet: arrangement.sheet + step.sheet });

/** Returns the photo's address. A swap that is under way is hurried to its end first. */
export function takePhoto(): string {
  play([]);
  const address = addressOf('photo', tableState.getState().arrangement);
  if (swapsAfterShots) sampleTable.swap();
  return address;
}
