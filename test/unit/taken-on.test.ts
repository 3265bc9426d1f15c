import { expect, test } from 'vitest';

import { readTakenOn } from '@/core/pixels/taken-on';

import { card, joined, u32, withChunk, withExif, withExifChunk, withSegment } from '../support/photo-files';
import { jpegOf } from '../support/pictures';

const JPEG = jpegOf(card());
const PNG = card().encodeSync('png');
const DAY = '2021-03-14';
const NOON = new Date(2021, 2, 14, 12).getTime();
const DIGITIZED = 0x9004;

const dayOf = (bytes, name = 'Cat.jpg') => readTakenOn(bytes, name, new Date(2025, 5, 1, 9).getTime());
const xmp = (attributes, elements = '') =>
  `<x:xmpmeta><rdf:RDF><rdf:Description ${attributes}>${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`;
const withXmp = (jpeg, packet) => withSegment(jpeg, 0xe1, joined('http://ns.adobe.com/xap/1.0/\0', packet));
const created = (stamp) => xmp('', `<photoshop:DateCreated>${stamp}</photoshop:DateCreated>`);

test.each([
  ['the day it was digitized', withExif(JPEG, { taken: '2021:03:14 10:15:00', takenTag: DIGITIZED })],
  ['a PNG’s EXIF', withExifChunk(PNG, { taken: '2021:03:14 10:15:00' })],
  ['an XMP element, whatever its zone', withXmp(JPEG, created('2021-03-14T23:50:00-11:00'))],
  ['an XMP attribute', withXmp(JPEG, xmp('xmp:ModifyDate="2023-01-01" xmp:CreateDate="2021-03-14"'))],
  [
    'XMP’s copy of the EXIF',
    withXmp(JPEG, xmp("xmp:CreateDate='2023-01-01' exif:DateTimeOriginal='2021-03-14T10:15'")),
  ],
  ['a PNG’s XMP', withChunk(PNG, 'iTXt', joined('XML:com.adobe.xmp\0\0\0\0\0', created(DAY)))],
  ['a PNG’s text', withChunk(PNG, 'tEXt', joined('Creation Time\0Sun, 14 Mar 2021 10:15:00 GMT'))],
  [
    'IPTC',
    withSegment(
      JPEG,
      0xed,
      joined('Photoshop 3.0\0', '8BIM', [4, 4, 0, 0], u32(13), [0x1c, 2, 55, 0, 8], '20210314', [0]),
    ),
  ],
])('a photo’s own date comes from %s', async (_, bytes) => expect(await dayOf(bytes)).toBe(DAY));

test.each([
  'IMG_20210314_101500.jpg',
  'IMG20210314101500.jpg',
  'PXL_20210314_101500123.MP.jpg',
  '20210314_101500(1).jpg',
  '00000IMG_00000_BURST20210314101500123_COVER.jpg',
  'IMG-20210314-WA0007.jpg',
  'WhatsApp Image 2021-03-14 at 10.15.00 (2).jpeg',
  'Screenshot_20210314-101500_Gallery.png',
  'Screenshot_2021-03-14-10-15-00-12_40deb401b9ffe8e1df2f1cc5ba480b12.jpg',
  'Bildschirmfoto 2021-03-14 um 10.15.00.png',
  'signal-2021-03-14-101500.jpg',
  'photo_2021-03-14_10-15-00.jpg',
  'photo_12@14-03-2021_10-15-00.jpg',
  `FB_IMG_${NOON}.jpg`,
  `mmexport${NOON}.jpg`,
])('or from the name %s', async (name) => expect(await dayOf(JPEG, name)).toBe(DAY));

test.each([
  'IMG_2021.jpg',
  '1000020210314.jpg',
  'Snapchat-2021031455.jpg',
  'received_1615716900000123.jpeg',
  '20210314-AB12-4CDE-8F34-1234567890AB.jpeg',
  'e3b0c44a20210314fc1c149afbf4c899.jpg',
  '03-04-2021.jpg',
  'IMG_20210230_101500.jpg',
  'IMG_20250602_101500.jpg',
  '1970-01-19 10.15.00.jpg',
])('but not from the name %s', async (name) => expect(await dayOf(JPEG, name)).toBeNull());

test('the camera’s own field comes first, and the name last', async () => {
  const name = 'IMG-20230101-WA0001.jpg';
  expect(await dayOf(withXmp(withExif(JPEG), created(DAY)), name)).toBe('2020-05-06');
  expect(await dayOf(withXmp(withExif(JPEG, { takenTag: DIGITIZED }), created(DAY)), name)).toBe(DAY);
});

test.each([
  '1970:01:01 00:00:00',
  '1970:03:09 10:00:00',
  '1969:12:31 19:00:00',
  '1980:01:01 00:02:10',
  '2002:12:08 12:00:00',
  '2025:06:02 00:00:00',
])('%s is not believed, and the next source is asked', async (taken) => {
  expect(await dayOf(withExif(JPEG, { taken }))).toBeNull();
  expect(await dayOf(withExif(JPEG, { taken }), 'IMG_20210314.jpg')).toBe(DAY);
});

test('later today is not the future', async () => {
  expect(await dayOf(withExif(JPEG, { taken: '2025:06:01 23:00:00' }))).toBe('2025-06-01');
});

test('the day on which a file was changed is not its date', async () => {
  expect(
    await dayOf(withXmp(JPEG, xmp('xmp:ModifyDate="2021-03-14" xmp:MetadataDate="2021-03-14"'))),
  ).toBeNull();
});
