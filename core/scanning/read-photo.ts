import { isOutOfSpace, UserError } from '../base/errors';
import type { MadeOn } from '../base/made-on';
import { identify, otherKindOf, type PictureFile } from '../pixels/formats';
import { isPlainJpeg, readTakenOn } from '../pixels/metadata';
import { ORIGINAL_LONG_SIDE } from '../pixels/picture-jobs';
import { UNDECODABLE } from '../pixels/skia';
import type { Start, TakenIn } from '../pixels/take-in';
import type { CoreServices } from '../services';

const MAX_MEGAPIXELS = 250;
const MAX_MEGABYTES = 200;
/** A camera's top quality setting triples the file and shows nothing more, so a larger one is compressed again. */
const MAX_KEPT_BYTES = 6e6;
const SAVE_AS_JPEG = 'Save it as a JPEG, then import that.';

/** A file that can never become a picture here. The message names it and the cause. */
export class UnreadablePhotoError extends UserError {}

export interface ReadPhoto extends TakenIn {
  takenOn: MadeOn | null;
}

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
  if (!file.whole) throw refusal(name, 'is cut off. Download or copy it again.');
  if (megapixels === 0) throw refusal(name, 'is damaged.');
  return file;
}

/** A failure that may pass, such as a lack of memory or space, must not condemn the photo. */
function explain(error: unknown, { format }: PictureFile, name: string): unknown {
  if (isOutOfSpace(error)) return error;
  if (format.systemOnly)
    return refusal(name, `is in ${format.name} format, which this device can’t open. ${SAVE_AS_JPEG}`);
  if (String(error).includes(UNDECODABLE)) return refusal(name, 'is damaged.');
  return new UserError(`“${name}” couldn’t be opened. It may be damaged, or memory may have run short.`, {
    cause: error,
  });
}

/** A photo as it came → an upright sRGB original with no metadata, the sheet in it, and the day it was taken. */
export async function readPhoto(
  { files, decoder, pixels }: Pick<CoreServices, 'files' | 'decoder' | 'pixels'>,
  { path, name }: { path: string; name: string },
  start?: Start,
): Promise<ReadPhoto> {
  const length = await files.size(path);
  if (length === null) throw refusal(name, 'can’t be found.');
  const megabytes = Math.ceil(length / 1e6);
  if (megabytes > MAX_MEGABYTES)
    throw refusal(name, `is too large: ${megabytes} MB, and the limit is ${MAX_MEGABYTES}.`);

  const bytes = await files.read(path);
  const file = admit(bytes, name);
  const takenOn = await readTakenOn(bytes);
  const keepTransparency = !!file.format.mayBeTransparent;
  const skiaCanTakeIt =
    !file.format.systemOnly &&
    Math.max(file.width, file.height) <= ORIGINAL_LONG_SIDE &&
    (keepTransparency || (await isPlainJpeg(bytes)));
  try {
    const photo = skiaCanTakeIt
      ? bytes
      : await decoder.decode(path, { longSide: ORIGINAL_LONG_SIDE, keepTransparency });
    const plain = await isPlainJpeg(photo);
    const keep = plain && photo.length <= MAX_KEPT_BYTES;
    return { ...(await pixels.run('makeOriginal', { photo, plain, keep, start })), takenOn };
  } catch (error) {
    throw explain(error, file, name);
  }
}
