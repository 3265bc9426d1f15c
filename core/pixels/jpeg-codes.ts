import type { Segment } from './jpeg';

/**
 * A Huffman table. For each 16 bits that may come next it holds, in three bytes from the lowest: how many bits the
 * code and its value take, how many places of the block they fill, and the symbol. Bits that start no code give 0.
 */
export type Codes = Int32Array;

/** One pass over the picture. A baseline file has one, and a progressive file about ten. */
export interface Scan {
  /** The tables for each 8 × 8 block of a unit: for its first value, and for the rest. */
  blocks: { dc: Codes; ac: Codes }[];
  /** Which of a block's 64 values it holds. */
  first: number;
  last: number;
  /** It adds one more bit to values that an earlier scan began. */
  refines: boolean;
  /** In a progressive file: for each value of the channel, whether it is known not to be zero. */
  begun: Uint8Array;
}

/** Steps over the units from `from` up to `to`. Gives the next bit, or -1 if they make no sense or pass `limit`. */
type Skip = (
  data: Uint8Array,
  scan: Scan,
  span: { bit: number; limit: number; from: number; to: number },
) => number;

const BLOCK = 64;
const SIXTEEN_ZEROS = 0xf0;
/** Further than any run of zeros can reach, so the end of a block can be told from an overrun. */
const END_OF_BLOCK = 128;

export function readCodes(bytes: Uint8Array, { start, end }: Segment, into: Record<number, Codes>): void {
  'worklet';
  for (let at = start + 4; at + 17 <= end;) {
    const codes = new Int32Array(1 << 16);
    let next = at + 17;
    for (let length = 1, filled = 0; length <= 16; length++) {
      for (let count = bytes[at + length]; count > 0; count--) {
        const symbol = bytes[next++];
        const places = symbol & 15 || symbol === SIXTEEN_ZEROS ? 1 + (symbol >> 4) : END_OF_BLOCK;
        const code = (symbol << 16) | (places << 8) | (length + (symbol & 15));
        codes.fill(code, filled, (filled += 1 << (16 - length)));
      }
    }
    into[bytes[at]] = codes;
    at = next;
  }
}

function codeAt(data: Uint8Array, bit: number, codes: Codes): number {
  'worklet';
  const at = bit >> 3;
  return codes[(((data[at] << 16) | (data[at + 1] << 8) | data[at + 2]) >> (8 - (bit & 7))) & 0xffff];
}

/** Whole blocks, or only their first values. */
const skipBlocks: Skip = (data, { blocks, last, refines }, { bit: start, limit, from, to }) => {
  'worklet';
  if (refines)
    return start + (to - from - 1) * blocks.length > limit ? -1 : start + (to - from) * blocks.length;
  let bit = start;
  for (let unit = from; unit < to; unit++) {
    if (bit > limit) return -1;
    for (let block = 0; block < blocks.length; block++) {
      const { dc, ac } = blocks[block];
      let code = codeAt(data, bit, dc);
      let place = 1;
      for (bit += code & 255; place <= last && code !== 0; place += (code >> 8) & 255) {
        // This is `codeAt`. Without a JIT, the call would cost as much as all the rest.
        const at = bit >> 3;
        code = ac[(((data[at] << 16) | (data[at + 1] << 8) | data[at + 2]) >> (8 - (bit & 7))) & 0xffff];
        bit += code & 255;
      }
      if (code === 0 || (place > BLOCK && place < END_OF_BLOCK)) return -1;
    }
  }
  return bit;
};

/** Some of the later values of one channel's blocks, in a progressive file. */
const skipBands: Skip = (data, { blocks: [{ ac }], first, last, refines, begun }, span) => {
  'worklet';
  let { bit } = span;
  // One code can end this block and many after it.
  let ended = 0;
  for (let unit = span.from; unit < span.to; unit++) {
    if (bit > span.limit) return -1;
    const end = unit * BLOCK + last;
    let place = unit * BLOCK + first;
    while (ended === 0 && place <= end) {
      const code = codeAt(data, bit, ac);
      const size = (code >> 16) & 15;
      let zeros = code >> 20;
      if (code === 0) return -1;
      bit += code & 255;
      if (size === 0 && zeros < 15) {
        for (ended = 1; zeros > 0; zeros--, bit++)
          ended = 2 * ended + ((data[bit >> 3] >> (7 - (bit & 7))) & 1);
        break;
      }
      // Each begun value on the way takes a bit, and doesn't count as one of the zeros.
      if (refines) for (; place <= end && (begun[place] || zeros-- > 0); place++) bit += begun[place];
      else place += zeros;
      if (place > end) return -1;
      begun[place++] = size ? 1 : 0;
    }
    if (ended === 0) continue;
    if (refines) for (; place <= end; place++) bit += begun[place];
    ended--;
  }
  return bit;
};

export const skipUnits: Skip = (data, scan, span) => {
  'worklet';
  return (scan.first === 0 ? skipBlocks : skipBands)(data, scan, span);
};
