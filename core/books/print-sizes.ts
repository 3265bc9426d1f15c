import { isOutOfSpace } from '../base/errors';
import type { WithPictures } from '../pictures/picture-maker';
import { resizePicture } from '../pictures/resize';
import { isWholeJpeg } from '../pixels/jpeg';
import { PRINT_SIZE_FOLDER } from '../storage/folders';
import type { Picture } from '../storage/local-records';
import { longSideOf } from './resolution';

/** Up to this many pixels, a thumbnail has enough to spare, and shrinks many times faster than its picture. */
const FROM_THUMBNAIL = 320;

/** A picture's file is never rewritten under the same name, so a copy named after it can't go stale. */
export const stemOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1).split('.')[0];

/** The file that holds a picture at its print size: a cached copy, or its own if that is no larger. */
export const printSizePath = (picture: Picture, longSide: number): string =>
  longSideOf(picture) <= longSide
    ? picture.imagePath
    : `${PRINT_SIZE_FOLDER}/${stemOf(picture.imagePath)}.${longSide}.jpg`;

/** For work on a picture: any failure but a full disk means that the picture is lost. */
export function nullUnlessFull(error: unknown): null {
  if (isOutOfSpace(error)) throw error;
  return null;
}

/**
 * A picture's JPEG at its print size. Shrinking is most of an export's work, so the result is kept for the next.
 * Null if the picture is missing or cut off, and can't be made again from its original.
 */
export async function atPrintSize(
  { services, fileKeeper, pictureMaker }: WithPictures,
  picture: Picture,
  longSide: number,
): Promise<{ path: string; bytes: Uint8Array } | null> {
  const { files } = services;
  const known = printSizePath(picture, longSide);
  const ready = await files.read(known).catch(() => null);
  if (ready && isWholeJpeg(ready)) return { path: known, bytes: ready };

  const shrink = async (from: Picture): Promise<{ from: Picture; bytes: Uint8Array }> => {
    const isSmall = longSide <= FROM_THUMBNAIL && longSide < longSideOf(from);
    const { bytes } = await resizePicture(services, isSmall ? from.thumbPath : from.imagePath, { longSide });
    return { from, bytes };
  };
  const shrunk = await shrink(picture).catch(async () => {
    const whole = await pictureMaker.repair(picture.id).catch(nullUnlessFull);
    return whole?.cropKey === picture.cropKey && whole.rotation === picture.rotation ? shrink(whole) : null;
  });
  if (!shrunk) return null;

  const { from, bytes } = shrunk;
  const path = printSizePath(from, longSide);
  if (path !== from.imagePath) {
    await fileKeeper.withNewFiles(async (newFiles) =>
      files.move(await newFiles.write('temp', 'jpg', bytes), path),
    );
  }
  return { path, bytes };
}
