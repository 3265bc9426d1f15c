import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { icc } from 'exifreader/groups';
import { DateTimeOriginal, Orientation } from 'exifreader/tags/exif';

import { isMadeOn, type MadeOn } from '../base/made-on';
import { jpegFrame } from './jpeg';

const dates = createReader({ formats: [jpeg, png, webp, heic, avif], tags: [DateTimeOriginal] });
const appearance = createReader({ formats: [jpeg], groups: [icc], tags: [Orientation] });

/** The names of the usual sRGB profiles. Any other is converted, which is slower but never wrong. */
const SRGB = /^sRGB($| IEC| built-in)/;

/** The day on the camera's own clock, whatever the time zone. Null if it is absent, unset or damaged. */
export async function readTakenOn(bytes: Uint8Array): Promise<MadeOn | null> {
  const tags = await dates.load(bytes).catch(() => null);
  const parts = /^(\d{4})\D(\d\d)\D(\d\d)/.exec(tags?.exif?.DateTimeOriginal?.description ?? '');
  const day = parts?.slice(1).join('-');
  return day && isMadeOn(day) ? day : null;
}

/** Whether this is an ordinary, upright sRGB JPEG, which looks the same without its metadata. */
export async function isPlainJpeg(bytes: Uint8Array): Promise<boolean> {
  if (!jpegFrame(bytes)?.ordinary) return false;
  const tags = await appearance.load(bytes).catch(() => null);
  if (!tags) return false;
  // Some Android cameras write 0 for "not turned".
  const upright = Number(tags.exif?.Orientation?.value ?? 1) <= 1;
  return upright && (!tags.icc || SRGB.test(String(tags.icc['ICC Description']?.description)));
}
