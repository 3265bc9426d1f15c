import { UNSEEN } from './edge-scores';

/** What a station beyond the photo scores. */
const UNSEEN_SCORE = 0.2;
/** The most rows that a path moves from one station to the next. */
const MAX_MOVE = 3;
/** A turn inwards by this many rows within this many stations is sharper than paper curls. */
const SHARP_TURN = { rows: 4, stations: 3 };

export interface PathCosts {
  /** For each row that an end lies from the band's middle. */
  end: number;
  /** For each row that any station does. */
  stray: number;
  /** For a move of one row where no edge is seen. Along a plain edge a move is nearly free. */
  move: number;
}

/** The unbroken path with the highest score along a band, by dynamic programming: its row at each station. */
export function bestPath(scores: Float32Array, stations: number, costs: PathCosts): number[] {
  'worklet';
  const rows = scores.length / stations;
  const fromMiddle = Float32Array.from({ length: rows }, (_, row) => Math.abs(row + 0.5 - rows / 2));
  const cameFrom = new Int16Array(scores.length);
  const { stray, move: moveCost } = costs;
  let totals = fromMiddle.map((away) => -costs.end * away);
  for (let station = 0; station < stations; station++) {
    const before = totals;
    totals = new Float32Array(rows);
    for (let row = 0, at = station; row < rows; row++, at += stations) {
      const score = scores[at] === UNSEEN ? UNSEEN_SCORE : scores[at];
      const price = moveCost * (1 - score) * (1 - score);
      let best = before[row];
      let from = row;
      for (let move = 1; move <= MAX_MOVE; move++) {
        const cost = price * move;
        if (row >= move && before[row - move] - cost > best) best = before[(from = row - move)] - cost;
        if (row + move < rows && before[row + move] - cost > best) best = before[(from = row + move)] - cost;
      }
      cameFrom[at] = from;
      totals[row] = best + score - stray * fromMiddle[row];
    }
  }
  const ended = totals.map((total, row) => total - costs.end * fromMiddle[row]);
  const path = [ended.indexOf(Math.max(...ended))];
  for (let station = stations - 1; station > 0; station--)
    path.unshift(cameFrom[path[0] * stations + station]);
  return path;
}

/** Bridges a dent between two sharp turns. That is a thumb, a clip or a tear, and to follow it would bend the art. */
export function withoutDents(path: number[]): number[] {
  'worklet';
  const { rows, stations } = SHARP_TURN;
  const turns = path.flatMap((row, at) =>
    2 * row - path[at - stations] - path[at + stations] >= rows ? [at] : [],
  );
  const bridged = path.slice();
  for (let turn = 1; turn < turns.length; turn++) {
    const [from, to] = [turns[turn - 1], turns[turn]];
    for (let at = from + 1; at < to; at++)
      bridged[at] = Math.max(
        path[at],
        Math.round(path[from] + ((path[to] - path[from]) * (at - from)) / (to - from)),
      );
  }
  return bridged;
}
