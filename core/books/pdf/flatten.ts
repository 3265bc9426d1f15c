import {
  decodePDFRawStream,
  PDFDict,
  PDFName,
  PDFObjectCopier,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';
import uniq from 'lodash/uniq';

import { channelsOf } from '../page';

const SOFT_MASK = PDFName.of('SMask');
/** The entries by which anything but a picture lets what is behind it show through. */
const SEE_THROUGH = ['SMask', 'ca', 'CA', 'BM', 'Group'].map((key) => PDFName.of(key));

interface Samples {
  width: number;
  height: number;
  channels: number;
  bytes: Uint8Array;
}

/** Null unless the picture is plain 8-bit grey or colour, as web views write their emoji. */
function samplesOf(image: PDFObject | undefined): Samples | null {
  if (!(image instanceof PDFRawStream) || /DCT|JPX/.test(String(image.dict.get(PDFName.of('Filter')))))
    return null;
  const [width, height] = ['Width', 'Height'].map((key) => Number(image.dict.lookup(PDFName.of(key))));
  const bytes = decodePDFRawStream(image).decode();
  const channels = bytes.length / (width * height);
  return channels === 1 || channels === 3 ? { width, height, channels, bytes } : null;
}

/** The picture as it looks on that ground, with no mask. */
function onGround(context: PDFContext, image: PDFRawStream, ground: string): PDFRawStream {
  const [colour, mask] = [samplesOf(image), samplesOf(image.dict.lookup(SOFT_MASK))];
  if (!colour || !mask) return image;
  const { width, height, channels, bytes } = colour;
  const behind = channelsOf(ground);
  const flat = new Uint8Array(width * height * 3);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const row = Math.floor((Math.floor(pixel / width) * mask.height) / height);
    const cover = mask.bytes[row * mask.width + Math.floor(((pixel % width) * mask.width) / width)] / 255;
    for (let channel = 0; channel < 3; channel++) {
      const own = bytes[pixel * channels + (channel % channels)];
      flat[pixel * 3 + channel] = Math.round(own * cover + behind[channel] * (1 - cover));
    }
  }
  return context.flateStream(flat, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: 8,
  });
}

const isMasked = (object: PDFObject | undefined): object is PDFRawStream =>
  object instanceof PDFRawStream && object.dict.has(SOFT_MASK);

/** Makes opaque all that an object leads to, and gathers the masks that are no longer used. */
function makeOpaque(
  context: PDFContext,
  start: PDFObject[],
  ground: string,
  spare: Set<PDFObject | undefined>,
): void {
  const reached = new Set(start);
  for (const entry of reached) {
    const object = context.lookup(entry);
    if (isMasked(object) && entry instanceof PDFRef) {
      const flat = onGround(context, object, ground);
      if (flat !== object) spare.add(object.dict.get(SOFT_MASK));
      context.assign(entry, flat);
      continue;
    }
    const dict = object instanceof PDFRawStream ? object.dict : object;
    if (!(dict instanceof PDFDict)) continue;
    for (const value of dict.values()) reached.add(value);
    for (const key of SEE_THROUGH) dict.delete(key);
  }
}

/**
 * Print services refuse transparency, and web views print emoji with it. Text lies only on a page's plain ground,
 * so each emoji is blended with that once and for all.
 */
export function flatten(sheets: PDFPage[], grounds: string[]): void {
  const { context } = sheets[0].doc;
  const hasEmoji = context.enumerateIndirectObjects().some(([, object]) => isMasked(object));
  const nodes = sheets.map(({ node }) => node);
  const printed = nodes.map((node) => node.Resources() ?? context.obj({}));
  for (const node of nodes) for (const key of SEE_THROUGH) node.delete(key);

  const [first, ...others] = uniq(grounds);
  const spare = new Set<PDFObject | undefined>();
  // Pages share their emoji, so those on another ground need copies of their own.
  for (const ground of hasEmoji ? others : []) {
    const copier = PDFObjectCopier.for(context, context);
    const copies = nodes.flatMap((node, at) => {
      if (grounds[at] !== ground) return [];
      const copy = copier.copy(printed[at]);
      node.set(PDFName.Resources, copy);
      return copy;
    });
    makeOpaque(context, copies, ground, spare);
  }
  makeOpaque(context, printed, first, spare);
  for (const mask of spare) if (mask instanceof PDFRef) context.delete(mask);
}
