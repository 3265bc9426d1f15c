import { crc32 } from 'node:zlib';

import { expect } from 'vitest';

import { colourAt, decodePixels, drawn, expectColour } from './pictures';

/** Red, green, pale crayon and blue: clockwise from the top left. */
const PATCHES = [
  { x: 0.2, y: 0.2, colour: [220, 40, 40], inP3: [202, 60, 51] },
  { x: 0.8, y: 0.2, colour: [40, 170, 70], inP3: [83, 167, 82] },
  { x: 0.8, y: 0.8, colour: [255, 245, 190], inP3: [253, 245, 196] },
  { x: 0.2, y: 0.8, colour: [40, 80, 200], inP3: [50, 79, 193] },
];

const CARD = { width: 320, height: 240 };

/** A test card, which shows any turn, mirroring or shift in colour. */
export const card = ({ size = CARD, ground = 'white', p3 = false } = {}) =>
  drawn(size, ground, (context) => {
    context.scale(size.width, size.height);
    for (const { x, y, colour, inP3 } of PATCHES) {
      context.fillStyle = `rgb(${p3 ? inP3 : colour})`;
      context.fillRect(x - 0.15, y - 0.15, 0.3, 0.3);
    }
  });

export async function expectCard(jpeg: Uint8Array, { size = CARD, quarterTurns = 0 } = {}) {
  const pixels = await decodePixels(jpeg);
  expect({ width: pixels.width, height: pixels.height }).toEqual(size);
  expectColour(colourAt(pixels, 0.5, 0.5), [255, 255, 255]);
  PATCHES.forEach(({ colour }, index) => {
    const { x, y } = PATCHES[(index + quarterTurns) % 4];
    expectColour(colourAt(pixels, x, y), colour);
  });
}

type Part = string | number[] | Uint8Array;

export const joined = (...parts: Part[]) =>
  Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part))),
  );

const u16 = (value: number) => [(value >> 8) & 255, value & 255];
export const u32 = (...values: number[]) => values.flatMap((value) => [...u16(value >> 16), ...u16(value)]);

export const withSegment = (jpeg: Uint8Array, marker: number, body: Uint8Array) =>
  joined(jpeg.subarray(0, 2), [0xff, marker], u16(body.length + 2), body, jpeg.subarray(2));

/** The name of the place in the GPS tags that `withExif` writes. */
export const PLACE = 'Kitchen table';

export function withExif(
  jpeg: Uint8Array,
  { orientation = 1, taken = '2020:05:06 07:08:09', takenTag = 0x9003, thumbnail = [] as Part } = {},
) {
  const entry = (tag: number, type: number, count: number, value: number) => [
    ...u16(tag),
    ...u16(type),
    ...u32(count, value),
  ];
  const directory = (...entries: number[][]) => joined(u16(entries.length), ...entries, u32(0));
  const [exifAt, gpsAt, takenAt, placeAt] = [50, 68, 86, 106];
  const exif = joined(
    'Exif\0\0MM\0*',
    u32(8),
    directory(entry(0x112, 3, 1, orientation << 16), entry(0x8769, 4, 1, exifAt), entry(0x8825, 4, 1, gpsAt)),
    directory(entry(takenTag, 2, 20, takenAt)),
    directory(entry(0x1c, 7, PLACE.length, placeAt)),
    `${taken}\0${PLACE}`,
    thumbnail,
  );
  return withSegment(jpeg, 0xe1, exif);
}

/** The card as a camera stores it when it sets that EXIF orientation. */
export function cardStoredAs(orientation: number, format = 'jpeg') {
  const { width: w, height: h } = CARD;
  const matrix = [
    [1, 0, 0, 1, 0, 0],
    [-1, 0, 0, 1, w, 0],
    [-1, 0, 0, -1, w, h],
    [1, 0, 0, -1, 0, h],
    [0, 1, 1, 0, 0, 0],
    [0, -1, 1, 0, 0, w],
    [0, -1, -1, 0, h, w],
    [0, 1, -1, 0, h, 0],
  ][orientation - 1];
  const stored = drawn(orientation > 4 ? { width: h, height: w } : CARD, 'white', (context) => {
    context.transform(...matrix);
    context.drawImage(card(), 0, 0);
  });
  if (format === 'png') return withExifChunk(stored.encodeSync('png'), { orientation });
  return withExif(stored.encodeSync('jpeg', 95), { orientation });
}

/** The card as an iPhone stores it: in Display P3's numbers, with a profile that says so. */
export function cardInP3() {
  const fixed = (...values: number[]) => u32(...values.map((value) => Math.round(value * 65536)));
  const xyz = (...values: number[]) => joined('XYZ ', u32(0), fixed(...values));
  const curve = joined('para', u32(0, 3 << 16), fixed(2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045));
  const tags = Object.entries({
    rXYZ: xyz(0.5151, 0.2412, -0.0011),
    gXYZ: xyz(0.292, 0.6922, 0.0419),
    bXYZ: xyz(0.1571, 0.0666, 0.7841),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
  let length = 132 + 12 * tags.length;
  const table = tags.map(([name, body]) =>
    joined(name, u32((length += body.length) - body.length, body.length)),
  );
  const header = Buffer.alloc(128);
  header.set(joined(u32(length, 0, 4 << 24), 'mntrRGB XYZ ', u32(0, 0, 0), 'acsp'));
  header.set(fixed(0.9642, 1, 0.8249), 68);
  const profile = joined(header, u32(tags.length), ...table, ...tags.map(([, body]) => body));

  const jpeg = card({ p3: true }).encodeSync('jpeg', 95);
  jpeg.write('NOT', jpeg.indexOf('ICC_PROFILE'));
  return withSegment(jpeg, 0xe2, joined('ICC_PROFILE\0', [1, 1], profile));
}

/** The boxes of a HEIC file, with noise for pixels. */
export function heicShell({ width, height } = CARD) {
  const box = (type: string, ...parts: Part[]) => joined(u32(8 + joined(...parts).length), type, ...parts);
  const sizes = box('ipco', box('ispe', u32(0, 64, 64)), box('ispe', u32(0, width, height)));
  return joined(
    box('ftyp', 'heic', u32(0), 'mif1heic'),
    box('meta', u32(0), box('iprp', sizes)),
    box('mdat', Buffer.alloc(999, 7)),
  );
}

export function withChunk(png: Uint8Array, type: string, body: Uint8Array) {
  const afterHeader = 33;
  const chunk = joined(u32(body.length), type, body, u32(crc32(joined(type, body))));
  return joined(png.subarray(0, afterHeader), chunk, png.subarray(afterHeader));
}

/** Inputs that take each import job through all that it calls. */
export function importCases() {
  const png = new Uint8Array(withChunk(card().encodeSync('png'), 'eXIf', joined('MM\0*', u32(8, 0, 0))));
  return {
    inspectPhoto: [
      { bytes: new Uint8Array(cardStoredAs(1).subarray(0, -2)), format: 'JPEG' },
      { bytes: png, format: 'PNG' },
    ],
    reshapePhoto: [{ photo: png, orientation: 6, tallness: 2 }],
  };
}

/** What some phones write after a panorama's pixels, in place of the end marker. */
export const MAKERS_TRAILER = joined(
  [0, 0, 1, 10, 14, 0, 0, 0],
  'Image_UTC_Data1615716900000SEFH',
  u32(1, 35),
  'SEFT',
);

export const withExifChunk = (png: Uint8Array, tags = {}) =>
  withChunk(png, 'eXIf', withExif(joined([0xff, 0xd8]), tags).subarray(12));
