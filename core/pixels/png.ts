import type { Condition } from './jpeg-check';

/** Its length, type, content and checksum lie from `start` to `end`. */
interface Chunk {
  type: string;
  start: number;
  end: number;
}

const SIGNATURE_LENGTH = 8;
const CRC_POLYNOMIAL = 0xedb88320;
/** Decoders pass over damage in any other chunk. */
const PICTURE_CHUNKS = ['IHDR', 'PLTE', 'IDAT'];

function numberAt(bytes: Uint8Array, at: number): number {
  'worklet';
  return ((bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3]) >>> 0;
}

/** The chunks before the closing one, or null if they don't lead to it. */
export function pngChunks(bytes: Uint8Array): Chunk[] | null {
  'worklet';
  const chunks: Chunk[] = [];
  for (let start = SIGNATURE_LENGTH; ;) {
    const type = String.fromCharCode(bytes[start + 4], bytes[start + 5], bytes[start + 6], bytes[start + 7]);
    if (type === 'IEND') return chunks;
    if (!/^[a-z]{4}$/i.test(type)) return null;
    const end = start + 12 + numberAt(bytes, start);
    chunks.push({ type, start, end });
    start = end;
  }
}

export function pngCondition(bytes: Uint8Array): Condition {
  'worklet';
  const table = new Int32Array(256).map((_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? CRC_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
    return crc;
  });
  const sound = pngChunks(bytes)?.every(({ type, start, end }) => {
    if (!PICTURE_CHUNKS.includes(type)) return true;
    let crc = -1;
    for (let at = start + 4; at < end - 4; at++) crc = table[(crc ^ bytes[at]) & 255] ^ (crc >>> 8);
    return ~crc >>> 0 === numberAt(bytes, end - 4);
  });
  return sound ? 'whole' : 'damaged';
}

/** Some builds of Skia turn a PNG by its EXIF and some don't, so none is shown it. */
export function withoutExif(png: Uint8Array): Uint8Array {
  'worklet';
  const exif = pngChunks(png)?.find(({ type }) => type === 'eXIf');
  return exif ? new Uint8Array(png).copyWithin(exif.start, exif.end).subarray(0, exif.start - exif.end) : png;
}
