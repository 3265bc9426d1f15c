import { END_OF_IMAGE, segmentsBefore, START_OF_SCAN, type Segment } from './jpeg';

/** `unproved`: nothing is seen to be wrong, but this kind of file can't be checked all through. */
export type Condition = 'whole' | 'unproved' | 'damaged';

const SEQUENTIAL_FRAMES = [0xc0, 0xc1];
const HUFFMAN_TABLES = 0xc4;
const RESTART_INTERVAL = 0xdd;
/** Some cameras pad the pixels with a few bytes. */
const MOST_PADDING = 16;

/** For each 16 bits that may come next: the length of the code that they start with, times 256, plus its symbol. */
type Codes = Uint16Array;

/** The two tables of each 8 × 8 block in a unit, and how many units there are. */
interface Plan {
  blocks: [dc: Codes | undefined, ac: Codes | undefined][];
  units: number;
  /** Units between restart markers. */
  interval: number;
}

function readCodes(bytes: Uint8Array, { start, end }: Segment, into: Record<number, Codes>): void {
  'worklet';
  for (let at = start + 4; at + 17 <= end;) {
    const codes = new Uint16Array(1 << 16);
    let symbol = at + 17;
    for (let length = 1, filled = 0; length <= 16; length++) {
      for (let count = bytes[at + length]; count > 0; count--)
        codes.fill((length << 8) | bytes[symbol++], filled, (filled += 1 << (16 - length)));
    }
    into[bytes[at]] = codes;
    at = symbol;
  }
}

function planOf(bytes: Uint8Array, segments: Segment[], frame: number, scan: number): Plan {
  'worklet';
  const word = (at: number): number => (bytes[at] << 8) | bytes[at + 1];
  const tables: Record<number, Codes> = {};
  for (const segment of segments) if (segment.marker === HUFFMAN_TABLES) readCodes(bytes, segment, tables);

  const channels = bytes[frame + 9];
  const blocks: Plan['blocks'] = [];
  let [across, down] = [1, 1];
  for (let channel = 0; channel < channels; channel++) {
    const sampling = channels === 1 ? 0x11 : bytes[frame + 11 + 3 * channel];
    const chosen = bytes[scan + 6 + 2 * channel];
    [across, down] = [Math.max(across, sampling >> 4), Math.max(down, sampling & 15)];
    for (let count = (sampling >> 4) * (sampling & 15); count > 0; count--)
      blocks.push([tables[chosen >> 4], tables[0x10 | (chosen & 15)]]);
  }
  const units = Math.ceil(word(frame + 7) / (8 * across)) * Math.ceil(word(frame + 5) / (8 * down));
  const restarts = segments.find(({ marker }) => marker === RESTART_INTERVAL);
  return { blocks, units, interval: (restarts && word(restarts.start + 4)) || units };
}

/** Steps over so many units' codes. Returns where they end, or -1 if they make no sense or run into a marker. */
function skipUnits(bytes: Uint8Array, from: number, units: number, blocks: Plan['blocks']): number {
  'worklet';
  let at = from;
  let held = 0;
  let bits = 0;
  let invented = 0;
  for (let block = 0; block < units * blocks.length; block++) {
    const [dc, ac] = blocks[block % blocks.length];
    if (!dc || !ac || invented > Math.max(0, bits)) return -1;
    for (let place = 0; place < 64;) {
      for (; bits < 16; bits += 8) {
        const byte = bytes[at];
        held = (held << 8) | byte;
        if (byte !== 0xff) at++;
        else if (bytes[at + 1] === 0) at += 2;
        else invented += 8;
      }
      const code = (place === 0 ? dc : ac)[(held >>> (bits - 16)) & 0xffff];
      if (code === 0) return -1;
      bits -= (code >> 8) + (code & 15);
      if (place > 0 && (code & 0xff) === 0) break;
      place += 1 + ((code >> 4) & 15);
      if (place > 64) return -1;
    }
  }
  // The last value may reach into bytes that haven't been fetched.
  for (; bits < 0 && invented === 0; bits += 8) at += bytes[at] === 0xff ? 2 : 1;
  return invented > bits ? -1 : at;
}

/**
 * Follows a JPEG's compressed pixels from the first block to the last. Decoders fill a damaged stretch with grey
 * and report nothing, but its blocks no longer add up.
 */
export function jpegCondition(bytes: Uint8Array): Condition {
  'worklet';
  const segments = segmentsBefore(bytes, END_OF_IMAGE);
  const scans = segments?.filter(({ marker }) => marker === START_OF_SCAN) ?? [];
  if (!segments || scans.length === 0) return 'damaged';
  const frame = segments.find(({ marker }) => SEQUENTIAL_FRAMES.includes(marker));
  const [{ start, end }] = scans;
  if (!frame || bytes[start + 4] !== bytes[frame.start + 9]) return 'unproved';

  const { blocks, units, interval } = planOf(bytes, segments, frame.start, start);
  let at = start + 2 + bytes[start + 3];
  for (let done = 0; done < units; done += interval) {
    if (done > 0) {
      while (bytes[at] === 0xff && bytes[at + 1] === 0xff) at++;
      if (bytes[at] !== 0xff || (bytes[at + 1] & 0xf8) !== 0xd0) return 'damaged';
      at += 2;
    }
    at = skipUnits(bytes, at, Math.min(interval, units - done), blocks);
    if (at < 0) return 'damaged';
  }
  return at <= end && end - at <= MOST_PADDING ? 'whole' : 'damaged';
}
