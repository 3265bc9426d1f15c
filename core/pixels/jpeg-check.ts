import { END_OF_IMAGE, FRAMES, jpegFrame, nextMarker, START_OF_SCAN, wordAt } from './jpeg';
import { readCodes, skipUnits, type Codes, type Scan } from './jpeg-codes';

/** `unproved`: nothing is seen to be wrong, but the file can't be checked all through, or is oddly finished. */
export type Condition = 'whole' | 'unproved' | 'damaged';

export interface Inspection {
  condition: Condition;
  /** Where the pixels end, if they are all there and no end marker follows them. */
  unmarkedEnd?: number;
}

const PROGRESSIVE_FRAME = 0xc2;
const HUFFMAN_TABLES = 0xc4;
const FIRST_RESTART = 0xd0;
const RESTART_INTERVAL = 0xdd;
const AFTER_A_SCAN = [END_OF_IMAGE, START_OF_SCAN, HUFFMAN_TABLES, RESTART_INTERVAL];
/** Some cameras pad the pixels with a few bytes of anything. */
const MOST_PADDING = 16;
/** Following a progressive file takes a byte for each pixel of each channel. */
const MOST_PROGRESSIVE_PIXELS = 52e6;

interface Channel {
  id: number;
  /** Its blocks in a unit. */
  across: number;
  down: number;
  begun: Uint8Array;
  /** Which of a block's values have had their last bit. */
  finished: Uint8Array;
}

interface Frame {
  progressive: boolean;
  channels: Channel[];
  /** The picture's size in units, not yet rounded up. */
  columns: number;
  rows: number;
}

type PlannedScan = Scan & { columns: number; units: number };

/** Null for the kinds that can't be followed: arithmetic coding, lossless, or a height that is given later. */
function readFrame(bytes: Uint8Array, start: number): Frame | null {
  'worklet';
  const [height, width] = [wordAt(bytes, start + 5), wordAt(bytes, start + 7)];
  const progressive = bytes[start + 1] === PROGRESSIVE_FRAME;
  const count = bytes[start + 9];
  if (bytes[start + 1] > PROGRESSIVE_FRAME || width * height === 0 || count > 4) return null;
  if (progressive && width * height > MOST_PROGRESSIVE_PIXELS) return null;
  const samplings = Array.from({ length: count }, (_, index) => bytes[start + 11 + 3 * index]);
  const columns = width / 8 / Math.max(1, ...samplings.map((both) => both >> 4));
  const rows = height / 8 / Math.max(1, ...samplings.map((both) => both & 15));
  const channels = samplings.map((both, index) => {
    const [across, down] = [both >> 4, both & 15];
    const values = progressive ? 64 * Math.ceil(columns * across) * Math.ceil(rows * down) : 0;
    return {
      id: bytes[start + 10 + 3 * index],
      across,
      down,
      begun: new Uint8Array(values),
      finished: new Uint8Array(64),
    };
  });
  return { progressive, channels, columns, rows };
}

/** Also notes what the scan finishes. Null if it needs a table that the file leaves to the decoder, as video frames do. */
function planScan(
  bytes: Uint8Array,
  start: number,
  frame: Frame,
  tables: Record<number, Codes>,
): PlannedScan | null {
  'worklet';
  const count = bytes[start + 4];
  const tail = start + 5 + 2 * count;
  const [first, last, bits] = frame.progressive
    ? [bytes[tail], bytes[tail + 1], bytes[tail + 2]]
    : [0, 63, 0];
  const refines = bits >> 4 > 0;
  const held: Channel[] = [];
  const blocks: Scan['blocks'] = [];
  for (let at = start + 5; at < tail; at += 2) {
    const id = bytes[at];
    const channel = frame.channels.find((one) => one.id === id && !held.includes(one));
    const [dc, ac] = [tables[bytes[at + 1] >> 4], tables[0x10 | (bytes[at + 1] & 15)]];
    if (!channel || (first === 0 && !refines && !dc) || (last > 0 && !ac)) return null;
    held.push(channel);
    if ((bits & 15) === 0) channel.finished.fill(1, first, last + 1);
    for (let left = count > 1 ? channel.across * channel.down : 1; left > 0; left--) blocks.push({ dc, ac });
  }
  if (blocks.length === 0) return null;
  const columns = Math.ceil(frame.columns * (count > 1 ? 1 : held[0].across));
  const rows = Math.ceil(frame.rows * (count > 1 ? 1 : held[0].down));
  return { blocks, first, last, refines, begun: held[0].begun, columns, units: columns * rows };
}

/** Copies compressed pixels up to the next marker, without the zero that follows each 0xff. */
function unstuff(bytes: Uint8Array, from: number, into: Uint8Array): { length: number; end: number } {
  'worklet';
  for (let at = from, length = 0; ;) {
    const found = bytes.indexOf(0xff, at);
    let end = found < 0 ? Math.max(at, bytes.length) : found;
    into.set(bytes.subarray(at, end), length);
    length += end - at;
    while (bytes[end + 1] === 0xff) end++;
    if (bytes[end + 1] !== 0) return { length, end };
    into[length++] = 0xff;
    at = end + 2;
  }
}

