import { isOutOfSpace, UserError } from '../base/errors';
import type { MadeOn } from '../base/made-on';
import { identify, otherKindOf, type PictureFile } from '../pixels/formats';
import { endedAt } from '../pixels/jpeg';
import { isPlainJpeg, readReshaping } from '../pixels/metadata';
import { ORIGINAL_LONG_SIDE } from '../pixels/picture-jobs';
import { UNDECODABLE } from '../pixels/skia';
import type { Start, TakenIn } from '../pixels/take-in';
import { readTakenOn } from '../pixels/taken-on';
import type { CoreServices } from '../services';

const MAX_MEGAPIXELS = 250;
const MAX_MEGABYTES = 200;
/** A camera's top quality setting triples the file and shows nothing more, so a larger one is compressed again. */
const MAX_KEPT_BYTES = 6e6;
/** Skia can't decode at a smaller size, as the system's decoder does. */
const MAX_SKIA_PIXELS = 60e6;
const CUT_OFF = 'is cut off. Download or copy it again.';
const DAMAGED = 'is damaged. Download or copy it again.';
const SAVE_AS_JPEG = 'Save it as a JPEG, then import that.';

/** A file that can never become a picture here. The message names it and the cause. */
export class UnreadablePhotoError extends UserError {}

export interface ReadPhoto extends TakenIn {
  takenOn: MadeOn | null;
}

interface PhotoFile {
  path: string;
  name: string;
  /** Our own camera has just written it, so it is not searched for damage, a date or an odd shape. */
  fromCamera?: boolean;
}

type Services = Pick<CoreServices, 'files' | 'decoder' | 'pixels'> & Partial<Pick<CoreServices, 'now'>>;

const refusal = (name: string, cause: string): Error => new UnreadablePhotoError(`“${name}” ${cause}`);

/** Refuses whatever can be refused without decoding. */
function admit(bytes: Uint8Array, name: string): PictureFile {
  if (bytes.length === 0) throw refusal(name, 'is empty.');
  const file = identify(bytes);
  if (!file) {
    const kind = otherKindOf(bytes);
    throw refusal(name, kind ? `is ${kind}, not a picture that Pegline can open.` : 'is not a picture.');
  }
  const megapixels = Math.ceil((file.width * file.height) / 1e6);
  if (megapixels > MAX_MEGAPIXELS)
    throw refusal(name, `is too large: ${megapixels} megapixels, and the limit is ${MAX_MEGAPIXELS}.`);
  // A JPEG with no end marker may still hold every pixel.
  if (!file.whole && !(file.format.name === 'JPEG' && megapixels > 0)) throw refusal(name, CUT_OFF);
  if (megapixels === 0) throw refusal(name, DAMAGED);
  return file;
}

/** A failure that may pass, such as a lack of memory or space, must not condemn the photo. */
function explain(error: unknown, { format }: PictureFile, name: string): unknown {
  if (isOutOfSpace(error)) return error;
  if (format.systemOnly)
    return refusal(name, `is in ${format.name} format, which this device can’t open. ${SAVE_AS_JPEG}`);
  if (String(error).includes(UNDECODABLE)) return refusal(name, DAMAGED);
  return new UserError(`“${name}” couldn’t be opened. It may be damaged, or memory may have run short.`, {
    cause: error,
  });
}

/** Refuses a file whose pixels don't add up, which decoders would fill with grey. Gives it an end marker that it lacks. */
async function checked(
  { pixels }: Services,
  bytes: Uint8Array,
  file: PictureFile,
  name: string,
): Promise<Uint8Array> {
  const format = file.format.name;
  if (format !== 'JPEG' && format !== 'PNG') return bytes;
  const { condition, unmarkedEnd } = await pixels.run('inspectPhoto', { bytes, format });
  if (condition === 'damaged') throw refusal(name, file.whole ? DAMAGED : CUT_OFF);
  return unmarkedEnd ? endedAt(bytes, unmarkedEnd) : bytes;
}

/** A photo as it came → an upright sRGB original with no metadata, the sheet in it, and the day it was taken. */
export async function readPhoto(
  services: Services,
  { path, name, fromCamera }: PhotoFile,
  start?: Start,
): Promise<ReadPhoto> {
  const { files, decoder, pixels, now = Date.now } = services;
  const length = await files.size(path);
  if (length === null) throw refusal(name, 'can’t be found.');
  const megabytes = Math.ceil(length / 1e6);
  if (megabytes > MAX_MEGABYTES)
    throw refusal(name, `is too large: ${megabytes} MB, and the limit is ${MAX_MEGABYTES}.`);

  const asItCame = await files.read(path);
  const file = admit(asItCame, name);
  const bytes = fromCamera && file.whole ? asItCame : await checked(services, asItCame, file, name);
  const takenOn = fromCamera ? null : await readTakenOn(bytes, name, now());
  const keepTransparency = !!file.format.mayBeTransparent;
  const skiaCanTakeIt =
    !file.format.systemOnly &&
    Math.max(file.width, file.height) <= ORIGINAL_LONG_SIDE &&
    (keepTransparency || (await isPlainJpeg(bytes)));
  // Some system decoders refuse a file with no end marker, and Skia reads the mended one.
  const orMended = (error: unknown): Uint8Array => {
    if (bytes === asItCame || file.width * file.height > MAX_SKIA_PIXELS) throw error;
    return bytes;
  };
  try {
    const decoded = skiaCanTakeIt
      ? bytes
      : await decoder.decode(path, { longSide: ORIGINAL_LONG_SIDE, keepTransparency }).catch(orMended);
    const reshaping = fromCamera ? null : await readReshaping(bytes, decoded);
    const photo = reshaping ? await pixels.run('reshapePhoto', { photo: decoded, ...reshaping }) : decoded;
    const plain = await isPlainJpeg(photo);
    const keep = plain && photo.length <= MAX_KEPT_BYTES;
    return { ...(await pixels.run('makeOriginal', { photo, plain, keep, start })), takenOn };
  } catch (error) {
    throw explain(error, file, name);
  }
}
