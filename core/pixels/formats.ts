import maxBy from 'lodash/maxBy';

import type { Size } from '../base/geometry';
import { isWholeJpeg, jpegFrame } from './jpeg';
import { pngChunks } from './png';

/** What a file's structure tells without decoding it. */
interface Outline extends Size {
  whole: boolean;
}

export interface Format {
  name: string;
  /** Matched against the first bytes: a file's name may lie. */
  signature: RegExp;
  /** Only the system's decoder reads it. */
  systemOnly?: boolean;
  mayBeTransparent?: boolean;
  /** Throws a RangeError on reading past the file's end. */
  outline(view: DataView, bytes: Uint8Array): Outline;
}

const CUT_OFF: Outline = { width: 0, height: 0, whole: false };

const textAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length));

function outlineJpeg(_: DataView, bytes: Uint8Array): Outline {
  return { ...CUT_OFF, ...jpegFrame(bytes), whole: isWholeJpeg(bytes) };
}

function outlinePng(view: DataView, bytes: Uint8Array): Outline {
  const whole = textAt(bytes, bytes.length - 8, 4) === 'IEND' || pngChunks(bytes) !== null;
  return { width: view.getUint32(16), height: view.getUint32(20), whole };
}

function outlineWebp(view: DataView, bytes: Uint8Array): Outline {
  const whole = view.getUint32(4, true) + 8 <= bytes.length;
  const bits = (at: number, skip: number, count: number): number =>
    (view.getUint32(at, true) >>> skip) & (2 ** count - 1);
  const kind = textAt(bytes, 12, 4);
  if (kind === 'VP8X') return { width: bits(24, 0, 24) + 1, height: bits(27, 0, 24) + 1, whole };
  if (kind === 'VP8L') return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1, whole };
  return { width: bits(26, 0, 14), height: bits(26, 16, 14), whole };
}

function outlineGif(view: DataView, bytes: Uint8Array): Outline {
  const whole = textAt(bytes, Math.max(0, bytes.length - 16), 16).includes('\0;');
  return { width: view.getUint16(6, true), height: view.getUint16(8, true), whole };
}

function outlineBmp(view: DataView, bytes: Uint8Array): Outline {
  const whole = view.getUint32(2, true) <= bytes.length;
  return { width: view.getUint32(18, true), height: Math.abs(view.getInt32(22, true)), whole };
}

/** HEIC and AVIF: nested boxes, with the description in `meta` and the pixels in `mdat`. */
function outlineHeif(view: DataView, bytes: Uint8Array): Outline {
  type Box = { start: number; end: number };
  const inside = ({ start, end }: Box, type: string): Box[] => {
    const found: Box[] = [];
    for (let at = start; at + 16 <= end;) {
      const stated = view.getUint32(at);
      const length = stated === 1 ? view.getUint32(at + 12) : stated || end - at;
      if (length < 8) break;
      if (textAt(bytes, at + 4, 4) === type) found.push({ start: at + 8, end: at + length });
      at += length;
    }
    return found;
  };
  const file = { start: 0, end: bytes.length };
  const sizes = inside(file, 'meta')
    .flatMap(({ start, end }) => inside({ start: start + 4, end }, 'iprp'))
    .flatMap((box) => inside(box, 'ipco'))
    .flatMap((box) => inside(box, 'ispe'))
    .map(({ start }) => ({ width: view.getUint32(start + 4), height: view.getUint32(start + 8) }));
  // The smaller ones are tiles and thumbnails.
  const size = maxBy(sizes, ({ width, height }) => width * height);
  const pixels = inside(file, 'mdat');
  return size ? { ...size, whole: pixels.length > 0 && pixels.every(({ end }) => end <= file.end) } : CUT_OFF;
}

const FORMATS: Format[] = [
  { name: 'JPEG', signature: /^\xff\xd8/, outline: outlineJpeg },
  { name: 'PNG', signature: /^\x89PNG/, outline: outlinePng, mayBeTransparent: true },
  { name: 'WebP', signature: /^RIFF[^]{4}WEBP/, outline: outlineWebp, mayBeTransparent: true },
  { name: 'GIF', signature: /^GIF8[79]a/, outline: outlineGif, mayBeTransparent: true },
  { name: 'BMP', signature: /^BM[^]{4}\0{4}/, outline: outlineBmp, mayBeTransparent: true },
  {
    name: 'AVIF',
    signature: /^[^]{4}ftypavi[fs]/,
    outline: outlineHeif,
    systemOnly: true,
    mayBeTransparent: true,
  },
  { name: 'HEIC', signature: /^[^]{4}ftyp(he[iv].|m[is]f1)/, outline: outlineHeif, systemOnly: true },
];

/** Files that people take for pictures, so that the refusal can say what they are. */
const OTHER_KINDS: [RegExp, string][] = [
  [/^%PDF/, 'a PDF'],
  [/^(II\*\0|MM\0\*)/, 'a TIFF or RAW file'],
  [/^[^]{4}ftyp(qt|mp4|iso|3gp)/, 'a video'],
];

export const otherKindOf = (bytes: Uint8Array): string | undefined =>
  OTHER_KINDS.find(([signature]) => signature.test(textAt(bytes, 0, 12)))?.[1];

export interface PictureFile extends Outline {
  format: Format;
}

/** Null if the bytes are no picture of a known format. The size is as stored, before any turn. */
export function identify(bytes: Uint8Array): PictureFile | null {
  const format = FORMATS.find(({ signature }) => signature.test(textAt(bytes, 0, 12)));
  if (!format) return null;
  try {
    return { format, ...format.outline(new DataView(bytes.buffer, bytes.byteOffset, bytes.length), bytes) };
  } catch (error) {
    if (error instanceof RangeError) return { format, ...CUT_OFF };
    throw error;
  }
}
