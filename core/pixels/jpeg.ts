import type { Size } from '../base/geometry';

/** A marker and what belongs to it. A scan includes its compressed pixels. */
export interface Segment {
  marker: number;
  start: number;
  end: number;
}

export interface JpegFrame extends Size {
  /** Baseline, in three channels: the kind that every viewer and PDF reader takes. */
  ordinary: boolean;
}

const BASELINE_FRAME = 0xc0;
export const FRAMES = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
const START_OF_IMAGE = 0xd8;
export const END_OF_IMAGE = 0xd9;
export const START_OF_SCAN = 0xda;
const FIRST_METADATA = 0xe0;
/** Says whether the channels are RGB or YCbCr, so it is part of the picture. */
const ADOBE_TRANSFORM = 0xee;

export function wordAt(bytes: Uint8Array, at: number): number {
  'worklet';
  return (bytes[at] << 8) | bytes[at + 1];
}

/** Where the next marker starts, or -1. Stuffed bytes, padding and restart markers are passed over. */
export function nextMarker(bytes: Uint8Array, from: number): number {
  'worklet';
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const code = bytes[at + 1];
    if (code >= 0xc0 && code < 0xff && (code < 0xd0 || code > 0xd7)) return at;
  }
  return -1;
}

/** The segments before the first `last` marker, or null if the file ends first. A thumbnail's are skipped. */
export function segmentsBefore(bytes: Uint8Array, last: number): Segment[] | null {
  'worklet';
  if (bytes[0] !== 0xff || bytes[1] !== START_OF_IMAGE) return null;
  const segments: Segment[] = [];
  let start = nextMarker(bytes, 2);
  while (start >= 0) {
    const marker = bytes[start + 1];
    if (marker === last) return segments;
    const end = nextMarker(bytes, start + 2 + wordAt(bytes, start + 2));
    segments.push({ marker, start, end });
    start = end;
  }
  return null;
}

/** Reads only the header. Null if that is incomplete. */
export function jpegFrame(bytes: Uint8Array): JpegFrame | null {
  'worklet';
  const frame = segmentsBefore(bytes, START_OF_SCAN)?.find(({ marker }) => FRAMES.includes(marker));
  if (!frame) return null;
  const { marker, start } = frame;
  return {
    height: wordAt(bytes, start + 5),
    width: wordAt(bytes, start + 7),
    ordinary: marker === BASELINE_FRAME && bytes[start + 9] === 3,
  };
}

/** Decoders show half a JPEG without complaint. Data after the end, as in a motion photo, is fine. */
export function isWholeJpeg(bytes: Uint8Array): boolean {
  const endsThere = bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === END_OF_IMAGE;
  return segmentsBefore(bytes, endsThere ? START_OF_SCAN : END_OF_IMAGE) !== null;
}

/** The same pixels with no EXIF, XMP, profile, comment or trailing data. Null if the end can't be found. */
export function withoutMetadata(bytes: Uint8Array): Uint8Array | null {
  'worklet';
  const kept = segmentsBefore(bytes, END_OF_IMAGE)?.filter(
    ({ marker }) => marker < FIRST_METADATA || marker === ADOBE_TRANSFORM,
  );
  if (!kept) return null;
  const bare = new Uint8Array(kept.reduce((length, { start, end }) => length + end - start, 4));
  bare.set([0xff, START_OF_IMAGE]);
  let at = 2;
  for (const { start, end } of kept) {
    bare.set(bytes.subarray(start, end), at);
    at += end - start;
  }
  bare.set([0xff, END_OF_IMAGE], at);
  return bare;
}

/** The file up to `end`, closed with the marker that some cameras leave out. */
export function endedAt(bytes: Uint8Array, end: number): Uint8Array {
  const ended = new Uint8Array(end + 2);
  ended.set(bytes.subarray(0, end));
  ended.set([0xff, END_OF_IMAGE], end);
  return ended;
}