/** Bytes after the last block are a camera's padding, or the picture's real end after damage has upset the count. */
function judgeLeftover(data: Uint8Array, length: number, lastBit: number, scan: PlannedScan): Condition {
  'worklet';
  const used = Math.ceil(lastBit / 8);
  const isRun = (from: number, to: number): boolean =>
    data.subarray(from, to).every((byte) => byte === data[from]);
  const isPadded = (bit: number, filler: number): boolean =>
    ((data[bit >> 3] ^ filler) & ((1 << (-bit & 7)) - 1)) === 0;
  if (used > length) return 'unproved';
  if (length - used <= MOST_PADDING) return 'whole';
  if (!isPadded(lastBit, 0xff) && !isPadded(lastBit, 0)) return 'damaged';
  if (isRun(used, length)) return isRun(Math.max(0, used - MOST_PADDING), length) ? 'unproved' : 'whole';
  if (scan.last < 63 || scan.first > 0 || isRun(Math.max(0, used - 4), used + MOST_PADDING)) return 'damaged';

  const limit = 8 * length;
  let [bit, extra] = [lastBit, 0];
  for (; bit >= 0 && bit <= limit - 8; extra++) bit = skipUnits(data, scan, { bit, limit, from: 0, to: 1 });
  const isMorePicture = bit >= 0 && bit <= limit && isPadded(bit, 0xff);
  // Some encoders write whole rows beyond the height that they state.
  return isMorePicture && extra % scan.columns !== 0 ? 'damaged' : 'unproved';
}

function followScan(
  bytes: Uint8Array,
  start: number,
  scan: PlannedScan,
  interval: number,
): { condition: Condition; end: number } {
  'worklet';
  const data = new Uint8Array(Math.max(0, bytes.length - start) + MOST_PADDING);
  for (let at = start, from = 0; ; from += interval) {
    const { length, end } = unstuff(bytes, at, data);
    const to = Math.min(scan.units, from + interval);
    const bit = skipUnits(data, scan, { bit: 0, limit: 8 * length, from, to });
    const ranOut = bit > 8 * length;
    if (bit < 0 || (ranOut && bytes[end + 1] !== END_OF_IMAGE)) return { condition: 'damaged', end };
    if (to === scan.units) {
      const leftover = data.subarray(Math.ceil(bit / 8), length);
      const stuffed = leftover.reduce((count, byte) => count + (byte === 0xff ? 2 : 1), 0);
      // Anything else that follows is a maker's trailer.
      const isFollowed = AFTER_A_SCAN.includes(bytes[end + 1]);
      return {
        condition: isFollowed ? judgeLeftover(data, length, bit, scan) : 'unproved',
        end: end - stuffed,
      };
    }
    if (bytes[end + 1] !== FIRST_RESTART + ((from / interval) % 8)) return { condition: 'damaged', end };
    at = end + 2;
  }
}

/** Every block has been counted, and they stop at `end`. */
function judgeEnd(bytes: Uint8Array, end: number, proved: boolean): Inspection {
  'worklet';
  if (bytes[nextMarker(bytes, end) + 1] === END_OF_IMAGE) return { condition: proved ? 'whole' : 'unproved' };
  // A download that stopped can leave zeros where the rest was to go, and zeros pass for blocks.
  const stopped = bytes.subarray(end - 1).every((byte) => byte === 0);
  return stopped && end < bytes.length
    ? { condition: 'damaged' }
    : { condition: 'unproved', unmarkedEnd: end };
}

/**
 * Follows a JPEG's compressed pixels from the first block to the last. Decoders fill a damaged stretch with grey
 * and report nothing, but its blocks no longer add up.
 */
export function inspectJpeg(bytes: Uint8Array): Inspection {
  'worklet';
  if (!jpegFrame(bytes)) return { condition: 'damaged' };
  const tables: Record<number, Codes> = {};
  let frame: Frame | null = null;
  let [interval, proved] = [0, true];
  for (let start = nextMarker(bytes, 2); start >= 0;) {
    const marker = bytes[start + 1];
    // A progressive file need not send every bit.
    if (marker === END_OF_IMAGE) return { condition: frame && !frame.progressive ? 'damaged' : 'unproved' };
    let end = start + 2 + wordAt(bytes, start + 2);
    if (FRAMES.includes(marker)) frame = readFrame(bytes, start);
    if (marker === HUFFMAN_TABLES) readCodes(bytes, { marker, start, end }, tables);
    if (marker === RESTART_INTERVAL) interval = wordAt(bytes, start + 4);
    const scan: PlannedScan | null =
      marker === START_OF_SCAN && frame ? planScan(bytes, start, frame, tables) : null;
    if (marker === START_OF_SCAN && !scan) frame = null;
    if (frame && scan) {
      const followed = followScan(bytes, end, scan, interval || scan.units);
      if (followed.condition === 'damaged') return { condition: 'damaged' };
      proved &&= followed.condition === 'whole';
      end = followed.end;
      if (frame.channels.every(({ finished }) => !finished.includes(0))) return judgeEnd(bytes, end, proved);
    }
    start = nextMarker(bytes, end);
  }
  return { condition: 'damaged' };
}

export function jpegCondition(bytes: Uint8Array): Condition {
  'worklet';
  return inspectJpeg(bytes).condition;
}
