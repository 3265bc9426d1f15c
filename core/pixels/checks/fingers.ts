import { ACROSS, cellAt, DOWN, isSeen, PIECE_CELLS, type Glance } from './glance';

/** Depths are in cells from the outline, inwards. The table may show as deep as `CURL`, where a side bends. */
const CURL = 3;
const JUST_INSIDE = 1;
const JUST_OUTSIDE = -1;
const ON_TABLE = -5;
/** A finger may cross the edge aslant, by this many cells. */
const SLANTS = [0, -2, 2];

/** Skin of any tone, in any household light: red over green, green over blue, and the second over the first. */
const SKIN = { leastRed: 1.1, mostRed: 2.1, leastGreen: 0.95, mostYellow: 1.3 };
/** Keeps noise from tinting a dark cell. */
const DARK = 6;
/** How far two colours may differ, as ratios: across an edge that isn't there, and over a rounded finger. */
const UNBROKEN = { tint: 1.06, light: 1.18 };
const ALIKE = { tint: 1.11, light: 1.35 };

const FINGERTIP_CELLS = 8;
const ROUGH_FINGER_CELLS = 30;
/** A finger has paper within this many cells on both sides of it. */
const FINGER_REACH = 4;
const HAND_REACH = 12;
/** A hand covers less than this of the piece's rim, and of its surroundings. */
const HAND_SHARE = 0.2;

function isSkin(glance: Glance, at: number): boolean {
  'worklet';
  const red = (glance[at] + DARK) / (glance[at + 1] + DARK);
  const green = (glance[at + 1] + DARK) / (glance[at + 2] + DARK);
  return (
    red > SKIN.leastRed && red < SKIN.mostRed && green > SKIN.leastGreen && green < SKIN.mostYellow * red
  );
}

function areAlike(glance: Glance, a: number, b: number, { tint, light }: typeof ALIKE): boolean {
  'worklet';
  const green = (glance[a + 1] + DARK) / (glance[b + 1] + DARK);
  if (green > light || green * light < 1) return false;
  const red = (glance[a] + DARK) / (glance[b] + DARK) / green;
  const blue = (glance[a + 2] + DARK) / (glance[b + 2] + DARK) / green;
  return red < tint && red * tint > 1 && blue < tint && blue * tint > 1;
}

/** The cell at that depth, at one of the places round the outline. */
function around(place: number, depth: number): { column: number; row: number } {
  'worklet';
  const along = place % PIECE_CELLS;
  const across = place % (2 * PIECE_CELLS) < PIECE_CELLS ? depth : PIECE_CELLS - 1 - depth;
  return place < 2 * PIECE_CELLS ? { column: along, row: across } : { column: across, row: along };
}

function ring(depth: number): number[] {
  'worklet';
  return Array.from({ length: 4 * PIECE_CELLS }, (_, place) => {
    const { column, row } = around(place, depth);
    return cellAt(column, row);
  });
}

/** Whether a cell's colour ends soon on opposite sides of it. In the nook between two sheets it does so only one way. */
function isNarrow(glance: Glance, at: number): boolean {
  'worklet';
  const ways = [ACROSS, DOWN, DOWN + ACROSS, DOWN - ACROSS].filter((step) =>
    [-FINGER_REACH, FINGER_REACH].every((cells) => !areAlike(glance, at, at + cells * step, ALIKE)),
  );
  return ways.length > 1;
}

/** A stretch of one colour that lies across the outline. */
interface Blot {
  /** The depth of each of its cells. */
  depths: Map<number, number>;
  /** It goes on well beyond the piece, or out of the photo. */
  leadsAway: boolean;
}

function spread(glance: Glance, place: number): Blot {
  'worklet';
  const start = around(place, JUST_INSIDE);
  const colour = cellAt(start.column, start.row);
  const blot: Blot = { depths: new Map(), leadsAway: false };
  const waiting = [start.column, start.row];
  for (let next = 0; next < waiting.length; next += 2) {
    const column = waiting[next];
    const row = waiting[next + 1];
    const at = cellAt(column, row);
    const depth = Math.min(column, row, PIECE_CELLS - 1 - column, PIECE_CELLS - 1 - row);
    const far = Math.max(Math.abs(column - start.column), Math.abs(row - start.row)) > HAND_REACH;
    if (depth < ON_TABLE || !isSeen(glance, at)) blot.leadsAway = true;
    else if (!far && !blot.depths.has(at) && areAlike(glance, colour, at, ALIKE)) {
      blot.depths.set(at, depth);
      waiting.push(column - 1, row, column + 1, row, column, row - 1, column, row + 1);
    }
  }
  return blot;
}

function deeperThan({ depths }: Blot, least: number): number[] {
  'worklet';
  const cells: number[] = [];
  depths.forEach((depth, at) => depth > least && cells.push(at));
  return cells;
}

function shareLike(glance: Glance, colour: number, cells: number[]): number {
  'worklet';
  const seen = cells.filter((at) => isSeen(glance, at));
  return seen.filter((at) => areAlike(glance, colour, at, ALIKE)).length / seen.length;
}

/**
 * Whether a hand lies on the piece: skin that runs over its edge unbroken, where paint would stop. Wood has the
 * colours of skin and shows in a torn corner, so the skin must differ from the table, or be shaped like fingers.
 * Within a `rough` outline a strip of table has that shape too.
 */
export function hasFingers(glance: Glance, { rough }: { rough: boolean }): boolean {
  'worklet';
  const [paper, inside, outside, beyond] = [CURL + 1, JUST_INSIDE, JUST_OUTSIDE, ON_TABLE].map(ring);
  const table = beyond.map((at, place) => (isSeen(glance, at) ? at : outside[place]));
  const narrow = new Set<number>();
  let blot: Blot | undefined;
  return inside.some((at, place) => {
    if (blot?.depths.has(at) || !isSkin(glance, at)) return false;
    const along = place < 2 * PIECE_CELLS ? ACROSS : DOWN;
    const runsTo = (end: number): boolean =>
      areAlike(glance, at, end, UNBROKEN) && areAlike(glance, at, (at + end) / 2, UNBROKEN);
    if (!SLANTS.some((slant) => runsTo(outside[place] + slant * along))) return false;

    blot = spread(glance, place);
    const reachesIn = deeperThan(blot, 0).length >= FINGERTIP_CELLS && deeperThan(blot, CURL - 1).length > 0;
    if (!blot.leadsAway || !reachesIn || shareLike(glance, at, paper) > HAND_SHARE) return false;
    const unlikeTable = shareLike(glance, at, table) < HAND_SHARE;
    if (rough) return unlikeTable && deeperThan(blot, CURL).length >= ROUGH_FINGER_CELLS;
    if (unlikeTable) return true;
    for (const cell of deeperThan(blot, CURL - 1)) if (isNarrow(glance, cell)) narrow.add(cell);
    return narrow.size >= FINGERTIP_CELLS;
  });
}
