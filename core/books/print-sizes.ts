import { isOutOfSpace } from '../base/errors';
import type { WithPictures } from '../pictures/picture-maker';
import { resizePicture } from '../pictures/resize';
import { isWholeJpeg } from '../pixels/jpeg';
import { PRINT_SIZE_FOLDER } from '../storage/folders';
import type { Picture } from '../storage/local-records';
import { longSideOf } from './resolution';

/** A picture's file is never rewritten under the same name, so a copy named after it can't go stale. */
export const stemOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1).split('.')[0];

/** The file that holds a picture at its print size: a cached copy, or its own if that is no larger. */
const printSizePath = (picture: Picture, longSide: number): string =>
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

  const whole = await pictureMaker.repair(picture.id).catch(nullUnlessFull);
  if (whole?.cropKey !== picture.cropKey || whole.rotation !== picture.rotation) return null;
  const { bytes } = await resizePicture(services, whole.imagePath, { longSide });
  const path = printSizePath(whole, longSide);
  if (path !== whole.imagePath) {
    await fileKeeper.withNewFiles(async (newFiles) =>
      files.move(await newFiles.write('temp', 'jpg', bytes), path),
    );
  }
  return { path, bytes };
}
