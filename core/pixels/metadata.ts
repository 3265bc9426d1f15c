import { createReader } from 'exifreader/core';
import { jpeg, png } from 'exifreader/formats';
import { icc } from 'exifreader/groups';
import { Orientation, XResolution, YResolution } from 'exifreader/tags/exif';

import type { Reshaping } from './import-jobs';
import { jpegFrame } from './jpeg';

const appearance = createReader({ formats: [jpeg], groups: [icc], tags: [Orientation] });
const shapes = createReader({ formats: [jpeg, png], tags: [Orientation, XResolution, YResolution] });
const pngTurns = createReader({ formats: [png], tags: [Orientation] });

/** The names of the usual sRGB profiles. Any other is converted, which is slower but never wrong. */
const SRGB = /^sRGB($| IEC| built-in)/;
const TURNED = [2, 3, 4, 5, 6, 7, 8];
const SIDEWAYS = [5, 6, 7, 8];
const INCHES_A_UNIT = { inch: 1, centimetre: 1 / 2.54, metre: 100 / 2.54 };
/** Scanners and faxes stay within these. Other figures are a program's slip, and would squash a good picture. */
const LEAST_DPI = 50;
const STRETCH = { least: 1.02, most: 4 };

/** Whether this is an ordinary, upright sRGB JPEG, which looks the same without its metadata. */
export async function isPlainJpeg(bytes: Uint8Array): Promise<boolean> {
  if (!jpegFrame(bytes)?.ordinary) return false;
  const tags = await appearance.load(bytes).catch(() => null);
  if (!tags) return false;
  // Some Android cameras write 0 for "not turned".
  const upright = Number(tags.exif?.Orientation?.value ?? 1) <= 1;
  return upright && (!tags.icc || SRGB.test(String(tags.icc['ICC Description']?.description)));
}

type Tag = { description: unknown } | undefined;

/** Pixels count as square unless every resolution that the file states says otherwise. */
async function readTallness(bytes: Uint8Array): Promise<number> {
  const { jfif, exif, png: chunks } = (await shapes.load(bytes).catch(() => null)) ?? {};
  const dpi = (inches: number | undefined, ...tags: Tag[]): number[] =>
    tags.map((tag) => Number(tag?.description) / (inches ?? NaN));
  const { inch, centimetre, metre } = INCHES_A_UNIT;
  const [tallness = 1, ...others] = [
    dpi(
      [undefined, inch, centimetre][Number(jfif?.['Resolution Unit']?.value)],
      jfif?.XResolution,
      jfif?.YResolution,
    ),
    dpi(inch, exif?.XResolution, exif?.YResolution),
    dpi(metre, chunks?.['Pixels Per Unit X'], chunks?.['Pixels Per Unit Y']),
  ]
    .filter((both) => Math.min(...both) >= LEAST_DPI)
    .map(([across, down]) => across / down);
  const stretchOf = (ratio: number): number => Math.max(ratio, 1 / ratio);
  const believed =
    stretchOf(tallness) >= STRETCH.least &&
    stretchOf(tallness) <= STRETCH.most &&
    others.every((other) => stretchOf(other / tallness) < STRETCH.least);
  if (!believed) return 1;
  return SIDEWAYS.includes(Number(exif?.Orientation?.value)) ? 1 / tallness : tallness;
}

/** What a file still asks for once a decoder has made `decoded` of it. Null for nearly every photo. */
export async function readReshaping(file: Uint8Array, decoded: Uint8Array): Promise<Reshaping | null> {
  const stated = Number((await pngTurns.load(decoded).catch(() => null))?.exif?.Orientation?.value);
  const orientation = TURNED.includes(stated) ? stated : 1;
  const tallness = await readTallness(file);
  return orientation === 1 && tallness === 1 ? null : { orientation, tallness };
}
