import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeDigitized, DateTimeOriginal } from 'exifreader/tags/exif';
import { DateCreated } from 'exifreader/tags/iptc';
import once from 'lodash/once';

import { isMadeOn, toMadeOn, type MadeOn } from '../base/made-on';

const dates = createReader({
  formats: [jpeg, png, webp, heic, avif],
  tags: [DateTimeOriginal, DateTimeDigitized, DateCreated],
});

/** A clock that was never set counts from 1970 or earlier. */
const FIRST_LIKELY_YEAR = '1971';
/** Where other unset clocks start, and the moment that some Android cameras write into every photo. */
const UNSET_CLOCK = /^((1980|2000)\D01\D01|2002\D12\D08\D12:00:00)/;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const XMP_START = Array.from('<rdf:RDF', (letter) => letter.charCodeAt(0));
/** All that a JPEG's main XMP packet can hold. */
const MOST_XMP_BYTES = 65_502;

/** The text from where the XMP starts. It is made to be found by scanning, in a file of any format. */
function xmpIn(bytes: Uint8Array): string {
  let at = bytes.indexOf(XMP_START[0]);
  const isThere = (code: number, index: number): boolean => bytes[at + index] === code;
  while (at >= 0 && !XMP_START.every(isThere)) at = bytes.indexOf(XMP_START[0], at + 1);
  if (at < 0) return '';
  return Array.from(bytes.subarray(at, at + MOST_XMP_BYTES), (code) => String.fromCharCode(code)).join('');
}

/** A random name can hold eight digits that look like a day. */
const RANDOM_NAME = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|(?=\d*[a-f])[\da-f]{24,}/gi;
/** `2021-03-14`, in screenshots, Signal, Telegram and WhatsApp on a computer. */
const SPELT_DAY = /(?:^|\D)((?:19|20)\d\d)([-_. ])(\d\d)\2(\d\d)(?!\d)/;
/** `20210314`, perhaps run together with the time, from Android's cameras and WhatsApp. */
const PACKED_DAY = /(?:^|\D)(20\d\d)(\d\d)(\d\d)(?:[0-2]\d[0-5]\d[0-5]\d(?:\d{3})?)?(?!\d)/;
const TELEGRAM_EXPORT = /@(\d\d)-(\d\d)-(\d{4})_/;
/** Milliseconds since 1970, from Facebook, WeChat, LINE and some cameras. */
const MOMENT = /^(?:FB_IMG_|IMG_|mmexport|wx_camera_|line_|Screenshot_)?(1[3-9]\d{11})(?!\d)/i;

function dayInName(fileName: string): string | undefined {
  const name = fileName.replace(RANDOM_NAME, 'x');
  const spelt = SPELT_DAY.exec(name);
  const moment = MOMENT.exec(name);
  if (spelt) return [spelt[1], spelt[3], spelt[4]].join('-');
  if (moment) return toMadeOn(Number(moment[1]));
  return (PACKED_DAY.exec(name)?.slice(1) ?? TELEGRAM_EXPORT.exec(name)?.slice(1).reverse())?.join('-');
}

/** Reads `2021:03:14 10:15:00` with any separators, and `Sun, 14 Mar 2021`, which PNG suggests. */
function dayIn(stamp: string): string {
  const [, day, month, year] = /(\d\d?) ([A-Z][a-z]{2}) (\d{4})/.exec(stamp) ?? [];
  const parts = year
    ? [year, MONTHS.indexOf(month) + 1, day]
    : /^(\d{4})\D(\d\d)\D(\d\d)/.exec(stamp)?.slice(1);
  return parts?.map((part) => String(part).padStart(2, '0')).join('-') ?? '';
}

/**
 * The day on the camera's own clock, whatever the time zone, from the first source that gives a believable one.
 * The day on which a file was last changed says nothing about the picture, and is never used.
 */
export async function readTakenOn(bytes: Uint8Array, name: string, now: number): Promise<MadeOn | null> {
  const tags = await dates.load(bytes).catch(() => null);
  const xmp = once(() => xmpIn(bytes));
  const inXmp = (field: string): string | undefined =>
    new RegExp(`[<\\s]${field}(?:\\s*=\\s*["']|(?:\\s[^<>]*)?>)([^<"']+)`).exec(xmp())?.[1];
  const sources = [
    () => tags?.exif?.DateTimeOriginal?.description,
    () => inXmp('exif:DateTimeOriginal'),
    () => inXmp('photoshop:DateCreated'),
    () => tags?.iptc?.['Date Created']?.description,
    () => tags?.exif?.DateTimeDigitized?.description,
    () => inXmp('exif:DateTimeDigitized'),
    () => inXmp('x[am]p:CreateDate'),
    () => tags?.png?.['Creation Time']?.description,
    () => dayInName(name),
  ];
  for (const source of sources) {
    const stamp = String(source() ?? '').trim();
    const day = dayIn(stamp);
    if (isMadeOn(day) && day >= FIRST_LIKELY_YEAR && day <= toMadeOn(now) && !UNSET_CLOCK.test(stamp))
      return day;
  }
  return null;
}
